import { subscriptionOf } from '../../features/notifications/subscriptions.js';
import { row } from '../events.js';
import { anyone, attendee, body, owner, signedIn } from './callers.js';

const post = body(() => row({ title: 'Gate B', body: 'Use gate B.' }));

async function subscribed({ server, event, people }) {
  const { email } = people.attendee.user;
  const { id } = await subscriptionOf(server.db, event.id, email);
  return { params: { unsubscribe: id } };
}

export const ROWS = [
  ['POST /events/:id/news', owner(201), post],
  ['POST /events/:id/broadcasts', owner(201), post],
  ['GET /events/:id/audience', owner()],
  ['GET /tickets/:id/calendar.ics', attendee()],
  ['GET /unsubscribe/:secret', anyone(), subscribed],
  ['POST /unsubscribe/:secret', anyone(), subscribed],
  ['POST /me/push-token', signedIn()],
  ['GET /me/notifications', signedIn()],
  ['GET /me/notifications/unread', signedIn()],
  ['POST /me/notifications/read', signedIn()],
  ['POST /notifications/:id/read', attendee()],
];
