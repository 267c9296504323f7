import { listFeatureRequests, setFeatured } from '../features/events/store.js';
import { print, withServices } from './operator.js';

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

export const feature = (eventId, { remove }) =>
  withServices(({ db }) => (eventId ? grant(db, eventId, !remove) : list(db)));
