// Actions and Rows (see rules/door/shapes.js) as they are sent.
import { statusOf } from '../../../rules/door/fold.js';
import { guestKey } from '../../../rules/search.js';
import { stateOf, versionOf } from './records.js';

// Spelling text in Latin letters is slow, and staff search for short answers.
const SEARCHED_ANSWERS = 10;
const SEARCHED_LENGTH = 60;

const wireAction = action => ({
  id: action.id,
  kind: action.kind,
  codeHash: action.codeHash,
  at: action.at,
  stationId: action.stationId ?? undefined,
  promoItemId: action.promoItemId ?? undefined,
  variantId: action.variantId ?? undefined,
  count: action.count ?? undefined,
  levelId: action.levelId ?? undefined,
  paid: action.paid ?? undefined,
  undoes: action.undoes ?? undefined,
  byUserId: action.byUserId,
  byName: action.byName,
  deviceId: action.deviceId,
  void: action.void ?? undefined,
  stamp: action.stamp ?? undefined,
});

/** An action that travels without its ticket's row. */
export function looseAction(action) {
  const loose = wireAction(action);
  loose.ticketId = action.ticketId;
  loose.version = action.version;
  return loose;
}

/** `buyer` is for the organizer's search. */
export const searchKeyOf = (ticket, { shown }, buyer) =>
  guestKey({
    name: ticket.holderName,
    emails: [ticket.holderEmail, buyer?.email],
    terms: [
      ...shown.questions
        .flatMap(
          ({ id }) => ticket.answers[id]?.slice(0, SEARCHED_LENGTH) ?? [],
        )
        .slice(0, SEARCHED_ANSWERS),
      ticket.reference,
      buyer?.displayName,
    ],
  });

/** A Row but for what the fold says of it, which its lines leave out. */
export function unfoldedRow(record, setup, form) {
  const { ticket, actions } = record;
  const answers = {};
  for (const { id } of setup.questions) answers[id] = ticket.answers[id];
  return {
    id: ticket.id,
    version: versionOf(record),
    ticketVersion: ticket.version,
    codeHash: ticket.codeHash,
    barcodeHash: ticket.barcodeHash,
    formerCodeHashes: ticket.formerCodeHashes,
    transferred: ticket.transferred,
    holderName: ticket.holderName,
    holderEmail: ticket.holderEmail,
    answers,
    levelId: ticket.levelId,
    registrationId: ticket.registrationId,
    reference: ticket.reference,
    priceText: ticket.priceText,
    quantity: ticket.quantity,
    paymentStatus: ticket.paymentStatus,
    paymentMark: ticket.paymentMark ?? undefined,
    status: ticket.status,
    checkedInAt: null,
    actions: actions.map(wireAction),
    searchKey: form === 'slim' ? searchKeyOf(ticket, setup) : undefined,
  };
}

export function wireRow(record, setup, form) {
  const row = unfoldedRow(record, setup, form);
  if (record.actions.length === 0) return row;
  const state = stateOf(setup.rules, record);
  row.status = statusOf(state);
  row.checkedInAt = state.checkin?.at ?? null;
  return row;
}
