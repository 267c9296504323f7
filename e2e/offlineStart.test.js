import assert from 'node:assert/strict';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { BUILD } from '../server/platform/webApp.js';
import { seedDoor } from '../server/testing/door.js';
import { freshEnv, openServer, startServer } from '../server/testing/server.js';
import { eventually, staffAt } from './support/door.js';
import { openLink } from './support/link.js';
import {
  BROWSER,
  PHONE,
  signInAs,
  launchWithProfile,
} from './support/phone.js';

const TILES = 'https://tiles.example.com';

/** A server that can be stopped, and a browser that can be restarted. */
async function venue(t) {
  const env = await freshEnv();
  const profile = await mkdtemp(path.join(tmpdir(), 'foyer-profile-'));
  let server = await openServer(env);
  let context;
  t.after(async () => {
    await context?.close();
    await server?.close();
    await rm(profile, { recursive: true });
    await rm(env.DATA_DIR, { recursive: true });
  });
  return {
    url: server.url,
    server: () => server,
    async stopServer() {
      await server.close();
      server = null;
    },
    async startServer(settings) {
      server = await openServer({ ...env, ...settings });
    },
    async restartBrowser() {
      await context?.close();
      context = await launchWithProfile(profile, {
        ...BROWSER,
        ...PHONE,
      });
      return context.newPage();
    },
  };
}

const isShown = page => page.getByRole('button').first().waitFor();

async function install(page, url) {
  await page.goto(`${url}/app/`);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

test('every screen opens with no server after the browser restarts', async t => {
  const { url, stopServer, restartBrowser } = await venue(t);
  await install(await restartBrowser(), url);
  await stopServer();
  const page = await restartBrowser();

  for (const address of ['/', '/app', '/app/', '/app/doors/1?from=mail']) {
    await page.goto(url + address);
    await isShown(page);
  }

  const answers = address =>
    page.evaluate(
      it =>
        fetch(it).then(
          ({ ok }) => ok,
          () => false,
        ),
      address,
    );
  const needed = (await readdir(BUILD, { recursive: true })).filter(file =>
    /^(assets|_expo).*\.(js|wasm|ttf|wav)$/.test(file),
  );
  assert.ok(needed.some(file => file.endsWith('.wasm')));
  for (const file of needed) assert.ok(await answers(`/app/${file}`), file);
  assert.equal(await answers('/health'), false);
  await assert.rejects(page.goto(`${url}/health`));
});

test('a new version waits until the only tab starts, and a waiting check-in outlives it', async t => {
  const site = await venue(t);
  const page = await site.restartBrowser();
  const runsNewVersion = () =>
    page.evaluate(async tiles => {
      const { headers } = await fetch('/app/index.html');
      return headers.get('content-security-policy').includes(tiles);
    }, TILES);
  const { staff, event, ticket } = await seedDoor(site.server());
  const storedActions = () =>
    site
      .server()
      .db.selectFrom('doorActions')
      .select(['kind', 'ticketId'])
      .execute();
  const link = await openLink(t, site.url);
  const phone = staffAt(page, { link });
  await signInAs(page.context(), staff);
  await page.goto(`${link.url}/app/doors/${event.id}`);
  await Promise.all([phone.hasList(), phone.hasApp()]);
  await page.evaluate(() => {
    window.isSamePage = true;
  });
  // The new version gets through, and the check-in does not.
  link.meddle(({ url }) => url === '/checkins' && 'lose request');
  await phone.type(ticket.code);
  await phone.tap('Check in');
  await phone.sees('1 waiting');

  await site.stopServer();
  await site.startServer({ MAP_TILES_URL: `${TILES}/{z}/{x}/{y}.png` });
  await page.evaluate(async () => {
    window.registration = await navigator.serviceWorker.ready;
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await page.waitForFunction(() => window.registration.waiting);
  const secondTab = await page.context().newPage();
  await secondTab.goto(`${link.url}/app/`);
  await isShown(secondTab);
  await secondTab.close();
  assert.equal(await runsNewVersion(), false);
  assert.equal(await page.evaluate(() => window.isSamePage), true);

  link.cut();
  // A start gives the takeover three seconds, then leaves it to the next start.
  await eventually(async () => {
    await page.reload({ waitUntil: 'commit' });
    await phone.sees('1 waiting');
    return runsNewVersion();
  }, true);
  assert.deepEqual(await storedActions(), []);

  link.meddle(() => {});
  link.mend();
  await eventually(storedActions, [{ kind: 'checkin', ticketId: ticket.id }]);
});

test('a browser with no navigator.storage, as WebKitGTK, starts offline too', async t => {
  const { url, stopServer, restartBrowser } = await venue(t);
  const page = await restartBrowser();
  await page.addInitScript(() => delete Navigator.prototype.storage);
  await install(page, url);
  await stopServer();
  await page.reload();
  await isShown(page);
});

test('the browser offers to install the app', async t => {
  const { url, restartBrowser } = await venue(t);
  const page = await restartBrowser();
  await install(page, url);
  const devTools = await page.context().newCDPSession(page);
  assert.deepEqual(await devTools.send('Page.getInstallabilityErrors'), {
    installabilityErrors: [],
  });
});

test('the bundle comes compressed, and cached for good', async t => {
  const server = await startServer();
  t.after(server.close);
  const { body: html } = await server.stranger.get('/app/');
  const bundle = server.url + html.match(/<script src="(.+?)"/)[1];
  const sources = new Set();
  for (const encoding of ['br', 'gzip']) {
    const answer = await fetch(bundle, {
      headers: { 'accept-encoding': encoding },
    });
    assert.equal(answer.headers.get('content-encoding'), encoding);
    assert.match(answer.headers.get('content-type'), /javascript/);
    assert.match(answer.headers.get('cache-control'), /immutable/);
    assert.match(answer.headers.get('vary'), /accept-encoding/i);
    sources.add(await answer.text());
  }
  assert.equal(sources.size, 1);
});
