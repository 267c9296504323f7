import { members, owner, sends, signedIn, statuses } from './callers.js';

export const ROWS = [
  ['POST /events/:id/group', members()],
  ['POST /events/:id/thread', statuses(200, { owner: 409, manager: 409 })],
  ['GET /me/groups', signedIn()],
  ['GET /groups/:id', members()],
  ['GET /groups/:id/messages', members()],
  ['PUT /groups/:id/read', members(204), sends({ seq: 0 })],
  ['DELETE /groups/:id/membership', signedIn(204)],
  ['GET /groups/:id/members', members()],
  ['PUT /groups/:id/members/:userId', owner(), sends({ muted: true })],
];
