import { Readable } from 'node:stream';
import { idParams } from '../../../rules/fields.js';
import {
  attendeeFilters,
  attendeesQuery,
  paymentsSchema,
} from '../../../rules/registrations.js';
import { sendCsv } from '../../platform/csv.js';
import { createRosters } from '../tickets/rosters.js';
import { allAttendees, pageOfAttendees, withParts } from './attendees.js';
import { csvHeader, csvPages } from './attendeesCsv.js';
import { textPages } from './attendeesText.js';
import { setPayments } from './payments.js';

export function addGuestRoutes(app, { db, log, writer }) {
  const source = { db, log, rosterOf: createRosters(db) };

  app.post(
    '/events/:id/payments',
    {
      config: { access: 'manage' },
      schema: {
        summary: 'Mark registrations paid, waived or pending',
        params: idParams,
        body: paymentsSchema,
      },
    },
    async request => {
      const { event } = request;
      const registrations = await writer.alone(event.id, commit =>
        setPayments(commit, request.body),
      );
      return { registrations };
    },
  );

  app.get(
    '/events/:id/attendees',
    {
      config: { access: 'manage' },
      schema: {
        summary: "Search and filter my event's tickets, newest first",
        params: idParams,
        querystring: attendeesQuery,
      },
    },
    async request => {
      const event = await withParts(db, request.event);
      const { cursor, limit, ...filters } = request.query;
      return pageOfAttendees(source, event, filters, { cursor, limit });
    },
  );

  app.get(
    '/events/:id/attendees.csv',
    {
      config: { access: 'manage' },
      schema: {
        summary: "Export my event's tickets as CSV",
        params: idParams,
        querystring: attendeeFilters,
      },
    },
    async (request, reply) => {
      const event = await withParts(db, request.event);
      const attendees = await allAttendees(source, event, request.query);
      const pages = csvPages(db, event, attendees);
      return sendCsv(reply, 'attendees.csv', csvHeader(event), pages);
    },
  );

  app.get(
    '/events/:id/attendees.txt',
    {
      config: { access: 'manage' },
      schema: {
        summary: "Export my event's tickets as a list to read",
        params: idParams,
        querystring: attendeeFilters,
      },
    },
    async (request, reply) => {
      const event = await withParts(db, request.event);
      const attendees = await allAttendees(source, event, request.query);
      return reply
        .type('text/plain; charset=utf-8')
        .header('content-disposition', 'attachment; filename="attendees.txt"')
        .send(Readable.from(textPages(event, attendees, request.user.locale)));
    },
  );
}
