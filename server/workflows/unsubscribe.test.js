import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { newAddress, settle, startMailingServer } from '../testing/mail.js';
import { inHours } from '../testing/seed.js';
import { openSale } from '../testing/tickets.js';

const server = await startMailingServer({
  PUBLIC_URL: 'https://foyer.example',
});
after(server.close);

const headerOf = (mail, name) =>
  mail.headerLines
    .find(({ key }) => key === name)
    ?.line.replace(/^.*?:\s+/, '');

async function saleTo(email, fields) {
  const sale = await openSale(server, fields);
  const route = `/events/${sale.event.id}`;
  await sale.buy([{ email }]);
  /** Does something, and gives the mails that it brought the address. */
  async function mailsOf(act) {
    await settle(server);
    const before = server.smtp.sentTo(email).length;
    await act();
    await settle(server);
    return server.smtp.sentTo(email).slice(before);
  }
  const { post, put } = sale.organizer;
  const words = () => ({ id: randomUUID(), title: 'Gate B', body: 'B' });
  return {
    reach: async () => (await sale.organizer.get(`${route}/audience`)).body,
    broadcast: () => mailsOf(() => post(`${route}/broadcasts`, words())),
    news: () => mailsOf(() => post(`${route}/news`, words())),
    remind: () =>
      mailsOf(() => sale.edit('events', sale.event, { startAt: inHours(9) })),
    move: () => mailsOf(() => put(route, { venueName: 'Pier 9' })),
  };
}

function linkOf(mail) {
  const [, path] = /^<https:\/\/foyer\.example(\/.+)>$/.exec(
    headerOf(mail, 'list-unsubscribe'),
  );
  assert.ok(mail.text.includes(path));
  return server.url + path;
}

test('broadcasts, news and reminders carry the headers of RFC 8058, and a move does not', async () => {
  const sale = await saleTo(newAddress());
  for (const kind of ['broadcast', 'news', 'remind']) {
    const [mail] = await sale[kind]();
    assert.equal(
      headerOf(mail, 'list-unsubscribe-post'),
      'List-Unsubscribe=One-Click',
    );
    assert.equal((await fetch(linkOf(mail))).status, 200);
  }
  const [move] = await sale.move();
  assert.equal(headerOf(move, 'list-unsubscribe'), undefined);
});

const multipart = new FormData();
multipart.set('List-Unsubscribe', 'One-Click');
const FORMS = { urlencoded: new URLSearchParams(multipart), multipart };

for (const [encoding, body] of Object.entries(FORMS)) {
  test(`one ${encoding} POST ends them for that event, and can be undone`, async () => {
    const email = newAddress();
    const sale = await saleTo(email, { title: '<i>Lights</i>' });
    const link = linkOf((await sale.broadcast())[0]);
    assert.match(await (await fetch(link)).text(), /&lt;i&gt;Lights/);
    assert.equal((await sale.broadcast()).length, 1);

    const answer = await fetch(link, {
      method: 'POST',
      body,
      redirect: 'error',
    });
    assert.match(await answer.text(), /You are unsubscribed/);
    for (const kind of ['broadcast', 'news', 'remind']) {
      assert.deepEqual(await sale[kind](), []);
    }
    assert.equal((await sale.reach()).unreachable, 1);
    assert.equal((await sale.move()).length, 1);
    assert.equal((await (await saleTo(email)).broadcast()).length, 1);

    await fetch(`${link}&undo=yes`, { method: 'POST' });
    assert.equal((await sale.broadcast()).length, 1);
  });
}

test('an account that unsubscribed is still notified in the app', async () => {
  const ada = await server.newUser();
  const sale = await saleTo(ada.user.email);
  await fetch(linkOf((await sale.broadcast())[0]), { method: 'POST' });
  assert.deepEqual(await sale.broadcast(), []);
  const { notifications } = (await ada.get('/me/notifications')).body;
  assert.equal(notifications.filter(it => it.kind === 'broadcast').length, 2);
});
