import { api } from './client';

// The largest file, over a slow uplink and onto a busy server.
const TIMEOUT_MS = 10 * 60_000;

/** `source` is `{ file, name }` from `pickFile`, or `{ text }`. */
export function sendList(eventId, { file, text }, options) {
  const form = new FormData();
  form.append('options', JSON.stringify(options));
  form.append('file', file ?? text);
  return api.post(`/events/${eventId}/import`, form, {
    headers: { 'content-type': 'multipart/form-data' },
    timeout: TIMEOUT_MS,
  });
}

export const fetchImportProgress = eventId =>
  api.get(`/events/${eventId}/import`);
