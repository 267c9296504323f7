/** The name of a walk-up that is made again from its hash alone. */
const UNNAMED = 'Walk-up';

/** A `register` action as it may be kept once the server has it. */
export const withoutPerson = ({ code, name, email, answers, ...action }) =>
  action;

/** The Row that a `register` action makes, until the server's arrives. */
export function walkUpTicket(rules, action) {
  const level = rules.levelsById.get(action.levelId);
  return {
    id: action.id,
    version: 0,
    ticketVersion: 0,
    codeHash: action.codeHash,
    barcodeHash: null,
    formerCodeHashes: [],
    transferred: false,
    holderName: action.name || UNNAMED,
    holderEmail: action.email ?? '',
    answers: action.answers ?? {},
    levelId: action.levelId,
    registrationId: action.id,
    reference: '',
    priceText: level?.free ? '' : (level?.priceText ?? ''),
    quantity: 1,
    paymentStatus: level?.free ? 'waived' : 'pending',
    status: 'valid',
    checkedInAt: null,
    actions: [],
  };
}
