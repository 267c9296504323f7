import { MAX_TICKETS_AT_ONCE } from '../../../rules/guests.js';

// Each answer may be long, so tickets with more questions go fewer at a time.
const QUESTIONS_PER_TICKET = 5;

/** How many of an event's tickets can be read or rewritten while a scan waits. */
export async function ticketsPerSlice(db, eventId) {
  const { questions } = await db
    .selectFrom('questions')
    .select(({ fn }) => fn.countAll().as('questions'))
    .where('eventId', '=', eventId)
    .executeTakeFirst();
  const size = Math.ceil((questions || 1) / QUESTIONS_PER_TICKET);
  return Math.ceil(MAX_TICKETS_AT_ONCE / size);
}
