import { createIndex } from '../columns.js';

// Each holds all that a search tests, so one that finds nothing reads no row.
const COVERING = {
  events_by_start: ['featured', 'startAt', 'id', 'endAt', 'lat', 'lng'],
  events_by_place: ['lat', 'lng', 'endAt'],
};

export async function up(db) {
  for (const [name, columns] of Object.entries(COVERING)) {
    await db.schema
      .createIndex(name)
      .on('events')
      .columns(['status', ...columns, 'searchKey'])
      .execute();
  }
  await createIndex(
    db,
    'favorites',
    'userId',
    'createdAt',
    'eventId',
  ).execute();
}
