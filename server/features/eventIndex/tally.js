// What the overview counts besides the tally that phones keep too.
import { add, tallyOf } from '../../../rules/door/counts.js';
import { isPayment } from '../../../rules/door/fold.js';
import { searchKey } from '../../../rules/search.js';

/** Arrivals are counted in slots; every zone's bars begin where a slot does. */
export const SLOT_MS = 5 * 60_000;
/** Typed answers beyond this many for one question are counted together. */
export const MAX_TYPED_ANSWERS = 50;
// A sentence is nobody else's answer too.
const MAX_COUNTED_LENGTH = 60;
export const WHOLE_EVENT = 'all';

export const slotOf = at => Math.floor(Date.parse(at) / SLOT_MS);

const newRow = (answer, isOther = false) => ({ answer, isOther, sums: [] });

/** A question's answers, as rows under which its tickets' items are counted. */
export function answerRows({ id, label, options }) {
  const picked = new Map(options.map(option => [option, newRow(option)]));
  const typed = new Map();
  const other = newRow(null, true);
  const blank = newRow(null);
  return {
    id,
    label,
    all: () => [...picked.values(), ...typed.values(), other, blank],
    of(ticket) {
      const answer = ticket.answers[id];
      if (!answer) return blank;
      if (picked.has(answer)) return picked.get(answer);
      if (answer.length > MAX_COUNTED_LENGTH) return other;
      const key = searchKey(answer) || answer;
      if (!typed.has(key) && typed.size < MAX_TYPED_ANSWERS) {
        typed.set(key, newRow(answer));
      }
      return typed.get(key) ?? other;
    },
  };
}

function tallyArrivals(tally, { checkin, visits }) {
  if (checkin) tally[`arrivals ${WHOLE_EVENT} ${slotOf(checkin.at)}`] = 1;
  for (const [stationId, { days }] of visits) {
    for (const { first } of days.values()) {
      if (first) tally[`arrivals ${stationId} ${slotOf(first.at)}`] = 1;
    }
  }
}

function tallyTakings(tally, { byUserId, countByLevel }) {
  for (const [levelId, count] of Object.entries(countByLevel)) {
    add(tally, `takings ${byUserId} ${levelId}`, count);
  }
}

export function fullTallyOf(rules, { ticket, actions }, state) {
  const tally = tallyOf(rules, ticket, state);
  if (!state.isCancelled) tallyArrivals(tally, state);
  if (state.walkUp && !state.isCancelled) tally.walkUps = 1;
  // Money taken twice is still in somebody's box.
  for (const action of actions) {
    if (isPayment(action) && !state.undone.has(action.id)) {
      const isFree = action.paid && ticket.paymentMark === 'waived';
      if (!isFree) tallyTakings(tally, action);
    }
  }
  return tally;
}
