// What headers and cells mean, in English and Spanish.

/** A cell without its case, accents and spaces. "A+" and "A-" stay apart. */
export const fold = text =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\s\p{Cf}]/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(/[’‘´`]/g, "'")
    .toLowerCase();

/** The same without punctuation, so that "E-Mail:" is "email". */
export const bare = text => fold(text).replace(/[^\p{L}\p{M}\p{N}]/gu, '');

const list = words => words.split(', ').map(bare);

// Of two columns for one field, the header that comes first here wins.
const HEADERS = {
  name: 'full name, name and surname, first and last name, nombre completo, nombre y apellidos, nombre y apellido, nombres y apellidos, apellidos y nombre, name, names, nombre, nombres, person, persona',
  firstName:
    'first name, given name, forename, name given name, nombre de pila, primer nombre, middle name, segundo nombre, first',
  lastName:
    'last name, family name, surname, name family name, apellidos, apellido, primer apellido, segundo apellido, apellido 1, apellido 2, apellido paterno, apellido materno, last',
  email:
    'email, email address, correo electrónico, dirección de correo electrónico, dirección de correo, dirección de email, correo, correo e, mail',
  level:
    'level, ticket type, ticket name, ticket level, ticket tier, tipo de entrada, tipo de boleto, nivel, product, producto, item, ticket, entrada',
  quantity:
    'quantity, ticket quantity, qty, number of tickets, cantidad, cantidad de entradas, número de entradas, tickets, entradas',
  companions:
    'companions, plus ones, plus one, additional guests, extra guests, acompañantes',
  paid: 'paid, has paid, payment status, payment, pagado, pagada, ha pagado, estado del pago, estado de pago, pago',
  status:
    'status, attendee status, approval status, void status, ticket status, order status, registration status, refund status, estado, estado del asistente, estado del pedido, refunded, cancelled, canceled, void, voided, reembolsado, cancelado, anulado',
  barcode:
    'barcode, barcode number, barcode no, código de barras, número de código de barras, nº de código de barras, qr code url, qr code, qr, código qr, secret, ticket secret, secreto',
  order:
    'order code, order id, order number, order no, order reference, order, código de pedido, número de pedido, nº de pedido, pedido',
  ticketId: 'ticket id',
  answersCheck: 'answers check',
};

const ATTENDEE = list(
  'attendee, ticket, guest, participant, holder, ticket holder, runner, member, asistente, invitado, invitada, participante, corredor, socio',
);
const BUYER = list(
  'buyer, order, purchaser, billing, invoice, invoice address, comprador, compradora, pedido',
);
// "Guests" may also be a count, or the title of the list.
const PEOPLE = list(
  'attendee, guest, participant, runner, member, asistente, invitado, participante, attendees, guests, participants, asistentes, invitados, participantes',
);

/** The field of the buyer for each of the attendee's. */
export const BUYER_FIELDS = {
  name: 'buyerName',
  firstName: 'buyerFirstName',
  lastName: 'buyerLastName',
  email: 'buyerEmail',
};

const meanings = new Map();
function define(header, meaning) {
  if (!meanings.has(header)) {
    meanings.set(header, { ...meaning, rank: meanings.size });
  }
}
const ofWhom = (header, who) => [
  who + header,
  ...['', 'de', 'del', 'dela', 'of'].map(of => header + of + who),
];
for (const [field, headers] of Object.entries(HEADERS)) {
  for (const header of list(headers)) define(header, { field });
}
for (const [field, buyerField] of Object.entries(BUYER_FIELDS)) {
  for (const header of list(HEADERS[field])) {
    for (const whose of ATTENDEE.flatMap(who => ofWhom(header, who))) {
      define(whose, { field, isAttendees: true });
    }
    for (const whose of BUYER.flatMap(who => ofWhom(header, who))) {
      define(whose, { field: buyerField });
    }
  }
}
for (const header of PEOPLE) define(header, { field: 'name', isVague: true });

const AS_A_FORM_ASKS = /^(what(is|s)your|your|cualestu|tu|su)/;

/** `{ field, rank, isAttendees?, isVague? }`, or undefined. */
export function meaningOf(header) {
  const plain = bare(header.replace(/\(.*\)/, ''));
  return meanings.get(plain) ?? meanings.get(plain.replace(AS_A_FORM_ASKS, ''));
}

const YES = new Set(
  list('yes, y, true, 1, x, ok, sí, s, verdadero, checked').concat([
    ...'✓✔✅☑',
  ]),
);
const NO = new Set(list('no, n, false, falso, 0, unchecked'));

export const isYes = cell => YES.has(fold(cell).replace('\ufe0f', ''));
export const isNo = cell => NO.has(fold(cell));

/** What people write for "nothing" where an address, code or number belongs. */
export const isNothing = cell =>
  /^(-*|\?+|#?n\/?[ad]|none|null|no|ninguno|notiene)$/.test(fold(cell));

const PAYMENTS = {
  paid: /^(paid|complete|received|pagad|cobrad|abonad|cash|card|transfer|efectivo|tarjeta)/,
  pending:
    /^(unpaid|notpaid|notyet|pending|due|owe|pendiente|nopagad|sinpagar|impagad|debe)/,
  waived: /^(waived|free|comp$|complimentary|gratis|gratuit|exent|cortesia)/,
};
const AMOUNT = /^\p{Sc}?\d[\d.,]*(\p{Sc}|eur|usd|gbp)?$/u;
const DATE = /^\d{1,4}[-/]\d\d?[-/]\d{1,4}/;

const firstThatFits = (patterns, text) =>
  Object.keys(patterns).find(key => patterns[key].test(text));

/** The payment that a word such as "pendiente" names, if any. */
export const paymentNamed = cell => firstThatFits(PAYMENTS, bare(cell));

/** The payment that a cell under "Paid" stands for, if it is clear. */
export function paymentOf(cell) {
  if (isYes(cell) || DATE.test(cell)) return 'paid';
  if (isNo(cell) || isNothing(cell)) return 'pending';
  if (AMOUNT.test(fold(cell))) return /[1-9]/.test(cell) ? 'paid' : 'pending';
  return paymentNamed(cell);
}

const ENDINGS = {
  refunded: /refund|chargeback|reembols|devuelt/,
  void: /void|deleted|transferred|expired|abandon|failed|anulad|caducad|eliminad|transferid/,
  declined: /declined|rejected|denied|rechazad|denegad/,
  cancelled: /cancel|withdr|^baja|retirad/,
  not_attending: /notattending|notgoing|notcoming|noasist|noviene/,
  not_approved:
    /waitlist|waitinglist|pendingapproval|approvalpending|unapproved|^invited$|listadeespera|pendientedeaprobacion/,
};
const NOT_QUITE =
  /partial|parcial|request|solicit|^(not?|non|un)(refund|reembols|cancel|void|anulad)/;

/** Why a seller's status leaves its row out, or undefined. */
export function endingOf(status) {
  const word = bare(status);
  return NOT_QUITE.test(word) ? undefined : firstThatFits(ENDINGS, word);
}

export const isTotal = cell =>
  /^(grand|sub)?total(s|es|general)?\d*$/.test(bare(cell));
