import { answersSchema } from '../../../rules/registrations.js';
import { hashScanned } from '../../../rules/ticketCode.js';
import { partsOf } from '../events/queries.js';
import { checkAnswers } from '../tickets/answers.js';
import { issueTickets } from '../tickets/issue.js';
import { createNotices } from '../tickets/notices.js';
import { findOrders } from '../tickets/queries.js';
import { refusal } from '../tickets/refusals.js';
import { loadViews, transferredView } from '../tickets/views.js';
import { ADDED_ORDERS, spend } from './allowance.js';
import { changeList } from './change.js';

/** Issues one order that has no buyer. The same `id` gives the same tickets. */
export async function addGuests(services, request) {
  const { db } = services;
  const { id, levelId, paymentStatus, mail, attendees } = request.body;
  const questions = await partsOf(db, 'questions', request.event.id);
  const answers = checkAnswers(
    answersSchema(questions, { byOrganizer: true }),
    attendees.map((each, at) => [`attendees[${at}].answers`, each.answers]),
  );
  const guests = attendees.map(({ name, email, barcode }, at) => ({
    name,
    email,
    answers: answers[at],
    barcodeHash: barcode ? hashScanned(barcode) : null,
  }));

  await spend(services, request.user, ADDED_ORDERS);
  const order = await changeList(services, request, async (commit, event) => {
    const earlier = (await findOrders(commit.trx, [id])).get(id);
    if (earlier) {
      const { eventId, buyerId } = earlier.registration;
      if (eventId !== event.id || buyerId) throw refusal('id_taken');
      return earlier;
    }
    const [issued] = await issueTickets(commit, [
      { id, levelId, paymentStatus, attendees: guests },
    ]);
    if (issued instanceof Error) throw issued;
    const added = { event, tickets: issued.tickets, by: request.user, mail };
    await createNotices(services).added(commit, added);
    return issued;
  });

  const views = await loadViews(services, db, order.tickets);
  return {
    registration: order.registration,
    tickets: order.tickets.map(ticket =>
      ticket.transferred
        ? transferredView(ticket)
        : { code: ticket.code, ...views.manager(ticket) },
    ),
  };
}
