// The parts that notices about tickets and about offers share.
import { pluck } from '../../platform/database/rows.js';
import { showChange } from '../notifications/changes.js';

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
  { event, accounts, by, text = 'tickets:ticketMail' },
) =>
  byAddress(tickets).map(group => {
    const [{ id, holderEmail: email }] = group;
    const count = group.length;
    return {
      to: accounts.get(email) ?? { email, locale: by.locale },
      text,
      values: { title: event.title, count },
      mail: {
        by,
        // A mail of several tickets leaves out those that have gone by then.
        aboutId: count === 1 ? id : null,
        eventId: event.id,
        ticketIds: pluck(group, 'id'),
        path: count === 1 ? `/app/tickets/${id}` : '/app/tickets',
        action: 'tickets:howToOpen',
      },
    };
  });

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
