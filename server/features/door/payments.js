// An order's `paymentStatus` is the fold of the organizer's mark and the door's
// payments. While such a payment stands, the mark is kept in `paymentMark`.
import { foldTicket, paymentMarkOf } from '../../../rules/door/fold.js';
import { isAnyOf, updateMany } from '../../platform/database/dialect.js';
import { pluck } from '../../platform/database/rows.js';
import { reflag } from './flags.js';
import { actionsOfOrders } from './queries.js';
import { within } from './records.js';

const ticketsOfOrders = (trx, registrationIds) =>
  trx
    .selectFrom('tickets')
    .select(['id', 'registrationId', 'status', 'levelId'])
    .where(isAnyOf(trx, 'registrationId', registrationIds))
    .execute();

const columnsOf = (id, mark, isPaidAtDoor) => ({
  id,
  paymentStatus: isPaidAtDoor && mark === 'pending' ? 'paid' : mark,
  paymentMark: isPaidAtDoor ? mark : null,
});

/** Stores the orders' new columns, and gives their tickets new versions. */
async function storePayments(commit, orders) {
  if (orders.length === 0) return [];
  await updateMany(commit.trx, 'registrations', orders);
  const tickets = await ticketsOfOrders(commit.trx, pluck(orders, 'id'));
  await commit.updateTickets(tickets.map(({ id }) => ({ id })));
  return pluck(tickets, 'id');
}

/** Sets the organizer's mark on registrations, and gives them as they are then. */
export async function markPayments(commit, registrations, mark) {
  const marked = ({ id, paymentMark }) =>
    columnsOf(id, mark, Boolean(paymentMark));
  const changing = registrations.filter(it => paymentMarkOf(it) !== mark);
  await storePayments(commit, changing.map(marked));
  return registrations.map(it => ({ ...it, ...marked(it) }));
}

/**
 * The orders of these tickets, for a batch of actions.
 * @param shared gives the batch's own object for an action that it has loaded
 */
export async function openOrders(commit, tickets, { limit, shared }) {
  const { trx } = commit;
  const orders = new Map();
  const add = ticket =>
    orders.set(ticket.registrationId, { ticket, actions: [], tickets: [] });
  tickets.forEach(add);
  const ids = [...orders.keys()];
  if (ids.length > 0) {
    const read = most => actionsOfOrders(trx, ids, most);
    for (const action of await within(limit, read)) {
      orders.get(action.registrationId).actions.push(shared(action));
    }
    for (const ticket of await ticketsOfOrders(trx, ids)) {
      orders.get(ticket.registrationId).tickets.push(ticket);
    }
  }

  return {
    /** `{ actions, tickets }`: its payments, and all of its tickets. */
    of: ticket => orders.get(ticket.registrationId),
    addWalkUp(ticket) {
      add(ticket);
      orders.get(ticket.registrationId).tickets.push(ticket);
    },
    /** Folds each order. Gives the reflagged `actions` and rewritten `ticketIds`. */
    async settle(rules) {
      const reflagged = [];
      const changes = [];
      for (const [id, { ticket, actions }] of orders) {
        const standing = actions.filter(action => !action.undone);
        const state = foldTicket(rules, null, standing);
        reflagged.push(...reflag(actions, state));
        const isPaidAtDoor = Boolean(state.pay);
        if (isPaidAtDoor !== Boolean(ticket.paymentMark)) {
          changes.push(columnsOf(id, paymentMarkOf(ticket), isPaidAtDoor));
        }
      }
      const ticketIds = await storePayments(commit, changes);
      return { actions: reflagged, ticketIds };
    },
  };
}
