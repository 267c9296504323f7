// A race's guest list, from the club's spreadsheet to an offline door.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { readSheet } from 'read-excel-file/node';
import writeWorkbook from 'write-excel-file/node';
import { csvOf } from '../server/testing/guests.js';
import { doorTests, eventually } from './support/door.js';
import { LAPTOP } from './support/phone.js';
import { qrTextsIn } from './support/qrPicture.js';

const newDoor = await doorTests();

const RUNNERS = Array.from({ length: 400 }, (_, n) => ({
  Name: n === 7 ? 'Margret <i>Olsen</i>' : `Runner ${n}`,
  'E-mail': `runner${n}@example.com`,
  Level: n % 4 ? 'general' : 'Gold',
  'Shirt size': 'sml'[n % 3],
  Paid: n < 10 ? 'no' : 'yes',
  Barcode: `https://example.com/check-in?pk=g-${n}x`,
}));

async function openList(t, options) {
  const door = await newDoor(t);
  const { organizer, event } = door;
  const route = `/events/${event.id}`;
  const { body: edited } = await organizer.get(route);
  const bib = {
    id: randomUUID(),
    label: 'Bib',
    staffOnly: true,
    showAtDoor: true,
  };
  await organizer.put(route, { questions: [...edited.questions, bib] });
  const { page, link } = await door.phoneOf(organizer, options);
  await page.goto(`${link.url}/app/organize/${event.id}/attendees`);
  const desk = {
    door,
    page,
    bib,
    click: (name, role = 'button', scope = page) =>
      scope.getByRole(role, { name, exact: true }).click(),
    sees: text =>
      page.getByText(text).locator('visible=true').first().waitFor(),
    field: name => page.getByRole('textbox', { name, exact: true }),
    search: text => desk.field('Search name, e-mail or reference').fill(text),
    read: async query =>
      (await organizer.get(`${route}/attendees?${query}`)).body,
    async choose(name, buffer) {
      await desk.click('Import');
      const chooser = page.waitForEvent('filechooser');
      await desk.click('Choose a file');
      await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer });
    },
    /** Gives the paper, as the browser would print it. */
    async print(kind) {
      await page.evaluate(() => {
        window.print = () => {};
      });
      if (options !== LAPTOP) await desk.click('More');
      await desk.click(/^Print/);
      await desk.click(new RegExp(`^${kind}`));
      await page.locator('#paper').waitFor({ state: 'attached' });
      await page.emulateMedia({ media: 'print' });
      return page.locator('#paper');
    },
  };
  return desk;
}

for (const [device, options] of [
  ['laptop', LAPTOP],
  ['phone', {}],
]) {
  test(`on a ${device}, a list is imported, mended, numbered, paid and printed`, async t => {
    const { bib, choose, click, door, field, page, print, read, search, sees } =
      await openList(t, options);

    await choose('entries.csv', Buffer.from(csvOf(RUNNERS)));
    await sees('100 lines have problems');
    await click('VIP', 'radio', page.getByLabel('Level “Gold” is'));
    await click('Import 400 guests');
    await sees('400 guests added');
    await click('Show attendees');
    await sees('400 tickets');

    await search('margret');
    await click(/^Margret <i>Olsen/);
    await click('Edit');
    await field('Name').fill('Margrét <i>Olsen</i>');
    await click('L', 'radio');
    await click('Save');
    await sees('Margrét <i>Olsen</i>');

    await search('');
    await sees('400 tickets');
    await click('Export');
    const download = page.waitForEvent('download');
    await click(/^Spreadsheet/);
    assert.equal(
      (await download).suggestedFilename(),
      'Harbour Lights - attendees.xlsx',
    );
    const [header, ...rows] = await readSheet(
      await readFile(await (await download).path()),
    );
    rows.forEach((row, n) => {
      row[header.indexOf('answer: Bib')] = 5001 + n;
    });
    const filled = writeWorkbook([header, ...rows], { dateFormat: 'd/m/yy' });
    await choose('bibs.xlsx', await filled.toBuffer());
    await click('Update 400 tickets');
    await click('Show attendees');
    const [margret] = (await read('query=margret')).attendees;
    assert.deepEqual(margret.answers, {
      [door.event.size.id]: 'L',
      [bib.id]: '5008',
    });

    const [other] = (await read('query=runner2@example.com')).attendees;
    if (options !== LAPTOP) await click('More');
    await click(/^Match payments/);
    await field('Bank statement').fill(
      `2 May 20.00 Olsen ${margret.reference.toLowerCase().replace(/\d/, ' $&')}
       3 May -9.90 Fees
       3 May 2.00 ${other.reference}`,
    );
    await click('Find references');
    await click(`Runner 2, ${other.reference}`, 'checkbox');
    await click('Mark 1 order paid');
    await click('Done');
    assert.equal((await read('paymentStatus=pending')).total, 9);

    await search('margret');
    await sees(/^1 ticket$/);
    const paper = await print('Badges');
    assert.match(
      await paper.locator('h2').innerText(),
      /^Margrét <i>Olsen<\/i>$/,
    );
    const [badge] = await qrTextsIn(await page.screenshot({ fullPage: true }));

    const phone = await door.open();
    await phone.goOffline();
    await phone.camera.show(badge);
    await phone.reads('Valid ticket', margret);
    await phone.tap('Check in');
    await phone.reads('Checked in', margret);
    await phone.camera.show(RUNNERS[250].Barcode);
    await phone.reads('Valid ticket', { holderName: 'Runner 250' });
    await phone.tap('Check in');
    await phone.reads('Checked in', { holderName: 'Runner 250' });
    await phone.takeAway();
    await phone.page.reload();
    await phone.page.getByRole('button', { name: /^Search/ }).tap();
    await phone.page.getByRole('textbox').fill('5124');
    await phone.page.getByRole('button', { name: /^Runner 123/ }).waitFor();
  });
}

