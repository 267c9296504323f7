// The parts that notices about tickets and about offers share.
import { pluck } from '../../platform/database/rows.js';
import { showChange } from '../notifications/changes.js';
import { isChosenBy } from './owners.js';

const TICKETS_PER_MAIL = 100;

export const aboutTicket = ticket => ({
  kind: 'registration',
  targetType: 'ticket',
  targetId: ticket.id,
});

function byAddress(tickets) {
  const groups = [];
  const open = new Map();
  for (const ticket of tickets.filter(it => it.holderEmail)) {
    let group = open.get(ticket.holderEmail);
    if (!group || group.length === TICKETS_PER_MAIL) {
      group = [];
      groups.push(group);
      open.set(ticket.holderEmail, group);
    }
    group.push(ticket);
  }
  return groups;
}

/** The notices that mail these tickets' QR codes: one for each address. */
export const mailsOf = (
  tickets,
  { event, accounts, by, mail, text = 'tickets:ticketMail' },
) =>
  byAddress(tickets).map(group => {
    const [{ id, holderEmail: email }] = group;
    const count = group.length;
    const account = accounts.get(email);
    return {
      to: account ?? { email, locale: by.locale },
      text,
      values: { title: event.title, count },
      mail: {
        ...mail,
        by,
        isAsked: Boolean(account) && group.some(it => isChosenBy(it, account)),
        // A mail of several tickets leaves out those that have gone by then.
        aboutId: count === 1 ? id : null,
        eventId: event.id,
        ticketIds: pluck(group, 'id'),
        path: count === 1 ? `/app/tickets/${id}` : '/app/tickets',
        action: 'tickets:howToOpen',
      },
    };
  });

/** Takes these tickets out of unsent mails, which would be second copies. */
export async function withdrawCopies(mailQueue, trx, tickets) {
  const ids = new Set(pluck(tickets, 'id'));
  const unsent = await mailQueue.unsentTo(trx, pluck(tickets, 'holderEmail'));
  const emptied = [];
  for (const { id, details } of unsent.filter(it => it.details?.ticketIds)) {
    const ticketIds = details.ticketIds.filter(each => !ids.has(each));
    if (ticketIds.length === 0) emptied.push(id);
    else if (ticketIds.length < details.ticketIds.length) {
      await mailQueue.setDetails(trx, id, { ...details, ticketIds });
    }
  }
  await mailQueue.drop(trx, emptied);
  // Mail that 0.1.0 queued has no details.
  await mailQueue.withdraw(trx, [...ids]);
}

export const showTickets = (services, commit, tickets) =>
  showChange(
    services,
    commit,
    'ticket',
    tickets.flatMap(({ id, holderEmail, buyerId, transferred }) => [
      { id, email: holderEmail },
      { id, userId: transferred ? null : buyerId },
    ]),
  );
