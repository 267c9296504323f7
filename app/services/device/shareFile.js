import { api } from '../api/client';
import { handOverFile } from './handOverFile';

const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

const TYPES = {
  xlsx: {
    mimeType:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
  ics: { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' },
};

// A refusal arrives as bytes too, and its cause is in them.
const readRefusal = (body, headers) =>
  headers['content-type']?.includes('json')
    ? JSON.parse(new TextDecoder().decode(body))
    : body;

/**
 * Downloads a file from the API and hands it to the user: the share sheet on a
 * phone, a saved file on the web.
 */
export async function shareDownload(route, fileName, params) {
  // As text it would lose the byte-order mark that Excel needs.
  const body = await api.get(route, {
    params,
    responseType: 'arraybuffer',
    transformResponse: readRefusal,
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  await handOverFile(new Uint8Array(body), {
    fileName,
    ...TYPES[fileName.split('.').pop()],
  });
}
