import { searchKey } from '../../../rules/search.js';
import { readParts, toColumns, writeParts } from './parts.js';

const EDITABLE = [
  ...['title', 'description', 'coverUrl', 'tags', 'status'],
  ...['venueName', 'address', 'city', 'lat', 'lng'],
  ...['startAt', 'endAt', 'timezone', 'featuredRequested'],
  ...['capacity', 'hasOwnCapacity', 'maxPerOrder', 'maxPerAccount'],
  ...['transferAllowed', 'paymentInstructions', 'unlisted', 'saveId'],
  ...['stations', 'dayStartsAt', 'staffTakePayment'],
];

// It is indexed, and PostgreSQL takes no index row over 2,704 bytes.
const MAX_KEY_LENGTH = 2400;

const toRow = event => ({
  ...toColumns(event, EDITABLE),
  searchKey: searchKey(event.title, event.city, ...event.tags).slice(
    0,
    MAX_KEY_LENGTH,
  ),
});

/** An event with its lists and its organizer's name, or undefined. */
export async function readEvent(db, id) {
  const row = await db
    .selectFrom('events')
    .innerJoin('users', 'users.id', 'events.organizerId')
    .selectAll('events')
    .select('users.displayName as organizerName')
    .where('events.id', '=', id)
    .executeTakeFirst();
  return row && { ...row, ...(await readParts(db, id)) };
}

/** Gives false, and does nothing, if an event with this id exists. */
export async function insertEvent(trx, event) {
  const inserted = await trx
    .insertInto('events')
    .values({
      ...toRow(event),
      id: event.id,
      organizerId: event.organizerId,
      featured: false,
      updatedAt: new Date().toISOString(),
    })
    .onConflict(taken => taken.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (inserted) await writeParts(trx, event);
  return Boolean(inserted);
}

/** Each save gets a later `updatedAt` than the last, whatever the clock says. */
export async function updateEvent(trx, event, lastUpdatedAt) {
  const updatedAt = new Date(
    Math.max(Date.now(), Date.parse(lastUpdatedAt) + 1),
  ).toISOString();
  await trx
    .updateTable('events')
    .set({ ...toRow(event), updatedAt })
    .where('id', '=', event.id)
    .execute();
  await writeParts(trx, event);
}

/** The operator's grant. Gives `{ id, title }`, or undefined for no such event. */
export const setFeatured = (db, eventId, featured = true) =>
  db
    .updateTable('events')
    .set({ featured })
    .where('id', '=', eventId)
    .returning(['id', 'title'])
    .executeTakeFirst();

/** The published events that wait for the operator's grant, soonest first. */
export const listFeatureRequests = db =>
  db
    .selectFrom('events')
    .select(['id', 'title', 'city', 'startAt'])
    .where('featuredRequested', '=', true)
    .where('featured', '=', false)
    .where('status', '=', 'published')
    .where('endAt', '>', new Date().toISOString())
    .orderBy('startAt')
    .execute();
