import { orderOf } from '../tickets.js';
import {
  attendee,
  body,
  newAddress,
  sends,
  signedIn,
  statuses,
} from './callers.js';

const order = body(({ event }) =>
  orderOf(event.plain, [{ answers: { [event.size.id]: 'M' } }]),
);
const offer = body(() => ({ toEmail: newAddress() }));

export const ROWS = [
  ['POST /registrations', signedIn(201), order],
  ['GET /me/tickets', signedIn()],
  ['GET /tickets/:id', attendee()],
  [
    'POST /tickets/:id/cancel',
    statuses(404, { attendee: 200, owner: 200, manager: 200 }),
  ],
  ['POST /tickets/:id/transfer', attendee(201), offer],
  ['GET /me/transfers', signedIn()],
  ['GET /transfers/:id', attendee()],
  ['POST /transfers/:id/accept', attendee(), sends({ answers: {} })],
  ['POST /transfers/:id/cancel', attendee()],
];
