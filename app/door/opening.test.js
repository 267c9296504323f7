import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openScene } from '../../e2e/simulation/scene.js';
import { packChunk, unpackChunk } from './chunk.js';
import { openDoors } from './doors.js';
import { tabs } from './stores/oneTab.js';

const guests = Array.from({ length: 600 }, (_, at) => `Guest ${at}`);
const silence = () => new Promise(() => {});

/** Opens the phone's stored door on a clock that stands still until `goOn`. */
async function reopen(scene, phone) {
  const { user, store } = phone;
  phone.tabs.forEach(tab => tab.kill());
  let goOn;
  const released = new Promise(resolve => {
    goOn = resolve;
  });
  const doors = await openDoors({
    ...{ user, store, tabs },
    clock: {
      now: scene.time.now,
      after(ms, work) {
        if (ms === 0) released.then(work);
        return () => {};
      },
    },
    network: {
      ...{ codes: silence, lookup: silence, send: silence },
      watch: () => () => {},
    },
    newId: () => crypto.randomUUID(),
    random: Math.random,
  });
  const { door } = doors.open(scene.event.id);
  const until = isDone =>
    new Promise(resolve => {
      door.subscribe(() => isDone(door.status()) && resolve());
    });
  await until(status => status.ready);
  async function finish() {
    goOn();
    await until(status => !status.counting);
  }
  return { door, finish };
}

test('a chunk gives back the server’s rows', async t => {
  const scene = await openScene(t);
  const { door } = await scene.openDoor();
  await scene.until(door.checkIn(door.scan(scene.ticket.code)));
  const pairs = scene.tickets.map(({ codeHash, holderName }) => [
    door.card(codeHash).ticket,
    holderName,
  ]);
  const packed = packChunk(pairs.map(([row, key]) => ({ row, key })));
  assert.deepEqual(unpackChunk(JSON.stringify(packed)), pairs);
});

test('cards are right before the stored list is unpacked', async t => {
  const scene = await openScene(t, { guests });
  const { door: before, phone } = await scene.openDoor();
  const [moved, entered, waiting, plain] = [0, 260, 520, 598].map(
    at => scene.tickets[at],
  );
  const oldCode = moved.code;
  await scene.until(before.checkIn(before.scan(entered.code)));
  await scene.venue.transfer(moved);
  await scene.pass(2000);
  await scene.turn(phone, 'offline');
  await scene.until(before.checkIn(before.scan(waiting.code)));

  const { door, finish } = await reopen(scene, phone);
  assert.deepEqual([door.status().counting, door.status().loaded], [true, 0]);
  const cards = [oldCode, entered.code, waiting.code, plain.code].map(code =>
    door.card(door.scan(code)),
  );
  assert.deepEqual(
    cards.map(card => card.verdict),
    ['replaced', 'checked_in', 'checked_in', 'valid'],
  );
  assert.deepEqual(cards[3], before.card(before.scan(plain.code)));
  assert.equal(door.card('f'.repeat(32)).verdict, 'unknown');
  assert.deepEqual([door.search('guest'), door.recent()], [[], []]);

  await finish();
  assert.deepEqual(door.status().headcount, { checkedIn: 2, tickets: 600 });
  assert.equal(door.search('guest 599').length, 1);
});

test('a list with a damaged chunk is erased, and calls no ticket invalid', async t => {
  const scene = await openScene(t);
  const { phone } = await scene.openDoor();
  const [[key, text]] = await scene.storeOf(phone, 'chunks/');
  await phone.store.write({ changes: [[key, text.slice(0, -1)]] });
  const { door, finish } = await reopen(scene, phone);
  const verdict = () => door.card(door.scan(scene.ticket.code)).verdict;
  assert.equal(verdict(), 'unchecked');
  await finish();
  assert.deepEqual([verdict(), door.status().storeFailed], ['unchecked', true]);
});
