import {
  answersSchema,
  registrationFault,
} from '../../../rules/registrations.js';
import { findRow, lookUp, pluck } from '../../platform/database/rows.js';
import { Refusal, malformed } from '../../platform/errors.js';
import { partsOf, requireVisible } from '../events/queries.js';
import { checkAnswers } from './answers.js';
import { issueTickets, loadPlaces } from './issue.js';
import { belongsTo } from './owners.js';
import { findOrders } from './queries.js';
import { refusal, refuseOn } from './refusals.js';
import { loadOwnViews, ownView, transferredView } from './views.js';

async function loadSale(commit, requests) {
  const { trx, eventId } = commit;
  return {
    event: await loadPlaces(commit),
    answers: answersSchema(await partsOf(trx, 'questions', eventId)),
    earlier: await lookUp(trx, 'registrations', pluck(requests, 'id')),
  };
}

function checkOrder(sale, { id, buyer, levelId, attendees }) {
  if (sale.earlier.has(id)) throw refusal('id_taken');
  const event = requireVisible(sale.event, buyer.id);
  refuseOn(registrationFault(event));
  if (attendees.length > event.maxPerOrder) {
    const problem = { problem: 'too_many', limit: event.maxPerOrder };
    throw malformed({ attendees: problem });
  }
  const answers = checkAnswers(
    sale.answers,
    attendees.map((each, at) => [`attendees[${at}].answers`, each.answers]),
  );
  return {
    id,
    levelId,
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
    return checkOrder(sale, request);
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

async function answerAgain(db, { id, eventId, buyer }) {
  const { registration, tickets } = (await findOrders(db, [id])).get(id);
  if (registration.buyerId !== buyer.id || registration.eventId !== eventId) {
    throw refusal('id_taken');
  }
  const views = await loadOwnViews(db, tickets);
  return {
    registration,
    tickets: tickets.map((row, at) =>
      belongsTo(row, buyer) ? views[at] : transferredView(row),
    ),
  };
}

/** Gives `register(buyer, body)`. Buyers who wait on an event share a commit. */
export function createRegister({ db, writer }, notices) {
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
    const emails = pluck(pluck(orders, 'tickets').flat(), 'holderEmail');
    const accounts = await lookUp(commit.trx, 'users', emails, 'email');
    await notices.registered(commit, sale.event, orders, accounts);
    return outcomes;
  }

  return async (buyer, body) => {
    const request = { buyer, ...body };
    try {
      const { registration, tickets, event, level } = await writer.share(
        body.eventId,
        sell,
        request,
        { weight: body.attendees.length },
      );
      return {
        registration,
        tickets: tickets.map(ticket => ownView(ticket, { event, level })),
      };
    } catch (error) {
      // Two events' commits run side by side: only the key sees both take an id.
      const mayRepeat =
        error.word === 'id_taken' || !(error instanceof Refusal);
      if (mayRepeat && (await findRow(db, 'registrations', body.id))) {
        return answerAgain(db, request);
      }
      throw error;
    }
  };
}
