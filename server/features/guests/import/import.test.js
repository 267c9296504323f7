import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { after, test } from 'node:test';
import { MAX_IMPORT_BYTES } from '../../../../rules/import.js';
import { pluck } from '../../../platform/database/rows.js';
import { countAttempt } from '../../accounts/attempts.js';
import { IMPORTS } from '../allowance.js';
import { csvOf, openDesk, sendList } from '../../../testing/guests.js';
import { startServer } from '../../../testing/server.js';
import { startSmtp } from '../../../testing/smtp.js';
import { assertRefused } from '../../../testing/tickets.js';
import { until } from '../../../testing/until.js';

const smtp = await startSmtp();
const server = await startServer({
  SMTP_URL: smtp.url,
  RATE_LIMITS: 'on',
  MAIL_FROM: 'foyer@example.com',
});
after(() => server.close().then(smtp.close));

const reasonsOf = ({ skipped }) => skipped.map(it => [it.line, it.reason]);
const errorsOf = ({ problems }) => problems.map(it => [it.line, it.error]);
const runners = (length, more = () => {}) =>
  csvOf(
    Array.from({ length }, (_, n) => ({ Name: `Runner ${n}`, ...more(n) })),
  );

async function transfer(holder, ticketId) {
  const recipient = await server.newUser({ displayName: 'New Holder' });
  const { body: offer } = await holder.post(`/tickets/${ticketId}/transfer`, {
    toEmail: recipient.user.email,
  });
  const { status } = await recipient.post(`/transfers/${offer.id}/accept`, {});
  assert.equal(status, 200);
}

async function erase(user) {
  assert.equal((await user.post('/me/deletion', {})).body.erased, true);
}

test('the preview stores nothing, and the import stores what it showed', async () => {
  const { event, exported, list, load, send } = await openDesk(server);
  const file = `Name;E-mail;Level;Shirt size;Paid;Status
    Ida Holm;Ida@Example.com;vip;l;yes;
    Ida Holm;;;;no;
    Tom Gone;;;;;Refunded`;
  const { body: preview } = await send(file);
  assert.deepEqual(pluck(preview.columns, 'field'), [
    'name',
    'email',
    'level',
    `answer:${event.size.id}`,
    'paid',
    'status',
  ]);
  assert.deepEqual([preview.added, reasonsOf(preview)], [2, [[4, 'refunded']]]);
  assert.equal((await list()).total, 0);

  assert.equal((await load(file, { columns: preview.columns })).added, 2);
  assert.deepEqual(
    (await exported()).map(it => [
      it.email,
      it.level,
      it['answer: Shirt size'],
      it.paymentStatus,
    ]),
    [
      ['ida@example.com', 'VIP', 'L', 'paid'],
      ['', 'General', '', 'pending'],
    ],
  );
});

test('one problem stores nothing, unless its line is left out', async () => {
  const { load, names, send } = await openDesk(server);
  const file = 'Name,Level\nAl,VIP\nBo,Gold\nCy,gold';
  const refused = await send(file, { apply: true });
  assertRefused(refused, 422, 'import_problems');
  assert.match(refused.body.message, /Line 3.*“Gold”/);
  assert.deepEqual(refused.body.unknownValues, [
    { field: 'level', value: 'Gold', lines: 2 },
  ]);
  assert.deepEqual(await names(), []);

  await load(file, { skipProblems: true });
  assert.deepEqual(await names(), ['Al']);
  await load(file.replace(/gold/gi, 'VIP'));
  assert.deepEqual(await names(), ['Al', 'Bo', 'Cy']);
});

test('more rows than places is a problem from the first that does not fit', async () => {
  const { names, send } = await openDesk(server, { capacity: 3 });
  const { status, body } = await send('Al +1\nBo +1\nCy\nDi', { apply: true });
  assert.equal(status, 422);
  assert.deepEqual(errorsOf(body), [
    [2, 'sold_out'],
    [4, 'sold_out'],
  ]);
  assert.deepEqual(await names(), []);
});

