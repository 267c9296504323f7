import { readConfig } from '../config.js';
import { listFeatureRequests, setFeatured } from '../features/events/store.js';
import { openDatabase, requireDatabase } from '../platform/database/open.js';

// An organizer's title must not send control codes to the operator's terminal.
const print = line =>
  process.stdout.write(`${line.replace(/\p{Cc}/gu, ' ')}\n`);

async function list(db) {
  const events = await listFeatureRequests(db);
  if (events.length === 0) print('No event waits to be featured.');
  for (const { id, startAt, title, city } of events) {
    print(`${id}  ${startAt.slice(0, 10)}  ${title} (${city})`);
  }
}

async function grant(db, eventId, isFeatured) {
  const event = await setFeatured(db, eventId, isFeatured);
  if (!event) throw new Error(`No event has the id ${eventId}.`);
  print(`“${event.title}” is ${isFeatured ? 'now' : 'no longer'} featured.`);
}

export async function feature(eventId, { remove }) {
  const config = readConfig(process.env);
  requireDatabase(config);
  const { db, bus } = await openDatabase(config, console);
  try {
    await (eventId ? grant(db, eventId, !remove) : list(db));
  } finally {
    await bus.close();
    await db.destroy();
  }
}
