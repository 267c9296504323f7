import { idParams } from '../../../rules/fields.js';
import { registrationSchema } from '../../../rules/registrations.js';
import { myTicketsQuery } from '../../../rules/tickets.js';
import { fetchPage } from '../../platform/database/paging.js';
import { notFound } from '../../platform/errors.js';
import { cancelTicket } from './cancel.js';
import { createNotices } from './notices.js';
import { belongsTo, selectTicketsOf } from './owners.js';
import { findTicket } from './queries.js';
import { createRegister } from './register.js';
import { addTransferRoutes } from './transferRoutes.js';
import { loadOwnViews } from './views.js';

// Each order mails addresses that its buyer typed. A box office stays below it.
const ORDERS_PER_HOUR = 2000;

export function addTicketRoutes(app, services) {
  const { db } = services;
  const notices = createNotices(services);
  const register = createRegister(services, notices);

  app.post(
    '/registrations',
    {
      schema: {
        summary: 'Register for an event; the same id gives the same tickets',
        body: registrationSchema,
      },
      config: { rateLimit: { max: ORDERS_PER_HOUR, timeWindow: '1 hour' } },
    },
    async ({ user, body }, reply) => {
      const answer = await register(user, body);
      reply.code(201);
      return answer;
    },
  );

  app.get(
    '/me/tickets',
    {
      schema: {
        summary: 'List my tickets, newest first',
        querystring: myTicketsQuery,
      },
    },
    async ({ user, query }) => {
      const { rows, cursor } = await fetchPage(selectTicketsOf(db, user), {
        ...query,
        by: ['tickets.id'],
        order: 'desc',
      });
      return { tickets: await loadOwnViews(db, rows), cursor };
    },
  );

  app.get(
    '/tickets/:id',
    { schema: { summary: 'Read one of my tickets', params: idParams } },
    async ({ user, params }) => {
      const ticket = await findTicket(db, params.id);
      if (!ticket || !belongsTo(ticket, user)) throw notFound('ticket');
      return (await loadOwnViews(db, [ticket]))[0];
    },
  );

  app.post(
    '/tickets/:id/cancel',
    {
      schema: {
        summary: 'Cancel a ticket, as its attendee or the organizer',
        params: idParams,
      },
    },
    ({ user, params }) =>
      cancelTicket(services, notices, { user, ticketId: params.id }),
  );

  addTransferRoutes(app, services, notices);
}
