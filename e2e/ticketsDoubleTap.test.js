// Two taps 200 ms apart have the effect of one, on each control in turn.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { edit, newHolder, open, qrOn } from './support/attendee.js';
import { doorTests } from './support/door.js';
import { doubleTap } from './support/taps.js';

const newDoor = await doorTests();
// Long enough for a second tap's effect to show, had it any.
const SETTLE_MS = 400;

/** Double-taps a control, and requires `text` to be in view once all is still. */
const twiceOn = phone => async (control, text) => {
  await doubleTap(
    typeof control === 'string' ? phone.button(control) : control,
  );
  const outcome = phone.page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .first();
  await outcome.waitFor();
  await sleep(SETTLE_MS);
  assert.ok(await outcome.isVisible(), `"${text}" went away again`);
};

test('each control of Registration', async t => {
  const door = await newDoor(t);
  const { event } = door;
  await edit(door, 'questions', event.diet, {
    kind: 'tickBox',
    label: 'I agree',
  });
  await edit(door, 'levels', event.plain, { quantity: 3 });
  const ada = await door.server.newUser({ displayName: 'Ada Okafor' });
  const phone = await open(door, ada, `events/${event.id}/register`);
  const { page } = phone;
  const twice = twiceOn(phone);
  const ticketsOfAda = async () => (await ada.get('/me/tickets')).body.tickets;
  const first = page.getByRole('group', { name: 'Ticket 1' });

  await twice(page.getByRole('radio', { name: /General/ }), 'Up to 3');
  // A stepper is the exception: it is made to be tapped in a quick run.
  await twice('One ticket more', '3');
  await twice('One ticket fewer', '1');
  await twice('One ticket more', '3');
  await twice('Continue', 'Who is coming?');
  assert.equal(await page.getByText('Fill this in.').count(), 0);
  for (const [at, name] of [
    [1, 'Ben'],
    [2, 'Cleo'],
  ]) {
    await page.getByLabel('Full name').nth(at).fill(name);
    await page.getByLabel('E-mail').nth(at).fill(`${name}@example.com`);
  }
  await doubleTap(first.getByRole('radio', { name: 'M', exact: true }));
  await doubleTap(first.getByRole('checkbox'));
  await twice('Continue', 'Check and confirm');
  await twice('Previous', 'Who is coming?');
  await twice('Continue', 'Check and confirm');
  await twice('Back', 'Who is coming?');
  await twice('Continue', 'Check and confirm');
  assert.deepEqual(await ticketsOfAda(), []);

  await door.sell('plain', ['First', 'Second']);
  await twice('Confirm', 'Only 1 place is left. Choose who stays: remove 2.');
  await twice(
    'Remove Ben',
    'Only 1 place is left. Choose who stays: remove 1.',
  );
  await twice('Remove Cleo', '1 × General');
  await twice('Confirm', 'You are registered.');
  assert.deepEqual(
    (await ticketsOfAda()).map(({ holderName, answers }) => [
      holderName,
      answers,
    ]),
    [['Ada Okafor', { [event.size.id]: 'M', [event.diet.id]: 'yes' }]],
  );
});

test('each control of Transfer, at both ends', async t => {
  const door = await newDoor(t);
  const ada = await newHolder(door);
  const ben = await door.server.newUser({ displayName: 'Ben Ito' });
  const sender = await open(door, ada, `tickets/${ada.ticket.id}`);
  const twice = twiceOn(sender);
  const offers = () =>
    door.server.db
      .selectFrom('transfers')
      .select(['id', 'status'])
      .where('ticketId', '=', ada.ticket.id)
      .orderBy('id')
      .execute();
  const statuses = async () => (await offers()).map(({ status }) => status);
  async function offer() {
    await sender.page.getByLabel("Recipient's e-mail").fill(ben.user.email);
    await twice('Send offer', 'Cancel offer');
    return `transfers/${(await offers()).at(-1).id}`;
  }

  await twice('Transfer', 'How it works');
  await offer();
  assert.deepEqual(await statuses(), ['pending']);
  await twice('Back', 'On offer');
  await twice(sender.row('Waiting for an answer'), 'Cancel offer');
  await twice('Cancel offer', 'How it works');
  assert.equal(await sender.page.getByText('Fill this in.').count(), 0);

  const recipient = await open(door, ben, await offer());
  const twiceAsBen = twiceOn(recipient);
  await twiceAsBen('Decline', 'Decline this ticket?');
  await twiceAsBen('Go back', 'Accept ticket');
  assert.deepEqual(await statuses(), ['cancelled', 'pending']);
  await twiceAsBen('Decline', 'Decline this ticket?');
  await twiceAsBen('Yes, decline it', 'Offer closed');
  await twiceAsBen('See my tickets', 'No upcoming tickets');

  await recipient.page.goto(`${recipient.link.url}/app/${await offer()}`);
  await doubleTap(
    recipient.page.getByRole('radio', { name: 'L', exact: true }),
  );
  await twiceAsBen('Accept ticket', 'Ben Ito');
  await qrOn(recipient).waitFor();
  assert.deepEqual(await statuses(), ['cancelled', 'cancelled', 'accepted']);
  const [ticket] = (await ben.get('/me/tickets')).body.tickets;
  assert.deepEqual(ticket.answers, { [door.event.size.id]: 'L' });
});
