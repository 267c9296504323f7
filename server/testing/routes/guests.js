import { body, owner } from './callers.js';

const payment = body(({ ticket }) => ({
  registrationIds: [ticket.registrationId],
  paymentStatus: 'paid',
}));

export const ROWS = [
  ['GET /events/:id/attendees', owner()],
  ['GET /events/:id/attendees.csv', owner()],
  ['GET /events/:id/attendees.txt', owner()],
  ['POST /events/:id/payments', owner(), payment],
];
