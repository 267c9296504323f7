import { address, owner, signedIn, statuses } from './callers.js';

export const ROWS = [
  ['GET /events/:id/staff', owner()],
  ['POST /events/:id/staff', owner(201), address],
  ['POST /staff/:id/accept', statuses(403, { attendee: 200 })],
  ['DELETE /staff/:id', owner()],
  ['GET /me/doors', signedIn()],
];
