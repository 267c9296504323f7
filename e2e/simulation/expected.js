// The door's rules a second time, written for plainness: each action is held
// against all that came before it. Only the actions' times are the server's.
import { byTime, withId } from './model.js';

const formats = new Map();

/** The date on the event's wall calendar, by the system's own time zone data. */
export function dayOf({ timezone, dayStartsAt }, at) {
  if (!formats.has(timezone)) {
    formats.set(
      timezone,
      new Intl.DateTimeFormat('sv', {
        timeZone: timezone,
        dateStyle: 'short',
        timeStyle: 'short',
      }),
    );
  }
  const [date, clock] = formats.get(timezone).format(new Date(at)).split(' ');
  return Date.parse(date) / 86_400_000 - (clock < dayStartsAt ? 1 : 0);
}

const sum = actions => actions.reduce((total, { count }) => total + count, 0);
const isMove = ({ kind }) => kind === 'checkin' || kind === 'exit';
const counts = action =>
  !action.void ||
  (action.void === 'cancelled' && action.kind === 'pay') ||
  (action.void === 'replaced' && ['handout', 'pay'].includes(action.kind));
const pays = action =>
  (action.kind === 'pay' || action.paid) && !action.isForbidden;

/** The actions that are not undone, in order, with their stamp, day and ticket. */
function standingActions(model, stored) {
  const undone = new Set(
    [...model.actions.values()].map(({ undoes }) => undoes),
  );
  return stored
    .map(({ id, at }) => ({ ...model.actions.get(id), at }))
    .filter(({ id, kind }) => kind !== 'undo' && !undone.has(id))
    .map(action => {
      const { at, hours } = action;
      const isClosed =
        hours &&
        (at < (hours.opensAt ?? at) ||
          (hours.closesAt && at >= hours.closesAt));
      return {
        ...action,
        stamp: isClosed ? 'closed' : action.stamp,
        stationId: action.stationId ?? model.eventId,
        day: dayOf(model.setup, at),
        ticket: model.tickets.get(action.ticketId),
      };
    })
    .sort(byTime);
}

function isDuplicateEntry({ setup }, action, before) {
  const here = before.filter(
    one => isMove(one) && one.stationId === action.stationId,
  );
  const today = here.filter(({ day }) => day === action.day);
  const entry = withId(setup.stations, action.stationId)?.entry;
  if (entry === 'in_out') return today.at(-1)?.kind === 'checkin';
  return (entry === 'daily' ? today : here).some(
    ({ kind }) => kind === 'checkin',
  );
}

function isOverLimit({ setup }, action, before) {
  const item = withId(setup.promoItems, action.promoItemId);
  const given = [...before, action].filter(
    ({ promoItemId }) => promoItemId === item.id,
  );
  return (
    !withId(setup.levels, action.ticket.levelId).promoItemIds.includes(
      item.id,
    ) ||
    sum(given) > item.perTicket ||
    sum(given.filter(({ day }) => day === action.day)) >
      (item.perDay ?? Infinity)
  );
}

function ruleBroken(model, action, earlier) {
  const { kind, ticket } = action;
  const before = earlier.filter(one => one.ticket === ticket);
  if (kind === 'checkin' && isDuplicateEntry(model, action, before))
    return 'duplicate';
  if (kind === 'handout' && isOverLimit(model, action, before))
    return 'over_limit';
  const paysOrder = one =>
    pays(one) && one.ticket.registrationId === ticket.registrationId;
  return kind === 'pay' && earlier.some(paysOrder) ? 'duplicate' : null;
}

/** By action id, the reason that each should be flagged for. */
export function expectedFlags(model, stored) {
  const flags = {};
  standingActions(model, stored).forEach((action, at, all) => {
    const flag =
      action.void ??
      action.stamp ??
      ruleBroken(model, action, all.slice(0, at).filter(counts));
    if (flag) flags[action.id] = flag;
  });
  return flags;
}

/**
 * The counts of the overview at the time `now`, and which orders are paid.
 * Only the server counts items that were given on a code that is no ticket's.
 */
export function expectedCounts(model, stored, now, { withStrays } = {}) {
  const standing = standingActions(model, stored).filter(
    ({ ticket }) => ticket || withStrays,
  );
  const tickets = [...model.tickets.values()].filter(
    ticket => !ticket.isCancelled,
  );
  const movesOf = tickets.map(ticket =>
    standing.filter(one => one.ticket === ticket && isMove(one) && counts(one)),
  );
  const hasEntry = moves => moves.some(({ kind }) => kind === 'checkin');
  const today = dayOf(model.setup, now);
  const stationCounts = ({ id }) => {
    const here = movesOf.map(moves =>
      moves.filter(one => one.stationId === id),
    );
    const ofToday = here.map(moves => moves.filter(({ day }) => day === today));
    return {
      id,
      entered: here.filter(hasEntry).length,
      today: ofToday.filter(hasEntry).length,
      inside: ofToday.filter(moves => moves.at(-1)?.kind === 'checkin').length,
      given: sum(
        standing.filter(one => one.kind === 'handout' && one.stationId === id),
      ),
    };
  };
  const givenOf =
    field =>
    ({ id }) => [id, sum(standing.filter(one => one[field] === id))];
  const { stations, promoItems } = model.setup;
  const paidAtDoor = standing
    .filter(one => pays(one) && counts(one))
    .map(one => one.ticket.registrationId);
  return {
    headcount: {
      tickets: tickets.length,
      checkedIn: movesOf.filter(hasEntry).length,
    },
    stations: stations.map(stationCounts),
    given: Object.fromEntries([
      ...promoItems.map(givenOf('promoItemId')),
      ...promoItems.flatMap(item => item.variants).map(givenOf('variantId')),
    ]),
    paidOrders: new Set([...model.markedPaid, ...paidAtDoor]),
  };
}
