// An event from its draft on: who may publish, copy, cancel and delete it.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { EVENTS_PER_DAY } from '../features/events/publishing.js';
import { assertFields, eventBody, row } from '../testing/events.js';
import { seedStaff, seedTickets } from '../testing/seed.js';
import { startServer } from '../testing/server.js';
import { assertRefused } from '../testing/tickets.js';
import { uploadedUrl } from '../testing/uploads.js';

const server = await startServer({ ORGANIZERS: '@example.com' });
after(server.close);

const newOrganizer = fields => server.newUser({ isOrganizer: true, ...fields });
const pathOf = ({ id }) => `/events/${id}`;
const create = async (as, fields) =>
  (await as.post('/events', eventBody(fields))).body;
const published = { status: 'published' };

async function newManager(event, fields) {
  const manager = await server.newUser(fields);
  const { id } = await seedStaff(server, event.id, manager.user);
  await server.db
    .updateTable('staffRoles')
    .set({ role: 'manager' })
    .where('id', '=', id)
    .execute();
  return manager;
}

test('a manager lists and edits an event with its cover, and cannot end it', async () => {
  const olga = await newOrganizer();
  const coverUrl = await uploadedUrl(server, olga);
  const event = await create(olga, { coverUrl });
  const manager = await newManager(event);
  const path = pathOf(event);
  assertRefused(await manager.delete(path), 403, 'forbidden');

  const { body } = await manager.put(path, { ...event, ...published });
  assert.deepEqual(
    [body.role, body.status, body.coverUrl],
    ['manager', 'published', coverUrl],
  );
  const { events } = (await manager.get('/me/events')).body;
  assert.deepEqual(
    events.map(it => it.id),
    [event.id],
  );
  const cancelling = await manager.put(path, { status: 'cancelled' });
  assertRefused(cancelling, 403, 'forbidden');
});

test('a draft cannot be cancelled, which would show it to anyone', async () => {
  const olga = await newOrganizer();
  const path = pathOf(await create(olga));
  const cancelled = { status: 'cancelled' };
  assertRefused(await olga.put(path, cancelled), 409, 'not_published');
  assertRefused(await server.stranger.get(path), 404, 'not_found');
  const born = await olga.post('/events', eventBody(cancelled));
  assertRefused(born, 409, 'not_published');
});

test('a deleted draft leaves nothing, and only an empty draft is deleted', async () => {
  const [olga, sam] = [await newOrganizer(), await server.newUser()];
  const levels = () => [row({ name: 'General', quantity: 5 })];
  const event = await create(olga, { ...published, levels: levels() });
  const path = pathOf(event);
  await olga.post(`${path}/staff`, { email: sam.user.email });
  await olga.post(`${path}/join-codes`, {});
  await olga.post(`${path}/news`, { body: 'Soon' });
  await sam.put(`${path}/favorite`);
  assert.equal((await sam.post(`${path}/thread`)).status, 200);
  assertRefused(await olga.delete(path), 409, 'not_draft');

  await olga.put(path, { status: 'draft' });
  assert.deepEqual((await olga.delete(path)).body, { deleted: true });
  assertRefused(await olga.get(path), 404, 'not_found');
  assert.deepEqual((await sam.get('/me/doors')).body.invitations, []);
  const again = await olga.post('/events', eventBody(event));
  assert.deepEqual(again.body.levels, event.levels);
  assert.deepEqual((await olga.get(`${path}/news`)).body.news, []);

  const listed = await create(olga, { levels: levels() });
  await seedTickets(server.services, listed.levels[0], [{ name: 'Ana' }]);
  assertRefused(await olga.delete(pathOf(listed)), 409, 'draft_has_guests');
});

test('an account publishes 20 events a day, by any way, until it is trusted', async () => {
  const olga = await newOrganizer();
  const first = await create(olga, published);
  // Neither a repeat, an edit nor a refusal counts.
  await olga.post('/events', eventBody(first));
  await olga.put(pathOf(first), first);
  const twin = row({ name: 'General', quantity: 1 });
  await create(olga, { levels: [twin] });
  await create(olga, { ...published, levels: [twin] });

  const answers = await Promise.all(
    Array.from({ length: EVENTS_PER_DAY + 2 }, () =>
      olga.post('/events', eventBody(published)),
    ),
  );
  const made = answers.filter(answer => answer.status === 201);
  assert.equal(made.length, EVENTS_PER_DAY - 1);
  const draft = await create(olga);
  const manager = await newManager(draft);
  for (const who of [olga, manager]) {
    const answer = await who.put(pathOf(draft), published);
    assertRefused(answer, 429, 'too_many_events');
  }
  await server.db
    .updateTable('users')
    .set({ trusted: true })
    .where('id', '=', olga.user.id)
    .execute();
  assert.equal((await olga.put(pathOf(draft), published)).status, 200);
});

