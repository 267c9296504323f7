// What is done to ticked tickets. The app sends a large selection in parts.
import { doorAnswerIds } from '../../../rules/door/setup.js';
import {
  attendeeFilters,
  selectionPaymentSchema,
  selectionSchema,
} from '../../../rules/guests.js';
import { pluck } from '../../platform/database/rows.js';
import { notFound } from '../../platform/errors.js';
import { aboutOne } from '../../platform/http.js';
import { cancelAndTell, standingOf } from '../tickets/cancel.js';
import { findTickets } from '../tickets/queries.js';
import { sendAgain } from '../tickets/resend.js';
import { CANCELLED, SENT } from '../tickets/shapes.js';
import { idsAnswer, paymentsAnswer, printableAnswer } from './answers.js';
import { withParts } from './attendees.js';
import { changeList } from './change.js';
import { findAttendees } from './filters.js';
import { setPayments } from './payments.js';

const PRINTED_ANSWER_LENGTH = 60;
const config = { access: 'manage' };

/** Those of a request's tickets that are not cancelled. */
async function standingTickets(db, { event, body }) {
  const ids = new Set(body.ticketIds);
  const tickets = await findTickets(db, [...ids]);
  const own = tickets.filter(({ eventId }) => eventId === event.id);
  if (own.length < ids.size) throw notFound('ticket');
  return standingOf(event, own);
}

export function addSelectionRoutes(app, services) {
  const { db } = services;

  function addChange(verb, summary, schema, change) {
    app.post(
      `/events/:id/attendees/${verb}`,
      { config, ...aboutOne(summary, { body: selectionSchema, ...schema }) },
      request =>
        changeList(services, request, async (commit, event) => {
          const tickets = await standingTickets(commit.trx, request);
          const subject = { event, tickets, by: request.user };
          return change(commit, subject, request.body);
        }),
    );
  }

  app.get(
    '/events/:id/attendees/ids',
    {
      config,
      ...aboutOne('The ids of all tickets that pass the filters', {
        querystring: attendeeFilters,
        answer: idsAnswer,
      }),
    },
    ({ event, query }) => findAttendees(services, event, query),
  );

  addChange(
    'pay',
    "Mark these tickets' orders paid, waived or pending",
    { body: selectionPaymentSchema, answer: paymentsAnswer },
    async (commit, { tickets }, { paymentStatus }) => {
      const ids = pluck(tickets, 'registrationId');
      return {
        registrations: await setPayments(services, commit, ids, paymentStatus),
      };
    },
  );

  addChange(
    'cancel',
    'Cancel these tickets, and tell their holders and buyers',
    { answer: CANCELLED },
    async (commit, subject) => ({
      cancelled: await cancelAndTell(services, commit, subject),
    }),
  );

  addChange(
    'resend',
    'Mail these tickets again',
    { answer: SENT },
    async (commit, subject) => ({
      sent: await sendAgain(services, commit, subject),
    }),
  );

  app.post(
    '/events/:id/attendees/printable',
    {
      config,
      ...aboutOne('What to print of these tickets, with their codes', {
        body: selectionSchema,
        answer: printableAnswer,
      }),
    },
    async request => {
      const { questions, promoItems } = await withParts(db, request.event);
      const shown = doorAnswerIds({
        questions: questions.filter(({ showAtDoor }) => showAtDoor),
        promoItems,
      });
      const standing = await standingTickets(db, request);
      const tickets = await services.doorRecord.of(db, standing);
      const shownOf = ({ answers }) =>
        shown
          .filter(id => answers[id])
          .map(id => [id, answers[id].slice(0, PRINTED_ANSWER_LENGTH)]);
      return {
        tickets: tickets.map(ticket => ({
          id: ticket.id,
          holderName: ticket.holderName,
          levelId: ticket.levelId,
          reference: ticket.reference,
          paymentStatus: ticket.paymentStatus,
          status: ticket.status,
          answers: Object.fromEntries(shownOf(ticket)),
          code: ticket.code,
        })),
      };
    },
  );
}
