import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { openScene } from '../../../e2e/simulation/scene.js';
import { hashTicketCode, newTicketCode } from '../../../rules/ticketCode.js';

async function send({ venue, olga, event, ticket }, fields) {
  const at = new Date().toISOString();
  const action = { id: randomUUID(), codeHash: ticket.codeHash, at, ...fields };
  const body = { eventId: event.id, deviceId: randomUUID(), actions: [action] };
  const answer = await venue.request(olga, 'POST', '/checkins', body);
  return answer.body.results[0];
}
const checkIn = scene => send(scene, { kind: 'checkin' });
const shirt = ({ event }) => ({
  kind: 'handout',
  promoItemId: event.shirt.id,
  count: 1,
});
const transfer = ({ venue, ticket }) => venue.transfer(ticket);
const then =
  (...steps) =>
  async scene => {
    for (const step of steps) await step(scene);
  };

// `arrange` may give another `code` to show. The last two say why a check-in
// and a shirt are refused.
const CASES = [
  ['a fresh ticket', then(), 'valid'],
  ['a ticket that is in', then(checkIn), 'checked_in', 'duplicate'],
  [
    'an undone check-in',
    async scene => {
      await send(scene, { kind: 'undo', undoes: (await checkIn(scene)).id });
    },
    'valid',
  ],
  [
    'a shirt given',
    then(scene => send(scene, shirt(scene))),
    'valid',
    undefined,
    'over_limit',
  ],
  [
    'a cancelled ticket',
    then(({ venue, ticket }) => venue.cancel(ticket)),
    'cancelled',
    'cancelled',
    'cancelled',
  ],
  [
    'a cancelled event',
    then(({ venue, olga, event }) =>
      venue.request(olga, 'PUT', `/events/${event.id}`, {
        status: 'cancelled',
      }),
    ),
    'cancelled',
    'cancelled',
    'cancelled',
  ],
  [
    'the old code of a transfer',
    then(transfer),
    'replaced',
    'replaced',
    'replaced',
  ],
  ['the new code of a transfer', transfer, 'valid'],
  [
    'a new code, after the old one entered and took the shirt',
    async scene => {
      const moved = await transfer(scene);
      await checkIn(scene);
      await send(scene, shirt(scene));
      return moved;
    },
    'valid',
    undefined,
    'over_limit',
  ],
  [
    'another event’s ticket',
    ({ venue }) => venue.foreign,
    'other_event',
    'other_event',
    'other_event',
  ],
  [
    'a made-up code',
    () => ({ code: newTicketCode() }),
    'unknown',
    'unknown',
    'unknown',
  ],
];

// Cut off, a phone cannot tell another event's ticket from a made-up code.
const offline = word => (word === 'other_event' ? 'unknown' : word);

for (const [name, arrange, verdict, entry, item] of CASES) {
  test(`phone and server agree on ${name}`, async t => {
    const scene = await openScene(t);
    const { venue, olga, event, until } = scene;
    const { code } = (await arrange(scene)) ?? scene.ticket;
    const codeHash = hashTicketCode(code);

    const online = (await scene.openDoor()).door;
    online.scan(code);
    await scene.pass(500);
    assert.equal(online.card(codeHash).verdict, verdict);

    const { door, phone } = await scene.openDoor({ user: scene.tia });
    await scene.turn(phone, 'offline');
    const ref = door.scan(code);
    assert.deepEqual(
      [
        door.card(ref).verdict,
        (await until(door.checkIn(ref))).reason,
        (await until(door.handOut(ref, event.shirt.id, 1))).reason,
      ],
      [verdict, entry, item].map(offline),
    );

    const live = { codeHash, live: true };
    const lookup = `/events/${event.id}/codes/${codeHash}`;
    assert.deepEqual(
      [
        (await venue.request(olga, 'GET', lookup)).body.verdict,
        (await send(scene, { kind: 'checkin', ...live })).reason,
        (await send(scene, { ...shirt(scene), ...live })).reason,
      ],
      [verdict, entry, item],
    );
  });
}
