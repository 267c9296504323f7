import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { postMessage } from '../server/features/chat/messages.js';
import { seedChat } from '../server/testing/chat.js';
import { freePort, startPostgres } from '../server/testing/postgres.js';
import { spawnServer } from '../server/testing/process.js';
import { startRelay } from '../server/testing/relay.js';
import { startServer } from '../server/testing/server.js';
import { launchBrowser, newPhone } from './support/phone.js';

const browser = await launchBrowser();
after(() => browser.close());

const tap = (page, name) => page.getByRole('button', { name }).click();
const sees = (page, text) =>
  page.getByTestId('message').getByText(text, { exact: true }).waitFor();
// The list is upside down: the newest message comes first in the page.
const transcriptOf = async page =>
  (await page.getByTestId('message').allTextContents()).reverse();

async function say(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await tap(page, 'Send');
}

/**
 * Ada and the organizer in a group, on storage that `seeder` has open. `spawn`
 * starts another server process on it, always at the same address.
 */
async function openScene(t, settings) {
  const seeder = await startServer(settings);
  const env = { ...seeder.env, PORT: String(await freePort()) };
  const spawned = [];
  const chat = await seedChat(t, seeder);
  const ada = await chat.holder();
  await ada.post(`/events/${chat.event.id}/group`);
  return {
    ...chat,
    ada,
    seeder,
    async spawn() {
      spawned.push(await spawnServer(env));
      return spawned.at(-1);
    },
    async close() {
      await Promise.all(spawned.map(server => server.kill()));
      await seeder.close();
    },
  };
}

test('two browsers chat through a server restart', async t => {
  const scene = await openScene(t);
  t.after(scene.close);
  const server = await scene.spawn();
  const ada = await newPhone(t, browser, { as: scene.ada });
  const olga = await newPhone(t, browser, { as: scene.organizer });
  await ada.goto(`${server.url}/app/groups/${scene.groupId}`);
  await olga.goto(`${server.url}/app/messages`);

  await say(ada, 'Hello');
  await olga.getByRole('img', { name: '1 unread message' }).click();
  await sees(olga, 'Hello');

  await server.kill();
  await ada.getByText(/Reconnecting/).waitFor();
  await say(ada, 'Still there?');
  await ada.getByText('Sending…').waitFor();
  await postMessage(scene.seeder.services, scene.organizer.user.id, {
    groupId: scene.groupId,
    body: 'Missed by both',
  });
  await scene.spawn();
  await sees(olga, 'Still there?');
  await say(olga, 'Yes');

  const expected = ['Hello', 'Missed by both', 'Still there?', 'Yes'];
  for (const page of [ada, olga]) {
    await sees(page, 'Yes');
    assert.deepEqual(await transcriptOf(page), expected);
  }
  assert.deepEqual(await scene.bodies(), expected);

  await olga.getByRole('button', { name: 'Mute Ada' }).first().click();
  await tap(olga, /^Mute$/);
  await ada.getByText(/The organizer has muted you/).waitFor();
  await tap(olga, 'Options');
  await tap(olga, 'Unmute Ada');
  await ada.getByRole('textbox', { name: 'Message' }).waitFor();
  await tap(ada, 'Options');
  await tap(ada, 'Leave group');
  await ada.getByText('Leave this group?').waitFor();
  await tap(ada, 'Leave group');
  await ada.getByRole('tab', { name: /Messages/ }).click();
  await ada.getByText(/Open an event to join/).waitFor();
});

test('a silent cut is noticed, and what was sent into it arrives in order', async t => {
  const scene = await openScene(t);
  t.after(scene.close);
  const relay = await startRelay(t, scene.seeder.url);
  let openedBeside = 0;
  async function open(as, url) {
    const page = await newPhone(t, browser, { as });
    page.on('websocket', () => {
      if (url !== relay.url) openedBeside += 1;
    });
    await page.goto(new URL(`/app/groups/${scene.groupId}`, url).href);
    await page.getByText(/Say hello/).waitFor();
    await page.getByText(/Reconnecting/).waitFor({ state: 'hidden' });
    return page;
  }
  const beside = await open(scene.organizer, scene.seeder.url);
  const writer = await open(scene.ada, relay.url);
  const reader = await open(scene.organizer, relay.url);

  relay.fallSilent();
  await say(writer, 'First');
  await writer.getByText(/Reconnecting/).waitFor();
  await say(writer, 'Second');
  await reader.getByText(/Reconnecting/).waitFor();
  relay.mend();
  for (const page of [writer, reader, beside]) {
    await sees(page, 'Second');
    assert.deepEqual(await transcriptOf(page), ['First', 'Second']);
  }
  // A socket that was only quiet for as long has stayed.
  assert.equal(openedBeside, 1);
});

test('a message and a mute cross two processes on one PostgreSQL', async t => {
  const postgres = await startPostgres();
  const scene = await openScene(t, { DATABASE_URL: postgres.url });
  t.after(() => scene.close().finally(postgres.remove));
  const { url } = await scene.spawn();
  const here = await scene.connect(scene.organizer);
  const there = await scene.connect(scene.ada, { url });

  await here.say('From one');
  assert.equal((await there.next()).body, 'From one');
  await there.say('From the other');
  assert.equal((await here.next()).body, 'From the other');
  await scene.organizer.put(
    `/groups/${scene.groupId}/members/${scene.ada.user.id}`,
    { muted: true },
  );
  assert.equal((await there.next('muted')).muted, true);
});
