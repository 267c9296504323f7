import { Readable, compose } from 'node:stream';
import { stringify } from 'csv-stringify';
import { sendDownload } from './download.js';
import { giveWay } from './giveWay.js';

async function* lines(header, pages) {
  yield header;
  for await (const page of pages) {
    yield* page;
    // A long export must not hold up a door.
    await giveWay();
  }
}

/** Streams a header and an async iterable of pages, each an array of lines. */
export function sendCsv(reply, fileName, header, pages) {
  // Excel needs the byte-order mark, and would run a cell such as "=1+1".
  const csv = stringify({
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  });
  const body = compose(Readable.from(lines(header, pages)), csv);
  return sendDownload(reply, fileName, 'text/csv; charset=utf-8', body);
}
