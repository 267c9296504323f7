import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { seedEvent, seedStaff, seedTickets } from '../server/testing/seed.js';
import { startServer } from '../server/testing/server.js';
import { startSmtp } from '../server/testing/smtp.js';
import { uploadedUrl } from '../server/testing/uploads.js';
import { fill, named, tap } from './support/editor.js';
import { LAPTOP, launchBrowser, newPhone } from './support/phone.js';
import { qrTextsIn } from './support/qrPicture.js';

const smtp = await startSmtp();
const server = await startServer({
  SMTP_URL: smtp.url,
  PUBLIC_URL: 'https://tickets.example.org',
});
const browser = await launchBrowser();
after(() => Promise.all([browser.close(), server.close(), smtp.close()]));

const olga = await server.newUser({ isOrganizer: true });
const newEvent = fields => seedEvent(server.services, olga.user.id, fields);
const linkTo = ({ id }) => `${server.url}/app/events/${id}`;

test("a link's preview names the event as text, and a draft's names nothing", async t => {
  const title = 'Tom & "Jerry" </title><b>$&';
  const coverUrl = await uploadedUrl(server, olga);
  const page = await newPhone(t, browser, { javaScriptEnabled: false });
  async function tagsOf(fields) {
    await page.goto(linkTo(await newEvent({ title, coverUrl, ...fields })));
    const tags = await page
      .locator('meta[property], meta[name=robots]')
      .evaluateAll(all =>
        all.map(it => [it.getAttribute('property') ?? it.name, it.content]),
      );
    return Object.fromEntries(tags);
  }

  const tags = await tagsOf({ description: 'Cats\nand mice' });
  assert.deepEqual(
    [await page.title(), tags['og:title'], tags['og:image'], tags.robots],
    [title, title, `https://tickets.example.org${coverUrl}`, undefined],
  );
  assert.match(tags['og:description'], /Madrid\) · Pier 4.* · Cats and mice$/);
  assert.equal((await tagsOf({ unlisted: true })).robots, 'noindex');
  assert.deepEqual(await tagsOf({ status: 'draft' }), {});
});

test('with no session, the event tells nothing of its attendees or staff', async () => {
  const event = await newEvent();
  const { user } = await server.newUser({ displayName: 'Sam Staff' });
  await seedStaff(server, event.id, user);
  const [ticket] = await seedTickets(server.services, event.plain, [
    { name: 'Ana Guest' },
  ]);
  const { status, body } = await server.stranger.get(`/events/${event.id}`);
  assert.deepEqual([status, body.title, body.role], [200, event.title, null]);
  const secrets = ['Sam Staff', 'Ana Guest', user.id, ticket.id, '@'];
  const told = secrets.filter(it => JSON.stringify(body).includes(it));
  assert.deepEqual(told, []);
});

for (const [device, options] of [
  ['a small phone', { viewport: { width: 360, height: 640 } }],
  ['a laptop', LAPTOP],
]) {
  test(`on ${device}, the first screen has title, date, place and price`, async t => {
    const page = await newPhone(t, browser, options);
    await page.goto(
      linkTo(await newEvent({ description: 'Long. '.repeat(99) })),
    );
    const register = await named(page, 'button', 'Register').boundingBox();
    for (const text of ['Harbour Lights', 'Local time', 'Pier 4,', '€20']) {
      const { y, height } = await page.getByText(text).first().boundingBox();
      assert.ok(y > 0 && y + height < register.y, text);
    }
  });
}

test("a poster's QR leads a stranger through sign-in to a hidden level", async t => {
  const event = await newEvent();
  await olga.put(`/events/${event.id}`, {
    levels: [event.plain, { ...event.vip, hidden: true }],
  });
  const desk = await newPhone(t, browser, { as: olga, ...LAPTOP });
  await desk.goto(`${server.url}/app/organize/${event.id}`);
  await desk.getByRole('button', { name: /^Share/ }).click();
  await tap(desk, 'VIP', 'radio');
  await tap(desk, 'Print a poster');
  await desk.emulateMedia({ media: 'print' });
  await desk.getByText('Scan to register').waitFor();
  const [link] = await qrTextsIn(await desk.screenshot());

  const page = await newPhone(t, browser);
  await page.goto(link);
  await tap(page, 'Register');
  await fill(page, { 'E-mail': 'ada@example.com' });
  await tap(page, 'Send me a code');
  const [code] = /\d{6}/.exec((await smtp.mailTo('ada@example.com')).text);
  await page.getByLabel('Code').fill(code);
  await fill(page, { Name: 'Ada' });
  await tap(page, 'Continue');
  await page.getByRole('radio', { name: /VIP/ }).waitFor();
});