test("a bad file or option is refused by name, in the organizer's language", async () => {
  const { edit, event, organizer, send } = await openDesk(server);
  await edit('users', organizer.user, { locale: 'es' });
  const inSpanish = await server.services.sessions.start(organizer.user.id);
  const pdf = await sendList(
    server.url,
    { token: inSpanish },
    event.id,
    '%PDF-',
  );
  assertRefused(pdf, 422, 'pdf_file');
  assert.match(pdf.body.message, /Esto es un PDF/);
  assertRefused(
    await send(new Uint8Array(MAX_IMPORT_BYTES + 1)),
    413,
    'file_too_large',
  );
  assert.deepEqual(await readdir(`${server.env.DATA_DIR}/incoming`), []);
  for (const [options, path] of [
    [{ levelId: event.id }, 'levelId'],
    [{ columns: [{ index: 0, field: 'code' }] }, 'columns[0].field'],
  ]) {
    assert.deepEqual(Object.keys((await send('Al', options)).body.fields), [
      path,
    ]);
  }
});

test('the same file again brings nobody back, whatever became of the tickets', async () => {
  const { exported, load, organizer } = await openDesk(server);
  const [seller, leaver] = [await server.newUser(), await server.newUser()];
  const file = `Name,Email\nEdited,\nCancelled,\nSeller,${seller.user.email}\nLeaver,${leaver.user.email}\nTwin,`;
  await load(file);
  const [edited, cancelled, sold] = pluck(await exported(), 'ticketId');
  await organizer.patch(`/tickets/${edited}`, { holderName: 'Mended' });
  await organizer.post(`/tickets/${cancelled}/cancel`);
  await transfer(seller, sold);
  await erase(leaver);

  const again = await load(file.toUpperCase());
  assert.deepEqual(
    [again.added, again.skippedCounts],
    [0, { already_imported: 5 }],
  );
  assert.equal((await load(`${file}\nTwin,\nEdited +1,`)).added, 3);
  assert.deepEqual(pluck(await exported(), 'name').slice(0, 5), [
    'Mended',
    'Cancelled',
    'New Holder',
    'Deleted user',
    'Twin',
  ]);
});

test('one file sent twice at once adds each guest once, and shows its progress', async () => {
  const { event, list, load, organizer, route, stored } =
    await openDesk(server);
  const seen = [];
  server.services.bus.subscribe('import.progress', it => seen.push(it));
  const file = runners(900);
  // A large file and a small one are read side by side.
  const padded = runners(900, () => ({ Notes: 'x'.repeat(1200) }));
  const answers = await Promise.all([load(file), load(padded)]);
  assert.equal(answers[0].added + answers[1].added, 900);
  assert.equal((await list()).total, 900);
  assert.equal((await stored('levels', event.plain)).sold, 900);
  assert.ok(seen.some(({ done, total }) => done > 0 && done < total));
  await until(
    'no import runs',
    async () => (await organizer.get(`${route}/import`)).body.total === 0,
  );
});

test("a seller's barcodes enter at this event alone, and its orders stay together", async () => {
  const [desk, other] = [await openDesk(server), await openDesk(server)];
  await desk.add([{ name: 'By hand', barcode: '1003' }]);
  const file =
    'Order #,Name,Barcode\n7,Al, 1001 \n8,Bo,1002\n7,Cy,https://example.com/t?k=aB';
  await desk.load(file);
  for (const scanned of ['1001', 'https://example.com/t?k=aB']) {
    assert.equal(await desk.verdictOf(scanned), 'valid');
  }
  assert.equal(await other.verdictOf('1001'), 'unknown');
  assert.equal((await other.load(file)).added, 3);
  assert.deepEqual(
    (await other.exported()).map(it => [
      it.name,
      it.ticketsInOrder,
      it.paymentStatus,
    ]),
    [
      ['Al', '2', 'paid'],
      ['Cy', '2', 'paid'],
      ['Bo', '1', 'paid'],
    ],
  );

  const { body } = await desk.send('Name,Barcode\nRenamed,1001\nDi,1003');
  assert.deepEqual(reasonsOf(body), [[2, 'already_imported']]);
  assert.deepEqual(errorsOf(body), [[3, 'barcode_taken']]);
});

test('tickets whose rows are now refunded are cancelled only on request', async () => {
  const { load, names, send } = await openDesk(server);
  await load('Name,Barcode,Status\nAl,1,\nBo,2,\nCy,3,');
  const later =
    'Name,Barcode,Status\nAl,1,\nBo,2,Refunded\nCy,3,Void\nCy,3,Attending';
  assert.equal((await send(later)).body.refunded, 1);
  assert.equal((await load(later)).cancelled, 0);
  assert.equal((await load(later, { cancelRefunded: true })).cancelled, 1);
  assert.deepEqual(await names('status=cancelled'), ['Bo']);
  assert.equal((await send(later)).body.refunded, 0);
});

