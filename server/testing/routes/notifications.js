import { row } from '../events.js';
import { attendee, body, owner, signedIn } from './callers.js';

const post = body(() => row({ title: 'Gate B', body: 'Use gate B.' }));

export const ROWS = [
  ['POST /events/:id/news', owner(201), post],
  ['POST /events/:id/broadcasts', owner(201), post],
  ['GET /events/:id/audience', owner()],
  ['POST /me/push-token', signedIn()],
  ['GET /me/notifications', signedIn()],
  ['GET /me/notifications/unread', signedIn()],
  ['POST /me/notifications/read', signedIn()],
  ['POST /notifications/:id/read', attendee()],
];
