import { randomUUID } from 'node:crypto';
import { listForm } from '../guests.js';
import { body, owner } from './callers.js';

const payment = body(({ ticket }) => ({
  registrationIds: [ticket.registrationId],
  paymentStatus: 'paid',
}));

const guests = body(({ ticket }) => ({
  id: randomUUID(),
  levelId: ticket.levelId,
  attendees: [{ name: 'Added Guest' }],
}));

const selection = more =>
  body(({ ticket }) => ({ ticketIds: [ticket.id], ...more }));

// The scene's own ticket has a code that managers must not be shown by chance.
const addedTicket = body(async scene => {
  const { body: order } = await guests(scene);
  const route = `/events/${scene.ticket.eventId}/guests`;
  const { tickets } = (await scene.people.owner.post(route, order)).body;
  return { ticketIds: [tickets[0].id] };
});

export const ROWS = [
  ['GET /events/:id/attendees', owner()],
  ['GET /events/:id/attendees.csv', owner()],
  ['GET /events/:id/attendees.txt', owner()],
  ['GET /events/:id/attendees.xlsx', owner()],
  ['GET /events/:id/attendees/ids', owner()],
  [
    'GET /events/:id/attendees/:ticketId',
    owner(),
    ({ ticket }) => ({ params: { attendees: ticket.id } }),
  ],
  [
    'POST /events/:id/attendees/pay',
    owner(),
    selection({ paymentStatus: 'paid' }),
  ],
  ['POST /events/:id/attendees/cancel', owner(), selection()],
  ['POST /events/:id/attendees/resend', owner(), selection()],
  ['POST /events/:id/attendees/printable', owner(), addedTicket],
  ['POST /events/:id/guests', owner(201), guests],
  ['POST /events/:id/import', owner(), body(() => listForm('Ada Guest'))],
  ['GET /events/:id/import', owner()],
  ['POST /events/:id/payments', owner(), payment],
  [
    'POST /events/:id/payments/match',
    owner(),
    body(({ ticket }) => ({ text: `20.00 ${ticket.reference}` })),
  ],
];
