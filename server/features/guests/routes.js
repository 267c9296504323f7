import { id, idParams } from '../../../rules/fields.js';
import {
  attendeesQuery,
  guestsSchema,
  paymentsSchema,
  statementSchema,
} from '../../../rules/guests.js';
import { aboutOne } from '../../platform/http.js';
import { addGuests } from './addGuests.js';
import {
  attendeeAnswer,
  attendeesAnswer,
  guestsAnswer,
  matchesAnswer,
  paymentsAnswer,
} from './answers.js';
import { pageOfAttendees, readAttendee, withParts } from './attendees.js';
import { addExportRoutes } from './export/routes.js';
import { addImportRoutes } from './import/routes.js';
import { setPayments } from './payments.js';
import { addSelectionRoutes } from './selectionRoutes.js';
import { matchStatement } from './statement.js';

const forManagers = (summary, schema) => ({
  config: { access: 'manage' },
  ...aboutOne(summary, schema),
});

export async function addGuestRoutes(app, services) {
  const { db } = services;

  app.get(
    '/events/:id/attendees',
    forManagers("Search and filter my event's tickets", {
      querystring: attendeesQuery,
      answer: attendeesAnswer,
    }),
    async request => {
      const event = await withParts(db, request.event);
      const { cursor, limit, ...filters } = request.query;
      return pageOfAttendees(services, event, filters, { cursor, limit });
    },
  );

  app.get(
    '/events/:id/attendees/:ticketId',
    forManagers("Read one of my event's tickets", {
      params: idParams.shape({ ticketId: id().required() }),
      answer: attendeeAnswer,
    }),
    async ({ event, params }) =>
      readAttendee(services, await withParts(db, event), params.ticketId),
  );

  app.post(
    '/events/:id/guests',
    forManagers('Add guests as one order; the same id gives the same tickets', {
      body: guestsSchema,
      answer: guestsAnswer,
    }),
    async (request, reply) => {
      const answer = await addGuests(services, request);
      reply.code(201);
      return answer;
    },
  );

  app.post(
    '/events/:id/payments',
    forManagers('Mark registrations paid, waived or pending', {
      body: paymentsSchema,
      answer: paymentsAnswer,
    }),
    ({ event, body: { registrationIds, paymentStatus } }) =>
      setPayments(services, event.id, registrationIds, paymentStatus),
  );

  app.post(
    '/events/:id/payments/match',
    forManagers("Find orders' references in a bank statement", {
      body: statementSchema,
      answer: matchesAnswer,
    }),
    async ({ event, body }) => ({
      matches: await matchStatement(db, event.id, body.text),
    }),
  );

  addSelectionRoutes(app, services);
  addExportRoutes(app, services);
  await addImportRoutes(app, services);
}
