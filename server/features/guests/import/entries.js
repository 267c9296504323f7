// Reads one row of a sheet as what it asks for. Nothing here knows the database.
import { hash } from 'node:crypto';
import { isAddress, normalAddress } from '../../../../rules/addresses.js';
import { TICKED } from '../../../../rules/events.js';
import { isBlank, isUuid } from '../../../../rules/fields.js';
import {
  MAX_BARCODE_LENGTH,
  MAX_PARTY,
  splitParty,
} from '../../../../rules/guests.js';
import { IMPORT_LIMITS, answerField } from '../../../../rules/import.js';
import {
  MAX_ANSWER_LENGTH,
  MAX_NAME_LENGTH,
  PAYMENT_STATUSES,
} from '../../../../rules/registrations.js';
import { hashScanned } from '../../../../rules/ticketCode.js';
import { wasExported } from '../answersCheck.js';
import {
  endingOf,
  fold,
  isNo,
  isNothing,
  isTotal,
  isYes,
  paymentNamed,
  paymentOf,
} from './words.js';

/**
 * @typedef Entry
 * @property {number} line
 * @property {string} name
 * @property {{ error, field?, value? }} [problem]
 * @property {string} [ending] Why the seller's status leaves the row out.
 * @property {string} [ticketId] The row sets `answers` on this ticket. Without
 *   it, the row is `count` tickets.
 * @property {string} [identity] The hash of its barcode, or else of its name
 *   and address.
 */

