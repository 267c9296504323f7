// Runs in a subprocess: the library builds a whole workbook in one go.
import { formatInTimeZone } from 'date-fns-tz';
import writeWorkbook from 'write-excel-file/node';
import { answerCalls } from '../../../platform/subprocess.js';

const MIN_WIDTH = 8;
const MAX_WIDTH = 40;
const TIME_FORMAT = 'yyyy-mm-dd hh:mm';
const QUARTER_HOUR_MS = 900_000;

const rows = [];
let sheet;
const offsets = new Map();

// A spreadsheet's times have no zone, and the library writes a Date's UTC time.
function onTheClock(time) {
  const instant = Date.parse(time);
  // Asking is slow, and clocks change only on a quarter hour.
  const quarter = instant - (instant % QUARTER_HOUR_MS);
  if (!offsets.has(quarter)) {
    const shown = formatInTimeZone(
      quarter,
      sheet.timezone,
      "yyyy-MM-dd'T'HH:mm'Z'",
    );
    offsets.set(quarter, Date.parse(shown) - quarter);
  }
  return new Date(instant + offsets.get(quarter));
}

function cellOf(value, at) {
  if (!value && value !== 0) return null;
  const column = sheet.columns[at];
  const length = column.isTime ? TIME_FORMAT.length : String(value).length;
  column.width = Math.min(MAX_WIDTH, Math.max(column.width, length + 2));
  return column.isTime ? onTheClock(value) : value;
}

answerCalls({
  open({ columns, timezone }) {
    const widthOf = ({ header }) =>
      Math.min(MAX_WIDTH, Math.max(MIN_WIDTH, header.length + 2));
    sheet = {
      timezone,
      columns: columns.map(column => ({ ...column, width: widthOf(column) })),
    };
    rows.push(columns.map(it => ({ value: it.header, fontWeight: 'bold' })));
  },
  add(lines) {
    for (const line of lines) rows.push(line.map(cellOf));
  },
  finish: () =>
    writeWorkbook(rows, {
      columns: sheet.columns.map(({ width }) => ({ width })),
      dateFormat: TIME_FORMAT,
      stickyRowsCount: 1,
    }).toBuffer(),
});
