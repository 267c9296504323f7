import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { openScene } from '../../../e2e/simulation/scene.js';
import { createLineFormat } from '../../../rules/door/lines.js';
import { walkUpTicket } from '../../../rules/door/walkUp.js';
import { createList } from './list.js';

const crowd = count => Array.from({ length: count }, (_, at) => `Guest ${at}`);
const verdictOf = (door, { code }) => door.card(door.scan(code)).verdict;

test('search works on the stored list, and says when it is cut or only similar', async t => {
  const named = [
    'Ada Müller',
    'Søren Kay',
    'Liam O’Brien',
    '李明',
    'Мария Иванова',
  ];
  const { openDoor, turn, doorOf } = await openScene(t, {
    guests: [...named, ...crowd(60)],
  });
  const { phone } = await openDoor();
  await turn(phone, 'offline');
  const door = await doorOf(phone.restart());
  const found = text =>
    door.search(text).hits.map(hit => hit.ticket.holderName);
  const typed = [' MUELLER ada', 'soren', 'obrien', '李明', 'ivanova'];
  assert.deepEqual(
    typed.map(found),
    named.map(name => [name]),
  );
  assert.deepEqual(found('guest1@example.com'), ['Søren Kay']);
  assert.deepEqual(
    [found('guest').length, door.search('guest').more],
    [50, true],
  );
  assert.deepEqual(
    [found('obrein'), door.search('obrein').similar],
    [['Liam O’Brien'], true],
  );
});

test('copies of a row and its actions give the same row in any order', () => {
  const ticket = {
    id: 'ticket',
    registrationId: 'order',
    holderEmail: '',
    answers: {},
    status: 'valid',
  };
  const first = {
    ...ticket,
    ticketVersion: 1,
    holderName: 'Ada\t"A"\n',
    codeHash: 'old',
    formerCodeHashes: [],
  };
  const second = {
    ...ticket,
    ticketVersion: 3,
    holderName: 'Rex',
    codeHash: 'new',
    formerCodeHashes: ['old'],
  };
  const by = {
    byUserId: 'sam',
    byName: 'Sam, of the gate',
    deviceId: 'a b',
    at: '2030-05-01T18:00:00.001Z',
  };
  const shirt = {
    ...by,
    id: 'a',
    kind: 'handout',
    codeHash: 'old',
    promoItemId: 'shirt',
    count: 1,
  };
  const undo = { ...by, id: 'b', kind: 'undo', codeHash: 'old', undoes: 'a' };
  const arrivals = [
    list => list.put({ ...first, version: 2, actions: [shirt] }),
    list => list.put({ ...second, version: 3, actions: [shirt] }),
    list => list.putAction({ ...shirt, ticketId: 'ticket', version: 2 }),
    list => list.putAction({ ...undo, ticketId: 'ticket', version: 4 }),
  ];
  const orders = fc.shuffledSubarray(arrivals, { minLength: arrivals.length });
  fc.assert(
    fc.property(orders, order => {
      const list = createList({});
      list.put({ ...first, version: 1, actions: [] });
      assert.equal(list.withHash('old').holderName, first.holderName);
      order.forEach(arrive => arrive(list));
      const { holderName, version, actions } = list.withHash('old');
      assert.deepEqual(
        [holderName, version, new Set(actions), list.size()],
        ['Rex', 4, new Set([shirt, undo]), 1],
      );
      assert.ok(
        Object.keys(list.head.totals).every(
          key => !key.startsWith('given ') || !list.head.totals[key],
        ),
      );
    }),
    { seed: 1 },
  );
});

const rowOf = fields => ({
  ...walkUpTicket(createList({}).rules(), { id: 'a1', codeHash: 'c0de' }),
  ...{ levelId: 'vip', searchKey: ' ada |' },
  ...fields,
});

function download(rows) {
  const list = createList({});
  rows.map(createLineFormat(list.head.parts).write).forEach(list.putLines);
  Array.from(list.countTheRest());
  return list;
}

test('any text survives its line, and short ones leave it ASCII', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'a 41%;[]"\\\n\tü李🎉', '\ud800'),
    minLength: 1,
  });
  fc.assert(
    fc.property(text, text, (holderName, answer) => {
      const { checkedInAt, ...row } = rowOf({
        ...{ holderName, holderEmail: answer, searchKey: holderName },
        answers: { size: answer, bib: holderName },
        formerCodeHashes: ['01d'],
      });
      const list = download([row]);
      assert.match(list.lines.tickets[0], /^[ -~]+$/);
      assert.deepEqual(list.withHash('01d'), row);
      const wordy = { ...row, answers: { essay: answer.repeat(400) } };
      assert.deepEqual(download([wordy]).withHash('01d'), wordy);
    }),
    { seed: 1 },
  );
});

test('codes and orders whose ids end alike are told apart', () => {
  const rows = [
    ['a', 'a'],
    ['b', 'a'],
    ['c', 'c'],
  ].map(([id, order]) =>
    rowOf({ id, codeHash: `${id}1234567`, registrationId: `${order}7654321` }),
  );
  const list = download(rows);
  assert.deepEqual(
    rows.map(row =>
      [list.withHash(row.codeHash), ...list.matesOf(row)]
        .map(({ id }) => id)
        .join(),
    ),
    ['a,b', 'b,a', 'c'],
  );
  assert.equal(list.withHash('d1234567'), null);
});