const MAX_REMEMBERED = 1000;
const IN_BRACKETS = /<([^<>]+@[^<>]+)>/;
const ROUNDED = /^\d([.,]\d+)?E\+\d+$/i;
const FORMATTED = /^(\d+[.,]0+|\d{1,3}([.,'’\s]\d{3})+([.,]0+)?)$/;
// Not "1.000", which is one or a thousand.
const WHOLE = /^\+?\d+([.,]0{1,2}|([.,]0+)?E\+?0+)?$/i;
// A CSV export puts an apostrophe before what a spreadsheet would run.
const DEFUSED = /^'(?=[-=+@\t\r＝＋－＠])/;

const oneLine = text => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

export const lengthOf = answers =>
  Object.values(answers).reduce((sum, answer) => sum + answer.length, 0);

/** A column holds few distinct levels or sizes, however long it is. */
function remembering(read) {
  const seen = new Map();
  return cell => {
    if (seen.has(cell)) return seen.get(cell);
    const value = read(cell);
    if (seen.size < MAX_REMEMBERED) seen.set(cell, value);
    return value;
  };
}

/** Reads a cell as one of `choices`, a Map from a name to its value. */
function chooser(field, choices, { values }, otherwise = () => undefined) {
  const allowed = [...choices.values()];
  const mapped = values
    .filter(each => each.field === field && allowed.includes(each.to))
    .map(({ value, to }) => [value, to]);
  const byKey = new Map(
    [...choices]
      .reverse()
      .concat(mapped)
      .map(([name, to]) => [fold(name), to]),
  );
  return remembering(
    cell =>
      choices.get(cell) ??
      byKey.get(fold(cell.slice(0, IMPORT_LIMITS.valueLength))) ??
      otherwise(cell),
  );
}

const asChoices = list => new Map(list.map(each => [each, each]));

function answerReader(question, options) {
  const field = answerField(question);
  if (question.kind === 'tickBox') {
    return chooser(field, asChoices([TICKED, '']), options, cell => {
      if (isYes(cell)) return TICKED;
      return isNo(cell) || isNothing(cell) ? '' : undefined;
    });
  }
  if (question.options.length === 0) return cell => cell;
  const choices = asChoices([...question.options, '']);
  return chooser(field, choices, options, cell =>
    isNothing(cell) ? '' : undefined,
  );
}

function fullName(first, last) {
  // "Name" may hold the whole name although "Surname" stands beside it.
  return last && first.endsWith(` ${last}`) ? first : `${first} ${last}`.trim();
}

/** Gives `read(row)`, which gives an Entry, or null for a row that names nobody. */
export function createEntryReader({ event, columns, width, options }) {
  const indexes = {};
  for (const { index, field } of columns) {
    if (field) (indexes[field] ??= []).push(index);
  }
  const mapped = Object.values(indexes).flat();
  const levelOf = chooser(
    'level',
    new Map(event.levels.toReversed().map(({ id, name }) => [name, id])),
    options,
  );
  const paidOf = chooser(
    'paid',
    asChoices(PAYMENT_STATUSES),
    options,
    paymentOf,
  );
  const questions = event.questions
    .filter(question => indexes[answerField(question)])
    .map(question => [question, answerReader(question, options)]);
  const statuses = [...(indexes.status ?? []), ...(indexes.paid ?? [])].map(
    index => {
      // A column called "Refunded" holds yes or no.
      const ofYes = endingOf(columns[index].header);
      const read = cell => (isYes(cell) ? ofYes : endingOf(cell));
      return [index, remembering(read)];
    },
  );
  const paymentInStatus = remembering(paymentNamed);
  const barcodeLines = new Map();
  const ticketLines = new Map();

  const hashOfPerson = ({ name, email }) =>
    hash('sha256', `${event.id}\n${fold(name)}\n${email}`, 'base64url').slice(
      0,
      22,
    );

  return function read({ line, cells }) {
    const entry = { line };
    const note = (error, field, value) => {
      const shown = String(value).slice(0, IMPORT_LIMITS.valueLength);
      entry.problem ??= { error, field, value: shown };
    };
    const all = field =>
      (indexes[field] ?? [])
        .map(index => cells[index]?.replace(DEFUSED, ''))
        .filter(Boolean);
    const one = field => all(field)[0] ?? '';
    const joined = field => all(field).join(' ');
    const once = (lines, key, error, field) => {
      if (lines.has(key)) note(error, field, lines.get(key));
      else lines.set(key, line);
    };

    function readPerson() {
      const typed = oneLine(
        one('name') ||
          fullName(joined('firstName'), joined('lastName')) ||
          one('buyerName') ||
          fullName(joined('buyerFirstName'), joined('buyerLastName')),
      ).slice(0, MAX_NAME_LENGTH * 4);
      const address =
        [...all('email'), ...all('buyerEmail')]
          .find(cell => cell.includes('@') || !isNothing(cell))
          ?.slice(0, MAX_NAME_LENGTH * 4) ??
        typed.match(IN_BRACKETS)?.[1] ??
        '';
      const { name, companions } = splitParty(typed);
      entry.name = oneLine(name.replace(IN_BRACKETS, ''));
      entry.email = (address.match(IN_BRACKETS)?.[1] ?? address).replace(
        /^mailto:|[;,]$/gi,
        '',
      );
      entry.email &&= normalAddress(entry.email);
      const isBad = entry.email && !isAddress(entry.email);
      if (isBad && !one('ticketId')) note('bad_email', 'email', address);
      return companions;
    }

    function readNumber(field, usual) {
      const cell = one(field).normalize('NFKC');
      if (WHOLE.test(cell)) return Number.parseInt(cell, 10);
      if (field === 'companions' && isYes(cell)) return 1;
      if (cell && !isNothing(cell)) note('bad_quantity', field, cell);
      return usual;
    }

    function readAnswers() {
      entry.answers = {};
      for (const [question, answerOf] of questions) {
        const field = answerField(question);
        const cell = all(field).find(
          each =>
            !entry.ticketId ||
            !wasExported(entry.answersCheck, question.id, each),
        );
        const answer = cell ? answerOf(cell) : '';
        if (answer === undefined) note('unknown_option', field, cell);
        else if (answer.length > MAX_ANSWER_LENGTH || answer.includes('\0')) {
          note('bad_answer', field, question.label);
        } else if (answer) entry.answers[question.id] = answer;
      }
    }

    function readUpdate(ticketId) {
      entry.ticketId = ticketId.toLowerCase();
      entry.answersCheck = one('answersCheck');
      if (!isUuid(ticketId)) note('unknown_ticket', 'ticketId', ticketId);
      once(ticketLines, entry.ticketId, 'repeated_ticket', 'ticketId');
    }

    function readBarcode() {
      const barcode = one('barcode');
      if (isNothing(barcode)) return;
      if (ROUNDED.test(barcode)) note('rounded_barcode', 'barcode', barcode);
      if (FORMATTED.test(barcode))
        note('formatted_barcode', 'barcode', barcode);
      if (barcode.length > MAX_BARCODE_LENGTH)
        note('bad_barcode', 'barcode', '');
      entry.barcodeHash = hashScanned(barcode);
      if (!entry.ending) {
        once(barcodeLines, entry.barcodeHash, 'repeated_barcode', 'barcode');
      }
    }

    function readGuest(plus) {
      for (const [index, endingIn] of statuses) {
        entry.ending ??= cells[index] ? endingIn(cells[index]) : undefined;
      }
      if (isBlank(entry.name)) note('no_name', 'name', '');
      if (entry.name.length > MAX_NAME_LENGTH) note('long_name', 'name', '');
      const count =
        readNumber('quantity', 1) + readNumber('companions', 0) + plus;
      if (count > MAX_PARTY) note('bad_quantity', 'quantity', count);
      if (count === 0) entry.ending ??= 'not_attending';
      entry.count = count > MAX_PARTY ? 1 : count;
      readBarcode();
      entry.identity = entry.barcodeHash ?? hashOfPerson(entry);
      entry.order = one('order').slice(0, MAX_NAME_LENGTH);

      const level = one('level');
      entry.levelId = level ? levelOf(level) : options.levelId;
      if (!entry.levelId) note('unknown_level', 'level', level);
      entry.paymentStatus = indexes.paid
        ? paidOf(one('paid'))
        : (all('status').map(paymentInStatus).find(Boolean) ??
          options.paymentStatus);
      if (!entry.paymentStatus) note('unknown_payment', 'paid', one('paid'));
    }

    if (!mapped.some(index => cells[index])) return null;
    const plus = readPerson();
    if (!entry.email && isTotal(entry.name || cells.find(Boolean))) return null;
    if (one('ticketId')) readUpdate(one('ticketId'));
    else readGuest(plus);
    readAnswers();
    // A refunded row may well name a level that is gone.
    if (entry.ending) entry.problem = undefined;
    // An unquoted comma in a name moves every later cell to the wrong column.
    if (cells.length > width) {
      entry.ending = undefined;
      entry.problem = { error: 'too_many_cells' };
    }
    entry.name = entry.name.slice(0, MAX_NAME_LENGTH);
    return entry;
  };
}
