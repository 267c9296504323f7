import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { openScene } from '../../e2e/simulation/scene.js';
import { keyMatches } from '../../rules/search.js';
import { unpackChunk } from './chunk.js';
import { createList } from './list.js';
import { createListStore } from './listStore.js';
import { createUnread } from './unread.js';

const crowd = (count, name = 'Guest') =>
  Array.from({ length: count }, (_, at) => `${name} ${at}`);

test('search forgives case, accents, word order and script', async t => {
  const guests = [
    'Ada Müller',
    'Søren Kay',
    'Liam O’Brien',
    '李明',
    'Мария Иванова',
  ];
  const { openDoor, turn, doorOf } = await openScene(t, { guests });
  const { phone } = await openDoor();
  await turn(phone, 'offline');
  const door = await doorOf(phone.restart());
  const found = text => door.search(text).map(hit => hit.ticket.holderName);
  const typed = [' MULLER ada', 'soren', 'obrien', '李明', 'иванова'];
  assert.deepEqual(
    typed.map(found),
    guests.map(name => [name]),
  );
  assert.deepEqual(found('guest1@example.com'), ['Søren Kay']);
  assert.deepEqual(['a', '', '!!', 'nobody'].flatMap(found), []);
});

test('a whole word is not crowded out by longer names', async t => {
  const guests = [...crowd(60, 'Joanna'), ...crowd(60, 'Annabel'), 'Ann Zu'];
  const { door } = await (await openScene(t, { guests })).openDoor();
  const names = door.search('ann').map(hit => hit.ticket.holderName);
  assert.deepEqual([names.length, names[0]], [50, 'Ann Zu']);
  assert.match(names[49], /^Annabel/);
});

test('names that hold what was typed come before those that sound like it', async t => {
  const guests = [...crowd(60, 'Li'), 'Liam Lee', '王小李', '李明'];
  const { door } = await (await openScene(t, { guests })).openDoor();
  const names = door.search('李').map(hit => hit.ticket.holderName);
  assert.deepEqual(names.slice(0, 3), ['李明', '王小李', 'Li 0']);
  assert.equal(names.length, 50);
});

test('the index finds the keys that hold every word, as holders change', () => {
  const word = fc.string({
    unit: fc.constantFrom(...'abc'),
    minLength: 1,
    maxLength: 3,
  });
  const words = fc.array(word, { minLength: 1, maxLength: 3 });
  const puts = fc.array(fc.tuple(fc.nat(700), words), { minLength: 900 });
  const finds = (changes, sought) => {
    const list = createList();
    changes.forEach(([id, names], version) => {
      const row = { id, version, codeHash: id, formerCodeHashes: [] };
      list.put({ ...row, holderName: names.join(' '), holderEmail: '' });
      if (version % 100 > 0) return;
      const found = [];
      let record = list.keyIndex.find(sought, 0);
      for (; record; record = list.keyIndex.find(sought, record.place + 1)) {
        found.push(record.key);
      }
      const keys = list.records.map(({ key }) => key);
      assert.deepEqual(
        found,
        keys.filter(key => keyMatches(key, sought)),
      );
    });
  };
  fc.assert(fc.property(puts, words, finds), { seed: 1, numRuns: 20 });
});

test('a card has the door’s answers and the rest of the order', async t => {
  const { openDoor, ticket, tickets } = await openScene(t);
  const { door } = await openDoor();
  const card = door.card(door.scan(` ${ticket.code.toLowerCase()}\r\n`));
  assert.deepEqual(card.doorAnswers, [{ label: 'Shirt size', value: 'M' }]);
  assert.deepEqual([card.level.name, card.unpaid], ['VIP', false]);
  assert.deepEqual(
    card.orderMates.map(({ ref }) => ref),
    [tickets[1].codeHash],
  );
});

test('the stored list stays small as every ticket changes, a few rows at a time', async t => {
  const scene = await openScene(t, { guests: crowd(600) });
  const { door, phone, tab } = await scene.openDoor();
  let written = 0;
  const rowsIn = pairs =>
    pairs
      .filter(([key, text]) => key.startsWith('chunks/') && text)
      .reduce((sum, [, text]) => sum + unpackChunk(text).length, 0);
  tab.onWrite = ({ changes }) => {
    written += rowsIn(changes);
  };
  for (const [at, { codeHash }] of scene.tickets.entries()) {
    await scene.until(door.checkIn(codeHash));
    if (at === 9) assert.ok(written <= 20, `10 scans wrote ${written} rows.`);
  }
  await scene.pass(2000);
  const chunks = await scene.storeOf(phone, 'chunks/');
  assert.ok(rowsIn(chunks) <= 1200 && chunks.length <= 25);
  assert.ok((await scene.storeOf(phone, 'marks/')).length <= 50);

  phone.weather = 'offline';
  const { headcount } = (await scene.doorOf(phone.restart())).status();
  assert.deepEqual(headcount, { checkedIn: 600, tickets: 600 });
});

test('the store holds no code, and no trace of a former holder', async t => {
  const scene = await openScene(t);
  const { ticket, until, pass } = scene;
  const { door, phone } = await scene.openDoor();
  await until(door.handOut(door.scan(ticket.code), scene.event.drink.id, 1));
  await pass(2000);
  const everything = async () => JSON.stringify(await scene.storeOf(phone));
  assert.match(await everything(), /Müller/);
  assert.ok(!(await everything()).includes(ticket.code));
  await scene.venue.transfer(ticket);
  await pass(2000);
  assert.doesNotMatch(await everything(), /Müller/);
});

test('a holder who leaves while their row is being stored leaves no trace', async () => {
  const stored = new Map();
  const list = createList();
  list.updateHead({ event: {} });
  let shelved = null;
  function take(id, version, holderName) {
    const before = list.recordOf({ id })?.row;
    const row = { id, version, holderName, holderEmail: '', codeHash: id };
    shelved.noteChange(list.put({ ...row, formerCodeHashes: [] }), before);
  }
  async function write(build) {
    const isFirst = stored.size === 0;
    for (const [key, value] of build().values) stored.set(key, value);
    if (isFirst) take('a', 4, 'Rex');
    return 'written';
  }
  shelved = createListStore(
    { clock: {}, newId: randomUUID },
    {
      keys: { head: 'head', chunks: 'chunks/' },
      serverClock: { save: () => ({}) },
      saver: { write },
    },
    list,
    createUnread(),
  );
  ['a', 'b', 'c'].forEach((id, at) => take(id, at + 1, `Holder ${id}`));
  await shelved.save();
  assert.match(JSON.stringify([...stored]), /Rex/);
  assert.doesNotMatch(JSON.stringify([...stored]), /Holder a/);
});

test('a code that a restored server never issued leads to no ticket', () => {
  const list = createList();
  const row = { id: 'ticket', holderName: 'Ada', holderEmail: 'a@example.com' };
  list.put({
    ...row,
    version: 2,
    codeHash: 'lost',
    formerCodeHashes: ['first'],
  });
  list.put({ ...row, version: 3, codeHash: 'first', formerCodeHashes: [] });
  assert.equal(list.withHash('lost'), undefined);
  assert.equal(list.withHash('first').row.version, 3);
});
