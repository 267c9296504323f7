import { isAnyOf } from '../../../platform/database/dialect.js';
import { createDigests } from '../../tickets/digests.js';
import { createTally } from './tally.js';

async function handoutsOf(db, tickets) {
  const byTicket = new Map(tickets.map(({ id }) => [id, []]));
  const handouts = await db
    .selectFrom('doorActions')
    .select(['id', 'ticketId', 'kind', 'at', 'promoItemId', 'count', 'void'])
    .where(isAnyOf(db, 'ticketId', [...byTicket.keys()]))
    .where('kind', '=', 'handout')
    .where('undone', '=', false)
    .execute();
  for (const handout of handouts) byTicket.get(handout.ticketId).push(handout);
  return byTicket;
}

/** Gives `tallyOf(eventId, { limits, questions })`: the event's present tally. */
export const createTallies = db =>
  createDigests(db, {
    tickets: db
      .selectFrom('tickets')
      .select(['id', 'version', 'levelId', 'status', 'checkedInAt', 'answers']),
    start: createTally,
    async absorb(tally, tickets) {
      const handouts = await handoutsOf(db, tickets);
      for (const ticket of tickets) tally.put(ticket, handouts.get(ticket.id));
    },
  });
