// What a ticket's card, search and the header say.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { action, secondsAgo } from '../server/testing/door.js';
import { inHours } from '../server/testing/seed.js';
import { AMBER, RED, doorTests, eventually } from './support/door.js';
import {
  itemsWithSizes,
  levelsAtDoor,
  station,
  wearing,
} from './support/doorSetUp.js';
import { GUEST, NEWS } from './support/festival.js';
import { qrTextsIn } from './support/qrPicture.js';

const newDoor = await doorTests();

test('on a small phone with large text, the size and the checklist show, and Undo can be reached', async t => {
  const door = await newDoor(t);
  const { size, diet } = door.event;
  await door.edit({ questions: [size, { ...diet, showAtDoor: true }] });
  const [guest] = await door.sell('vip', [
    { name: GUEST, answers: { [size.id]: 'M', [diet.id]: NEWS } },
  ]);
  const phone = await door.open('Sam', {
    viewport: { width: 375, height: 667 },
  });
  await phone.page.addStyleTag({ content: 'html { font-size: 130% }' });
  await phone.camera.show(guest.code);
  await phone.reads('Valid ticket');

  const bottomOf = async locator => {
    const { y, height } = await locator.boundingBox();
    return y + height;
  };
  const { y: fold } = await phone.button('Check in').boundingBox();
  for (const part of [
    phone.card.getByText('M', { exact: true }),
    phone.item('T-shirt'),
  ]) {
    assert.ok((await bottomOf(part)) <= fold, `${part} is hidden`);
  }
  const fontOf = text =>
    phone.card
      .getByText(text, { exact: true })
      .evaluate(node => parseFloat(getComputedStyle(node).fontSize));
  assert.ok((await fontOf(NEWS)) < (await fontOf('M')) / 2);

  await phone.item('T-shirt').tap();
  await phone.tap('Undo: 1 × T-shirt');
  await phone.item('T-shirt, 0 of 1 given').waitFor();
});

test('a card stays while items are owed, and the next scan replaces it once they are given', async t => {
  const door = await newDoor(t);
  const [ada, ben] = await door.sell('vip', ['Ada', 'Ben']);
  const phone = await door.open();
  await phone.camera.show(ada.code);
  await phone.reads('Valid ticket', ada);
  await phone.camera.show(ben.code);
  await phone.tap('Check in');
  await phone.reads('Checked in', ada);
  await phone.tap('Give all');
  await phone.reads('Valid ticket', ben);
  await door.counts({ checkedIn: 1, shirts: 1, drinks: 3 });
});

test('search says when it is cut or only similar, and shows who has entered', async t => {
  const door = await newDoor(t);
  const many = Array.from({ length: 60 }, (_, at) => `Guest ${100 + at}`);
  const [ivan] = await door.sell('plain', [
    'Иван Петров',
    'Nikos Pappas',
    'Inés de la Vega',
    ...many,
  ]);
  const phone = await door.open();
  await phone.checkIn(ivan);
  await phone.tap('Scan next');
  await phone.goOffline();
  const field = phone.page.getByLabel('Name or e-mail');

  await phone.search('guest');
  await phone.sees('The first 50 are shown. Type more to narrow them.');
  await field.fill('petrov');
  await phone.row('Иван Петров').getByText('Checked in').waitFor();
  await phone.finds('νικος', 'Nikos Pappas');
  await field.fill('delavega');
  await phone.row('Inés de la Vega').waitFor();
  await field.fill('papas');
  await phone.sees('Nobody found. These names are similar.');
  await phone.row('Nikos Pappas').waitFor();
});

test("an offline door takes another seller's QR, and finds a runner by bib", async t => {
  const door = await newDoor(t);
  const { event, organizer } = door;
  const bib = {
    id: randomUUID(),
    label: 'Bib',
    staffOnly: true,
    showAtDoor: true,
  };
  await door.edit({ questions: [event.size, event.diet, bib] });
  const barcode = '5001100000000000017001';
  const added = await organizer.post(`/events/${event.id}/guests`, {
    id: randomUUID(),
    levelId: event.plain.id,
    paymentStatus: 'paid',
    attendees: [
      { name: 'Ada', barcode, answers: { [bib.id]: '70' } },
      { name: 'Ben', answers: { [bib.id]: '7' } },
    ],
  });
  assert.equal(added.status, 201, JSON.stringify(added.body));
  const [ada, ben] = added.body.tickets;
  const phone = await door.open();
  await phone.goOffline();

  await phone.camera.show('https://example.com/poster', barcode);
  await phone.reads('Valid ticket', ada);
  await phone.tap('Check in');
  await phone.tap('Scan next');
  await phone.search('7');
  await phone.row('Ben').getByText('Bib 7').waitFor();
  assert.equal(await phone.row('Ada').count(), 0);
  await phone.type(barcode);
  await phone.reads('Already checked in', ada);
  await phone.checkIn(ben);
  await phone.goOnline();
  await door.counts({ checkedIn: 2, flagged: 0 });
});

test('in Recent, a flag stands first only until it has been seen', async t => {
  const door = await newDoor(t);
  const [ada, ben] = await door.sell('plain', ['Ada', 'Ben']);
  const phone = await door.open();
  await phone.checkIn(ada);
  await phone.checkIn(ben);
  await door.record(action('checkin', ada, { at: secondsAgo(600) }));
  await phone.tap('Scan next');
  const first = () => phone.row('(Ada|Ben)').first().innerText();

  await phone.tap('Recent, 1 flagged');
  assert.match(await first(), /Ada/);
  await phone.tap('Close');
  await phone.tap('Recent');
  assert.match(await first(), /Ben/);
});

