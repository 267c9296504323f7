// The filters run on the event's index, in memory. In SQL, one that few tickets
// pass would read every ticket with its order and its actions.
import { KEYS } from '../../../rules/door/counts.js';
import { dayOf, dayOfDate, startOfDay } from '../../../rules/door/days.js';
import { admits } from '../../../rules/stations.js';
import { ticketStatus } from '../../../rules/tickets.js';
import { pluck } from '../../platform/database/rows.js';
import { malformed } from '../../platform/errors.js';

function entrancesFor(rules, { stationId, presence }) {
  const entrances = rules.stations.filter(({ entry }) => entry !== 'none');
  if (!stationId) {
    const isAsked = ({ entry }) => presence !== 'inside' || entry === 'in_out';
    return entrances.filter(isAsked);
  }
  const station = entrances.find(({ id }) => id === stationId);
  if (!station) throw malformed({ stationId: { problem: 'invalid' } });
  return [station];
}

const isOpenOn = (rules, { opensAt, closesAt }, day) =>
  !(Date.parse(opensAt) >= startOfDay(rules, day + 1)) &&
  !(Date.parse(closesAt) <= startOfDay(rules, day));

function presenceTest({ rules, hasAny }, filters) {
  const { presence } = filters;
  if (!presence) return () => true;
  const stations = entrancesFor(rules, filters);
  const isInside = presence === 'inside';
  const today = isInside ? dayOf(rules, Date.now()) : undefined;
  const day = filters.day ? dayOfDate(filters.day) : today;
  const keyOf = isInside ? KEYS.inside : KEYS.entered;
  const wasThere = hasAny(stations.map(({ id }) => keyOf(id, day)));
  if (presence !== 'not_entered') return wasThere;

  // Someone with a Thursday pass did not fail to come on Wednesday.
  const open = stations.filter(it => !filters.day || isOpenOn(rules, it, day));
  return (entry, status) =>
    status !== 'cancelled' &&
    open.some(station => admits(station, entry.levelId)) &&
    !wasThere(entry);
}

async function ordersOf(db, eventId, buyerId) {
  const rows = await db
    .selectFrom('registrations')
    .select('id')
    .where('buyerId', '=', buyerId)
    .where('eventId', '=', eventId)
    .execute();
  return new Set(pluck(rows, 'id'));
}

const allows = (wanted, value) => !wanted || wanted === value;

/**
 * The tickets that pass, as `{ ids, isSimilar }`: a search's best matches first,
 * and otherwise in order of issue.
 */
export async function findAttendees({ db, eventIndex }, event, filters) {
  const { buyerId } = filters;
  const orders = buyerId && (await ordersOf(db, event.id, buyerId));
  const index = await eventIndex.of(event.id);
  const isPresent = presenceTest(index, filters);
  const owesItems = index.hasAny([KEYS.owes()]);
  // A cancelled ticket owes nothing, so it is unpaid only when asked for.
  const mustStand =
    filters.itemsOwed ||
    (filters.paymentStatus === 'pending' && filters.status !== 'cancelled');

  function accepts(entry) {
    const status = ticketStatus({ event, ticket: entry });
    return (
      allows(filters.status, status) &&
      allows(filters.levelId, entry.levelId) &&
      allows(filters.paymentStatus, entry.paymentStatus) &&
      (!mustStand || status !== 'cancelled') &&
      (!filters.notArrived || status === 'valid') &&
      (!filters.itemsOwed || owesItems(entry)) &&
      (!orders || orders.has(entry.registrationId)) &&
      isPresent(entry, status)
    );
  }
  const { entries, isSimilar } = index.search(filters.query ?? '', { accepts });
  return { ids: pluck(entries, 'id'), isSimilar };
}
