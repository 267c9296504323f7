import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { hashScanned } from '../../rules/ticketCode.js';
import { pluck } from '../platform/database/rows.js';
import { inHours } from './seed.js';
import { openSale } from './tickets.js';

/** The body of `POST /events/:id/import`, for a file's text or bytes. */
export function listForm(file, options = {}) {
  const form = new FormData();
  form.append('options', JSON.stringify(options));
  form.append('file', new Blob([file]), 'list');
  return form;
}

/** Gives `{ status, body }`. */
export async function sendList(url, { token }, eventId, file, options) {
  const answer = await fetch(`${url}/events/${eventId}/import`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
    body: listForm(file, options),
  });
  return { status: answer.status, body: await answer.json() };
}

/** A CSV with a header, from rows that are objects. */
export const csvOf = rows => stringify(rows, { header: true });

/** An `openSale`, and short ways to work its guest list as the organizer. */
export async function openDesk(server, eventFields) {
  const sale = await openSale(server, eventFields);
  const { organizer, event } = sale;
  const route = `/events/${event.id}`;
  const list = async (query = '') =>
    (await organizer.get(`${route}/attendees?${query}`)).body;
  const send = (file, options) =>
    sendList(server.url, organizer, event.id, file, options);
  return {
    ...sale,
    route,
    list,
    send,
    /** Those who pass, by name from A to Z. */
    names: async query =>
      pluck((await list(query)).attendees, 'holderName').sort(),
    async exported(query = '') {
      const { body } = await organizer.get(`${route}/attendees.csv?${query}`);
      return parse(body, { columns: true });
    },
    pay: (tickets, paymentStatus = 'paid') =>
      organizer.post(`${route}/payments`, {
        registrationIds: pluck(tickets, 'registrationId'),
        paymentStatus,
      }),
    add: (attendees, fields) =>
      organizer.post(`${route}/guests`, {
        id: randomUUID(),
        levelId: event.plain.id,
        attendees,
        ...fields,
      }),
    /** Imports a file that must be accepted, and gives the answer. */
    async load(file, options) {
      const { status, body } = await send(file, { apply: true, ...options });
      assert.equal(status, 200, body.message);
      return body;
    },
    /** Edits the event: `change` alters what the editor would have read. */
    async editEvent(change) {
      const { body: edited } = await organizer.get(route);
      change(edited);
      const { status, body } = await organizer.put(route, edited);
      assert.equal(status, 200, body.message);
    },
    /** Sends done actions, each as `[{ code }, fields]`. */
    async atDoor(...actions) {
      const { body } = await organizer.post('/checkins', {
        eventId: event.id,
        deviceId: randomUUID(),
        actions: actions.map(([{ code }, fields]) => ({
          id: randomUUID(),
          codeHash: hashScanned(code),
          at: inHours(0),
          ...fields,
        })),
      });
      return body.results;
    },
    verdictOf: async scanned =>
      (await organizer.get(`${route}/codes/${hashScanned(scanned)}`)).body
        .verdict,
  };
}
