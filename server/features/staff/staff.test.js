import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { action, seedDoor } from '../../testing/door.js';
import { assertFields } from '../../testing/events.js';
import { inHours, seedEvent, seedStaff } from '../../testing/seed.js';
import { startServer } from '../../testing/server.js';
import { startSmtp } from '../../testing/smtp.js';
import { assertRefused } from '../../testing/tickets.js';
import { STAFF_CHANGED } from './roles.js';
import { INVITATIONS_PER_HOUR } from './routes.js';

const smtp = await startSmtp();
const server = await startServer({
  SMTP_URL: smtp.url,
  PUBLIC_URL: 'https://foyer.example',
});
after(async () => {
  await server.close();
  await smtp.close();
});

const invite = ({ organizer, event }, email) =>
  organizer.post(`/events/${event.id}/staff`, { email });
const accept = (who, role) => who.post(`/staff/${role.id}/accept`);
const doorStatus = async (who, { event }) =>
  (await who.get(`/events/${event.id}/codes`)).status;

test('an invitation notifies once, mails its link, and opens the door when accepted', async () => {
  const door = await seedDoor(server);
  const nina = await server.newUser({ locale: 'es' });
  const { email, id: userId } = nina.user;
  const eventId = door.event.id;
  const { status, body: role } = await invite(door, ` ${email.toUpperCase()} `);
  assert.equal(status, 201);
  assert.deepEqual(role, {
    id: role.id,
    eventId,
    userId: null,
    email,
    status: 'invited',
    role: 'staff',
    stationId: null,
    number: null,
  });
  assert.deepEqual((await invite(door, email)).body, role);

  const notices = await server.db
    .selectFrom('notifications')
    .select(['kind', 'targetId'])
    .where('userId', '=', userId)
    .execute();
  assert.deepEqual(notices, [{ kind: 'staff_invite', targetId: role.id }]);
  const { subject, text } = await smtp.mailTo(email);
  assert.equal(subject, 'Únete al personal de acceso de Harbour Lights');
  assert.ok(
    text.includes(
      `https://foyer.example/app/doors/${eventId}?invitation=${role.id}`,
    ),
  );
  const { invitations } = (await nina.get('/me/doors')).body;
  assert.deepEqual(
    invitations.map(it => [it.id, it.event.id]),
    [[role.id, eventId]],
  );

  assert.equal(await doorStatus(nina, door), 403);
  const active = { ...role, userId, status: 'active' };
  assert.deepEqual((await accept(nina, role)).body, active);
  assert.deepEqual((await accept(nina, role)).body, active);
  assert.deepEqual((await invite(door, email)).body, active);
  assert.equal(await doorStatus(nina, door), 200);
  assert.deepEqual((await nina.get('/me/doors')).body.invitations, []);
});

test('an invitation whose mail bounces waits for its address to sign up', async () => {
  const door = await seedDoor(server);
  const email = 'bounce@example.com';
  const { body: role } = await invite(door, email);
  assertRefused(await accept(door.staff, role), 403, 'forbidden');
  const { body } = await accept(await server.newUser({ email }), role);
  assert.equal(body.status, 'active');
});

test('staff neither invite, list nor remove', async () => {
  const { staff, event, role } = await seedDoor(server);
  const refused = [
    await invite({ organizer: staff, event }, 'pal@example.com'),
    await staff.get(`/events/${event.id}/staff`),
    await staff.delete(`/staff/${role.id}`),
  ];
  refused.forEach(answer => assertRefused(answer, 403, 'forbidden'));
});

test('what cannot be invited or accepted says why', async () => {
  const door = await seedDoor(server);
  const { organizer, staff, event } = door;
  assertFields(await invite(door, 'a@b.c, d@e.f'), 400, 'malformed', {
    email: 'not_email',
  });
  assertFields(await accept(staff, { id: '%00' }), 400, 'malformed', {
    id: 'not_uuid',
  });
  assertRefused(await accept(staff, { id: randomUUID() }), 404, 'not_found');
  assertRefused(await invite(door, organizer.user.email), 409, 'own_event');
  await organizer.put(`/events/${event.id}`, { status: 'cancelled' });
  assertRefused(await invite(door, 'late@example.com'), 409, 'event_cancelled');
});

test('removed staff can still send their outbox, and return only if invited', async () => {
  const door = await seedDoor(server);
  const { organizer, staff, role, event } = door;
  const heard = [];
  server.services.bus.subscribe(STAFF_CHANGED, it => heard.push(it));
  const { body } = await organizer.delete(`/staff/${role.id}`);
  assert.deepEqual([body.id, body.status], [role.id, 'removed']);
  assert.deepEqual(heard, [{ eventId: event.id }]);
  assertRefused(await accept(staff, role), 409, 'staff_removed');
  assert.deepEqual((await staff.get('/me/doors')).body.events, []);
  const [sent] = await door.send(action('checkin', door.ticket));
  assert.deepEqual([sent.outcome, sent.reason], ['flagged', 'staff_removed']);

  const { body: again } = await invite(door, staff.user.email);
  assert.equal(await doorStatus(staff, door), 403);
  await accept(staff, again);
  assert.equal(await doorStatus(staff, door), 200);
});

