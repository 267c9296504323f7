// An attendee as managers see them: the ticket, its order and the door's record.
import { dateOfDay } from '../../../rules/door/days.js';
import { foldTicket, presenceAt } from '../../../rules/door/fold.js';
import { isAnyOf } from '../../platform/database/dialect.js';
import { keyedBy, pluck } from '../../platform/database/rows.js';
import { actionsOfOrders } from '../door/queries.js';
import { countStanding } from '../tickets/queries.js';
import { attendeeView } from '../tickets/views.js';

// An order has one payment, or a few. This only bounds a flood of them.
const MAX_PAYS = 10_000;

function itemsOf({ door, items }, isCancelled) {
  const { rules, state } = door;
  return items
    .filter(({ given }) => given > 0 || !isCancelled)
    .map(({ id, name, given, owedInAll, variantId }) => {
      const item = { id, name, given, owed: isCancelled ? 0 : owedInAll };
      const { variants } = rules.itemsById.get(id);
      if (!variants?.length) return item;
      const nameOf = wanted => variants.find(it => it.id === wanted)?.name;
      const givenSizes = state.handouts
        .filter(handout => handout.promoItemId === id)
        .flatMap(handout => nameOf(handout.variantId) ?? []);
      return { ...item, size: nameOf(variantId) ?? null, givenSizes };
    });
}

const visitsOf = ({ rules, state }, now) =>
  rules.stations.flatMap(({ id, entry }) => {
    const visit = state.visits.get(id);
    if (!visit?.first) return [];
    return {
      stationId: id,
      enteredAt: visit.first.at,
      days: [...visit.days]
        .filter(([, moves]) => moves.first)
        .map(([day]) => dateOfDay(day))
        .sort(),
      isInside:
        entry === 'in_out' && presenceAt(rules, state, id, now).isInside,
    };
  });

/** By order, the payment that stands. It may be on any of the order's tickets. */
async function findDoorPayments(db, tickets) {
  const paid = tickets.filter(({ paymentMark }) => paymentMark);
  if (paid.length === 0) return new Map();
  const orders = new Map(pluck(paid, 'registrationId').map(id => [id, []]));
  for (const action of await actionsOfOrders(
    db,
    [...orders.keys()],
    MAX_PAYS,
  )) {
    if (!action.undone) orders.get(action.registrationId).push(action);
  }
  const { rules } = paid[0].door;
  return new Map(
    [...orders].map(([id, pays]) => [id, foldTicket(rules, null, pays).pay]),
  );
}

async function findPeople(db, tickets, payments) {
  const ids = tickets.flatMap(({ buyerId, checkedInBy, registrationId }) =>
    [buyerId, checkedInBy, payments.get(registrationId)?.byUserId].filter(
      Boolean,
    ),
  );
  const users = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'email'])
    .where(isAnyOf(db, 'id', [...new Set(ids)]))
    .execute();
  return keyedBy('id', users);
}

/** `rows` are from `selectTickets`, with their order's `createdAt` and `paymentMark`. */
export async function viewAttendees({ db, doorRecord }, event, rows) {
  const levels = keyedBy('id', event.levels);
  const tickets = await doorRecord.of(db, rows);
  const payments = await findDoorPayments(db, tickets);
  const people = await findPeople(db, tickets, payments);
  const parties = tickets.filter(({ quantity }) => quantity > 1);
  const standing = await countStanding(db, pluck(parties, 'registrationId'));
  const nameOf = userId => people.get(userId)?.displayName ?? null;
  const now = Date.now();
  return tickets.map(ticket => {
    const level = levels.get(ticket.levelId) ?? {};
    const view = attendeeView(ticket, { event, level });
    const pay = payments.get(ticket.registrationId);
    return Object.assign(view, {
      // What is to be paid for. A wholly cancelled order keeps its size, for a refund.
      quantity: standing.get(ticket.registrationId) ?? ticket.quantity,
      registeredAt: ticket.createdAt,
      buyer: people.get(ticket.buyerId) ?? null,
      checkedInByName: nameOf(ticket.checkedInBy),
      isWalkUp: Boolean(ticket.door.state.walkUp),
      paidAtDoor: pay ? { at: pay.at, byName: nameOf(pay.byUserId) } : null,
      visits: visitsOf(ticket.door, now),
      items: itemsOf(ticket, view.status === 'cancelled'),
    });
  });
}
