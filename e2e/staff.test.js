import assert from 'node:assert/strict';
import { test } from 'node:test';
import { doorTests, eventually } from './support/door.js';
import { askToJoin, joinAs, showJoinQr } from './support/join.js';
import { LAPTOP } from './support/phone.js';

const newDoor = await doorTests();

async function organizerShowsQr(t) {
  const door = await newDoor(t);
  const { page } = await door.phoneOf(door.organizer);
  const link = await showJoinQr(page, door.server.url, door.event.id);
  return { door, organizer: page, path: new URL(link).pathname };
}

test('a volunteer joins by QR, and their phone resumes an ended session and sends what waited', async t => {
  const { door, organizer, path } = await organizerShowsQr(t);
  const [ada] = await door.sell('plain', ['Ada']);
  const vic = await door.phoneOf(undefined);
  await joinAs(vic.page, vic.link.url + path, 'Vic', organizer);
  await vic.hasList();

  await vic.goOffline();
  await vic.checkIn(ada);
  const { body } = await door.organizer.get(`/events/${door.event.id}/staff`);
  await door.server.services.sessions.endOthers(body.staff[0].userId);
  await vic.page.reload();
  await vic.sees('1 of 1 in');
  await vic.goOnline();
  await door.counts({ checkedIn: 1 });
  await vic.sees('1 of 1 in');
});

test('someone who is turned away, or whose QR is withdrawn, is told so', async t => {
  const { door, organizer, path } = await organizerShowsQr(t);
  const { page, link } = await door.phoneOf(undefined);
  await askToJoin(page, link.url + path, 'Vic');
  await organizer.getByRole('button', { name: /^Turn away: Vic/ }).click();
  await page.getByText(/You are not on a staff now/).waitFor();

  await organizer.getByRole('button', { name: 'Withdraw QR' }).click();
  await organizer
    .getByRole('button', { name: 'Withdraw', exact: true })
    .click();
  await organizer.getByRole('button', { name: 'Show the QR' }).waitFor();
  await page.goto(link.url + path);
  await page.getByText(/has expired or was withdrawn/).waitFor();
});

test('someone who is signed in joins as themselves', async t => {
  const { door, organizer, path } = await organizerShowsQr(t);
  const nina = await door.phoneOf(
    await door.server.newUser({ displayName: 'Nina' }),
  );
  await nina.page.goto(nina.link.url + path);
  await nina.sees('You join as Nina.');
  await nina.tap('Ask to join');
  await organizer.getByRole('button', { name: /^Accept: Nina/ }).click();
  await nina.hasList();
});

test('a pasted dozen fit on a laptop, and a copied link puts its addressee on the staff', async t => {
  const door = await newDoor(t);
  const vera = await door.server.newUser({
    displayName: 'Vera',
    email: 'vera@example.com',
  });
  const { page } = await door.phoneOf(door.organizer, {
    ...LAPTOP,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const click = name => page.getByRole('button', { name }).click();
  await page.goto(`${door.server.url}/app/organize/${door.event.id}/staff`);
  await click('Invite by e-mail');
  const others = Array.from(
    { length: 11 },
    (_, at) => `Helper <h${at}@example.com>`,
  );
  const field = page.getByLabel('Addresses to invite');
  await field.fill(`${others.join('; ')}\nvera.example.com`);
  await click(/^Invite$/);
  await page
    .getByText('“vera.example.com” is not an e-mail address.')
    .waitFor();
  await field.fill(`${others.join('; ')}\nVera@Example.com`);
  await click(/^Invite$/);

  const rows = page.getByRole('button', { name: /@example\.com/ });
  await eventually(() => rows.count(), 12);
  for (const row of await rows.all()) {
    const { y, height } = await row.boundingBox();
    assert.ok(y + height <= LAPTOP.viewport.height);
  }

  await click(/^vera@/);
  await page.getByRole('radio', { name: 'Manager' }).click();
  await click('Share invitation link');
  await page
    .getByText(/Link copied/)
    .first()
    .waitFor();
  const phone = await door.phoneOf(vera);
  await phone.page.goto(
    await page.evaluate(() => navigator.clipboard.readText()),
  );
  await phone.hasList();
  await click('Close');
  await page.getByRole('button', { name: /^Vera Manager/ }).waitFor();
});
