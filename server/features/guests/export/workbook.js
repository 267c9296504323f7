import { Refusal } from '../../../platform/errors.js';
import { createFairQueue } from '../../../platform/fairQueue.js';
import { startSubprocess } from '../../../platform/subprocess.js';
import { linesOf } from './columns.js';

const WORKBOOK_PROCESS = new URL('workbookProcess.js', import.meta.url);
// The library holds a whole workbook in memory: about 50,000 usual tickets.
const MAX_CELLS = 1_250_000;
const MAX_CHARACTERS = 20_000_000;
const MAX_SMALL_ROWS = 5000;
const MAX_WAITING = 10;

// These bound the memory. An ordinary list never waits behind a huge one.
const [smallLists, largeLists] = [1, 2].map(() => createFairQueue(MAX_WAITING));

const tooLarge = () =>
  new Refusal(
    413,
    'workbook_too_large',
    'This is too much for one workbook. Export it as CSV, or use filters.',
  );

/** The bytes of an .xlsx file, with times in the event's zone. */
export function writeWorkbook(user, { timezone }, columns, { total, pages }) {
  if (total * columns.length > MAX_CELLS) throw tooLarge();
  return (total > MAX_SMALL_ROWS ? largeLists : smallLists)(
    user.id,
    async () => {
      const writer = startSubprocess(WORKBOOK_PROCESS, tooLarge());
      try {
        await writer.call('open', {
          timezone,
          columns: columns.map(({ header, isTime }) => ({ header, isTime })),
        });
        let characters = 0;
        for await (const lines of linesOf(columns, pages)) {
          characters += lines.join().length;
          if (characters > MAX_CHARACTERS) throw tooLarge();
          await writer.call('add', lines);
        }
        return await writer.call('finish');
      } finally {
        writer.close();
      }
    },
  );
}
