// Mending a ticket. It keeps its order, its payment and its history at the door.
import { answersSchema, placesLeft } from '../../../rules/registrations.js';
import { changeFault, ticketStatus } from '../../../rules/tickets.js';
import { updateMany } from '../../platform/database/dialect.js';
import { forbidden, notFound } from '../../platform/errors.js';
import { partsOf } from '../events/queries.js';
import { checkAnswers } from './answers.js';
import { cancelOffers, changeAsParty, viewInCommit } from './change.js';
import { loadPlaces } from './issue.js';
import { codesFault, freshCode, heldBy, replacedCode } from './newTicket.js';
import { createNotices } from './notices.js';
import { refusal, refuseOn } from './refusals.js';
import { sendAgain } from './resend.js';

const managersOnly = () =>
  forbidden('Only the organizer and managers of this event may do that.');

function requireMendable(subject) {
  if (ticketStatus(subject) === 'cancelled') throw refusal('ticket_cancelled');
  // A form that was open meanwhile must not bring the person's data back.
  if (subject.ticket.erased) throw refusal('ticket_erased');
}

/** Only what differs is checked: a stored answer may be an option no more. */
async function mergedAnswers(trx, { ticket, manages }, given = {}) {
  const questions = (await partsOf(trx, 'questions', ticket.eventId)).filter(
    ({ id }) => id in given && given[id] !== ticket.answers[id],
  );
  const schema = answersSchema(questions, { byOrganizer: manages });
  const [changed] = checkAnswers(schema, [['answers', given]]);
  const kept = Object.entries(ticket.answers).filter(
    ([id]) => !(id in schema.fields),
  );
  return { ...Object.fromEntries(kept), ...changed };
}

async function moveToLevel({ doorRecord }, commit, ticket, levelId) {
  const event = await loadPlaces(commit);
  const [from, to] = [ticket.levelId, levelId].map(id =>
    event.levels.find(level => level.id === id),
  );
  if (!to) throw notFound('level');
  // The ticket keeps its place in the event, even in one that is overfull.
  if (placesLeft({ ...event, capacity: Infinity }, to) === 0) {
    throw refusal('sold_out');
  }
  await doorRecord.changeLevel(commit, ticket, levelId);
  await updateMany(commit.trx, 'levels', [
    { id: from.id, sold: from.sold - 1 },
    { id: to.id, sold: to.sold + 1 },
  ]);
}

function codeForNewAddress(ticket) {
  // The old code went to someone else.
  if (ticket.holderEmail) {
    refuseOn(codesFault(ticket));
    return replacedCode(ticket);
  }
  // A walk-up that was remade from its hash has no code to mail. The QR that
  // its guest photographed keeps working, as a barcode.
  return ticket.code ? {} : { ...freshCode(), barcodeHash: ticket.codeHash };
}

async function edit(services, commit, subject, changes, by) {
  const { ticket, event } = subject;
  const {
    holderName: name = ticket.holderName,
    holderEmail = ticket.holderEmail,
    levelId = ticket.levelId,
  } = changes;
  const email = holderEmail ?? '';
  const isReaddressed = email !== ticket.holderEmail;
  const columns = {
    id: ticket.id,
    levelId,
    answers: await mergedAnswers(commit.trx, subject, changes.answers),
    ...heldBy({
      name,
      email,
      userId: isReaddressed ? null : ticket.holderUserId,
    }),
    ...(isReaddressed && codeForNewAddress(ticket)),
  };
  if (levelId !== ticket.levelId) {
    await moveToLevel(services, commit, ticket, levelId);
  }
  await commit.updateTickets([columns]);

  const notices = createNotices(services);
  const edited = { ...ticket, ...columns };
  if (isReaddressed && ticket.holderEmail) {
    await notices.offersEnded(
      commit,
      await cancelOffers(commit.trx, [ticket.id]),
    );
    await notices.recoded(commit, {
      event,
      before: ticket,
      ticket: edited,
      by,
    });
  } else if (isReaddressed) {
    await notices.added(commit, { event, tickets: [edited], by, mail: false });
  } else {
    await notices.changed(commit, [edited]);
  }
  return edited;
}

/** A manager may change anything, and an owner the answers that they were asked. */
export const editTicket = (services, user, ticketId, changes) =>
  changeAsParty(services, user, ticketId, async (commit, subject) => {
    const { answers, ...others } = changes;
    if (!subject.manages) {
      if (Object.keys(others).length > 0) throw managersOnly();
      refuseOn(changeFault(subject));
    }
    requireMendable(subject);
    const edited = await edit(services, commit, subject, changes, user);
    return viewInCommit(services, commit, user, edited);
  });

const manageTicket = (services, user, ticketId, work) =>
  changeAsParty(services, user, ticketId, (commit, subject) => {
    if (!subject.manages) throw managersOnly();
    requireMendable(subject);
    return work(commit, subject);
  });

/** Replaces a lost or leaked code. The ticket stays with its buyer and order. */
export const giveNewCode = (services, user, ticketId) =>
  manageTicket(services, user, ticketId, async (commit, { ticket, event }) => {
    refuseOn(codesFault(ticket));
    const columns = { id: ticket.id, ...replacedCode(ticket) };
    await commit.updateTickets([columns]);
    await createNotices(services).recoded(commit, {
      event,
      before: ticket,
      ticket: { ...ticket, ...columns },
      by: user,
    });
    const view = await viewInCommit(services, commit, user, ticket);
    // A guest with no address gets the new code from the manager.
    return { ...view, code: columns.code };
  });

export const resendTicket = (services, user, ticketId) =>
  manageTicket(services, user, ticketId, async (commit, { ticket, event }) => {
    if (!ticket.holderEmail) throw refusal('no_address');
    const tickets = [ticket];
    return {
      sent: await sendAgain(services, commit, { event, tickets, by: user }),
    };
  });
