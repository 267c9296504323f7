// Finds the header among a sheet's top rows, and what each column is.
import { isUuid } from '../../../../rules/fields.js';
import { answerField } from '../../../../rules/import.js';
import { BUYER_FIELDS, bare, fold, meaningOf } from './words.js';

const SAMPLE_LENGTH = 60;
// Several columns of these add up: two surnames, or an order's status and a ticket's.
const ADDING_UP = ['firstName', 'lastName', 'status'];

// Columns of Foyer's export that a question's label could be taken for.
const ONLY_EXPORTED = ['reference', 'price', 'walkup'];

const isAddress = cell => /\S@\S+\.\S/.test(cell);
const mostly = (cells, fits) => cells.filter(fits).length * 2 > cells.length;
const isOneOf = names => cell => names.map(fold).includes(fold(cell));
const isLevelOf = ({ levels }) => isOneOf(levels.map(({ name }) => name));

/** A header's `{ field, rank }`. `used` holds the fields of columns before it. */
function recognize(header, { questions }, used = []) {
  const meaning = meaningOf(header);
  // Foyer's export says which columns are answers.
  const label = bare(header.replace(/^answer\s*:/i, ''));
  const fields = questions
    .filter(question => label && bare(question.label) === label)
    .map(answerField);
  const isExportsOwn =
    used.includes('ticketId') &&
    label === bare(header) &&
    (meaning || ONLY_EXPORTED.includes(label));
  const isPerson = meaning?.field in BUYER_FIELDS && !meaning.isVague;
  if (fields.length === 0 || isPerson || isExportsOwn) return meaning;
  return { field: fields.find(it => !used.includes(it)) ?? fields[0], rank: 0 };
}

// One familiar word may as well be a guest called Guest, or a "Paid" beside a name.
function standsAlone([meaning], isWidestYet) {
  const namesSomeone = [...Object.keys(BUYER_FIELDS), 'ticketId'];
  return (
    namesSomeone.includes(meaning.field) && (!meaning.isVague || isWidestYet)
  );
}

/** The row that is most like a header, as `{ at, score }`, or undefined. */
export function bestHeader(rows, event) {
  let best;
  let widest = 0;
  rows.forEach(({ cells }, at) => {
    const known = cells.map(cell => recognize(cell, event)).filter(Boolean);
    const fields = new Set(known.map(({ field }) => field));
    const isHeader =
      !cells.some(isAddress) &&
      known.length > 0 &&
      (fields.size > 1 || standsAlone(known, cells.length > widest));
    // A title such as "Guests" gives way to a "Name" below it.
    const score = fields.size - (known[0]?.isVague ? 0.5 : 0);
    if (isHeader && score > (best?.score ?? 0)) best = { at, score };
    widest = Math.max(widest, cells.length);
  });
  return best;
}

function fieldByContent(cells, event) {
  if (mostly(cells, cell => isAddress(cell) && !/\s/.test(cell)))
    return 'email';
  if (mostly(cells, isLevelOf(event))) return 'level';
  const question = event.questions.find(({ options }) =>
    mostly(cells, isOneOf(options)),
  );
  return question ? answerField(question) : null;
}

const cellsAt = (rows, index) =>
  rows.map(({ cells }) => cells[index]).filter(Boolean);

/**
 * Whether `separator` parts the columns of a text with no clear header. The
 * comma of "O'Brien, Niamh" does not.
 */
export function splitsWell(rows, event, text, separator) {
  const header = bestHeader(rows, event);
  if (header) return rows[header.at].cells.length > 1;
  const split = rows.filter(({ cells }) => cells.length > 1);
  if (split.length === 0) return false;
  if (separator !== ',' || !/, /.test(text)) return true;
  const isKnown = cell => fieldByContent([cell], event);
  return (
    mostly(rows, ({ cells }) => cells.length > 2) ||
    split.some(({ cells }) => cells.slice(1).some(isKnown))
  );
}

