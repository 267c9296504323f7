import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  calendarIn,
  newAddress,
  readCalendar,
  settle,
  startMailingServer,
} from '../testing/mail.js';
import { assertRefused, openSale } from '../testing/tickets.js';

const server = await startMailingServer();
after(server.close);

const JULY = {
  startAt: '2099-07-01T18:00:00.000Z',
  endAt: '2099-07-03T22:30:00.000Z',
};
const pathOf = ticket => `/tickets/${ticket.id}/calendar.ics`;
const entryOf = async (person, ticket) =>
  readCalendar((await person.get(pathOf(ticket))).body);
const summary = ({ UID, SEQUENCE, METHOD, STATUS, DTSTART }) => [
  UID,
  SEQUENCE,
  METHOD,
  STATUS,
  DTSTART,
];

async function lastEntryTo(address) {
  await settle(server);
  return calendarIn(server.smtp.sentTo(address).at(-1));
}

test("a ticket's entry has the same instant in any zone, and its text stays text", async () => {
  for (const timezone of ['Asia/Kathmandu', 'America/St_Johns']) {
    const title = 'Jazz; soul, \\ funk\rEND:VEVENT';
    const { buy, buyer, organizer } = await openSale(server, {
      ...JULY,
      timezone,
      title,
    });
    const [ticket] = await buy();
    const entry = await entryOf(buyer, ticket);
    assert.deepEqual(
      [entry.DTSTART, entry.DTEND, entry.SUMMARY, entry.LOCATION],
      [
        '20990701T180000Z',
        '20990703T223000Z',
        'Jazz\\; soul\\, \\\\ funk END:VEVENT',
        'Pier 4\\, Moll de la Fusta 4\\, Barcelona',
      ],
    );
    assert.deepEqual(
      summary(await lastEntryTo(ticket.holderEmail)),
      summary(entry),
    );
    assertRefused(await organizer.get(pathOf(ticket)), 404, 'not_found');
  }
});

test('a move and a cancellation update the same entry, in the mail and the app', async () => {
  const { buy, buyer, organizer, event } = await openSale(server, JULY);
  const [ticket] = await buy();
  const { UID } = await lastEntryTo(ticket.holderEmail);
  const steps = [
    [{ startAt: '2099-07-02T18:00:00.000Z' }, ['1', 'PUBLISH', 'CONFIRMED']],
    [{ venueName: 'Pier 9' }, ['2', 'PUBLISH', 'CONFIRMED']],
    [{ status: 'cancelled' }, ['3', 'CANCEL', 'CANCELLED']],
  ];
  for (const [changes, state] of steps) {
    await organizer.put(`/events/${event.id}`, changes);
    const expected = [UID, ...state, '20990702T180000Z'];
    assert.deepEqual(summary(await lastEntryTo(ticket.holderEmail)), expected);
    assert.deepEqual(summary(await entryOf(buyer, ticket)), expected);
  }
});

test("the entry goes with an address's last ticket", async () => {
  const { buy, organizer } = await openSale(server, JULY);
  const email = newAddress();
  const tickets = await buy([{ email }, { email }]);
  await settle(server);
  const methods = [];
  for (const { id } of tickets) {
    await organizer.post(`/tickets/${id}/cancel`);
    methods.push((await lastEntryTo(email))?.METHOD);
  }
  assert.deepEqual(methods, [undefined, 'CANCEL']);
});

test('the number only rises when someone buys, cancels and buys again', async () => {
  const { buy, organizer } = await openSale(server, JULY);
  const email = newAddress();
  const numbers = [];
  while (numbers.length < 4) {
    const [{ id }] = await buy([{ email }]);
    numbers.push((await lastEntryTo(email)).SEQUENCE);
    await organizer.post(`/tickets/${id}/cancel`);
    numbers.push((await lastEntryTo(email)).SEQUENCE);
  }
  assert.deepEqual(numbers, ['0', '1', '2', '3']);
});
