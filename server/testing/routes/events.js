import { eventBody, row } from '../events.js';
import { anyone, body, owner, signedIn, statuses } from './callers.js';

const wholeEvent = body(() => {
  const item = row({ name: 'Cap', perTicket: 1 });
  const event = eventBody();
  const { startAt: startsAt, endAt: endsAt } = event;
  return {
    ...event,
    levels: [row({ name: 'Day', quantity: 5, promoItemIds: [item.id] })],
    promoItems: [item],
    questions: [row({ label: 'Size', options: ['S', 'L'] })],
    schedule: [row({ title: 'Talk', startsAt, endsAt })],
  };
});
const edit = body(({ event }) => ({ levels: [event.plain, event.vip] }));
const newStart = body(() => ({ startAt: eventBody().startAt }));
const box = () => ({ query: { west: 0, south: 40, east: 5, north: 45 } });
const city = () => ({ query: { query: 'Barcelona' } });

const ownDraft = ({ draft }) => ({ params: { events: draft.id } });

export const ROWS = [
  ['GET /events', signedIn()],
  ['GET /events/pins', signedIn(), box],
  ['GET /places', signedIn(), city],
  ['GET /places/towns', anyone(), box],
  ['GET /me/events', signedIn()],
  ['GET /me/favorites', signedIn()],
  ['POST /events', statuses(403, { rival: 201, owner: 201 }), wholeEvent],
  ['GET /events/:id', anyone()],
  ['PUT /events/:id', owner(), edit],
  ['GET /events/:id/sales', owner()],
  ['DELETE /events/:id', statuses(404, { owner: 200 }), ownDraft],
  // A manager who is not an organizer in Profile can own no event.
  ['POST /events/:id/duplicate', statuses(403, { owner: 201 }), newStart],
  ['GET /events/:id/directions', anyone()],
  ['GET /events/:id/favorite', signedIn()],
  ['PUT /events/:id/favorite', signedIn()],
  ['DELETE /events/:id/favorite', signedIn()],
  ['GET /events/:id/news', anyone()],
];
