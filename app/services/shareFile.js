import { api } from './api';
import { handOverFile } from './handOverFile';

const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

/**
 * Downloads a CSV from the API and hands it to the user: the share sheet on a
 * phone, a saved file on the web.
 */
export async function shareCsv(route, fileName) {
  // As text it would lose the byte-order mark that Excel needs.
  const body = await api.get(route, {
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  await handOverFile(new Uint8Array(body), {
    fileName,
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
}
