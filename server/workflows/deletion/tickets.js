// An erased person's tickets lose their name and stop working. Unused ones are
// cancelled, which frees their places; the rest stay in the organizer's counts.
import { MAX_BOUGHT_FOR } from '../../../rules/accounts.js';
import { changeFault } from '../../../rules/tickets.js';
import { doorRecord } from '../../features/door/doorRecord.js';
import { findEvent } from '../../features/events/queries.js';
import { forgetCells } from '../../features/guests/import/cells.js';
import { sliced } from '../../features/guests/slices.js';
import { cancelTickets } from '../../features/tickets/cancel.js';
import { cancelOffers } from '../../features/tickets/change.js';
import { heldBy, replacedCode } from '../../features/tickets/newTicket.js';
import { createNotices } from '../../features/tickets/notices.js';
import { findTicketsWithoutAnswers } from '../../features/tickets/queries.js';
import { isAnyOf, updateMany } from '../../platform/database/dialect.js';
import { findRow, pluck } from '../../platform/database/rows.js';
import { giveWay } from '../../platform/giveWay.js';
import { translate } from '../../platform/texts.js';
import { deleteInSteps, inSteps } from './steps.js';

async function unusedAmong(trx, event, tickets) {
  return (await doorRecord.of(trx, tickets)).filter(
    ticket => !changeFault({ event, ticket }),
  );
}

async function eraseInCommit(services, commit, tickets, user) {
  const { trx, eventId } = commit;
  const event = await findEvent(trx, eventId);
  const ids = pluck(tickets, 'id');
  const unused = await unusedAmong(trx, event, tickets);
  // It is the organizer and staff who read the name.
  const { locale } = await findRow(trx, 'users', event.organizerId);
  const nameless = heldBy({ name: translate(locale, 'accounts:deletedUser') });
  await commit.updateTickets(
    tickets.map(ticket => ({
      id: ticket.id,
      ...nameless,
      ...replacedCode(ticket),
      answers: {},
      erased: true,
    })),
  );
  const offerIds = await cancelOffers(trx, ids);
  const notices = createNotices(services);
  await notices.offersEnded(commit, offerIds);
  await services.mailQueue.withdraw(trx, ids);
  await forgetCells(trx, ids);
  if (unused.length === 0) return;
  await cancelTickets(services, commit, unused);
  if (!user) return;
  // Whoever else a ticket concerns is told; the person themselves is not.
  const toTell = unused.map(ticket => ({
    ...ticket,
    holderEmail: ticket.holderEmail === user.email ? '' : ticket.holderEmail,
    buyerId: ticket.buyerId === user.id ? null : ticket.buyerId,
  }));
  await notices.cancelled(commit, { event, tickets: toTell, by: null });
}

/**
 * Runs `work(commit, ids)` on slices of these tickets, or of these orders with
 * their `quantity`, in the turn of each one's event.
 */
async function byEvent({ db, writer }, rows, work) {
  const sizeOf = ({ quantity = 1 }) => quantity;
  for (const eventId of new Set(pluck(rows, 'eventId'))) {
    const ofEvent = rows.filter(row => row.eventId === eventId);
    for (const some of await sliced(db, eventId, ofEvent, sizeOf)) {
      await writer.alone(eventId, commit => work(commit, pluck(some, 'id')));
      await giveWay();
    }
  }
}

/** Erases those of `found` that are still `isTheirs` when their turn comes. */
const eraseFound = (services, found, user, isTheirs) =>
  byEvent(services, found, async (commit, ids) => {
    const fresh = await findTicketsWithoutAnswers(commit.trx, ids);
    await eraseInCommit(services, commit, fresh.filter(isTheirs), user);
  });

async function forgetBuyer(commit, orderIds) {
  const { trx } = commit;
  await updateMany(
    trx,
    'registrations',
    orderIds.map(id => ({ id, buyerId: null })),
  );
  // A new version takes the buyer's name out of the organizer's search.
  const tickets = trx
    .selectFrom('tickets')
    .select('id')
    .where(isAnyOf(trx, 'registrationId', orderIds));
  await commit.updateTickets(await tickets.execute());
}

const selectIds = db =>
  db.selectFrom('tickets').select(['tickets.id', 'tickets.eventId']);

/** For a restore, which brings erased tickets back. Tells nobody. */
export function eraseTickets(services, ids) {
  const { db } = services;
  const back = selectIds(db)
    .where(isAnyOf(db, 'id', ids))
    .where('erased', '=', false);
  return inSteps(services, back, found =>
    eraseFound(services, found, null, () => true),
  );
}

const boughtForOthers = (tickets, user) =>
  tickets
    .innerJoin('registrations', 'registrations.id', 'tickets.registrationId')
    .where('buyerId', '=', user.id)
    .where('transferred', '=', false)
    .where('erased', '=', false)
    .where('holderEmail', '!=', user.email);

/** Whom a user bought for. Only they know if one of these is themselves. */
export const peopleBoughtFor = (db, user) =>
  boughtForOthers(db.selectFrom('tickets'), user)
    .select(['holderName as name', 'holderEmail as email'])
    .distinct()
    .limit(MAX_BOUGHT_FOR)
    .execute();

/** Erases the tickets that a user bought for themselves, at another address. */
export async function eraseBoughtAs(services, user, { name, email }) {
  const bought = boughtForOthers(selectIds(services.db), user)
    .where('holderName', '=', name)
    .where('holderEmail', '=', email);
  const isTheirs = ticket =>
    !ticket.transferred && ticket.holderEmail === email;
  await inSteps(services, bought, found =>
    eraseFound(services, found, user, isTheirs),
  );
}

export async function eraseFromTickets(services, user) {
  const { db } = services;
  const isTheirs = ticket => ticket.holderEmail === user.email;
  await inSteps(
    services,
    selectIds(db).where('holderEmail', '=', user.email),
    found => eraseFound(services, found, user, isTheirs),
  );

  const orders = db
    .selectFrom('registrations')
    .select(['id', 'eventId', 'quantity'])
    .where('buyerId', '=', user.id);
  await inSteps(services, orders, rows => byEvent(services, rows, forgetBuyer));
  await db.deleteFrom('blockedBuyers').where('userId', '=', user.id).execute();
  await deleteInSteps(services, 'transfers', 'fromUserId', '=', user.id);
  await deleteInSteps(services, 'transfers', 'toEmail', '=', user.email);
}