test('a cancelled event says so, and a malformed address opens no door', async t => {
  const door = await newDoor(t);
  const phone = await door.open();
  await door.edit({ status: 'cancelled' });
  await phone.sees('Event cancelled');
  await phone.page.goto(phone.link.url + door.path.slice(0, -3));
  await phone.sees("This is not a door's address");
});

test('a red card names the right station or the hour, and a full station warns but admits', async t => {
  const door = await newDoor(t);
  await door.edit({
    stations: [
      station('Backstage', 'in_out', {
        levelIds: [door.event.vip.id],
        capacity: 1,
      }),
      station('Afterparty', 'once', { opensAt: inHours(50) }),
    ],
  });
  const [ada] = await door.sell('plain', ['Ada']);
  const [ben, cleo] = await door.sell('vip', ['Ben', 'Cleo']);
  const phone = await door.open();
  await phone.pickStation('Backstage');

  await phone.camera.show(ada.code);
  await phone.reads('Not valid here', ada);
  await phone.sees('Send them to: Main entrance');
  assert.equal(await phone.colour(), RED);
  await phone.checkIn(ben);
  await phone.camera.show(cleo.code);
  await phone.reads('Valid ticket', cleo);
  await phone.sees('This station is at its capacity');
  await phone.tap('Check in');
  await phone.sees('2 of 1 inside now');

  await phone.page.reload();
  await phone.row('Backstage.*: change station').tap();
  await phone.pickStation('Afterparty');
  await phone.camera.show(ada.code);
  await phone.reads('Not open yet', ada);
  await phone.card.getByText(/^Opens: /).waitFor();
});

test('a swap warns when the size is owed to others, and a guest with no size is asked', async t => {
  const door = await newDoor(t);
  const { event } = door;
  await door.edit({
    promoItems: itemsWithSizes(event, { S: 5, M: 5, L: 1 }),
    stations: [station('Shirts', 'none', { promoItemIds: [event.shirt.id] })],
  });
  const [ada, , cleo] = await door.sell('vip', [
    wearing(event, 'Ada', 'M'),
    wearing(event, 'Ben', 'L'),
    'Cleo',
  ]);
  const phone = await door.open();
  await phone.pickStation('Shirts');
  await phone.sees('T-shirt left: S 5 · M 5 · L 1');

  await phone.camera.show(ada.code);
  await phone.reads('1 × T-shirt M', ada);
  await phone.tap('T-shirt M: swap');
  await phone.tap('Give T-shirt L, 1 left, owed to others');
  await phone.reads('Handed out', ada);
  await phone.tap('Scan next');

  await phone.setMode('Express');
  await phone.camera.show(cleo.code);
  await phone.tap('Give T-shirt S, 5 left');
  await phone.reads('Handed out', cleo);
  // A code that was in view a moment ago does not count as shown again.
  await phone.takeAway();
  await phone.camera.show(ada.code);
  await phone.reads('Nothing left to give', ada);
  assert.equal(await phone.colour(), AMBER);
  await eventually(
    async () =>
      (await door.summary()).promoItems[0].variants.map(({ given }) => given),
    [1, 0, 1],
  );
});

test("a walk-up's QR enters at another door, a full level says so, and Undo cancels the ticket", async t => {
  const door = await newDoor(t);
  await door.edit({ levels: levelsAtDoor(door.event, { quantity: 1 }) });
  const [phone, other] = [await door.open(), await door.open('Lena')];
  const zoe = { holderName: 'Zoë Ruiz' };
  await other.tap('Walk-up');
  await other.tap('Not paid: check in');
  await other.page.getByRole('alert').waitFor();
  await other.page.getByLabel('Name', { exact: true }).fill('Too Late');

  await phone.search('zoë ruiz');
  await phone.tap('Add walk-up');
  assert.equal(await phone.button('Paid: check in').count(), 0);
  await phone.tap('Not paid: check in');
  await phone.reads('Checked in', zoe);
  await phone.sees('Not paid yet');
  await phone.tap('Show their QR');
  const [code] = await qrTextsIn(
    await phone.page.getByRole('img', { name: /QR/ }).screenshot(),
  );

  await other.tap('Not paid: check in');
  await other.sees('That level is sold out.');
  await other.tap('Close');
  await other.camera.show(code);
  await other.reads('Already checked in', zoe);
  await other.tap('Undo: Walk-up');
  await other.reads('Cancelled', zoe);
  await door.counts({ tickets: 0 });
});

test('what changed while a door was offline is put in words: a new code, and a removed item', async t => {
  const door = await newDoor(t);
  const { event, organizer } = door;
  const [ada, ben] = await door.sell('vip', ['Ada', 'Ben']);
  const phone = await door.open();
  await phone.goOffline();
  await phone.checkIn(ada);
  await phone.tap('Scan next');
  await phone.camera.show(ben.code);
  await phone.reads('Valid ticket', ben);
  await phone.tap('Give 1: Drink');
  const { body: renewed } = await organizer.post(`/tickets/${ada.id}/new-code`);
  await door.edit({
    promoItems: [],
    levels: [event.plain, { ...event.vip, promoItemIds: [] }],
  });
  await phone.goOnline();

  await phone.sees('1 × an item that was removed');
  await phone.sees('All sent');
  await phone.camera.show(ada.code);
  await phone.reads('Replaced');
  await phone.tap('Scan next');
  await phone.setMode('Express');
  await phone.camera.show(renewed.code);
  await phone.card
    .getByText(/^An earlier code of this ticket was let in/)
    .waitFor();
  await phone.reads('Valid ticket', ada);
  assert.equal(await door.statusOf(ada), 'valid');
});
