import { v7 as newId } from 'uuid';
import { answersSchema } from '../../../rules/registrations.js';
import { transferFault, transferStatus } from '../../../rules/tickets.js';
import { insertMany, updateMany } from '../../platform/database/dialect.js';
import { findRow } from '../../platform/database/rows.js';
import { forbidden, notFound } from '../../platform/errors.js';
import { partsOf } from '../events/queries.js';
import { checkAnswers } from './answers.js';
import { blockedAmong } from './buyers.js';
import { changeTicket } from './change.js';
import { codesFault, heldBy, replacedCode } from './newTicket.js';
import { createNotices } from './notices.js';
import { belongsTo } from './owners.js';
import { offersOn } from './queries.js';
import { blocked, refusal, refuseOn } from './refusals.js';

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

// The former holder's answers are theirs. What the organizer filled in, such
// as a table number, goes with the ticket.
async function recipientsAnswers(trx, ticket, given) {
  const questions = await partsOf(trx, 'questions', ticket.eventId);
  const [answers] = checkAnswers(answersSchema(questions), [
    ['answers', given],
  ]);
  for (const { id, staffOnly, removed } of questions) {
    if (staffOnly && !removed && ticket.answers[id])
      answers[id] = ticket.answers[id];
  }
  return answers;
}

/** Each step gives the Transfer, and can be repeated after a lost reply. */
export function createTransfers(services) {
  const notices = createNotices(services);

  async function changeTransfer(user, id, work) {
    const found = await findRow(services.db, 'transfers', id);
    if (!found) throw notFound('transfer');
    return changeTicket(
      services,
      user,
      found.ticketId,
      async (commit, subject) => {
        const transfer = await findRow(commit.trx, 'transfers', id);
        if (!concerns(user, transfer, subject.ticket))
          throw notFound('transfer');
        return work(commit, { ...subject, transfer });
      },
    );
  }

  const offer = (sender, ticketId, toEmail) =>
    changeTicket(
      services,
      sender,
      ticketId,
      async (commit, { ticket, event }) => {
        const { trx } = commit;
        if (!belongsTo(ticket, sender)) throw notFound('ticket');
        refuseOn(transferFault({ event, ticket }) ?? codesFault(ticket));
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
        await notices.offered(commit, { event, transfer, ticket, sender });
        return transfer;
      },
    );

  const accept = (user, id, answers) =>
    changeTransfer(user, id, async (commit, { transfer, ticket, event }) => {
      const { trx } = commit;
      if (transfer.toEmail !== user.email) {
        throw forbidden('Only its recipient may accept this offer.');
      }
      if (transfer.status === 'accepted') return transfer;
      refuseOn(acceptFault({ transfer, event, ticket }));
      if ((await blockedAmong(trx, event.id, [user.id])).size > 0)
        throw blocked();

      const { email, displayName } = user;
      await commit.updateTickets([
        {
          id: ticket.id,
          ...heldBy({ name: displayName || email, email, userId: user.id }),
          ...replacedCode(ticket),
          transferred: true,
          answers: await recipientsAnswers(trx, ticket, answers),
        },
      ]);
      const accepted = await setStatus(trx, transfer, 'accepted');
      await notices.accepted(commit, {
        event,
        transfer,
        before: ticket,
        by: user,
      });
      return accepted;
    });

  /** The sender takes the offer back, or its recipient declines it. */
  const cancel = (user, id) =>
    changeTransfer(user, id, async (commit, { transfer, ticket, event }) => {
      if (transfer.status === 'accepted') throw refusal('transfer_accepted');
      if (transferStatus(transfer) !== 'pending') return transfer;
      const cancelled = await setStatus(commit.trx, transfer, 'cancelled');
      await notices.offersEnded(commit, [transfer.id]);
      if (user.email === transfer.toEmail && user.id !== transfer.fromUserId) {
        await notices.declined(commit, { event, transfer, ticket, by: user });
      }
      return cancelled;
    });

  return { offer, accept, cancel };
}
