import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { action, outcomes, seedDoor, walkUp } from '../../testing/door.js';
import { startServer } from '../../testing/server.js';
import { eraseHeldWalkUps } from './held.js';

const server = await startServer();
after(server.close);

async function removedDoor() {
  const door = await seedDoor(server, 2);
  // The server remembers them as staff for a few seconds.
  await door.send();
  await door.setStaffStatus('removed');
  const decide = async verb =>
    (
      await door.organizer.post(`${door.route}/door/${verb}`, {
        byUserId: door.staff.user.id,
      })
    ).body;
  async function counts() {
    const { tickets, checkedIn, flagged, promoItems, removedStaff } =
      await door.overview();
    const held = removedStaff.map(({ actions }) => actions);
    return { tickets, checkedIn, flagged, given: promoItems[0].given, held };
  }
  const shirt = action('handout', door.ticket, {
    promoItemId: door.event.shirt.id,
  });
  return { ...door, decide, counts, shirt };
}
const UNTOUCHED = { tickets: 2, checkedIn: 0, flagged: 0, given: 0, held: [] };

test('what removed staff send reaches no row or count until it is adopted', async () => {
  const door = await removedDoor();
  const sent = [
    action('checkin', door.ticket),
    door.shirt,
    walkUp(door.event.plain),
  ];
  await door.send(...sent);
  const results = await door.send(
    ...sent,
    action('checkin', door.ticket, { live: true }),
  );
  assert.deepEqual(outcomes(results), [
    ...sent.map(() => 'flagged staff_removed'),
    'refused staff_removed',
  ]);
  assert.ok(results.every(result => !result.ticket));
  assert.deepEqual(await door.counts(), { ...UNTOUCHED, held: [3] });
  assert.deepEqual((await door.lookUp(door.ticket)).ticket.actions, []);
  const { body: log } = await door.organizer.get(`${door.route}/door/log.csv`);
  assert.equal(log.match(/Sam,staff_removed/g).length, 3);

  assert.deepEqual(await door.decide('adopt'), { adopted: 3 });
  assert.deepEqual(await door.counts(), {
    tickets: 3,
    checkedIn: 1,
    flagged: 1,
    given: 1,
    held: [],
  });
  assert.deepEqual(await door.decide('adopt'), { adopted: 0 });
  assert.deepEqual(outcomes(await door.send(sent[0])), ['accepted']);
  assert.deepEqual((await door.counts()).held, []);
});

test('a held handout does not keep its item in the event', async () => {
  const door = await removedDoor();
  await door.send(door.shirt);
  const { status } = await door.edit(event => {
    event.promoItems.shift();
    event.levels[1].promoItemIds.shift();
  });
  assert.equal(status, 200);
});

test('discarding drops their actions and stops more, until they are staff again', async () => {
  const door = await removedDoor();
  await door.send(door.shirt);
  assert.deepEqual(await door.decide('discard'), { discarded: 1 });
  assert.deepEqual(outcomes(await door.send(door.shirt)), [
    'refused staff_removed',
  ]);
  assert.deepEqual(await door.counts(), UNTOUCHED);

  await door.setStaffStatus('active');
  await door.staff.put(`${door.route}/devices/gate`, {
    listComplete: true,
    waiting: 0,
  });
  await door.setStaffStatus('removed');
  assert.deepEqual(outcomes(await door.send(door.shirt)), [
    'flagged staff_removed',
  ]);
});

test('an erased person leaves a held walk-up', async () => {
  const door = await removedDoor();
  const register = walkUp(door.event.plain, { email: 'wanda@example.com' });
  await door.send(register);
  await eraseHeldWalkUps(server.db, register.email);
  await door.decide('adopt');
  const { holderName, holderEmail } = (await door.lookUp(register)).ticket;
  assert.deepEqual([holderName, holderEmail], ['Walk-up', '']);
});

test('the money that a removed manager took counts once it is adopted', async () => {
  const door = await seedDoor(server);
  await door.organizer.patch(`/staff/${door.role.id}`, { role: 'manager' });
  await door.setStaffStatus('removed');
  await door.send(walkUp(door.event.plain, { paid: true }));
  await door.organizer.post(`${door.route}/door/adopt`, {
    byUserId: door.staff.user.id,
  });
  assert.equal((await door.overview()).takings[0]?.tickets, 1);
});
