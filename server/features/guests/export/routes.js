import { Readable } from 'node:stream';
import { attendeeFilters, exportName } from '../../../../rules/guests.js';
import { sendCsv } from '../../../platform/csv.js';
import { pluck } from '../../../platform/database/rows.js';
import { sendDownload } from '../../../platform/download.js';
import { aboutOne } from '../../../platform/http.js';
import { translate } from '../../../platform/texts.js';
import { allAttendees, withParts } from '../attendees.js';
import { exportColumns, linesOf } from './columns.js';
import { textPages } from './text.js';
import { writeWorkbook } from './workbook.js';

const XLSX =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const FORMATS = {
  csv: {
    summary: "Export my event's tickets as CSV, with times in UTC",
    send(reply, fileName, { event, attendees }) {
      const columns = exportColumns(event);
      const lines = linesOf(columns, attendees.pages);
      return sendCsv(reply, fileName, pluck(columns, 'header'), lines);
    },
  },
  xlsx: {
    summary: "Export my event's tickets as a workbook, with times in its zone",
    async send(reply, fileName, { event, attendees, user }) {
      const columns = exportColumns(event);
      const bytes = await writeWorkbook(user, event, columns, attendees);
      return sendDownload(reply, fileName, XLSX, bytes);
    },
  },
  txt: {
    summary: "Export my event's tickets as a list to read",
    send(reply, fileName, { event, attendees, user }) {
      const pages = textPages(event, attendees.pages, user.locale);
      const body = Readable.from(pages, { objectMode: false });
      return sendDownload(reply, fileName, 'text/plain; charset=utf-8', body);
    },
  },
};

export function addExportRoutes(app, services) {
  for (const [extension, { summary, send }] of Object.entries(FORMATS)) {
    app.get(
      `/events/:id/attendees.${extension}`,
      {
        config: { access: 'manage' },
        ...aboutOne(summary, { querystring: attendeeFilters }),
      },
      async (request, reply) => {
        const { user } = request;
        const event = await withParts(services.db, request.event);
        const attendees = await allAttendees(services, event, request.query);
        const what = translate(user.locale, 'attendees:fileName');
        const fileName = exportName(event, what, extension);
        return send(reply, fileName, { event, attendees, user });
      },
    );
  }
}
