import { askedOf } from '../../../rules/events.js';
import { idParams, pageQuery } from '../../../rules/fields.js';
import { acceptanceSchema, transferSchema } from '../../../rules/tickets.js';
import { fetchPage } from '../../platform/database/paging.js';
import {
  findRow,
  keyedBy,
  lookUp,
  pluck,
} from '../../platform/database/rows.js';
import { notFound } from '../../platform/errors.js';
import { partsOf } from '../events/queries.js';
import { findTicket, findTickets, selectOffers } from './queries.js';
import { OFFER_PAGE, OFFER_WITH_QUESTIONS, TRANSFER } from './shapes.js';
import { acceptFault, concerns, createTransfers } from './transfers.js';
import {
  eventSummary,
  loadSettings,
  transferView,
  withDoorRecords,
} from './views.js';

// An offer can send mail to any address.
const OFFERS_PER_HOUR = 300;

/** Transfers with what their recipient needs in order to decide. */
async function describe(services, transfers, user) {
  const { db } = services;
  const rows = await findTickets(db, pluck(transfers, 'ticketId'));
  const tickets = keyedBy('id', await withDoorRecords(services, db, rows));
  const senders = await lookUp(db, 'users', pluck(transfers, 'fromUserId'));
  const settingOf = await loadSettings(db, rows);
  return transfers.map(transfer => {
    const ticket = tickets.get(transfer.ticketId);
    const { event, level } = settingOf(ticket);
    // The ticket's other owner knows the sender's address, so gets no name.
    const isAnEnd =
      transfer.toEmail === user.email || transfer.fromUserId === user.id;
    return {
      ...transferView(transfer, user),
      fromName: isAnEnd ? senders.get(transfer.fromUserId).displayName : null,
      event: eventSummary(event),
      levelName: level.name,
      paymentStatus: ticket.paymentStatus,
      priceText: ticket.priceText,
      fault: acceptFault({ transfer, event, ticket }),
    };
  });
}

export function addTransferRoutes(app, services) {
  const { db } = services;
  const { offer, accept, cancel } = createTransfers(services);

  app.post(
    '/tickets/:id/transfer',
    {
      config: { rateLimit: { max: OFFERS_PER_HOUR, timeWindow: '1 hour' } },
      schema: {
        summary: 'Offer my ticket to an e-mail address',
        params: idParams,
        body: transferSchema,
        answer: TRANSFER,
      },
    },
    async ({ user, params, body }, reply) => {
      const transfer = await offer(user, params.id, body.toEmail);
      reply.code(201);
      return transferView(transfer, user);
    },
  );

  app.post(
    '/transfers/:id/accept',
    {
      schema: {
        summary: 'Accept an offer: the ticket gets a new code',
        params: idParams,
        body: acceptanceSchema,
        answer: TRANSFER,
      },
    },
    async ({ user, params, body }) =>
      transferView(await accept(user, params.id, body.answers), user),
  );

  app.post(
    '/transfers/:id/cancel',
    {
      schema: {
        summary: 'Take back or decline an offer',
        params: idParams,
        answer: TRANSFER,
      },
    },
    async ({ user, params }) =>
      transferView(await cancel(user, params.id), user),
  );

  app.get(
    '/me/transfers',
    {
      schema: {
        summary: 'List the pending offers to my address',
        querystring: pageQuery,
        answer: OFFER_PAGE,
      },
    },
    async ({ user, query }) => {
      const { rows, cursor } = await fetchPage(
        selectOffers(db).where('toEmail', '=', user.email),
        {
          ...query,
          by: ['id'],
          order: 'desc',
          view: offers => describe(services, offers, user),
        },
      );
      return { transfers: rows, cursor };
    },
  );

  app.get(
    '/transfers/:id',
    {
      schema: {
        summary: 'Read a transfer',
        params: idParams,
        answer: OFFER_WITH_QUESTIONS,
      },
    },
    async ({ user, params }) => {
      const transfer = await findRow(db, 'transfers', params.id);
      const ticket = transfer && (await findTicket(db, transfer.ticketId));
      if (!ticket || !concerns(user, transfer, ticket)) {
        throw notFound('transfer');
      }
      const [described] = await describe(services, [transfer], user);
      const questions = await partsOf(db, 'questions', ticket.eventId);
      return { ...described, questions: askedOf(questions) };
    },
  );
}
