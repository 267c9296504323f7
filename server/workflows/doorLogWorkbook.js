import { sql } from 'kysely';
import { exportName } from '../../rules/guests.js';
import { writeWorkbook } from '../features/guests/export/workbook.js';
import { LOG_HEADER, logPages } from '../features/overview/log.js';
import { sendDownload } from '../platform/download.js';
import { aboutOne } from '../platform/http.js';

const XLSX =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

// A workbook shows every time on the event's clock, so `at` says it already.
const COLUMNS = LOG_HEADER.map((header, place) => ({
  header,
  isTime: header === 'at' || header === 'receivedAt',
  read: line => line[place],
})).filter(({ header }) => header !== 'localTime');

/** The door's log for spreadsheets that do not split a CSV at its commas. */
export function addDoorLogWorkbookRoute(app, { db }) {
  app.get(
    '/events/:id/door/log.xlsx',
    {
      config: { access: 'manage' },
      ...aboutOne('Export every door action as a workbook'),
    },
    async ({ event, user }, reply) => {
      const { total } = await db
        .selectFrom('doorActions')
        .select(sql`count(*)`.as('total'))
        .where('eventId', '=', event.id)
        .executeTakeFirst();
      const pages = logPages(db, event.id);
      const bytes = await writeWorkbook(user, event, COLUMNS, { total, pages });
      const fileName = exportName(event, 'door-log', 'xlsx');
      return sendDownload(reply, fileName, XLSX, bytes);
    },
  );
}
