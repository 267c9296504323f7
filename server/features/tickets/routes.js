import { idParams } from '../../../rules/fields.js';
import { registrationSchema } from '../../../rules/registrations.js';
import { myTicketsQuery, ticketEditSchema } from '../../../rules/tickets.js';
import { fetchPage } from '../../platform/database/paging.js';
import { notFound } from '../../platform/errors.js';
import { addBuyerRoutes } from './buyerRoutes.js';
import { cancelTicket } from './cancel.js';
import { editTicket, giveNewCode, resendTicket } from './edit.js';
import { belongsTo, selectTicketsOf } from './owners.js';
import { findTicket } from './queries.js';
import { createRegister } from './register.js';
import { ORDER, SENT, TICKET, TICKET_PAGE } from './shapes.js';
import { addTransferRoutes } from './transferRoutes.js';
import { loadViews } from './views.js';

// Each order mails addresses that its buyer typed. A box office stays below it.
const ORDERS_PER_HOUR = 2000;
// Each takes a commit, and an edit sends the ticket to every door again.
const MENDING = { rateLimit: { max: 2000, timeWindow: '1 hour' } };

export function addTicketRoutes(app, services) {
  const { db } = services;
  const register = createRegister(services);

  async function ownViews(tickets, user) {
    const viewOf = await loadViews(services, db, tickets);
    return tickets.map(ticket => viewOf.owner(ticket, user));
  }

  app.post(
    '/registrations',
    {
      schema: {
        summary: 'Register for an event; the same id gives the same tickets',
        body: registrationSchema,
        answer: ORDER,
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
        summary:
          'List my tickets, newest first; with chosen, those I bought or accepted',
        querystring: myTicketsQuery,
        answer: TICKET_PAGE,
      },
    },
    async ({ user, query: { chosen, ...page } }) => {
      const mine = selectTicketsOf(db, user, { chosen });
      const { rows, cursor } = await fetchPage(mine, {
        ...page,
        by: ['tickets.id'],
        order: 'desc',
        view: tickets => ownViews(tickets, user),
      });
      return { tickets: rows, cursor };
    },
  );

  app.get(
    '/tickets/:id',
    {
      schema: {
        summary: 'Read one of my tickets',
        params: idParams,
        answer: TICKET,
      },
    },
    async ({ user, params }) => {
      const ticket = await findTicket(db, params.id);
      if (!ticket || !belongsTo(ticket, user)) throw notFound('ticket');
      return (await ownViews([ticket], user))[0];
    },
  );

  app.patch(
    '/tickets/:id',
    {
      config: MENDING,
      schema: {
        summary:
          'Mend a ticket as a manager, or my own answers as its attendee',
        params: idParams,
        body: ticketEditSchema,
        answer: TICKET,
      },
    },
    ({ user, params, body }) => editTicket(services, user, params.id, body),
  );

  app.post(
    '/tickets/:id/cancel',
    {
      schema: {
        summary: 'Cancel a ticket, as its attendee or a manager',
        params: idParams,
        answer: TICKET,
      },
    },
    ({ user, params }) => cancelTicket(services, user, params.id),
  );

  app.post(
    '/tickets/:id/resend',
    {
      config: MENDING,
      schema: {
        summary: 'Mail a ticket again, as a manager',
        params: idParams,
        answer: SENT,
      },
    },
    ({ user, params }) => resendTicket(services, user, params.id),
  );

  app.post(
    '/tickets/:id/new-code',
    {
      config: MENDING,
      schema: {
        summary: "Replace a ticket's code, as a manager",
        params: idParams,
        answer: TICKET,
      },
    },
    ({ user, params }) => giveNewCode(services, user, params.id),
  );

  addTransferRoutes(app, services);
  addBuyerRoutes(app, services);
}
