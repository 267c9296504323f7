import { IMPORT_LIMITS, MAX_IMPORT_BYTES } from '../../../../rules/import.js';
import { bestHeader, findColumns } from './columns.js';
import { createEntryReader, lengthOf } from './entries.js';
import { fileRefusals } from './refusals.js';
import { TOP_ROWS, readFile } from './sheets.js';

const NAMING = ['name', 'firstName', 'lastName', 'ticketId'].concat([
  'buyerName',
  'buyerFirstName',
  'buyerLastName',
]);
const OF_A_SELLER = ['barcode', 'order', 'buyerName', 'buyerEmail'];

const topOf = ({ rows }) => rows.slice(0, TOP_ROWS);

function likeliestSheet(sheets, event) {
  const scores = sheets.map(it => bestHeader(topOf(it), event)?.score ?? 0);
  return scores.indexOf(Math.max(...scores));
}

function* entriesOf(rows, header, read, refuse) {
  let tickets = 0;
  let characters = 0;
  for (const row of rows) {
    // Two exports, one pasted under the other, have the header twice.
    const isHeader = header?.cells.every((it, at) => it === row.cells[at]);
    const entry = isHeader ? null : read(row);
    const count = entry?.count ?? 0;
    tickets += count;
    // Each companion gets a copy of the row's answers.
    characters += count && count * lengthOf(entry.answers);
    if (characters > MAX_IMPORT_BYTES) throw refuse('file_too_large');
    if (tickets > IMPORT_LIMITS.rows) throw refuse('too_many_rows');
    if (entry) yield entry;
  }
}

/**
 * Reads a file as a guest list. Gives its `layout`, which the preview shows,
 * and an iterator of its `entries`. Throws a Refusal if it is no list at all.
 */
export async function readList({ bytes, event, options, locale }) {
  const refuse = fileRefusals(locale);
  const sheets = await readFile(bytes, event, refuse);
  if (sheets.length === 0) throw refuse('empty_file');
  const sheet =
    options.sheet < sheets.length
      ? options.sheet
      : likeliestSheet(sheets, event);
  const { rows } = sheets[sheet];
  const { headerAt, columns } = findColumns(topOf({ rows }), event, options);
  const header = rows[headerAt];
  const below = rows.slice(headerAt + 1);
  if (below.length === 0) throw refuse('only_a_header', { line: header.line });
  if (below.length > IMPORT_LIMITS.rows) throw refuse('too_many_rows');

  const has = fields => columns.some(({ field }) => fields.includes(field));
  const layout = {
    sheets: sheets.map(({ name }) => name),
    sheet,
    headerLine: header?.line ?? null,
    columns,
    levelId: options.levelId ?? event.levels[0].id,
    // Another seller has collected the money for what it exports.
    paymentStatus:
      options.paymentStatus ?? (has(OF_A_SELLER) ? 'paid' : 'pending'),
  };
  if (!has(NAMING)) {
    const problem = { error: 'no_name_column' };
    const entry = { line: (header ?? rows[0]).line, name: '', problem };
    return { layout, entries: [entry].values() };
  }
  const read = createEntryReader({
    event,
    columns,
    width: header?.width ?? Infinity,
    options: { ...options, ...layout },
  });
  return { layout, entries: entriesOf(below, header, read, refuse) };
}
