import assert from 'node:assert/strict';
import { test } from 'node:test';
import { doorTests, eventually, staffAt } from './support/door.js';

const newDoor = await doorTests();

test('two tabs of one browser share an outbox, and a closed one loses nothing', async t => {
  const door = await newDoor(t);
  const [ada, bob] = await door.sell('plain', ['Ada', 'Bob']);
  const first = await door.open();
  const page = await first.page.context().newPage();
  const second = staffAt(page, { link: first.link });
  await page.goto(first.page.url());
  await second.hasList();
  await first.goOffline();

  async function checkIn(tab, ticket) {
    await tab.type(ticket.code);
    await tab.reads('Valid ticket', ticket);
    await tab.tap('Check in');
    await tab.reads('Checked in', ticket);
  }
  await checkIn(second, ada);
  await page.close();
  await checkIn(first, bob);
  await first.type(ada.code);
  await first.reads('Already checked in', ada);

  await first.goOnline();
  await door.counts({ checkedIn: 2, flagged: 0 });
});

test('the newer tab stores the list, and the older one again once that is closed', async t => {
  const door = await newDoor(t);
  await door.sell('plain', ['Ada']);
  const first = await door.open();
  const holder = () =>
    first.page.evaluate(async () => {
      const { held } = await navigator.locks.query();
      return held.find(({ name }) => name.startsWith('lists/'))?.clientId;
    });
  const older = await holder();
  const page = await first.page.context().newPage();
  await page.goto(first.page.url());
  await staffAt(page, { link: first.link }).hasList();
  assert.ok(![older, undefined].includes(await holder()));
  await page.close();
  await eventually(holder, older);
});
