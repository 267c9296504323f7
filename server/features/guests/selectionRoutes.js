// What is done to ticked tickets. The app sends a large selection in parts.
import { doorAnswerIds } from '../../../rules/door/setup.js';
import {
  attendeeFilters,
  selectionPaymentSchema,
  selectionSchema,
} from '../../../rules/guests.js';
import { isAnyOf } from '../../platform/database/dialect.js';
import { pluck } from '../../platform/database/rows.js';
import { notFound } from '../../platform/errors.js';
import { giveWay } from '../../platform/giveWay.js';
import { aboutOne } from '../../platform/http.js';
import { cancelAndTell, standingOf } from '../tickets/cancel.js';
import { findTickets, findTicketsWithoutAnswers } from '../tickets/queries.js';
import { sendAgain } from '../tickets/resend.js';
import { CANCELLED, SENT } from '../tickets/shapes.js';
import { idsAnswer, paymentsAnswer, printableAnswer } from './answers.js';
import { withParts } from './attendees.js';
import { changeList } from './change.js';
import { findAttendees } from './filters.js';
import { setPayments } from './payments.js';
import { sliced } from './slices.js';

const PRINTED_ANSWER_LENGTH = 60;
const config = { access: 'manage' };

/** The ids and orders of a request's tickets that are not cancelled. */
async function standingTickets(db, { event, body }) {
  const ids = new Set(body.ticketIds);
  const tickets = await db
    .selectFrom('tickets')
    .select(['id', 'eventId', 'registrationId', 'status'])
    .where(isAnyOf(db, 'id', [...ids]))
    .execute();
  const own = tickets.filter(({ eventId }) => eventId === event.id);
  if (own.length < ids.size) throw notFound('ticket');
  return standingOf(event, own);
}

const slicedIds = async (db, request) =>
  sliced(db, request.event.id, pluck(await standingTickets(db, request), 'id'));

const printableOf = (ticket, questionIds) => ({
  id: ticket.id,
  holderName: ticket.holderName,
  levelId: ticket.levelId,
  reference: ticket.reference,
  paymentStatus: ticket.paymentStatus,
  status: ticket.status,
  answers: Object.fromEntries(
    questionIds.map(id => [
      id,
      ticket.answers[id]?.slice(0, PRINTED_ANSWER_LENGTH),
    ]),
  ),
  code: ticket.code,
});

export function addSelectionRoutes(app, services) {
  const { db, doorRecord } = services;

  const addRoute = (verb, summary, schema, handler) =>
    app.post(
      `/events/:id/attendees/${verb}`,
      { config, ...aboutOne(summary, { body: selectionSchema, ...schema }) },
      handler,
    );

  /** Runs `change` on each slice, and gives the sum of what it counts. */
  async function changeAll(request, change) {
    let count = 0;
    for (const ids of await slicedIds(db, request)) {
      count += await changeList(services, request, async (commit, event) => {
        const tickets = await findTicketsWithoutAnswers(commit.trx, ids);
        return change(services, commit, { event, tickets, by: request.user });
      });
    }
    return count;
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

  addRoute(
    'pay',
    "Mark these tickets' orders paid, waived or pending",
    { body: selectionPaymentSchema, answer: paymentsAnswer },
    async request => {
      const { event, body } = request;
      const ids = pluck(await standingTickets(db, request), 'registrationId');
      return setPayments(services, event.id, ids, body.paymentStatus);
    },
  );

  addRoute(
    'cancel',
    'Cancel these tickets, and tell their holders and buyers',
    { answer: CANCELLED },
    async request => ({ cancelled: await changeAll(request, cancelAndTell) }),
  );

  addRoute(
    'resend',
    'Mail these tickets again',
    { answer: SENT },
    async request => ({ sent: await changeAll(request, sendAgain) }),
  );

  addRoute(
    'printable',
    'What to print of these tickets, with their codes',
    { answer: printableAnswer },
    async request => {
      const { questions, promoItems } = await withParts(db, request.event);
      const shown = doorAnswerIds({
        questions: questions.filter(({ showAtDoor }) => showAtDoor),
        promoItems,
      });
      const tickets = [];
      for (const ids of await slicedIds(db, request)) {
        const some = await doorRecord.of(db, await findTickets(db, ids));
        tickets.push(...some.map(ticket => printableOf(ticket, shown)));
        await giveWay();
      }
      return { tickets };
    },
  );
}
