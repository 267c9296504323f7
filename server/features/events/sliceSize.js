import { MAX_TICKETS_AT_ONCE } from '../../../rules/guests.js';

// Each answer may be long, so tickets with more questions go fewer at a time.
const ANSWERS_PER_SLICE = 600;

/** How many of an event's tickets can be read or rewritten while a scan waits. */
export async function ticketsPerSlice(db, eventId) {
  const { questions } = await db
    .selectFrom('questions')
    .select(({ fn }) => fn.countAll().as('questions'))
    .where('eventId', '=', eventId)
    .executeTakeFirst();
  return Math.min(
    MAX_TICKETS_AT_ONCE,
    Math.ceil(ANSWERS_PER_SLICE / questions),
  );
}
