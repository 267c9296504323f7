import { idParams } from '../../../rules/fields.js';
import {
  attendeeFilters,
  attendeesQuery,
  paymentsSchema,
} from '../../../rules/registrations.js';
import { sendCsv } from '../../platform/csv.js';
import { findOwnEvent } from '../events/queries.js';
import { pageOfAttendees, withParts } from './attendees.js';
import { csvHeader, csvPages } from './attendeesCsv.js';
import { setPayments } from './payments.js';

export function addOrganizerRoutes(app, { db, writer }) {
  const ownEvent = ({ params, user }) => findOwnEvent(db, params.id, user.id);

  app.post(
    '/events/:id/payments',
    {
      schema: {
        summary: 'Mark registrations paid, waived or pending',
        params: idParams,
        body: paymentsSchema,
      },
    },
    async request => {
      const event = await ownEvent(request);
      const registrations = await writer.alone(event.id, commit =>
        setPayments(commit, request.body),
      );
      return { registrations };
    },
  );

  app.get(
    '/events/:id/attendees',
    {
      schema: {
        summary: "Search and filter my event's tickets, newest first",
        params: idParams,
        querystring: attendeesQuery,
      },
    },
    async request => {
      const event = await withParts(db, await ownEvent(request));
      const { cursor, limit, ...filters } = request.query;
      const page = { cursor, limit, order: 'desc' };
      return pageOfAttendees(db, event, filters, page);
    },
  );

  app.get(
    '/events/:id/attendees.csv',
    {
      schema: {
        summary: "Export my event's tickets as CSV",
        params: idParams,
        querystring: attendeeFilters,
      },
    },
    async (request, reply) => {
      const event = await withParts(db, await ownEvent(request));
      const pages = csvPages(db, event, request.query);
      return sendCsv(reply, 'attendees.csv', csvHeader(event), pages);
    },
  );
}
