// An organizer's published events stay, as their guests' history, without what
// the organizer wrote about them. Drafts are emptied.
import { updateMany } from '../../platform/database/dialect.js';
import { pluck } from '../../platform/database/rows.js';
import { editEvent } from '../eventEdit.js';
import { deleteInSteps } from './steps.js';

const WRITTEN = { description: '', paymentInstructions: '' };
const EMPTY_DRAFT = {
  ...WRITTEN,
  ...{ title: '', tags: [], searchKey: '' },
  ...{ venueName: '', address: '', city: '', lat: null, lng: null },
};
const PARTS = ['levels', 'promoItems', 'questions', 'scheduleItems'];

const eventsOf = (db, userId) =>
  db
    .selectFrom('events')
    .select(['id', 'title', 'status'])
    .where('organizerId', '=', userId);

/** The events that deleting their organizer cancels; running ones too. */
export const upcomingEventsOf = (db, userId) =>
  eventsOf(db, userId)
    .where('status', '=', 'published')
    .where('endAt', '>', new Date().toISOString())
    .orderBy('startAt')
    .execute();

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

async function eraseFromEvent(services, { id: eventId, status }) {
  const { db, mailQueue } = services;
  const ofEvent = ['eventId', '=', eventId];
  const isDraft = status === 'draft';
  const blanks = isDraft ? EMPTY_DRAFT : WRITTEN;
  await updateMany(db, 'events', [{ id: eventId, ...blanks }]);
  for (const table of isDraft ? PARTS : []) {
    await deleteInSteps(services, table, ...ofEvent);
  }
  await deleteInSteps(services, 'newsPosts', ...ofEvent);
  await eraseAnnouncements(services, eventId);

  // Each invitation names who sent it.
  const roles = db
    .selectFrom('staffRoles')
    .select('id')
    .where(...ofEvent);
  await mailQueue.withdraw(db, pluck(await roles.execute(), 'id'));
}

export async function eraseFromEvents(services, user) {
  const { db } = services;
  for (const { id } of await upcomingEventsOf(db, user.id)) {
    await editEvent(services, user.id, id, { status: 'cancelled' });
  }
  for (const event of await eventsOf(db, user.id).execute()) {
    await eraseFromEvent(services, event);
  }
}
