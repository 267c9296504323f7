import { createIndex, createTable } from '../columns.js';

const PARTS = {
  levels: {
    name: 'text',
    quantity: 'integer',
    sold: 'integer',
    priceText: 'text',
    free: 'boolean',
    promoItemIds: 'json',
  },
  promoItems: { name: 'text', perTicket: 'integer' },
  questions: {
    label: 'text',
    required: 'boolean',
    options: 'json',
    showAtDoor: 'boolean',
  },
  scheduleItems: {
    title: 'text',
    startsAt: 'text',
    endsAt: 'text',
    room: 'text?',
  },
};

export async function up(db) {
  await createTable(db, 'events', {
    id: 'text key',
    organizerId: 'text users',
    title: 'text',
    description: 'text',
    coverUrl: 'text?',
    venueName: 'text',
    address: 'text',
    city: 'text',
    lat: 'real?',
    lng: 'real?',
    startAt: 'text',
    endAt: 'text',
    timezone: 'text',
    capacity: 'integer',
    status: 'text',
    featured: 'boolean',
    featuredRequested: 'boolean',
    transferAllowed: 'boolean',
    paymentInstructions: 'text',
    maxPerOrder: 'integer',
    tags: 'json',
    searchKey: 'text',
    updatedAt: 'text',
  }).execute();
  await createIndex(db, 'events', 'organizerId', 'startAt', 'id').execute();

  for (const [table, columns] of Object.entries(PARTS)) {
    await createTable(db, table, {
      id: 'text key',
      eventId: 'text events',
      position: 'integer',
      ...columns,
    }).execute();
    await createIndex(db, table, 'eventId', 'position').execute();
  }

  // Work on all of an event's tickets that an edit has left to short commits.
  // `doneUpTo` and `lastVersion` are ticket versions.
  await createTable(db, 'eventSweeps', {
    eventId: 'text key',
    doneUpTo: 'integer',
    lastVersion: 'integer',
  }).execute();

  await createTable(db, 'newsPosts', {
    id: 'text key',
    eventId: 'text events',
    body: 'text',
    createdAt: 'text',
  }).execute();
  await createIndex(db, 'newsPosts', 'eventId', 'createdAt', 'id').execute();

  await createTable(db, 'favorites', {
    userId: 'text users',
    eventId: 'text events',
    createdAt: 'text',
  })
    .addPrimaryKeyConstraint('favorites_key', ['userId', 'eventId'])
    .execute();
}