function fieldsByHeader(headers, samples, event) {
  const found = [];
  for (const header of headers) {
    const used = found.map(meaning => meaning?.field);
    found.push({ ...recognize(header, event, used) });
  }
  const all = field => found.filter(meaning => meaning.field === field);
  found.forEach((meaning, index) => {
    const cells = samples[index];
    // Another seller's "Ticket ID" is not Foyer's, and "Tickets" may name a level.
    const isMisnamed =
      (meaning.field === 'ticketId' &&
        (!cells.some(isUuid) || all('barcode').length > 0)) ||
      (meaning.isVague && !mostly(cells, cell => /\p{L}/u.test(cell)));
    if (isMisnamed) meaning.field = undefined;
    const mayBeLevel = [undefined, 'quantity'].includes(meaning.field);
    if (mayBeLevel && mostly(cells, isLevelOf(event))) {
      Object.assign(meaning, { field: 'level', rank: Infinity });
    }
  });

  // Beside "Attendee name", a plain "Name" is the buyer's.
  const isOwn = field => all(field).some(({ isAttendees }) => isAttendees);
  const ownsName = ['name', 'firstName'].some(isOwn);
  for (const [field, buyerField] of Object.entries(BUYER_FIELDS)) {
    const isOutranked = field === 'email' ? isOwn(field) : ownsName;
    for (const meaning of isOutranked ? all(field) : []) {
      if (!meaning.isAttendees) meaning.field = buyerField;
    }
  }
  // Beside "Apellidos", "Nombre" is the first name.
  if (all('lastName').length > 0 && all('firstName').length === 0) {
    const at = found.findIndex(
      ({ field }, index) =>
        field === 'name' &&
        !/full|complet|apellid|last|sur/i.test(headers[index]),
    );
    if (at >= 0) found[at].field = 'firstName';
  }
  const hasParts = all('firstName').length > 0;

  return found.map(({ field, rank, isVague }, index) => {
    if (!field || (isVague && hasParts)) return null;
    const isRepeat = found.some(
      (other, at) =>
        at < index && other.field === field && other.rank === rank && rank > 0,
    );
    const isBeaten =
      !ADDING_UP.includes(field) && all(field).some(it => it.rank < rank);
    return isRepeat || isBeaten ? null : field;
  });
}

function fieldsByContent(samples, event) {
  const fields = samples.map(cells => fieldByContent(cells, event));
  const isText = index =>
    fields[index] === null && mostly(samples[index], it => /\p{L}/u.test(it));
  const first = fields.findIndex((field, index) => isText(index));
  if (first < 0) return fields;
  const hasOneWord = mostly(samples[first], cell => !cell.includes(' '));
  if (hasOneWord && isText(first + 1)) {
    fields.splice(first, 2, 'firstName', 'lastName');
  } else {
    fields[first] = 'name';
  }
  return fields.map((field, index) =>
    fields.indexOf(field) === index ? field : null,
  );
}

// With no header that Foyer knows, an address under a cell that is none shows one.
function hasForeignHeader([first, ...rest]) {
  return first.cells.some(
    (cell, index) =>
      index > 0 &&
      /^\p{L}/u.test(cell) &&
      !isAddress(cell) &&
      mostly(cellsAt(rest, index), it => isAddress(it) || /^\d+$/.test(it)),
  );
}

/** Where the header is: its index in `rows`, or -1. */
function headerAmong(rows, event, hasHeader) {
  if (hasHeader === false) return -1;
  const known = bestHeader(rows, event);
  if (known) return known.at;
  return hasHeader || hasForeignHeader(rows) ? 0 : -1;
}

/**
 * Gives `{ headerAt, columns: [{ index, header, sample, field }] }` for a sheet's
 * top `rows`, with the organizer's choices in `options`.
 */
export function findColumns(rows, event, options) {
  const headerAt = headerAmong(rows, event, options.hasHeader);
  const below = rows.slice(headerAt + 1);
  const width = Math.max(
    ...rows.slice(Math.max(headerAt, 0)).map(({ cells }) => cells.length),
  );
  const headers = Array.from(
    { length: width },
    (_, index) => rows[headerAt]?.cells[index] ?? '',
  );
  const samples = headers.map((_, index) => cellsAt(below, index));
  const fields =
    headerAt < 0
      ? fieldsByContent(samples, event)
      : fieldsByHeader(headers, samples, event);
  // A list of one column is of names, whatever it is called.
  if (width === 1) fields[0] ??= 'name';
  for (const { index, field } of options.columns) fields[index] = field;
  const columns = headers.map((header, index) => ({
    index,
    header: header.slice(0, SAMPLE_LENGTH * 5),
    sample: samples[index][0]?.slice(0, SAMPLE_LENGTH) ?? '',
    field: fields[index],
  }));
  return { headerAt, columns };
}
