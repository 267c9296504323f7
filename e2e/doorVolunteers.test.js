import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { attachCamera } from './support/camera.js';
import { doorTests, overviewOf, staffAt } from './support/door.js';
import { createEvent } from './support/editor.js';
import { joinAs, showJoinQr } from './support/join.js';
import { openLink } from './support/link.js';
import { BROWSER, PHONE, launchWithProfile } from './support/phone.js';

const newDoor = await doorTests();

/** A browser of its own, signed out, which keeps its storage over a `restart`. */
async function ownPhone(t, door) {
  const folder = mkdtempSync(path.join(tmpdir(), 'foyer-volunteer-'));
  const link = await openLink(t, door.server.url);
  const args = [...BROWSER.args, '--disable-gpu'];
  const phone = {};
  async function start() {
    const context = await launchWithProfile(folder, {
      ...BROWSER,
      ...PHONE,
      args,
    });
    const camera = await attachCamera(context);
    Object.assign(phone, staffAt(await context.newPage(), { link, camera }));
  }
  const stop = () => phone.page.context().close();
  t.after(async () => {
    await stop();
    rmSync(folder, { recursive: true });
  });
  phone.restart = async () => {
    await stop();
    await start();
    await phone.page.goto(link.url + door.path);
  };
  await start();
  return phone;
}

async function sell(phone, name, button, level) {
  const taps = await phone.tapsDuring(async () => {
    await phone.tap('Walk-up');
    await phone.page
      .getByLabel('Name', { exact: true })
      .pressSequentially(name);
    if (level) await phone.page.getByRole('radio', { name: level }).tap();
    await phone.tap(button);
    await phone.reads('Checked in', { holderName: name });
  });
  assert.equal(taps, level ? 3 : 2);
  await phone.tap('Scan next');
}

test('two volunteers join by QR, and sell, admit and take cash offline through a restart', async t => {
  const door = await newDoor.madeBy(t, (page, url) =>
    createEvent(page, url, {
      title: 'Basement Night',
      levels: [
        { name: 'Door', places: 50, price: '€10', atDoor: true },
        { name: 'Student', places: 50, price: '€6', atDoor: true },
        { name: 'Early', places: 50, price: '€8' },
      ],
      stations: [{ purpose: 'entrance', name: 'Side door' }],
      staffTakePayment: true,
    }),
  );
  const [ada] = await door.sell('Early', ['Ada', 'Ben'], {
    perOrder: 2,
    paymentStatus: 'pending',
  });
  const { laptop, server, event } = door;
  const address = await showJoinQr(laptop, server.url, event.id, 'Side door');
  const [sam, lena] = [await ownPhone(t, door), await ownPhone(t, door)];
  for (const [name, phone] of Object.entries({ Sam: sam, Lena: lena })) {
    await joinAs(
      phone.page,
      phone.link.url + new URL(address).pathname,
      name,
      laptop,
    );
    await phone.row('Side door.*: change station').waitFor();
    await phone.hasList();
    await phone.goOffline();
  }

  await sell(sam, 'Иван Петров', 'Paid: check in');
  await sell(sam, 'Zoe', 'Paid: check in', 'Student');
  await sell(lena, 'Yan', 'Not paid: check in');
  await lena.camera.show(ada.code);
  await lena.sees('2 × €8');
  await lena.tap('Paid here');
  await lena.tap('Check in all (2)');
  await lena.reads('Checked in', ada);
  await lena.camera.hide();

  for (const phone of [sam, lena]) await phone.restart();
  await sam.sees('2 entered');
  await sam.tap('Search by name');
  await sam.finds('petrov', 'Иван Петров');
  await sam.row('Иван Петров').getByText('Checked in').waitFor();
  await lena.search('yan');
  await lena.row('Yan').tap();
  await lena.tap('Paid here');
  await lena.card.getByText('Not paid yet').waitFor({ state: 'detached' });
  assert.equal((await door.summary()).checkedIn, 0);

  for (const phone of [sam, lena]) await phone.goOnline();
  for (const phone of [sam, lena]) {
    await phone.sees('All sent');
    await phone.sees('5 entered');
  }
  await overviewOf(door, ['5 entered', '3 walk-ups', '2 tickets', '3 tickets']);
  const { tickets, checkedIn, flagged, takings } = await door.summary();
  assert.deepEqual([tickets, checkedIn, flagged], [5, 5, 0]);
  const taken = takings.flatMap(({ byName, levels }) =>
    levels.map(level => `${byName}: ${level.tickets} × ${level.name}`),
  );
  assert.deepEqual(taken.sort(), [
    'Lena: 1 × Door',
    'Lena: 2 × Early',
    'Sam: 1 × Door',
    'Sam: 1 × Student',
  ]);
});
