import { idParams, pageQuery } from '../../../rules/fields.js';
import { acceptanceSchema, transferSchema } from '../../../rules/tickets.js';
import { fetchPage } from '../../platform/database/paging.js';
import { findRow, lookUp, pluck } from '../../platform/database/rows.js';
import { notFound } from '../../platform/errors.js';
import { partsOf } from '../events/queries.js';
import { findTicket, selectOffers } from './queries.js';
import { acceptFault, concerns, createTransfers } from './transfers.js';
import { eventSummary, loadSettings, transferView } from './views.js';

// An offer can send mail to any address.
const OFFERS_PER_HOUR = 300;

/** Transfers with what their recipient needs in order to decide. */
async function describe(db, transfers) {
  const tickets = await lookUp(db, 'tickets', pluck(transfers, 'ticketId'));
  const senders = await lookUp(db, 'users', pluck(transfers, 'fromUserId'));
  const settingOf = await loadSettings(db, [...tickets.values()]);
  return transfers.map(transfer => {
    const ticket = tickets.get(transfer.ticketId);
    const { event, level } = settingOf(ticket);
    return {
      ...transferView(transfer),
      fromName: senders.get(transfer.fromUserId).displayName,
      event: eventSummary(event),
      levelName: level.name,
      fault: acceptFault({ transfer, event, ticket }),
    };
  });
}

export function addTransferRoutes(app, services, notices) {
  const { db } = services;
  const { offer, accept, cancel } = createTransfers(services, notices);

  app.post(
    '/tickets/:id/transfer',
    {
      config: { rateLimit: { max: OFFERS_PER_HOUR, timeWindow: '1 hour' } },
      schema: {
        summary: 'Offer my ticket to an e-mail address',
        params: idParams,
        body: transferSchema,
      },
    },
    async ({ user, params, body }, reply) => {
      const transfer = await offer(user, params.id, body.toEmail);
      reply.code(201);
      return transferView(transfer);
    },
  );

  app.post(
    '/transfers/:id/accept',
    {
      schema: {
        summary: 'Accept an offer: the ticket gets a new code',
        params: idParams,
        body: acceptanceSchema,
      },
    },
    async ({ user, params, body }) =>
      transferView(await accept(user, params.id, body.answers)),
  );

  app.post(
    '/transfers/:id/cancel',
    { schema: { summary: 'Take back or decline an offer', params: idParams } },
    async ({ user, params }) => transferView(await cancel(user, params.id)),
  );

  app.get(
    '/me/transfers',
    {
      schema: {
        summary: 'List the pending offers to my address',
        querystring: pageQuery,
      },
    },
    async ({ user, query }) => {
      const { rows, cursor } = await fetchPage(
        selectOffers(db).where('toEmail', '=', user.email),
        { ...query, by: ['id'], order: 'desc' },
      );
      return { transfers: await describe(db, rows), cursor };
    },
  );

  app.get(
    '/transfers/:id',
    { schema: { summary: 'Read a transfer', params: idParams } },
    async ({ user, params }) => {
      const transfer = await findRow(db, 'transfers', params.id);
      const ticket = transfer && (await findTicket(db, transfer.ticketId));
      if (!ticket || !concerns(user, transfer, ticket)) {
        throw notFound('transfer');
      }
      const [described] = await describe(db, [transfer]);
      return {
        ...described,
        paymentStatus: ticket.paymentStatus,
        questions: await partsOf(db, 'questions', ticket.eventId),
      };
    },
  );
}
