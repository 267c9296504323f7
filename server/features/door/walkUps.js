import { walkUpTicket } from '../../../rules/door/walkUp.js';
import { check } from '../../../rules/fields.js';
import { answersSchema, placesLeft } from '../../../rules/registrations.js';
import { findRow, lookUp, pluck } from '../../platform/database/rows.js';
import { cancelTickets } from '../tickets/cancel.js';
import { issueTickets, loadPlaces } from '../tickets/issue.js';
import { createNotices } from '../tickets/notices.js';
import { TooHeavy } from './records.js';

// A walk-up costs as much as ten other actions.
const MAX_PER_COMMIT = 125;
const TAKEN = { problem: 'id_taken' };

/**
 * The walk-ups of a batch of actions. Places are counted here, action by
 * action, and the tickets are issued and cancelled together at the end.
 */
export async function openWalkUps(services, commit, setup, registers) {
  if (registers.length > MAX_PER_COMMIT) throw new TooHeavy();
  const { trx } = commit;
  const ids = pluck(registers, 'id');
  const hasAny = registers.length > 0;
  const places = hasAny ? await loadPlaces(commit) : { levels: [] };
  const schema =
    hasAny && answersSchema(setup.questions, { byOrganizer: true });
  const takenIds = new Set();
  for (const table of hasAny ? ['tickets', 'registrations'] : []) {
    for (const id of (await lookUp(trx, table, ids)).keys()) takenIds.add(id);
  }
  const orders = [];
  const withdrawn = new Map();
  const levelWith = levelId => places.levels.find(({ id }) => id === levelId);

  // A question may have changed since the phone asked it. The rest still count.
  function fittingAnswers({ answers }) {
    const given = { ...answers };
    for (const id of Object.keys(check(schema, given).fields ?? {})) {
      delete given[id];
    }
    return check(schema, given).value;
  }

  return {
    /** The fields that make a `register` on this record malformed, if any. */
    problemsOf(action, record) {
      if (takenIds.has(action.id)) return { id: TAKEN };
      if (record.stray !== 'unknown') return { code: TAKEN };
      const { fields } = action.live ? check(schema, action.answers ?? {}) : {};
      return fields && { answers: Object.values(fields)[0] };
    },
    placesLeft({ levelId }) {
      const level = levelWith(levelId);
      return level && placesLeft(places, level);
    },
    /** Gives its ticket. The guest is there, even if their level is gone. */
    add(action, by) {
      const level =
        levelWith(action.levelId) ??
        places.levels.find(({ atDoor }) => atDoor) ??
        places.levels[0];
      level.sold += 1;
      const levelId = level.id;
      const answers = fittingAnswers(action);
      const ticket = walkUpTicket(setup.rules, { ...action, levelId, answers });
      const { id, code, codeHash, email } = action;
      const name = ticket.holderName;
      const attendees = [{ id, code, codeHash, name, email, answers }];
      orders.push({ id, levelId, attendees, evenIfFull: true, by });
      return ticket;
    },
    withdraw(ticket) {
      if (ticket.status === 'cancelled' || withdrawn.has(ticket.id)) return;
      withdrawn.set(ticket.id, ticket);
      if (hasAny) levelWith(ticket.levelId).sold -= 1;
    },
    /** Gives the ids of the tickets that it wrote. */
    async store() {
      const issued = await issueTickets(commit, orders);
      // Only a race with another event's commit. The writer tries once more.
      const refusal = issued.find(order => order instanceof Error);
      if (refusal) throw refusal;
      if (withdrawn.size > 0) {
        await cancelTickets(services, commit, [...withdrawn.values()]);
      }
      const toMail = orders.flatMap(({ id, by }, at) => {
        const [ticket] = issued[at].tickets;
        return ticket.holderEmail && !withdrawn.has(id) ? { ticket, by } : [];
      });
      for (const sender of new Set(pluck(toMail, 'by'))) {
        // An account made by joining costs nothing, so it has no mail caps of its own.
        const by = sender.email
          ? sender
          : await findRow(trx, 'users', setup.event.organizerId);
        const tickets = pluck(
          toMail.filter(it => it.by === sender),
          'ticket',
        );
        const guests = { event: places, tickets, by, mail: true };
        await createNotices(services).added(commit, guests);
      }
      return [...pluck(orders, 'id'), ...withdrawn.keys()];
    },
  };
}
