// From a file's bytes to rows of tidy text: `{ line, cells, width }`. Empty
// rows and empty last cells are dropped; `width` still counts those cells.
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { IMPORT_LIMITS, MAX_IMPORT_BYTES } from '../../../../rules/import.js';
import { bestHeader, splitsWell } from './columns.js';

/** Titles, the header and the first guests are among this many rows. */
export const TOP_ROWS = 50;
const SEPARATORS = ['\t', ';', ',', '|'];

// A drawn line, or the fence around a list that was copied from a chat.
const ONLY_A_RULE = /^([\s,;|_=-]*|```\w*)$/;

const SIGNATURES = {
  pdf_file: /^%PDF/,
  old_excel: /^\xd0\xcf.\xe0/,
  not_a_list:
    /^(\x89PNG|\xff\xd8\xff|GIF8|\{\\rtf|(\xef\xbb\xbf)?\s*<(!doctype|\?xml|html|table))/i,
};

const tidy = cell =>
  cell
    .normalize()
    .replace(/^[\s\p{Cf}]+/u, '')
    .trimEnd();
const lineBreaksIn = text =>
  text.includes('\n') ? text.split('\n').length - 1 : 0;

function collectRows(refuse) {
  const rows = [];
  return {
    rows,
    add(line, untidy) {
      const cells = untidy.map(tidy);
      while (cells.at(-1) === '') cells.pop();
      if (cells.every(cell => ONLY_A_RULE.test(cell))) return;
      if (cells.length > IMPORT_LIMITS.columns) {
        throw refuse('too_many_columns', { line });
      }
      if (rows.length > IMPORT_LIMITS.rows + TOP_ROWS) {
        throw refuse('too_many_rows');
      }
      rows.push({ line, cells, width: untidy.length });
    },
  };
}

function parseText(text, delimiter, refuse, limit = Infinity) {
  const { rows, add } = collectRows(refuse);
  const enough = new Error();
  let nextLine = 1;
  const take = (cells, { lines }) => {
    const line = lines - lineBreaksIn(cells.join(''));
    // The parser keeps the quotes of a cell that goes on after its closing one:
    // a nickname, padding, or a stray quote that has swallowed other rows.
    const unquoted = cells.map(cell => {
      if (!cell.startsWith('"')) return cell;
      if (/^".*"\s+$/s.test(cell)) return cell.trimEnd().slice(1, -1);
      if (/^"[^"]*\n/.test(cell)) throw refuse('open_quote', { line });
      return cell;
    });
    add(line, unquoted);
    nextLine = lines + 1;
    if (rows.length >= limit) throw enough;
  };
  try {
    parse(text, {
      delimiter,
      record_delimiter: '\n',
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_empty_lines: true,
      on_record: take,
    });
  } catch (error) {
    if (error === enough || limit < Infinity) return rows;
    if (!error.code?.includes('QUOTE')) throw error;
    const lines = text.split('\n');
    const at = lines.findIndex((it, n) => n >= nextLine - 1 && it.trim());
    throw refuse('open_quote', { line: at + 1 });
  }
  return rows;
}

/** The separator that gives the best header, or else splits the rows well. */
function separatorOf(text, event, refuse) {
  // Enough for the top rows, however wide.
  const top = text.slice(0, 2_000_000);
  const tries = SEPARATORS.map(separator => {
    const rows = parseText(top, separator, refuse, TOP_ROWS);
    return { separator, rows, score: bestHeader(rows, event)?.score ?? 0 };
  });
  const best = Math.max(...tries.map(({ score }) => score));
  const [chosen] = tries.filter(({ separator, rows, score }) => {
    if (score < best) return false;
    return best > 1 || splitsWell(rows, event, top, separator);
  });
  return chosen?.separator ?? SEPARATORS[0];
}

function readText(bytes, event, refuse) {
  let text;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    const [before] = bytes.toString().split('\ufffd', 1);
    throw refuse('not_utf8', { line: lineBreaksIn(before) + 1 });
  }
  if (text.includes('\0')) throw refuse('not_utf8', { line: 1 });
  text = text.replace(/\r+\n|\r/g, '\n');
  const rows = parseText(text, separatorOf(text, event, refuse), refuse);
  return [{ name: '', rows }];
}

// A spreadsheet keeps 15 digits. A longer number is written as it shows there,
// so that it cannot pass for the barcode that it once was.
function numberText(stored) {
  const number = Number(Number(stored).toPrecision(15));
  return Math.abs(number) < 1e15
    ? String(number)
    : number.toExponential().toUpperCase();
}

function cellText(value) {
  if (!(value instanceof Date)) return String(value ?? '');
  const [day, time] = new Date(Math.round(value / 1000) * 1000)
    .toJSON()
    .split(/[T.]/);
  // A time with no day falls on the day before a spreadsheet's first.
  if (day < '1900') return time;
  return time === '00:00:00' ? day : `${day} ${time}`;
}

function unzippedSize(bytes) {
  let size = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (/\.xml(\.rels)?$/.test(name)) size += originalSize;
      return false;
    },
  });
  return size;
}

async function readSheets(bytes, refuse) {
  let sheets;
  try {
    // Unzipping stops at the size that each part declares.
    if (unzippedSize(bytes) <= MAX_IMPORT_BYTES) {
      sheets = await readWorkbook(bytes, { parseNumber: numberText });
    }
  } catch {
    throw refuse('not_a_workbook');
  }
  if (!sheets) throw refuse('unzips_too_large');
  return sheets.map(({ sheet, data }) => {
    const { rows, add } = collectRows(refuse);
    data.forEach((cells, at) => {
      add(at + 1, cells.map(cellText));
      data[at] = null;
    });
    return { name: sheet, rows };
  });
}

/** The file's sheets that hold anything, as `{ name, rows }`. Text has one. */
export async function readFile(bytes, event, refuse) {
  const start = bytes.toString('latin1', 0, 64);
  for (const [word, signature] of Object.entries(SIGNATURES)) {
    if (signature.test(start)) throw refuse(word);
  }
  const sheets = start.startsWith('PK\x03\x04')
    ? await readSheets(bytes, refuse)
    : readText(bytes, event, refuse);
  return sheets.filter(({ rows }) => rows.length > 0);
}
