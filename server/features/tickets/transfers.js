import { v7 as newId } from 'uuid';
import { answersSchema } from '../../../rules/registrations.js';
import { transferFault, transferStatus } from '../../../rules/tickets.js';
import { insertMany, updateMany } from '../../platform/database/dialect.js';
import { findRow } from '../../platform/database/rows.js';
import { forbidden, notFound } from '../../platform/errors.js';
import { partsOf } from '../events/queries.js';
import { checkAnswers } from './answers.js';
import { changeTicket } from './change.js';
import { heldBy, replacedCode } from './newTicket.js';
import { belongsTo } from './owners.js';
import { offersOn } from './queries.js';
import { refusal, refuseOn } from './refusals.js';

/** A transfer shows to its two ends, and to whoever has the ticket on offer. */
export const concerns = (user, transfer, ticket) =>
  transfer.fromUserId === user.id ||
  transfer.toEmail === user.email ||
  (transfer.status === 'pending' && belongsTo(ticket, user));

/** Why this transfer cannot be accepted, or null. */
export function acceptFault({ transfer, event, ticket }) {
  const status = transferStatus(transfer);
  if (status !== 'pending') return `transfer_${status}`;
  return transferFault({ event, ticket });
}

async function setStatus(trx, transfer, status) {
  await updateMany(trx, 'transfers', [{ id: transfer.id, status }]);
  return { ...transfer, status };
}

// The former holder's answers are theirs; the recipient may give their own.
async function ownAnswers(trx, eventId, answers) {
  if (!answers) return {};
  const schema = answersSchema(await partsOf(trx, 'questions', eventId));
  return checkAnswers(schema, [['answers', answers]])[0];
}

/** Each step gives the Transfer, and can be repeated after a lost reply. */
export function createTransfers(services, notices) {
  async function changeTransfer(user, id, work) {
    const found = await findRow(services.db, 'transfers', id);
    if (!found) throw notFound('transfer');
    return changeTicket(services, found.ticketId, async (commit, subject) => {
      const transfer = await findRow(commit.trx, 'transfers', id);
      if (!concerns(user, transfer, subject.ticket)) throw notFound('transfer');
      return work(commit, { ...subject, transfer });
    });
  }

  const offer = (sender, ticketId, toEmail) =>
    changeTicket(services, ticketId, async (commit, { ticket, event }) => {
      const { trx } = commit;
      if (!belongsTo(ticket, sender)) throw notFound('ticket');
      refuseOn(transferFault({ event, ticket }));
      if (toEmail === ticket.holderEmail) throw refusal('already_holder');
      const [open] = await offersOn(trx, [ticketId]);
      if (open?.toEmail === toEmail) return open;
      if (open) throw refusal('transfer_pending');

      const transfer = {
        id: newId(),
        ticketId,
        fromUserId: sender.id,
        toEmail,
        status: 'pending',
        createdAt: new Date().toISOString(),
      };
      // The ticket's next holder must not come upon an offer that lapsed.
      await trx
        .updateTable('transfers')
        .set({ status: 'expired' })
        .where('ticketId', '=', ticketId)
        .where('status', '=', 'pending')
        .execute();
      await insertMany(trx, 'transfers', [transfer]);
      const recipient = await findRow(trx, 'users', toEmail, 'email');
      await notices.offered(commit, { event, transfer, sender, recipient });
      return transfer;
    });

  const accept = (user, id, answers) =>
    changeTransfer(user, id, async (commit, { transfer, ticket, event }) => {
      const { trx } = commit;
      if (transfer.toEmail !== user.email) {
        throw forbidden('Only its recipient may accept this offer.');
      }
      if (transfer.status === 'accepted') return transfer;
      refuseOn(acceptFault({ transfer, event, ticket }));

      const { email, displayName, locale } = user;
      const changes = {
        id: ticket.id,
        ...heldBy({ name: displayName || email, email, userId: user.id }),
        ...replacedCode(ticket),
        transferred: true,
        answers: await ownAnswers(trx, event.id, answers),
      };
      await commit.updateTickets([changes]);
      await notices.withdraw(commit, [ticket.id, transfer.id]);
      await notices.accepted(commit, {
        event,
        transfer,
        locale,
        sender: await findRow(trx, 'users', transfer.fromUserId),
        level: await findRow(trx, 'levels', ticket.levelId),
        ticket: { ...ticket, ...changes },
      });
      return setStatus(trx, transfer, 'accepted');
    });

  /** The sender takes the offer back, or its recipient declines it. */
  const cancel = (user, id) =>
    changeTransfer(user, id, async (commit, { transfer, event }) => {
      const { trx } = commit;
      if (transfer.status === 'accepted') throw refusal('transfer_accepted');
      if (transferStatus(transfer) !== 'pending') return transfer;
      await notices.withdraw(commit, [transfer.id]);
      if (user.email === transfer.toEmail && user.id !== transfer.fromUserId) {
        const sender = await findRow(trx, 'users', transfer.fromUserId);
        await notices.declined(commit, {
          event,
          transfer,
          sender,
          recipient: user,
        });
      }
      return setStatus(trx, transfer, 'cancelled');
    });

  return { offer, accept, cancel };
}
