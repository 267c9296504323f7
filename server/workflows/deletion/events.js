// An organizer's published events stay, as their guests' history, without what
// the organizer wrote about them. Drafts go; one that has guests is emptied.
import { updateMany } from '../../platform/database/dialect.js';
import { deleteDraft } from '../eventDelete.js';
import { editEvent } from '../eventEdit.js';
import { upcomingEventsOf } from '../moderation.js';
import { deleteInSteps } from './steps.js';

const WRITTEN = { description: '', paymentInstructions: '' };
const EMPTY_DRAFT = {
  ...WRITTEN,
  ...{ title: '', tags: [], searchKey: '' },
  ...{ venueName: '', address: '', city: '', lat: null, lng: null },
};

async function eraseAnnouncements(services, eventId) {
  const { db } = services;
  const fanOuts = await db
    .updateTable('fanOuts')
    .set({ isOpen: false })
    .where('eventId', '=', eventId)
    .returning('id')
    .execute();
  for (const { id } of fanOuts) {
    await deleteInSteps(services, 'notifications', 'sourceId', '=', id);
  }
  await deleteInSteps(services, 'fanOuts', 'eventId', '=', eventId);
}

const isDeleted = (services, eventId) =>
  deleteDraft(services, eventId).then(
    () => true,
    error => {
      if (error.word !== 'draft_has_guests') throw error;
      return false;
    },
  );

async function eraseFromEvent(services, { id: eventId, status }) {
  const { db } = services;
  const ofEvent = ['eventId', '=', eventId];
  const isDraft = status === 'draft';
  if (isDraft && (await isDeleted(services, eventId))) return;
  const blanks = isDraft ? EMPTY_DRAFT : WRITTEN;
  await updateMany(db, 'events', [{ id: eventId, ...blanks }]);
  await deleteInSteps(services, 'newsPosts', ...ofEvent);
  await deleteInSteps(services, 'joinCodes', ...ofEvent);
  await eraseAnnouncements(services, eventId);
}

export async function eraseFromEvents(services, user) {
  const { db } = services;
  for (const { id } of await upcomingEventsOf(db, user.id)) {
    await editEvent(services, user.id, id, { status: 'cancelled' });
  }
  const events = db
    .selectFrom('events')
    .select(['id', 'status'])
    .where('organizerId', '=', user.id);
  for (const event of await events.execute()) {
    await eraseFromEvent(services, event);
  }
}
