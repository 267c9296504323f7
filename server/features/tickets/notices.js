// Who is told what about a ticket. All of it is stored in the ticket's commit.
import { findRow, pluck } from '../../platform/database/rows.js';
import { showChange } from '../notifications/changes.js';
import { personAt, tell } from '../notifications/tell.js';
import {
  findMailed,
  keepPasses,
  spendPass,
  spendPasses,
} from './mailedCodes.js';
import { createOfferNotices } from './offerNotices.js';
import { recipientsOf, usersBy } from './recipients.js';
import {
  aboutTicket,
  mailsOf,
  showTickets,
  withdrawCopies,
} from './ticketMails.js';

const accountsOf = (trx, tickets) =>
  usersBy(trx, 'email', pluck(tickets, 'holderEmail'));

/** One notice for each holder with an account, leading to their first ticket. */
function toHolders(tickets, accounts, { except, text, values }) {
  const firsts = new Map(tickets.toReversed().map(it => [it.holderEmail, it]));
  return [...firsts]
    .map(([email, ticket]) => ({ to: accounts.get(email), ticket }))
    .filter(({ to }) => to && !to.deletionRequestedAt && to.id !== except.id)
    .map(({ to, ticket }) => ({ ...aboutTicket(ticket), to, text, values }));
}

function cancellerOf(ticket, by) {
  if (!by) return 'Erasure';
  if (by.email === ticket.holderEmail) return 'Holder';
  return by.id === ticket.buyerId ? 'Buyer' : 'Organizer';
}

export function createNotices(services) {
  const { mailQueue } = services;

  async function mailTickets(commit, { tickets, ...about }) {
    const accounts = await accountsOf(commit.trx, tickets);
    const mails = mailsOf(tickets, { ...about, accounts });
    await tell(services, commit, mails);
    return services.mail.enabled ? mails.length : 0;
  }

  async function tellFormerAddress(commit, { event, before, by }) {
    const to = await personAt(commit.trx, before.holderEmail, by.locale);
    const wasMailed = (await findMailed(commit.trx, [before]))([before]);
    const passesCaps = await spendPass(commit.trx, before, 'endPass');
    const mail = { by, passesCaps, eventId: event.id };
    const notice = {
      ...{ kind: 'registration', targetType: 'event', targetId: event.id },
      to,
      text: 'tickets:readdressed',
      values: { title: event.title },
      mail: wasMailed && mail,
    };
    if (to.id !== by.id) await tell(services, commit, [notice]);
  }

  return {
    ...createOfferNotices(services, mailTickets),

    /** `orders` are `{ buyer, tickets }`. */
    async registered(commit, event, orders) {
      const all = pluck(orders, 'tickets').flat();
      const accounts = await accountsOf(commit.trx, all);
      const values = { title: event.title };
      const notices = orders.flatMap(({ buyer, tickets }) => [
        {
          ...aboutTicket(
            tickets.find(it => it.holderEmail === buyer.email) ?? tickets[0],
          ),
          to: buyer,
          text: 'tickets:registered',
          values,
          // The buyer is looking at the confirmation already.
          read: true,
        },
        ...toHolders(tickets, accounts, {
          except: buyer,
          text: 'tickets:registeredByOther',
          values,
        }),
        ...mailsOf(tickets, { event, accounts, by: buyer }),
      ]);
      await tell(services, commit, notices);
      const shown = notices
        .filter(notice => notice.kind)
        .map(({ to, targetId }) => ({ id: targetId, userId: to.id }));
      await showChange(services, commit, 'ticket', shown);
    },

    /** Guests whom the organizer added or imported. */
    async added(commit, { event, tickets, by, mail }) {
      const accounts = await accountsOf(commit.trx, tickets);
      await tell(services, commit, [
        ...toHolders(tickets, accounts, {
          except: by,
          text: 'tickets:added',
          values: { title: event.title },
        }),
        ...(mail ? mailsOf(tickets, { event, accounts, by }) : []),
      ]);
      await showTickets(services, commit, tickets);
    },

    /** Gives how many mails that makes. */
    async resent(commit, { event, tickets, by }) {
      await withdrawCopies(mailQueue, commit.trx, tickets);
      return mailTickets(commit, { event, tickets, by });
    },

    /** A new code, perhaps at a new address. `before` is the row as it was. */
    async recoded(commit, { event, before, ticket, by }) {
      await mailQueue.withdraw(commit.trx, [ticket.id]);
      const isSameAddress = before.holderEmail === ticket.holderEmail;
      let asNewCode;
      if (isSameAddress) {
        const passesCaps = await spendPass(commit.trx, before, 'newCodePass');
        asNewCode = {
          text: 'tickets:newCodeMail',
          mail: { isNewCode: true, passesCaps },
        };
        await keepPasses(commit.trx, before, ticket);
      } else if (before.holderEmail) {
        await tellFormerAddress(commit, { event, before, by });
      }
      const people = await recipientsOf(commit.trx, [ticket], by);
      const notices = people
        .filter(({ to }) => to.id !== by.id)
        .map(({ to }) => ({
          ...aboutTicket(ticket),
          to,
          text:
            isSameAddress || to.email !== ticket.holderEmail
              ? 'tickets:recoded'
              : 'tickets:added',
          values: { title: event.title, holder: ticket.holderName },
          namedEmail: ticket.holderEmail || null,
        }));
      await tell(services, commit, notices);
      await mailTickets(commit, { event, tickets: [ticket], by, ...asNewCode });
      await showTickets(services, commit, [before, ticket]);
    },

    /** `by` is null when the tickets go with their holder's deleted account. */
    async cancelled(commit, { event, tickets, by }) {
      const { trx } = commit;
      const sender = by ?? (await findRow(trx, 'users', event.organizerId));
      const hasPass = await spendPasses(trx, tickets, 'endPass');
      const people = await recipientsOf(trx, tickets, sender);
      const textOf = ticket => `tickets:cancelledBy${cancellerOf(ticket, by)}`;
      const notices = people
        .filter(({ to }) => !by || to.id !== by.id)
        .flatMap(({ to, isAsked, tickets: theirs }) => [
          ...theirs.map(ticket => ({
            ...aboutTicket(ticket),
            to,
            text: textOf(ticket),
            values: { title: event.title, holder: by && ticket.holderName },
            namedEmail: (by && ticket.holderEmail) || null,
          })),
          {
            to,
            text: `${textOf(theirs[0])}.mail`,
            values: { title: event.title, count: theirs.length },
            mail: {
              by: sender,
              isAsked,
              passesCaps: hasPass(theirs),
              eventId: event.id,
              cancelledIds: pluck(theirs, 'id'),
            },
          },
        ]);
      await tell(services, commit, notices);
      await showTickets(services, commit, tickets);
    },

    /** Tells nobody, but open screens follow. */
    changed: (commit, tickets) => showTickets(services, commit, tickets),
  };
}
