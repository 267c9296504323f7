import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { findReferences } from '../../../rules/references.js';
import { pluck } from '../../platform/database/rows.js';
import { startServer } from '../../testing/server.js';
import { openSale } from '../../testing/tickets.js';
import { issueTickets } from './issue.js';
import { freshCode } from './newTicket.js';
import { findBarcodes, findTicket } from './queries.js';

const server = await startServer();
after(server.close);

/** Issues orders of the plain level; a list stands for an order's attendees. */
const issue = (event, ...orders) =>
  server.services.writer.alone(event.id, commit =>
    issueTickets(
      commit,
      orders.map(order => ({
        levelId: event.plain.id,
        ...(Array.isArray(order) ? { attendees: order } : order),
      })),
    ),
  );
const wordsOf = outcomes => outcomes.map(each => each.word ?? 'issued');
const ada = { name: 'Ada' };

test("a guest's ticket is in nobody's list until its address signs in", async () => {
  const { event, organizer } = await openSale(server);
  const email = `${randomUUID()}@example.com`;
  const [{ tickets }] = await issue(event, [ada, { name: 'Ben', email }]);

  const stored = await findTicket(server.db, tickets[0].id);
  for (const [column, value] of Object.entries(tickets[0])) {
    assert.deepEqual(stored[column], value, column);
  }
  assert.deepEqual((await organizer.get('/me/tickets')).body.tickets, []);
  const ben = await server.newUser({ email });
  const { body } = await ben.get('/me/tickets');
  assert.deepEqual(pluck(body.tickets, 'code'), [tickets[1].code]);
});

test('each order has a reference of its own, and the price of the day', async () => {
  const { event } = await openSale(server);
  const outcomes = await issue(event, ...Array(300).fill([ada]));
  const orders = pluck(outcomes, 'registration');
  const references = findReferences(pluck(orders, 'reference').join());
  assert.equal(new Set(references).size, 300);
  assert.deepEqual([...new Set(pluck(orders, 'priceText'))], ['€20']);
});

test('an order that does not fit is refused, unless it must be stored', async () => {
  const { event, stored } = await openSale(server, { capacity: 2 });
  const outcomes = await issue(event, [ada], [ada, ada], [ada], [ada], {
    attendees: [ada],
    evenIfFull: true,
  });
  assert.deepEqual(
    outcomes.map(each => each.word ?? each.oversold),
    [false, 'sold_out', false, 'sold_out', true],
  );
  assert.equal(outcomes[1].fields.attendees.limit, 1);
  assert.equal((await stored('levels', event.plain)).sold, 3);
});

test('a barcode is unique within its event, and only there', async () => {
  const { event } = await openSale(server);
  const other = await openSale(server);
  const [first, second] = ['a', 'b'].map(hash => ({
    ...ada,
    barcodeHash: hash,
  }));
  const outcomes = await issue(event, [first], [first], [second, second]);
  outcomes.push(...(await issue(event, [first])));

  assert.deepEqual(wordsOf(outcomes), [
    'issued',
    ...Array(3).fill('barcode_taken'),
  ]);
  assert.deepEqual(wordsOf(await issue(other.event, [first])), ['issued']);
  assert.deepEqual(
    await findBarcodes(server.db, event.id, ['a', 'b']),
    new Map([['a', outcomes[0].tickets[0].id]]),
  );
});

test('a walk-up keeps its id and code, and takes over nobody’s', async () => {
  const { event } = await openSale(server);
  const other = await openSale(server);
  const [elsewhere] = await other.buy();
  const { code, codeHash } = freshCode();
  const id = randomUUID();
  const remade = { ...ada, codeHash: freshCode().codeHash };
  const outcomes = await issue(
    event,
    [{ ...ada, id, code }],
    [remade],
    [{ ...ada, codeHash }],
    [{ ...ada, code: elsewhere.code }],
    [{ ...ada, id: elsewhere.id }],
  );

  assert.deepEqual(wordsOf(outcomes).slice(2), Array(3).fill('id_taken'));
  assert.equal((await findTicket(server.db, id)).codeHash, codeHash);
  const [ticket] = outcomes[1].tickets;
  assert.deepEqual([ticket.code, ticket.codeHash], ['', remade.codeHash]);
});