test('at a desk, 15 rows are in view, a search starts at the top, and Select all reaches the rest', async t => {
  const { click, door, page, read, search, sees } = await openList(t, {
    ...LAPTOP,
    viewport: { width: 1000, height: 700 },
  });
  const names = Array.from({ length: 450 }, (_, n) => `Runner ${n}`);
  const [dropped] = await door.sell('plain', names, {
    paymentStatus: 'pending',
  });
  await door.sell('vip', ['Paid Already']);
  await door.organizer.post(`/tickets/${dropped.id}/cancel`);
  await page.reload();
  const inView = () =>
    page.getByRole('checkbox').evaluateAll(ticks => {
      const top = ticks[0]
        ?.closest('[style*="overflow"]')
        ?.getBoundingClientRect().top;
      return ticks
        .map(tick => [tick.ariaLabel, tick.getBoundingClientRect()])
        .filter(
          ([, box]) =>
            box.top >= (top ?? 0) && box.bottom <= window.innerHeight,
        )
        .sort(([, a], [, b]) => a.top - b.top)
        .map(([label]) => label);
    });
  await sees('Reference');
  await eventually(async () => (await inView()).length >= 15, true);

  await page.mouse.move(500, 500);
  await page.mouse.wheel(0, 900);
  await eventually(
    async () => (await inView()).includes('Select Paid Already'),
    false,
  );
  await search('runner');
  await sees('450 tickets');
  const [best] = (await read('query=runner')).attendees;
  await eventually(
    async () => (await inView())[0],
    `Select ${best.holderName}`,
  );

  await click('Filters');
  await click('Unpaid', 'radio');
  await click('Show attendees');
  await sees('449 tickets · Unpaid');
  await click('Select all');
  await click('Mark paid');
  await click('Yes, mark them paid');
  await sees('449 orders marked paid');
  assert.equal((await read('paymentStatus=paid&status=cancelled')).total, 0);
});

test('the A to Z list sorts by the alphabet, and every ticket on a page scans', async t => {
  const { door, page, print, sees } = await openList(t, LAPTOP);
  const names = ['Zoë', 'álvaro', 'Émile', 'Bo', 'Adam', 'Eve', 'Иван', '王伟'];
  const tickets = await door.sell('plain', names);
  await page.reload();
  await sees('8 tickets');

  const list = await print('A to Z');
  assert.deepEqual(await list.locator('.letter, bdi').allInnerTexts(), [
    'A',
    'Adam',
    'álvaro',
    'B',
    'Bo',
    'E',
    'Émile',
    'Eve',
    'Z',
    'Zoë',
    'И',
    'Иван',
    '王',
    '王伟',
  ]);
  await page.emulateMedia({ media: 'screen' });
  await print('Tickets');
  assert.deepEqual(
    (await qrTextsIn(await page.screenshot({ fullPage: true }))).sort(),
    tickets.map(({ code }) => code).sort(),
  );
  const pdf = (await page.pdf({ format: 'Letter' })).toString('latin1');
  assert.equal(pdf.match(/\/Type \/Page\b/g).length, 1);
});
