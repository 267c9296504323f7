import {
  answersSchema,
  isRepriced,
  placesLeft,
  registrationFault,
} from '../../../rules/registrations.js';
import { may } from '../../../rules/roles.js';
import { isOffered, saleFault } from '../../../rules/sales.js';
import { findRow, pluck } from '../../platform/database/rows.js';
import { Refusal, malformed, notFound } from '../../platform/errors.js';
import { signedOut } from '../accounts/refusals.js';
import { liveUserIds } from '../accounts/users.js';
import { partsOf } from '../events/queries.js';
import { rolesAt } from '../staff/roles.js';
import { checkAnswers } from './answers.js';
import { blockedAmong, countBought } from './buyers.js';
import { issueTickets, loadPlaces, usedOrderIds } from './issue.js';
import { createNotices } from './notices.js';
import { belongsTo } from './owners.js';
import { findOrders } from './queries.js';
import {
  accountLimit,
  blocked,
  refusal,
  refuseOn,
  soldOut,
} from './refusals.js';
import { loadViews, transferredView } from './views.js';

async function loadSale(commit, requests) {
  const { trx, eventId } = commit;
  const buyerIds = [...new Set(requests.map(({ buyer }) => buyer.id))];
  const live = await liveUserIds(trx, buyerIds);
  const event = await loadPlaces(commit);
  return {
    event,
    live,
    usedIds: await usedOrderIds(commit, pluck(requests, 'id')),
    answers: answersSchema(await partsOf(trx, 'questions', eventId)),
    roles: await rolesAt(trx, event, buyerIds),
    blocked: await blockedAmong(trx, eventId, buyerIds),
    bought: event.maxPerAccount
      ? await countBought(trx, eventId, buyerIds)
      : new Map(),
  };
}

const manages = (sale, buyer) => may(sale.roles.get(buyer.id), 'manage');

/** The level, if this buyer may order it now at the price that they saw. */
function levelOnSale(sale, request) {
  const { buyer, levelId, secret } = request;
  const { event } = sale;
  if (event.status === 'draft' && !manages(sale, buyer))
    throw notFound('event');
  refuseOn(registrationFault(event));
  if (sale.blocked.has(buyer.id)) throw blocked();
  const level = event.levels.find(each => each.id === levelId);
  if (!level || !(isOffered(level, secret) || manages(sale, buyer))) {
    throw notFound('level');
  }
  refuseOn(saleFault(level));
  if (isRepriced(level, request)) throw refusal('price_changed');
  return level;
}

/** Counts an order in `sale`, or throws and leaves it as it was. */
function takeOrder(sale, request) {
  const { id, buyer, attendees } = request;
  const { maxPerOrder, maxPerAccount } = sale.event;
  if (!sale.live.has(buyer.id)) throw signedOut('erased');
  if (sale.usedIds.has(id)) throw refusal('id_taken');
  const level = levelOnSale(sale, request);
  if (attendees.length > maxPerOrder) {
    throw malformed({ attendees: { problem: 'too_many', limit: maxPerOrder } });
  }
  const answers = checkAnswers(
    sale.answers,
    attendees.map((each, at) => [`attendees[${at}].answers`, each.answers]),
  );
  const left = placesLeft(sale.event, level);
  if (attendees.length > left) throw soldOut(left);
  const bought = sale.bought.get(buyer.id) ?? 0;
  const isLimited = maxPerAccount && !manages(sale, buyer);
  if (isLimited && bought + attendees.length > maxPerAccount) {
    throw accountLimit(maxPerAccount, Math.max(0, maxPerAccount - bought));
  }

  sale.usedIds.add(id);
  sale.bought.set(buyer.id, bought + attendees.length);
  level.sold += attendees.length;
  return {
    id,
    levelId: level.id,
    buyerId: buyer.id,
    attendees: attendees.map(({ name, email }, at) => ({
      name,
      email,
      answers: answers[at],
    })),
  };
}

function decide(sale, request) {
  try {
    return takeOrder(sale, request);
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

async function earlierOrder(db, { id, eventId, buyer }) {
  const order = (await findOrders(db, [id])).get(id);
  const { registration } = order;
  if (registration.buyerId !== buyer.id || registration.eventId !== eventId) {
    throw refusal('id_taken');
  }
  return order;
}

/** Gives `register(buyer, body)`. Buyers who wait on an event share a commit. */
export function createRegister(services) {
  const { db, writer } = services;
  const notices = createNotices(services);

  async function sell(commit, requests) {
    const sale = await loadSale(commit, requests);
    const decisions = requests.map(request => decide(sale, request));
    const issued = await issueTickets(
      commit,
      decisions.filter(each => !(each instanceof Refusal)),
    );
    const outcomes = decisions.map(each =>
      each instanceof Refusal ? each : issued.shift(),
    );
    const orders = outcomes.flatMap((outcome, at) =>
      outcome.tickets ? [{ buyer: requests[at].buyer, ...outcome }] : [],
    );
    await notices.registered(commit, sale.event, orders);
    // Made for the whole commit at once, since a view reads several tables.
    const views = await loadViews(
      services,
      commit.trx,
      pluck(orders, 'tickets').flat(),
    );
    return outcomes.map(each =>
      each instanceof Refusal ? each : { viewOf: views, ...each },
    );
  }

  async function submit(request) {
    const { id, eventId, attendees } = request;
    try {
      const weight = attendees.length;
      return await writer.share(eventId, sell, request, { weight });
    } catch (error) {
      // Two events' commits run side by side: only the key sees both take an id.
      const mayRepeat =
        error.word === 'id_taken' || !(error instanceof Refusal);
      if (!mayRepeat || !(await findRow(db, 'registrations', id))) throw error;
      const order = await earlierOrder(db, request);
      return { viewOf: await loadViews(services, db, order.tickets), ...order };
    }
  }

  return async (buyer, body) => {
    const order = await submit({ buyer, ...body });
    const { tickets, viewOf } = order;
    const { paymentMark, ...registration } = order.registration;
    return {
      registration,
      tickets: tickets.map(ticket =>
        belongsTo(ticket, buyer)
          ? viewOf.owner(ticket, buyer)
          : transferredView(ticket),
      ),
    };
  };
}