test('at a full event, a refunded place goes to the row that was sold after it', async () => {
  const { load, names, send } = await openDesk(server, { capacity: 2 });
  await load('Name,Barcode,Status\nAl,1,\nBo,2,');
  const later = 'Name,Barcode,Status\nAl,1,\nBo,2,Refunded\nCy,3,';
  assert.deepEqual(errorsOf((await send(later)).body), [[4, 'sold_out']]);
  await load(later, { cancelRefunded: true });
  assert.deepEqual(await names('status=valid'), ['Al', 'Cy']);
});

test('an export that comes back sets the answers filled in, and undoes nothing', async () => {
  const { add, event, exported, load, organizer, send } =
    await openDesk(server);
  const [seller, leaver, earlier] = await Promise.all(
    [1, 2, 3].map(() => server.newUser()),
  );
  const answers = { [event.size.id]: 'M' };
  const { tickets } = (
    await add([
      { name: 'Mends', answers },
      { name: 'Sells', email: seller.user.email, answers },
      { name: 'Leaves', email: leaver.user.email, answers },
      { name: 'Sold before', email: earlier.user.email },
      { name: '-Formula', answers: { [event.diet.id]: '=no nuts' } },
    ])
  ).body;
  await transfer(earlier, tickets[3].id);
  const old = await exported();
  await organizer.patch(`/tickets/${tickets[0].id}`, {
    answers: { [event.size.id]: 'L' },
  });
  await transfer(seller, tickets[1].id);
  await erase(leaver);

  const filled = csvOf(
    old.map((line, n) =>
      n < 4 ? { ...line, 'answer: Diet': `${n}`, level: 'VIP' } : line,
    ),
  );
  const outcome = await load(filled);
  assert.deepEqual(
    [outcome.added, outcome.updated, outcome.unchanged],
    [0, 2, 1],
  );
  assert.deepEqual(reasonsOf(outcome), [
    [3, 'transferred'],
    [4, 'erased'],
  ]);
  assert.deepEqual(
    (await exported()).map(it =>
      [it.level, it['answer: Shirt size'], it['answer: Diet']].join(),
    ),
    [
      'General,L,0',
      'General,,',
      'General,,',
      'General,,3',
      "General,,'=no nuts",
    ],
  );
  assert.equal((await send(filled)).body.updated, 0);

  const other = await openDesk(server);
  const foreign = await other.send(filled, { apply: true });
  assert.deepEqual(foreign.body.problemCounts, { unknown_ticket: 5 });
});

test("an export's removed question does not overwrite a new one of its name", async () => {
  const { buy, editEvent, event, load, organizer, route } =
    await openDesk(server);
  const [ticket] = await buy([{ answers: { [event.diet.id]: 'Old' } }]);
  const id = randomUUID();
  await editEvent(({ questions }) => Object.assign(questions[1], { id }));
  await organizer.patch(`/tickets/${ticket.id}`, { answers: { [id]: 'New' } });
  const { body: file } = await organizer.get(`${route}/attendees.csv`);
  assert.match(file, /answer: Diet \(removed\)/);
  assert.equal((await load(file)).updated, 0);
});

test('tickets are mailed only on request, and the preview says how many would wait', async () => {
  const { load, organizer, route, send, exported } = await openDesk(server);
  const { mailQueue } = server.services;
  const mailsTo = address =>
    smtp.messages.filter(it => it.recipients.includes(address));
  await load('Name,Email\nQuiet,quiet@example.com');
  await load('Name,Email\n<b>Loud</b> +1,loud@example.com\nNobody,', {
    mail: true,
  });
  await mailQueue.flush();
  assert.equal(mailsTo('quiet@example.com').length, 0);
  const [mail, ...more] = mailsTo('loud@example.com');
  const qrs = mail.attachments.filter(it => it.contentType === 'image/png');
  assert.deepEqual([more, qrs.length], [[], 2]);
  assert.match(mail.text, /<b>Loud<\/b>/);
  assert.doesNotMatch(mail.html || '', /<b>Loud/);

  const ticketIds = pluck(await exported(), 'ticketId');
  const again = await organizer.post(`${route}/attendees/resend`, {
    ticketIds,
  });
  assert.deepEqual(again.body, { sent: 2 });
  await smtp.mailTo('quiet@example.com');

  const many = runners(600, n => ({ Email: `runner${n}@example.com` }));
  const { mails, waiting } = (await send(many)).body.mail;
  assert.equal(mails, 600);
  assert.ok(waiting >= 100 && waiting < 110, `${waiting} would wait`);
});

