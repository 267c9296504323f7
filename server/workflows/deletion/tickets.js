// Tickets lose the person and keep their status, so every count stays.
import { searchKey } from '../../../rules/search.js';
import { cancelOffers } from '../../features/tickets/change.js';
import { heldBy } from '../../features/tickets/newTicket.js';
import { isAnyOf, updateMany } from '../../platform/database/dialect.js';
import { pluck } from '../../platform/database/rows.js';
import { deleteInSteps, inSteps } from './steps.js';

/** Anonymises those that are still `isTheirs` in their event's turn. */
async function anonymise({ mailQueue, writer }, found, user, isTheirs) {
  for (const eventId of new Set(found.map(ticket => ticket.eventId))) {
    const ids = pluck(
      found.filter(ticket => ticket.eventId === eventId),
      'id',
    );
    await writer.alone(eventId, async ({ trx, updateTickets }) => {
      const fresh = await trx
        .selectFrom('tickets')
        .selectAll()
        .where(isAnyOf(trx, 'id', ids))
        .execute();
      const tickets = fresh.filter(isTheirs);
      await updateTickets(
        tickets.map(({ id, holderEmail }) => ({
          id,
          ...heldBy({
            name: user.alias,
            email: holderEmail === user.email ? '' : holderEmail,
          }),
          answers: {},
        })),
      );
      const offerIds = await cancelOffers(trx, pluck(tickets, 'id'));
      await mailQueue.withdraw(trx, [...pluck(tickets, 'id'), ...offerIds]);
    });
  }
}

export async function eraseFromTickets(services, user) {
  const { db } = services;
  const tickets = db.selectFrom('tickets').selectAll();
  await inSteps(services, tickets.where('holderEmail', '=', user.email), held =>
    anonymise(services, held, user, it => it.holderEmail === user.email),
  );

  // A ticket that they bought for someone else is that person's, unless it
  // carries their own name and nobody's account.
  const bearsTheirName = ticket =>
    !ticket.holderUserId &&
    searchKey(ticket.holderName) === searchKey(user.displayName);
  const orders = db
    .selectFrom('registrations')
    .select('id')
    .where('buyerId', '=', user.id);
  await inSteps(services, orders, async rows => {
    const bought = await tickets
      .where(isAnyOf(db, 'registrationId', pluck(rows, 'id')))
      .execute();
    const named = bought.filter(bearsTheirName);
    await anonymise(services, named, user, bearsTheirName);
    const unowned = rows.map(({ id }) => ({ id, buyerId: null }));
    await updateMany(db, 'registrations', unowned);
  });

  await deleteInSteps(services, 'transfers', 'fromUserId', '=', user.id);
  await deleteInSteps(services, 'transfers', 'toEmail', '=', user.email);
}
