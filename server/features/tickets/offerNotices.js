import { OFFER_HOURS, offerExpiry } from '../../../rules/tickets.js';
import { findRow, lookUp, pluck } from '../../platform/database/rows.js';
import { showChange } from '../notifications/changes.js';
import { personAt, tell } from '../notifications/tell.js';
import { spendPass } from './mailedCodes.js';
import { findTickets } from './queries.js';
import { recipientsOf } from './recipients.js';
import { showTickets } from './ticketMails.js';

const aboutOffer = transfer => ({
  kind: 'transfer',
  targetType: 'transfer',
  targetId: transfer.id,
});

const senderOf = (trx, transfer) => findRow(trx, 'users', transfer.fromUserId);

/** The part of `createNotices` that is about transfers. */
export function createOfferNotices(services, mailTickets) {
  const { mailQueue } = services;

  async function showOffers(commit, transfers, tickets) {
    const ends = transfers.flatMap(({ id, fromUserId, toEmail }) => [
      { id, userId: fromUserId },
      { id, email: toEmail },
    ]);
    await showChange(services, commit, 'transfer', ends);
    await showTickets(services, commit, tickets);
  }

  return {
    async offered(commit, { event, transfer, ticket, sender }) {
      const to = await personAt(commit.trx, transfer.toEmail, sender.locale);
      const notice = {
        ...aboutOffer(transfer),
        to,
        text: 'tickets:offered',
        values: {
          title: event.title,
          name: sender.displayName || sender.email,
          hours: OFFER_HOURS,
        },
        namedUserId: sender.id,
        mail: {
          by: sender,
          aboutId: transfer.id,
          expiresAt: offerExpiry(transfer),
          eventId: event.id,
          path: `/app/transfers/${transfer.id}`,
          action: 'tickets:offered.howToAccept',
        },
      };
      await tell(services, commit, [notice]);
      await showOffers(commit, [transfer], [ticket]);
    },

    /** `before` is the ticket as it was, and `by` its new holder. */
    async accepted(commit, { event, transfer, before, by }) {
      const { trx } = commit;
      await mailQueue.withdraw(trx, [before.id, transfer.id]);
      const sender = await senderOf(trx, transfer);
      const passesCaps = await spendPass(trx, before, 'endPass');
      const mail = { aboutId: transfer.id, eventId: event.id, passesCaps };
      const values = { title: event.title, holder: before.holderName };
      const toSender = {
        ...aboutOffer(transfer),
        text: 'tickets:accepted',
        values: { ...values, email: transfer.toEmail },
        namedUserId: by.id,
      };
      // The other owner sees neither the offer nor, from now on, the ticket.
      const toOtherOwner = {
        ...{ kind: 'transfer', targetType: 'event', targetId: event.id },
        text: `tickets:transferredBy${sender.email === before.holderEmail ? 'Holder' : 'Buyer'}`,
        values,
      };
      const notices = (await recipientsOf(trx, [before], sender))
        .filter(({ to }) => to.id !== by.id)
        .map(({ to, isAsked }) => ({
          ...(to.id === sender.id ? toSender : toOtherOwner),
          to,
          namedEmail: before.holderEmail || null,
          mail: { ...mail, by: sender, isAsked },
        }));
      await tell(services, commit, notices);
      const ticket = { id: before.id, holderEmail: by.email };
      await mailTickets(commit, { event, tickets: [ticket], by });
      await showOffers(commit, [transfer], [before, ticket]);
    },

    async declined(commit, { event, transfer, ticket, by }) {
      await mailQueue.withdraw(commit.trx, [transfer.id]);
      const notice = {
        ...aboutOffer(transfer),
        to: await senderOf(commit.trx, transfer),
        text: 'tickets:declined',
        values: { title: event.title, email: transfer.toEmail },
        namedUserId: by.id,
      };
      await tell(services, commit, [notice]);
      await showOffers(commit, [transfer], [ticket]);
    },

    /** Offers that were taken back, or cancelled with their tickets. */
    async offersEnded(commit, transferIds) {
      if (transferIds.length === 0) return;
      const { trx } = commit;
      await mailQueue.withdraw(trx, transferIds);
      const transfers = [
        ...(await lookUp(trx, 'transfers', transferIds)).values(),
      ];
      const tickets = await findTickets(trx, pluck(transfers, 'ticketId'));
      await showOffers(commit, transfers, tickets);
    },
  };
}