test('downloaded lines add up as their rows do one by one', () => {
  const rows = Array.from({ length: 2500 }, (_, at) =>
    rowOf({
      ...{ id: `${at}`, codeHash: `${at}`, registrationId: `${at}` },
      levelId: `level${at % 3}`,
      status: at % 7 ? 'valid' : 'cancelled',
      actions:
        at % 90
          ? []
          : [{ id: 'in', kind: 'checkin', at: '2030-05-01T18:00:00.000Z' }],
    }),
  );
  const oneByOne = createList({});
  rows.forEach(oneByOne.put);
  assert.deepEqual(download(rows).head.totals, oneByOne.head.totals);
});

test('a search that is asked again finds who has arrived since', () => {
  const list = download([rowOf()]);
  assert.equal(list.search('ada').rows.length, 1);
  list.put(rowOf({ id: 'b2', codeHash: 'beef' }));
  assert.equal(list.search('ada').rows.length, 2);
});

test('a check-in rewrites one block, and the counts are there at the next start', async t => {
  const scene = await openScene(t, { guests: crowd(600) });
  const { door, phone, tab } = await scene.openDoor();
  const written = new Set();
  tab.onWrite = ({ changes }) =>
    changes.forEach(
      ([key]) => key.startsWith('blocks/') && written.add(key.split('/').pop()),
    );
  await scene.until(door.checkIn(scene.tickets[250].codeHash));
  await scene.pass(2000);
  assert.deepEqual([...written], ['000002']);

  phone.weather = 'offline';
  const restarted = phone.restart();
  while (!restarted.door?.status().ready) await scene.pass(1);
  assert.deepEqual(restarted.door.status().headcount, {
    checkedIn: 1,
    tickets: 600,
  });
});

test('the store holds no code, and no trace of a former holder', async t => {
  const scene = await openScene(t);
  const { ticket, until, pass } = scene;
  const { door, phone } = await scene.openDoor();
  await until(door.handOut(door.scan(ticket.code), scene.event.drink.id, 1));
  await pass(2000);
  const everything = async () =>
    unescape(JSON.stringify(await scene.storeOf(phone)));
  assert.match(await everything(), /Müller/);
  assert.ok(!(await everything()).includes(ticket.code));
  await scene.venue.transfer(ticket);
  await pass(2000);
  assert.doesNotMatch(await everything(), /M(ü|u|ue)ller/i);
});

for (const prefix of ['format', 'lists/', 'blocks/', 'entries/']) {
  test(`a failed read of ${prefix} erases nothing, and is tried again`, async t => {
    const { openDoor, turn, until, doorOf, pass, tickets } = await openScene(t);
    const { door: before, phone } = await openDoor();
    await turn(phone, 'offline');
    await until(before.checkIn(tickets[0].codeHash));

    phone.failsToRead = key => key.startsWith(prefix);
    const door = await doorOf(phone.restart());
    assert.equal(door.status().storeFailed, true);
    assert.notEqual(verdictOf(door, tickets[1]), 'unknown');

    phone.failsToRead = null;
    await pass(6000);
    const { storeFailed, waiting, headcount } = door.status();
    assert.deepEqual(
      [storeFailed, waiting, headcount],
      [false, 1, { checkedIn: 1, tickets: 6 }],
    );
  });
}

test('while the stored list cannot be read, a download takes its place', async t => {
  const { openDoor, doorOf, venue, ticket } = await openScene(t);
  const { phone, tab } = await openDoor();
  tab.kill();
  await venue.cancel(ticket);
  phone.failsToRead = key => key.startsWith('blocks/');
  assert.equal(verdictOf(await doorOf(phone.restart()), ticket), 'cancelled');
  Object.assign(phone, { failsToRead: null, weather: 'offline' });
  assert.equal(verdictOf(await doorOf(phone.restart()), ticket), 'cancelled');
});

test('a damaged block costs only its own tickets, which are grey until they are fetched', async t => {
  const scene = await openScene(t, { guests: crowd(250) });
  const { phone } = await scene.openDoor();
  await scene.turn(phone, 'offline');
  const [key, text] = (await scene.storeOf(phone, 'blocks/')).find(([name]) =>
    name.endsWith('tickets/000001'),
  );
  await phone.store.write({ changes: [[key, text.slice(0, -40)]] });
  const verdicts = door =>
    [0, 150, 249].map(at => verdictOf(door, scene.tickets[at]));

  const door = await scene.doorOf(phone.restart());
  assert.deepEqual(verdicts(door), ['valid', 'unchecked', 'valid']);
  await scene.turn(phone, 'good');
  await scene.turn(phone, 'offline');
  const mended = await scene.doorOf(phone.restart());
  assert.deepEqual(verdicts(mended), ['valid', 'valid', 'valid']);
  assert.deepEqual(mended.status().headcount, { checkedIn: 0, tickets: 250 });
});

test('a damaged entry hides no other, and stays in the store', async t => {
  const { openDoor, turn, until, doorOf, storeOf, ticket, event, sam } =
    await openScene(t);
  const { door, phone } = await openDoor();
  await turn(phone, 'offline');
  await until(door.checkIn(ticket.codeHash));
  await phone.store.write({
    changes: [[`entries/${event.id}/${sam.id}/${randomUUID()}`, '{"act']],
  });
  assert.equal((await doorOf(phone.restart())).status().waiting, 1);
  assert.equal((await storeOf(phone, 'entries/')).length, 2);
});