test('an invitation to a draft is listed and opens its door, and can be declined', async () => {
  const [organizer, nina] = [await server.newUser(), await server.newUser()];
  const event = await seedEvent(server, organizer.user.id, { status: 'draft' });
  const { body: role } = await invite({ organizer, event }, nina.user.email);
  const open = async () => (await nina.get('/me/doors')).body.invitations;
  assert.deepEqual(
    (await open()).map(it => it.id),
    [role.id],
  );

  await nina.post(`/staff/${role.id}/decline`);
  assert.deepEqual(await open(), []);
  const { staff } = (await organizer.get(`/events/${event.id}/staff`)).body;
  assert.equal(staff[0].status, 'declined');
  assert.notEqual(await doorStatus(nina, { event }), 200);

  assert.equal(
    (await invite({ organizer, event }, nina.user.email)).status,
    201,
  );
  await accept(nina, role);
  assert.equal(await doorStatus(nina, { event }), 200);
  assertRefused(
    await nina.post(`/staff/${role.id}/decline`),
    409,
    'not_invited',
  );
});

test('a manager runs the staff, but neither appoints nor removes a manager', async () => {
  const { organizer, staff, event, role } = await seedDoor(server);
  const route = `/events/${event.id}/staff`;
  const mia = await server.newUser();
  const asManager = email => ({ email, role: 'manager' });
  const { body: hers } = await organizer.post(route, asManager(mia.user.email));
  await accept(mia, hers);

  assert.equal(
    (await mia.post(route, { email: 'pal@example.com' })).status,
    201,
  );
  const refused = [
    await mia.post(route, asManager('boss@example.com')),
    await mia.patch(`/staff/${role.id}`, { role: 'manager' }),
    await mia.delete(`/staff/${hers.id}`),
    await mia.put(`/events/${event.id}`, { status: 'cancelled' }),
  ];
  refused.forEach(answer => assertRefused(answer, 403, 'forbidden'));

  await organizer.patch(`/staff/${role.id}`, { role: 'manager' });
  await organizer.patch(`/staff/${hers.id}`, { role: 'staff' });
  assert.equal((await staff.get(route)).status, 200);
  assertRefused(await mia.get(route), 403, 'forbidden');
});

async function allPages(who, path, list) {
  const rows = [];
  let cursor = '';
  while (cursor !== null) {
    const { body } = await who.get(`${path}?limit=2&cursor=${cursor}`);
    rows.push(...body[list]);
    cursor = body.cursor;
  }
  return rows;
}

test('the staff list pages, and leaves out the removed', async () => {
  const door = await seedDoor(server);
  const { organizer, event } = door;
  const { body: gone } = await invite(door, 'x@example.com');
  await organizer.delete(`/staff/${gone.id}`);
  await invite(door, 'z@example.com');
  await invite(door, 'y@example.com');
  const staff = await allPages(organizer, `/events/${event.id}/staff`, 'staff');
  assert.deepEqual(
    staff.map(it => `${it.displayName ?? it.email} ${it.status}`),
    ['Sam active', 'y@example.com invited', 'z@example.com invited'],
  );
});

test('my doors come running first, then soonest, then drafts, then those just over', async () => {
  const [me, other] = [await server.newUser(), await server.newUser()];
  const add = async (owner, title, from, status = 'published') => {
    const times = { startAt: inHours(from), endAt: inHours(from + 4) };
    const event = await seedEvent(server, owner.user.id, {
      title,
      status,
      ...times,
    });
    if (owner !== me) await seedStaff(server, event.id, me.user);
  };
  await add(me, 'long over', -24 * 8);
  await add(other, 'just over', -24 * 6);
  await add(me, 'my draft', -2, 'draft');
  await add(other, 'their draft', -3, 'draft');
  await add(me, 'cancelled', 2, 'cancelled');
  await add(other, 'tomorrow', 24);
  await add(me, 'running', -1);
  await seedEvent(server, other.user.id, { title: 'not mine' });
  const events = await allPages(me, '/me/doors', 'events');
  assert.deepEqual(
    events.map(({ title, role }) => `${title}: ${role}`),
    [
      'running: organizer',
      'tomorrow: staff',
      'their draft: staff',
      'my draft: organizer',
      'just over: staff',
      'cancelled: organizer',
    ],
  );
});

test('invitations are rate-limited by account', async t => {
  const limited = await startServer({ RATE_LIMITS: 'on' });
  t.after(limited.close);
  const [door, another] = [await seedDoor(limited), await seedDoor(limited)];
  const email = 'pal@example.com';
  for (let sent = 0; sent < INVITATIONS_PER_HOUR; sent += 1) {
    assert.equal((await invite(door, email)).body.status, 'invited');
  }
  assertRefused(await invite(door, email), 429, 'rate_limited');
  assert.equal((await invite(another, email)).status, 201);
});
