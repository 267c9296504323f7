import { orderOf } from '../tickets.js';
import {
  attendee,
  body,
  newAddress,
  owner,
  sends,
  signedIn,
  statuses,
} from './callers.js';

const order = body(({ event }) =>
  orderOf(event.plain, [{ answers: { [event.size.id]: 'M' } }]),
);
const offer = body(() => ({ toEmail: newAddress() }));

const managersOnly = statuses(404, { attendee: 403, owner: 200, manager: 200 });
const parties = statuses(404, { attendee: 200, owner: 200, manager: 200 });
const mending = body(({ event }) => ({ answers: { [event.size.id]: 'L' } }));
const buyer = ({ people }) => {
  const { id } = people.attendee.user;
  return { params: { buyers: id, 'blocked-buyers': id } };
};

export const ROWS = [
  ['POST /registrations', signedIn(201), order],
  ['GET /me/tickets', signedIn()],
  ['GET /tickets/:id', attendee()],
  ['PATCH /tickets/:id', parties, mending],
  ['POST /tickets/:id/cancel', parties],
  ['POST /tickets/:id/new-code', managersOnly],
  ['POST /tickets/:id/resend', managersOnly],
  ['POST /events/:id/buyers/:buyerId/cancel', owner(), buyer],
  ['PUT /events/:id/blocked-buyers/:buyerId', owner(), buyer],
  ['DELETE /events/:id/blocked-buyers/:buyerId', owner(), buyer],
  ['GET /events/:id/blocked-buyers', owner()],
  ['POST /tickets/:id/transfer', attendee(201), offer],
  ['GET /me/transfers', signedIn()],
  ['GET /transfers/:id', attendee()],
  ['POST /transfers/:id/accept', attendee(), sends({ answers: {} })],
  ['POST /transfers/:id/cancel', attendee()],
];
