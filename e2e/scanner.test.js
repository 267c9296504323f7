import assert from 'node:assert/strict';
import { test } from 'node:test';
import { qrVideoArgs } from './support/camera.js';
import { doorTests, eventually } from './support/door.js';
import { overPlainHttp } from './support/phone.js';

const newDoor = await doorTests();

async function doorWithTickets(t) {
  const door = await newDoor(t);
  const tickets = await door.sell('plain', ['Ana Ruiz', 'Ben Okafor']);
  return { door, tickets, phone: await door.open() };
}

test('a blank QR and 2 KB of text are red, and a ticket beside a poster wins', async t => {
  const { phone, tickets } = await doorWithTickets(t);
  await phone.camera.show(' ');
  await phone.reads('Not a valid ticket');
  await phone.camera.show('x'.repeat(2048));
  await eventually(phone.sounds, ['unknown', 'unknown']);
  await phone.camera.show('https://example.com', tickets[0].code);
  await phone.reads('Valid ticket', tickets[0]);
  await eventually(phone.sounds, ['unknown', 'unknown', 'valid']);
});

test("a scanner's keys pass a focused button by, and a keyboard user's press it", async t => {
  const { door, phone, tickets } = await doorWithTickets(t);
  const { keyboard } = phone.page;
  await phone.type(tickets[0].code);
  await phone.button('Check in').focus();
  await keyboard.type(`\n ${tickets[1].code} \n`);
  await keyboard.press('Control+j');
  await phone.reads('Valid ticket', tickets[1]);
  assert.deepEqual(await door.storedActions(), []);

  await keyboard.press('Tab');
  await phone.button('Check in').press('Enter');
  await phone.reads('Checked in', tickets[1]);
  await door.counts({ checkedIn: 1 });
});

test('typing in the search field stays there, and a code typed into it is scanned', async t => {
  const { phone, tickets } = await doorWithTickets(t);
  await phone.tap('Search by name');
  const field = phone.page.getByLabel('Name or e-mail');
  await field.pressSequentially('ana ru\n');
  assert.equal(await field.inputValue(), 'ana ru');
  assert.deepEqual(await phone.sounds(), []);

  // Enter took the focus from the field.
  await phone.type(tickets[1].code);
  await phone.reads('Valid ticket', tickets[1]);

  // These letters could be the start of a code.
  await phone.tap('Scan next');
  await phone.search('ben');
  await phone.type(tickets[0].code, 'Tab');
  await phone.reads('Valid ticket', tickets[0]);
});

for (const [browser, missing] of [
  ['Firefox for Android', ['VideoFrame']],
  ['iOS 15', ['VideoFrame', 'OffscreenCanvas', 'requestVideoFrameCallback']],
]) {
  test(`a real QR video is scanned without what ${browser} lacks`, async t => {
    const door = await newDoor(t);
    const [ticket] = await door.sell('plain', ['Ana Ruiz']);
    const cameraArgs = qrVideoArgs([ticket.code]);
    const phone = await door.phoneOf(door.organizer, { cameraArgs });
    await phone.page.addInitScript(names => {
      for (const name of names) {
        delete window[name];
        delete HTMLVideoElement.prototype[name];
      }
    }, missing);
    await phone.page.goto(phone.link.url + door.path);
    await phone.reads('Valid ticket', ticket);
    assert.equal(
      await phone.page.evaluate(() => typeof VideoFrame),
      'undefined',
    );
  });
}

test('a picture that cannot be scanned says so, until it can', async t => {
  const door = await newDoor(t);
  const phone = await door.phoneOf(door.organizer, { serviceWorkers: 'block' });
  const context = phone.page.context();
  await context.route(/\.wasm/, route => route.abort());
  await phone.page.goto(phone.link.url + door.path);
  await phone.sees("The camera can't scan");
  await context.unrouteAll();
  await phone.sees('Scan a ticket, then tap Check in');
});

