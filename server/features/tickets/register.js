import {
  answersSchema,
  placesLeft,
  registrationFault,
} from '../../../rules/registrations.js';
import { insertMany, updateMany } from '../../platform/database/dialect.js';
import { findRow, lookUp, pluck } from '../../platform/database/rows.js';
import { Refusal, malformed, notFound } from '../../platform/errors.js';
import { findEvent, partsOf, requireVisible } from '../events/queries.js';
import { checkAnswers } from './answers.js';
import { newTicket } from './newTicket.js';
import { belongsTo } from './owners.js';
import { selectTickets } from './queries.js';
import { refusal, refuseOn } from './refusals.js';
import { loadOwnViews, ownView, transferredView } from './views.js';

async function loadSale({ trx, eventId }, requests) {
  const event = await findEvent(trx, eventId);
  // Thrown, so that the commit leaves no counter behind for a made-up id.
  if (!event) throw notFound('event');
  const attendees = pluck(requests, 'attendees').flat();
  return {
    event: { ...event, levels: await partsOf(trx, 'levels', eventId) },
    answers: answersSchema(await partsOf(trx, 'questions', eventId)),
    accounts: await lookUp(trx, 'users', pluck(attendees, 'email'), 'email'),
    registrations: await lookUp(trx, 'registrations', pluck(requests, 'id')),
  };
}

/** Takes an order's places from `sale`, or throws and leaves it as it was. */
function takeOrder(sale, { id, buyer, levelId, attendees }) {
  const event = requireVisible(sale.event, buyer.id);
  refuseOn(registrationFault(event));
  const level = event.levels.find(each => each.id === levelId);
  if (!level) throw notFound('level');
  if (attendees.length > event.maxPerOrder) {
    const problem = { problem: 'too_many', limit: event.maxPerOrder };
    throw malformed({ attendees: problem });
  }
  const answers = checkAnswers(
    sale.answers,
    attendees.map((each, at) => [`attendees[${at}].answers`, each.answers]),
  );
  if (attendees.length > placesLeft(event, level)) throw refusal('sold_out');

  const registration = {
    id,
    eventId: event.id,
    buyerId: buyer.id,
    levelId,
    quantity: attendees.length,
    paymentStatus: level.free ? 'waived' : 'pending',
    status: 'active',
    createdAt: new Date().toISOString(),
  };
  level.sold += attendees.length;
  sale.registrations.set(id, registration);
  const rows = attendees.map(({ name, email }, at) =>
    newTicket(registration, {
      name,
      email,
      answers: answers[at],
      userId: sale.accounts.get(email)?.id,
    }),
  );
  const { paymentStatus } = registration;
  const tickets = rows.map(row => ({ paymentStatus, ...row }));
  return { buyer, event, level, registration, rows, tickets };
}

/** An order with `rows` to store, one that `repeats` another, or a Refusal. */
function decide(sale, request) {
  const earlier = sale.registrations.get(request.id);
  if (earlier) {
    const isSame =
      earlier.buyerId === request.buyer.id && earlier.eventId === sale.event.id;
    return isSame ? { repeats: earlier } : refusal('id_taken');
  }
  try {
    return takeOrder(sale, request);
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

async function store(commit, orders) {
  await insertMany(commit.trx, 'registrations', pluck(orders, 'registration'));
  await commit.insertTickets(pluck(orders, 'rows').flat());
  const levels = [...new Set(pluck(orders, 'level'))];
  const counts = levels.map(({ id, sold }) => ({ id, sold }));
  await updateMany(commit.trx, 'levels', counts);
}

async function answerAgain(db, registration, buyer) {
  const rows = await selectTickets(db)
    .where('registrationId', '=', registration.id)
    .orderBy('tickets.id')
    .execute();
  const views = await loadOwnViews(db, rows);
  const tickets = rows.map((row, at) =>
    belongsTo(row, buyer) ? views[at] : transferredView(row),
  );
  return { registration, tickets };
}

/** Gives `register(buyer, body)`. Buyers who wait on an event share a commit. */
export function createRegister({ db, writer }, notices) {
  async function sell(commit, requests) {
    const sale = await loadSale(commit, requests);
    const outcomes = requests.map(request => decide(sale, request));
    const orders = outcomes.filter(outcome => outcome.rows);
    await store(commit, orders);
    await notices.registered(commit, sale.event, orders, sale.accounts);
    return outcomes;
  }

  async function submit(request) {
    const { id, eventId, attendees } = request;
    try {
      const weight = attendees.length;
      return await writer.share(eventId, sell, request, { weight });
    } catch (error) {
      if (error instanceof Refusal) throw error;
      // Two events' commits run side by side: only the key sees both take an id.
      const rival = await findRow(db, 'registrations', id);
      throw rival && rival.eventId !== eventId ? refusal('id_taken') : error;
    }
  }

  return async (buyer, { id, eventId, levelId, attendees }) => {
    const outcome = await submit({ id, eventId, levelId, attendees, buyer });
    const { repeats, registration, tickets, event, level } = outcome;
    if (repeats) return answerAgain(db, repeats, buyer);
    return {
      registration,
      tickets: tickets.map(ticket => ownView(ticket, { event, level })),
    };
  };
}
