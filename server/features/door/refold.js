import { refold } from './flags.js';
import { ticketsById } from './queries.js';
import { recordsOf } from './records.js';
import { readSetup } from './setup.js';

/** Until an edit calls `afterEdit`. */
export async function refoldTickets(commit, ticketIds) {
  const { trx, eventId } = commit;
  const records = await recordsOf(trx, await ticketsById(trx, ticketIds));
  await refold(commit, (await readSetup(trx, eventId)).rules, records);
}
