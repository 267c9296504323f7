import { requireLiveUser } from '../accounts/users.js';
import { conflict } from '../../platform/errors.js';
import { findEvent } from '../events/queries.js';
import { refusal } from '../tickets/refusals.js';

/** A draft is its managers' secret, so it has no tickets. */
export function requireOpenList({ status }) {
  if (status === 'cancelled') throw refusal('event_cancelled');
  if (status === 'published') return;
  throw conflict(
    'list_of_draft',
    'Publish the event before adding guests. It can be unlisted.',
  );
}

/** Runs `work(commit, event)` in the event's turn, unless the event has ended. */
export const changeList = ({ writer }, { event, user }, work) =>
  writer.alone(event.id, async commit => {
    await requireLiveUser(commit.trx, user.id);
    const present = await findEvent(commit.trx, event.id);
    requireOpenList(present);
    return work(commit, present);
  });
