// Who is told what about a ticket. All of it is stored in the ticket's commit.
import { OFFER_HOURS } from '../../../rules/tickets.js';
import { translate } from '../../platform/texts.js';
import { startOf } from '../events/startOf.js';
import { announce, notify, wordedBy } from '../notifications/notify.js';

function oncePerLocale(wording) {
  const worded = {};
  return locale => {
    worded[locale] ??= wording(locale);
    return worded[locale];
  };
}

export function createNotices({ bus, config, mail, mailQueue }) {
  async function tell(commit, notices) {
    const stored = await notify(commit.trx, notices);
    commit.afterCommit(() => announce(bus, stored));
  }

  async function post(commit, mails) {
    await mailQueue.add(commit.trx, mails);
    commit.afterCommit(mailQueue.flush);
  }

  const letter = (key, { event, locale, path, ...values }) => {
    const all = {
      ...values,
      title: event.title,
      start: startOf(event, locale),
      place: [event.venueName, event.address].filter(Boolean).join(', '),
      link: new URL(`/app/${path}`, config.publicUrl).href,
    };
    return {
      subject: translate(locale, `tickets:${key}.subject`, all),
      text: translate(locale, `tickets:${key}.text`, all),
    };
  };

  function ticketMail(event, { ticket, level, locale }) {
    const { subject, text } = letter('ticketMail', {
      event,
      locale,
      path: `tickets/${ticket.id}`,
      name: ticket.holderName,
      level: level.name,
    });
    const instructions = event.paymentInstructions;
    const payment =
      ticket.paymentStatus === 'pending' &&
      instructions &&
      translate(locale, 'tickets:payment', { instructions });
    return {
      to: ticket.holderEmail,
      aboutId: ticket.id,
      qr: ticket.code,
      subject,
      text: payment ? `${text}\n\n${payment}` : text,
    };
  }

  async function mailTickets(commit, event, holdings) {
    if (!mail.enabled) return;
    const mails = holdings.map(holding => ticketMail(event, holding));
    await post(commit, mails);
  }

  const aboutTransfer = (user, transfer, key, values) => ({
    user,
    kind: 'transfer',
    targetType: 'transfer',
    targetId: transfer.id,
    wording: wordedBy(`tickets:${key}`, values),
  });

  return {
    /** `orders` are `{ buyer, level, tickets }`; `accounts` go by address. */
    async registered(commit, event, orders, accounts) {
      const wordings = ['registered', 'registeredByOther'].map(key =>
        oncePerLocale(wordedBy(`tickets:${key}`, { title: event.title })),
      );
      const notices = orders.flatMap(({ buyer, tickets }) => {
        // One each, leading to a ticket in their own name if there is one.
        const byUser = new Map([[buyer.id, [buyer, tickets[0]]]]);
        for (const ticket of tickets.toReversed()) {
          const holder = accounts.get(ticket.holderEmail);
          if (holder) byUser.set(holder.id, [holder, ticket]);
        }
        return [...byUser.values()].map(([user, ticket]) => ({
          user,
          kind: 'registration',
          targetType: 'ticket',
          targetId: ticket.id,
          wording: wordings[user.id === buyer.id ? 0 : 1],
          // The buyer is looking at the confirmation already.
          read: user.id === buyer.id,
        }));
      });
      await tell(commit, notices);
      const holdings = orders.flatMap(({ buyer, level, tickets }) =>
        tickets.map(ticket => {
          const { locale } = accounts.get(ticket.holderEmail) ?? buyer;
          return { ticket, level, locale };
        }),
      );
      await mailTickets(commit, event, holdings);
    },

    /** `recipient` is undefined for an address that has no account yet. */
    offered(commit, { event, transfer, sender, recipient }) {
      const values = {
        title: event.title,
        name: sender.displayName || sender.email,
        hours: OFFER_HOURS,
      };
      if (recipient) {
        const notice = aboutTransfer(recipient, transfer, 'offered', values);
        return tell(commit, [{ ...notice, namedUserId: sender.id }]);
      }
      const words = letter('offerMail', {
        ...values,
        event,
        locale: sender.locale,
        path: `transfers/${transfer.id}`,
      });
      return post(commit, [
        { to: transfer.toEmail, aboutId: transfer.id, ...words },
      ]);
    },

    async accepted(commit, { event, transfer, sender, ...holding }) {
      const values = { title: event.title, email: transfer.toEmail };
      const notice = aboutTransfer(sender, transfer, 'accepted', values);
      const namedUserId = holding.ticket.holderUserId;
      await tell(commit, [{ ...notice, namedUserId }]);
      await mailTickets(commit, event, [holding]);
    },

    declined(commit, { event, transfer, sender, recipient }) {
      const values = { title: event.title, email: transfer.toEmail };
      const notice = aboutTransfer(sender, transfer, 'declined', values);
      return tell(commit, [{ ...notice, namedUserId: recipient.id }]);
    },

    cancelledByOrganizer: (commit, { event, ticket, users }) =>
      tell(
        commit,
        users.map(user => ({
          user,
          kind: 'registration',
          targetType: 'ticket',
          targetId: ticket.id,
          wording: wordedBy('tickets:cancelled', { title: event.title }),
        })),
      ),

    /** Keeps unsent mail about these tickets or transfers from going out. */
    withdraw: (commit, ids) => mailQueue.withdraw(commit.trx, ids),
  };
}
