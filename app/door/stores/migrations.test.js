import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { NODE_PORTS, storeInMemory } from '../../../e2e/support/enginePorts.js';
import { until } from '../../../server/testing/until.js';
import { openDoors, storedFor } from '../doors.js';
import { failure } from '../failures.js';

const fixture = name =>
  JSON.parse(
    readFileSync(
      new URL(`../../../e2e/fixtures/0.1.0/${name}`, import.meta.url),
    ),
  );
const { eventId, staff, tickets, madeAt } = fixture('sqlite.json');
const RELEASED = fixture('browser.json').indexedDB[0].stores[0].records.map(
  ({ key, value }) => [key, value],
);
const noNetwork = () => Promise.reject(failure('no_network'));
const pairsOf = (store, prefix) => store.read(prefix, { limit: 100 });

/** 0.1.0's store, in which a second user has the same list. */
async function releasedStore() {
  const store = storeInMemory();
  const lists = RELEASED.filter(([key]) => /^(heads|chunks)/.test(key));
  const copies = lists.map(([key, text]) => [
    key.replace(staff.user.id, 'tia'),
    text,
  ]);
  await store.write({ changes: [...RELEASED, ...copies] });
  return store;
}

const portsOn = (store, user = staff.user) => ({
  ...NODE_PORTS,
  ...{ store, user },
  clock: { ...NODE_PORTS.clock, now: () => Date.parse(madeAt) },
  network: {
    codes: noNetwork,
    lookup: noNetwork,
    send: noNetwork,
    report: noNetwork,
    watch: () => () => {},
  },
});

async function open(t, ...given) {
  const doors = await openDoors(portsOn(...given));
  t.after(doors.close);
  const { door } = doors.open(eventId);
  await until(
    'the door is open',
    () => door.status().ready && !door.status().counting,
  );
  return { door, doors };
}

async function assertWhole(t, store) {
  const { door } = await open(t, store);
  const { listComplete, waiting, headcount, storeFailed } = door.status();
  assert.deepEqual(
    [listComplete, waiting, headcount, storeFailed],
    [true, 2, { checkedIn: 2, tickets: 4 }, false],
  );
  assert.deepEqual(
    tickets.map(({ code }) => door.card(door.scan(code)).ticket.holderName),
    tickets.map(({ holderName }) => holderName),
  );
  assert.deepEqual(
    door.search('ming').hits.map(hit => hit.ticket.holderName),
    ['李明'],
  );
  assert.equal((await open(t, store, { id: 'tia' })).door.status().loaded, 4);
  assert.deepEqual(
    await pairsOf(store, 'entries/'),
    RELEASED.filter(([key]) => key.startsWith('entries/')),
  );
  assert.deepEqual(
    [await pairsOf(store, 'heads/'), await pairsOf(store, 'chunks/')],
    [[], []],
  );
  return door;
}

test('0.1.0’s list opens offline as the main station, and offers nothing that its server did not name', async t => {
  const door = await assertWhole(t, await releasedStore());
  const { station, stations, walkUpLevels, mayTakePayment } = door.status();
  assert.deepEqual(
    [station.id, stations, walkUpLevels, mayTakePayment],
    [eventId, [], [], false],
  );
});

test('a migration that is killed at any of the store’s calls is finished at the next start', async t => {
  let wasKilled = true;
  let calls = 0;
  for (; wasKilled; calls += 1) {
    const store = await releasedStore();
    let left = calls;
    wasKilled = await new Promise(resolve => {
      const dying =
        name =>
        async (...given) => {
          const result = await store[name](...given);
          left -= 1;
          return left < 0
            ? new Promise(() => {
                resolve(true);
              })
            : result;
        };
      const ports = portsOn(
        { get: dying('get'), read: dying('read'), write: dying('write') },
        { id: 'nobody' },
      );
      openDoors(ports)
        .then(doors => doors.storedEvents())
        .then(() => resolve(false));
    });
    await assertWhole(t, store);
  }
  assert.ok(calls > 7);
});

test('a store too full to migrate keeps its list, and still counts its outbox', async t => {
  const store = await releasedStore();
  const full = { ...store, write: () => Promise.reject(new Error('Full.')) };
  const { door, doors } = await open(t, full);
  assert.deepEqual(
    [door.status().storeFailed, door.status().waiting],
    [true, 2],
  );
  assert.equal(door.card(door.scan(tickets[3].code)).verdict, 'unchecked');
  doors.close();
  await assertWhole(t, store);
});

test('a newer format is left alone', async t => {
  const store = await releasedStore();
  await store.write({ changes: [['format', '99']] });
  const before = await pairsOf(store, '');
  const { door, doors } = await open(t, store);
  await doors.keep();
  const ref = door.scan(tickets[3].code);
  await door.sync();
  assert.equal((await door.admitUnverified(ref)).reason, 'store_failed');
  assert.deepEqual(await pairsOf(store, ''), before);
});

test('a deleted account leaves nothing, in either format, with no session', async t => {
  for (const isMigrated of [false, true]) {
    const store = await releasedStore();
    if (isMigrated) (await open(t, store)).doors.close();
    const stored = storedFor(portsOn(store));
    assert.equal(await stored.countWaiting(), 2);
    await stored.erase();
    const left = await pairsOf(store, '');
    assert.deepEqual(
      left.filter(([key]) => key.includes(staff.user.id)),
      [],
    );
  }
});
