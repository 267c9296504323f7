// What a phone keeps through crashes, and what it says when it cannot.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { sessionIdOf } from '../server/features/accounts/sessions.js';
import { printedCode } from '../server/testing/signIn.js';
import { attachCamera } from './support/camera.js';
import { RED, doorTests, staffAt } from './support/door.js';
import { openLink } from './support/link.js';
import {
  BROWSER,
  PHONE,
  signInAs,
  launchWithProfile,
} from './support/phone.js';

const newDoor = await doorTests();

/** `start()` opens the door in a browser that can be killed and keeps its disk. */
async function phoneWithDisk(t, door, staff) {
  const disk = await mkdtemp(path.join(tmpdir(), 'foyer-phone-'));
  const link = await openLink(t, door.server.url);
  let context;
  t.after(async () => {
    await context.close();
    await rm(disk, { recursive: true, maxRetries: 5 });
  });
  return {
    async start() {
      context = await launchWithProfile(disk, {
        ...BROWSER,
        ...PHONE,
      });
      await signInAs(context, staff);
      const camera = await attachCamera(context);
      const [page] = context.pages();
      await page.goto(link.url + door.path);
      return staffAt(page, { link, camera });
    },
    async kill() {
      const devtools = await context.browser().newBrowserCDPSession();
      const { processInfo } = await devtools.send('SystemInfo.getProcessInfo');
      const closed = once(context, 'close');
      process.kill(processInfo.find(p => p.type === 'browser').id, 'SIGKILL');
      await closed;
    },
  };
}

test('offline, 50 check-ins, the browser killed and reopened, a 401 and a new sign-in: all 50 arrive', async t => {
  const door = await newDoor(t);
  const names = Array.from({ length: 50 }, (_, n) => `Guest ${n}.`);
  const tickets = await door.sell('plain', names);
  const staff = await door.hire('Sam');
  const device = await phoneWithDisk(t, door, staff);
  let phone = await device.start();
  await phone.hasList();
  await phone.setMode('Express');
  await phone.goOffline();
  for (const ticket of tickets) {
    await phone.type(ticket.code);
    await phone.reads('Checked in', ticket);
  }

  await device.kill();
  phone = await device.start();
  await phone.sees('50 waiting');
  await phone.sees('50 of 50 in');

  const { server } = door;
  await server.services.sessions.end(sessionIdOf(staff.token), staff.user.id);
  await phone.goOnline();
  await phone.page.getByLabel('E-mail').fill(staff.user.email);
  await door.counts({ checkedIn: 0 });
  await phone.tap('Send me a code');
  await phone.sees('Enter your code');
  await phone.page
    .getByLabel('Code', { exact: true })
    .fill(printedCode(server.printed, staff.user.email));

  await door.counts({ checkedIn: 50, flagged: 0 });
  await (await door.open('Tess')).sees('50 of 50 in');
});

test("the phone's store is full: staff are told, and nothing is shown as confirmed", async t => {
  const door = await newDoor(t);
  const [ada] = await door.sell('plain', ['Ada']);
  const staff = await door.hire('Sam');
  const phone = await door.phoneOf(staff);
  await phone.page.addInitScript(() => {
    for (const name of ['add', 'put']) {
      const write = IDBObjectStore.prototype[name];
      IDBObjectStore.prototype[name] = function unlessFull(...args) {
        if (window.isFull) throw new DOMException('', 'QuotaExceededError');
        return write.apply(this, args);
      };
    }
  });
  await phone.page.goto(phone.link.url + door.path);
  await phone.hasList();
  const other = await door.open('Tess');
  const fill = isFull =>
    phone.page.evaluate(value => Object.assign(window, value) && 0, { isFull });

  await fill(true);
  await phone.camera.show(ada.code);
  await phone.tap('Check in');

  await phone.reads('Not saved', ada);
  assert.equal(await phone.colour(), RED);
  await phone.sees("This phone can't save. Free some space.");
  await phone.sees('0 of 1 in');
  await phone.hears('refused');
  assert.equal((await phone.sounds()).includes('confirmed'), false);
  assert.deepEqual(await door.storedActions(), []);

  await fill(false);
  await phone.tap('Check in');
  await phone.reads('Checked in', ada);
  await other.sees('1 of 1 in');
});

test('an action that was still asking when the app died is put to staff', async t => {
  const door = await newDoor(t);
  const [ada] = await door.sell('plain', ['Ada']);
  const phone = await door.open();
  await phone.camera.show(ada.code);
  await phone.reads('Valid ticket', ada);
  // With its timers stopped, the phone never gives up waiting.
  await phone.page.evaluate(() => {
    const later = window.setTimeout;
    window.setTimeout = (run, ms) => (ms > 500 ? 0 : later(run, ms));
  });
  const asked = new Promise(resolve => {
    phone.link.meddle(({ url }) => {
      if (url !== '/checkins') return undefined;
      resolve();
      return new Promise(() => {});
    });
  });
  await phone.tap('Check in');
  await asked;
  await phone.camera.hide();
  phone.link.meddle(() => {});

  await phone.page.reload();
  await phone.sees('Did this happen?');
  await door.counts({ checkedIn: 0 });
  await phone.tap('Yes, keep it');
  await door.counts({ checkedIn: 1, flagged: 0 });
});