test('an imported guest who signs in finds their ticket, and no other', async () => {
  const { load, names } = await openDesk(server);
  await load('Name,Email\nLate Comer,late@example.com\nNo Address,');
  const guest = await server.newUser({ email: 'late@example.com' });
  const { tickets } = (await guest.get('/me/tickets')).body;
  assert.deepEqual(pluck(tickets, 'holderName'), ['Late Comer']);
  await erase(guest);
  assert.deepEqual(await names(), ['Deleted user', 'No Address']);
});

test("an account's imports have a daily limit, which a preview does not use", async () => {
  const { load, organizer, send } = await openDesk(server);
  for (let made = 1; made < IMPORTS.max; made += 1) {
    await countAttempt(server.db, IMPORTS, organizer.user.id);
  }
  await send('Al');
  await load('Al');
  assertRefused(await send('Bo', { apply: true }), 429, 'too_many_guests');
});

test('a file that is sent again leaves a mended answer alone', async () => {
  const { add, event, exported, load, organizer } = await openDesk(server);
  const { tickets } = (await add([{ name: 'Al' }, { name: 'Bo' }])).body;
  const mend = ({ id }, answer) =>
    organizer.patch(`/tickets/${id}`, { answers: { [event.diet.id]: answer } });
  const filled = (lines, answer) =>
    csvOf(lines.map(line => ({ ...line, 'answer: Diet': answer })));
  const answers = async () => pluck(await exported(), 'answer: Diet');
  const old = await exported();
  await mend(tickets[1], '12');
  await load(filled(old, '12'));
  for (const ticket of tickets) await mend(ticket, '99');
  const again = await load(filled(old, '12'));
  assert.deepEqual(again.skippedCounts, { already_imported: 2 });
  assert.deepEqual(await answers(), ['99', '99']);

  await load(filled(old, '13'));
  assert.deepEqual(await answers(), ['13', '13']);
  await load(filled(await exported(), '12'));
  assert.deepEqual(await answers(), ['12', '12']);
});

test("a party that withdraws loses all its tickets, and none of a namesake's", async () => {
  const { load, names } = await openDesk(server);
  await load('Name,Quantity\nAnn,3\nAnn,1\nBo,1');
  await load('Name,Quantity\nAnn,3\nAnn,1\nBo,2');
  const later = 'Name,Quantity\nAnn,0\nAnn,1\nBo,0';
  assert.equal((await load(later, { cancelRefunded: true })).cancelled, 5);
  assert.deepEqual(await names('status=valid'), ['Ann']);
});

for (const [what, later, cancelled, added] of [
  ['withdraws too', 'Ann,0,\nAnn,0,', 5, 0],
  ['is refunded', 'Ann,0,\nAnn,2,Refunded', 5, 0],
  ['stays, and a third joins', 'Ann,0,\nAnn,2,\nAnn,1,', 3, 1],
]) {
  test(`after a party that withdraws, a namesake's ${what}`, async () => {
    const { load, names } = await openDesk(server);
    const loadRows = rows =>
      load(`Name,Quantity,Status\n${rows}`, { cancelRefunded: true });
    await loadRows('Ann,3,\nAnn,2,');
    const first = await loadRows(later);
    assert.deepEqual([first.cancelled, first.added], [cancelled, added]);
    const again = await loadRows(later);
    assert.deepEqual([again.cancelled, again.added], [0, 0]);
    assert.equal((await names('status=valid')).length, 5 - cancelled + added);
  });
}

test("a barcode's party withdraws from its own event alone", async () => {
  const [desk, other] = [await openDesk(server), await openDesk(server)];
  await desk.load('Name,Barcode,Quantity\nAl,1001,2');
  await other.load('Name,Barcode,Quantity\nBo,1001,3');
  await desk.load('Name,Barcode,Quantity\nAl,1001,0', { cancelRefunded: true });
  assert.deepEqual(await desk.names('status=valid'), []);
  assert.deepEqual(await other.names('status=valid'), ['Bo', 'Bo', 'Bo']);
});

test('each imported ticket has a code of its own, which the door knows', async () => {
  const { exported, load, organizer, route, verdictOf } =
    await openDesk(server);
  await load('Name,Barcode,Quantity\nAl,1001,2\nBo,,2');
  const { body } = await organizer.post(`${route}/attendees/printable`, {
    ticketIds: pluck(await exported(), 'ticketId'),
  });
  const codes = new Set(pluck(body.tickets, 'code'));
  assert.equal(codes.size, 4);
  for (const code of codes) assert.equal(await verdictOf(code), 'valid');
});
