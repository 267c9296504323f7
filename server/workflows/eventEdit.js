import { requireLiveUser } from '../features/accounts/users.js';
import { reviewEdit } from '../features/door/edits.js';
import { composeEvent } from '../features/events/compose.js';
import { allowPublishing } from '../features/events/publishing.js';
import { keepRemovedQuestions } from '../features/events/removedQuestions.js';
import { readEvent, updateEvent } from '../features/events/store.js';
import { checkAccess, requireVerb } from '../features/staff/access.js';
import { findRow } from '../platform/database/rows.js';
import { conflict, forbidden } from '../platform/errors.js';
import { requireOwnUpload } from '../platform/uploads/store.js';
import { guardLiveEvent } from './eventGuards.js';
import { tellOfEdit } from './eventNotices.js';
import { afterEdit } from './eventSweep.js';

const stale = () =>
  conflict('stale', 'This event was changed meanwhile. Load it again.');

const isStale = ({ updatedAt, retryOf = [] }, stored) =>
  Boolean(updatedAt) &&
  updatedAt !== stored.updatedAt &&
  !retryOf.includes(stored.saveId);

// This is also done in the name of an account that is being erased or banned.
const onlyWithdraws = ({ status, ...rest }) =>
  status !== 'published' && Object.keys(rest).length === 0;

// Its managers keep their role, and must not bring the event back.
async function requireLiveOrganizer(trx, { organizerId }) {
  const organizer = await findRow(trx, 'users', organizerId);
  if (organizer.bannedAt || organizer.deletionRequestedAt) {
    throw forbidden('The account that organized this event is closed.');
  }
}

async function save(services, commit, event, { by, doorClashes }) {
  const { trx, eventId } = commit;
  const stored = await readEvent(trx, eventId);
  if (stored?.updatedAt !== event.updatedAt) throw stale();
  await guardLiveEvent(trx, stored, event, doorClashes);
  if (stored.status === 'draft' && event.status === 'published') {
    await allowPublishing(trx, services.config, event.organizerId);
  }
  const removedQuestions = await keepRemovedQuestions(trx, stored, event);
  await updateEvent(trx, { ...event, removedQuestions }, stored.updatedAt);
  await tellOfEdit(services, commit, { before: stored, after: event, by });
  await afterEdit(services, commit, stored, event);
  return readEvent(trx, eventId);
}

/**
 * Saves `changes` (eventChangesSchema) and gives the event as `readEvent` does.
 * `{ status: 'cancelled' }` cancels it, which is final.
 */
export async function editEvent(services, userId, eventId, changes) {
  const { db, writer } = services;
  const { role } = await checkAccess(db, eventId, { id: userId }, 'manage');
  if (changes.status === 'cancelled') requireVerb(role, 'cancelEvent');
  const stored = await readEvent(db, eventId);
  if (stored.status === 'cancelled') {
    throw conflict('event_cancelled', 'This event is cancelled.');
  }
  if (isStale(changes, stored)) throw stale();
  if (changes.coverUrl !== stored.coverUrl) {
    await requireOwnUpload(db, userId, changes, 'coverUrl');
  }
  const event = await composeEvent(changes, stored);
  const doorClashes = await reviewEdit(db, stored, event);
  return writer.alone(eventId, async commit => {
    if (!onlyWithdraws(changes)) {
      await requireLiveUser(commit.trx, userId);
      await requireLiveOrganizer(commit.trx, stored);
    }
    const { updatedAt } = stored;
    return save(
      services,
      commit,
      { ...event, updatedAt },
      { by: { id: userId }, doorClashes },
    );
  });
}