test('the switch goes through the cameras, and its choice is remembered', async t => {
  const door = await newDoor(t);
  const cameraArgs = [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream=device-count=3',
  ];
  const phone = await door.open('Sam', { cameraArgs, permissions: ['camera'] });
  const filming = () =>
    phone.page.evaluate(
      () => document.querySelector('video')?.srcObject?.getTracks()[0].label,
    );
  await phone.tap('Camera 1 of 3: switch');
  await eventually(filming, 'fake_device_1');
  await phone.page.waitForFunction(() =>
    localStorage.getItem('persist:foyer').includes('doorCamera'),
  );
  await phone.page.reload();
  await phone.button('Camera 2 of 3: switch').waitFor();
  assert.equal(await filming(), 'fake_device_1');
});

test('the camera comes back after something else took it', async t => {
  const { phone, tickets } = await doorWithTickets(t);
  await phone.page.waitForFunction(
    () => document.querySelector('video')?.srcObject,
  );
  await phone.page.evaluate(() => {
    const [track] = document.querySelector('video').srcObject.getTracks();
    track.stop();
    track.dispatchEvent(new Event('ended'));
  });
  await phone.camera.show(tickets[0].code);
  await phone.reads('Valid ticket', tickets[0]);
});

test('the torch follows its button, and the screen is kept awake from the first tap until the door is left', async t => {
  const door = await newDoor(t);
  const { page, link, hasList } = await door.phoneOf(door.organizer);
  await page.addInitScript(() => {
    const device = { torch: false, awake: false };
    window.device = device;
    Object.assign(MediaStreamTrack.prototype, {
      getCapabilities: () => ({ torch: true }),
      applyConstraints: async ({ advanced }) =>
        Object.assign(device, ...advanced),
    });
    // As Safari does, it refuses until the page is touched.
    let isTouched = false;
    window.addEventListener('pointerdown', () => {
      isTouched = true;
    });
    navigator.wakeLock.request = async () => {
      if (!isTouched) throw new DOMException('Not yet', 'NotAllowedError');
      device.awake = true;
      return { release: () => Object.assign(device, { awake: false }) };
    };
  });
  const device = () => page.evaluate(() => window.device);
  await page.goto(link.url + door.path);
  await hasList();
  await page.getByLabel('Torch').tap();
  await eventually(device, { torch: true, awake: true });
  await page.getByRole('button', { name: 'Back' }).tap();
  await eventually(async () => (await device()).awake, false);
});

test('on plain http, staff are told why there is no camera, and a keyboard-type scanner works', async t => {
  const door = await newDoor(t);
  const [ticket] = await door.sell('plain', ['Ana Ruiz']);
  const phone = await door.phoneOf(door.organizer);
  await phone.page.goto(overPlainHttp(phone.link.url) + door.path);
  await phone.sees('The camera needs HTTPS');
  await phone.hasList();
  await phone.type(ticket.code);
  await phone.tap('Check in');
  await door.counts({ checkedIn: 1 });
});

test('a decoder whose download failed is fetched again', async t => {
  const door = await newDoor(t);
  const [ticket] = await door.sell('plain', ['Ana Ruiz']);
  const phone = await door.phoneOf(door.organizer, { serviceWorkers: 'block' });
  const failed = new Set();
  await phone.page.context().route(/qrWorker|\.wasm/, route => {
    const url = route.request().url();
    if (failed.has(url)) return route.continue();
    failed.add(url);
    return route.abort();
  });
  await phone.page.goto(phone.link.url + door.path);
  await phone.camera.show(ticket.code);
  await phone.reads('Valid ticket', ticket);
  assert.equal(failed.size, 2);
});

test('after one visit, a door opens offline and scans', async t => {
  const { phone, tickets } = await doorWithTickets(t);
  await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
  await phone.goOffline();
  await phone.page.reload();
  await phone.hasList();
  await phone.checkIn(tickets[0]);
  await phone.hears('confirmed');
});

test("only an iPhone's browser is told to add the app to the Home Screen first", async t => {
  const door = await newDoor(t);
  const hints = [];
  for (const standalone of [false, true, undefined]) {
    const { page, link } = await door.phoneOf(door.organizer);
    await page.addInitScript(flag => {
      navigator.standalone = flag;
    }, standalone);
    await page.goto(`${link.url}/app/`);
    await page.getByText(door.event.title).first().waitFor();
    hints.push(await page.getByText('Add to Home Screen').count());
  }
  assert.deepEqual(hints, [1, 0, 0]);
});