test('someone whom ORGANIZERS leaves out neither creates nor publishes', async () => {
  const outsider = await newOrganizer({ email: 'max@example.org' });
  const refused = await outsider.post('/events', eventBody());
  assertRefused(refused, 403, 'not_an_organizer');
  const draft = await create(await newOrganizer());
  await server.db
    .updateTable('events')
    .set({ organizerId: outsider.user.id })
    .where('id', '=', draft.id)
    .execute();
  const publishing = await outsider.put(pathOf(draft), published);
  assertRefused(publishing, 403, 'not_an_organizer');
});

test('a save whose answer was lost can be followed up, unless another came between', async () => {
  const olga = await newOrganizer();
  const event = await create(olga);
  const [lost, second] = [randomUUID(), randomUUID()];
  const save = (title, saveId, retryOf) =>
    olga.put(pathOf(event), {
      title,
      saveId,
      retryOf,
      updatedAt: event.updatedAt,
    });
  await save('Lost', lost, []);
  assert.equal((await save('Second', second, [lost])).body.title, 'Second');
  assertRefused(await save('Lost, and late', lost, []), 409, 'stale');
  await olga.put(pathOf(event), { title: 'Elsewhere' });
  const third = await save('Third', randomUUID(), [lost, second]);
  assertRefused(third, 409, 'stale');
});

test('a duplicate is a draft with the set-up and staff, at the same clock times', async () => {
  const olga = await newOrganizer();
  const id = randomUUID();
  const at = time => `2031-03-${time}:00.000Z`;
  const size = row({ label: 'Size', options: ['S'] });
  const shirt = row({
    name: 'Shirt',
    variants: [row({ name: 'S', stock: 3 })],
    questionId: size.id,
  });
  const crew = row({
    name: 'Crew',
    quantity: 5,
    hidden: true,
    promoItemIds: [shirt.id],
    salesEndAt: at('21T11:00'),
  });
  const desk = row({
    name: 'Desk',
    entry: 'none',
    levelIds: [crew.id],
    promoItemIds: [shirt.id],
    opensAt: at('23T01:30'),
  });
  const event = await create(olga, {
    ...{ id, ...published, timezone: 'Europe/Madrid' },
    ...{ startAt: at('22T19:00'), endAt: at('23T09:00') },
    ...{ levels: [crew], promoItems: [shirt], questions: [size] },
    stations: [{ id, name: 'Gate', entry: 'in_out' }, desk],
    schedule: [
      row({ title: 'Set', startsAt: at('22T20:00'), endsAt: at('22T21:00') }),
    ],
  });
  await seedTickets(server.services, event.levels[0], [{ name: 'Ana' }]);
  const manager = await newManager(event);

  // A week on, Madrid's clocks go from 2:00 to 3:00 during the night.
  const wish = { id: randomUUID(), startAt: at('29T19:00') };
  const duplicate = body => olga.post(`${pathOf(event)}/duplicate`, body);
  const { body: copy } = await duplicate(wish);
  assert.deepEqual((await duplicate(wish)).body, copy);
  const [[level], [item], [gate, table]] = [
    copy.levels,
    copy.promoItems,
    copy.stations,
  ];
  assert.deepEqual(
    [copy.endAt, copy.schedule[0].startsAt, level.salesEndAt, table.opensAt],
    ['30T08:00', '29T20:00', '28T11:00', '30T01:30'].map(at),
  );
  assert.deepEqual(
    [copy.status, level.sold, gate.id, gate.entry, item.variants[0].stock],
    ['draft', 0, copy.id, 'in_out', 3],
  );
  assert.deepEqual(
    [level.promoItemIds, table.promoItemIds, table.levelIds, item.questionId],
    [[item.id], [item.id], [level.id], copy.questions[0].id],
  );
  assert.ok(level.secret && level.secret !== event.levels[0].secret);
  assert.equal((await manager.get(pathOf(copy))).body.role, 'manager');
  assertFields(await duplicate({ ...wish, id }), 409, 'id_taken', {
    id: 'id_taken',
  });
});
