import {
  address,
  anySession,
  anyone,
  body,
  owner,
  sends,
  statuses,
} from './callers.js';

const waiting = ({ people }) => ({
  params: { staff: people.waiting.staffRole.id },
});
const joining = body(({ joinCode }) => ({ code: joinCode.code, name: 'Vic' }));
const resuming = body(({ people }) => ({ secret: people.volunteer.secret }));
// A code of its own for each caller, since the first success uses it up.
async function spareCode({ event, people }) {
  const made = await people.owner.post(`/events/${event.id}/join-codes`, {});
  return { params: { 'join-codes': made.body.id } };
}
const invited = statuses(403, { attendee: 200 });

export const ROWS = [
  ['GET /events/:id/staff', owner()],
  ['POST /events/:id/staff', owner(201), address],
  ['POST /staff/:id/accept', invited],
  ['POST /staff/:id/decline', invited],
  ['POST /staff/:id/approve', owner(), waiting],
  ['PATCH /staff/:id', owner(), sends({ stationId: null })],
  ['DELETE /staff/:id', owner()],
  ['GET /me/doors', anySession()],
  ['POST /events/:id/join-codes', owner(201), sends({ stationId: null })],
  ['GET /events/:id/join-codes', owner()],
  ['DELETE /join-codes/:id', owner(), spareCode],
  ['GET /auth/join/:code', anyone()],
  ['POST /auth/join', { ...anyone(), owner: 409 }, joining],
  ['POST /auth/resume', anyone(), resuming],
];
