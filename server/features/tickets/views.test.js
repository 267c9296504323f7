import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MAX_PAGE_BYTES } from '../../platform/database/paging.js';
import { pluck } from '../../platform/database/rows.js';
import { inHours, seedTickets } from '../../testing/seed.js';
import { startServer } from '../../testing/server.js';
import { openSale } from '../../testing/tickets.js';

const server = await startServer();
after(server.close);

test('a ticket says where it is valid, and what is left to collect', async () => {
  const { atDoor, buy, buyer, event, organizer } = await openSale(server);
  const { drink, shirt, size, vip } = event;
  const route = `/events/${event.id}`;
  const { body: setup } = await organizer.get(route);
  const opensAt = inHours(49);
  setup.stations = [
    {
      id: randomUUID(),
      name: 'Lounge',
      entry: 'in_out',
      levelIds: [vip.id],
      promoItemIds: [],
      opensAt,
    },
    {
      id: randomUUID(),
      name: 'Pickup',
      entry: 'none',
      promoItemIds: [shirt.id],
    },
  ];
  Object.assign(setup.promoItems[0], {
    questionId: size.id,
    variants: size.options.map(name => ({ id: randomUUID(), name })),
  });
  assert.equal((await organizer.put(route, setup)).status, 200);
  const [plain] = await buy();
  const [ticket] = await buy([{ answers: { [size.id]: 'M' } }], vip);
  await atDoor('handout', ticket, { promoItemId: drink.id, count: 2 });

  const { items, stations } = (await buyer.get(`/tickets/${ticket.id}`)).body;
  assert.deepEqual(
    stations.map(each => [each.name, each.opensAt, each.itemIds.length]),
    [
      ['', null, 2],
      ['Lounge', opensAt, 0],
      ['Pickup', null, 1],
    ],
  );
  assert.deepEqual(
    items.map(each => [each.name, each.variantName, each.left, each.limit]),
    [
      ['T-shirt', 'M', 1, 1],
      ['Drink', null, 1, 3],
    ],
  );
  assert.deepEqual([pluck(plain.stations, 'name'), plain.items], [[''], []]);
});

test('a page of my tickets has a size in bytes, and the pages hold them all', async () => {
  const { buyer, event } = await openSale(server);
  const answers = { [event.diet.id]: 'x'.repeat(30_000) };
  const guests = Array(50).fill({
    name: 'Ada',
    email: buyer.user.email,
    answers,
  });
  await seedTickets(server.services, event.plain, guests);

  const { body: first } = await buyer.get('/me/tickets');
  assert.ok(JSON.stringify(first.tickets).length <= MAX_PAGE_BYTES);
  const { body: rest } = await buyer.get(`/me/tickets?cursor=${first.cursor}`);
  const ids = new Set(pluck([...first.tickets, ...rest.tickets], 'id'));
  assert.deepEqual([ids.size, rest.cursor], [50, null]);
});

test('chosen tickets are those I bought or accepted, not those made out to me', async () => {
  const { buy, buyer, organizer } = await openSale(server);
  const [ada, accomplice] = [await server.newUser(), await server.newUser()];
  const { email } = ada.user;
  const [, accepted, laundered, kept] = await buy([{ email }, {}, {}, {}]);
  for (const [ticket, to] of [
    [accepted, ada],
    [laundered, accomplice],
  ]) {
    const offer = { toEmail: to.user.email };
    const { body } = await buyer.post(`/tickets/${ticket.id}/transfer`, offer);
    await to.post(`/transfers/${body.id}/accept`);
  }
  await organizer.patch(`/tickets/${laundered.id}`, { holderEmail: email });
  const listed = async (user, query = '') =>
    (await user.get(`/me/tickets${query}`)).body.tickets;

  assert.deepEqual(pluck(await listed(ada), 'chosen'), [false, true, false]);
  assert.deepEqual(pluck(await listed(ada, '?chosen=true'), 'id'), [
    accepted.id,
  ]);
  assert.equal((await listed(buyer, '?chosen=true'))[0].id, kept.id);
});
