// One event with something of every kind, and the people who stand around it.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { hashTicketCode } from '../../rules/ticketCode.js';
import { action } from './door.js';
import { seedEvent, seedStaff } from './seed.js';
import { apiClient } from './server.js';
import { orderOf } from './tickets.js';

/**
 * `rival` organizes another event. `volunteer` joined by QR and was accepted,
 * and `waiting` has not been yet.
 */
export const CALLERS = [
  'nobody',
  'stranger',
  'attendee',
  'waiting',
  'volunteer',
  'staff',
  'rival',
  'manager',
  'owner',
];

async function post(person, route, body) {
  const answer = await person.post(route, body);
  assert.ok(answer.status < 300, `${route}: ${answer.body.message}`);
  return answer.body;
}

async function gather(server) {
  const people = { nobody: {} };
  for (const name of [
    'stranger',
    'attendee',
    'staff',
    'rival',
    'manager',
    'owner',
    'friend',
  ]) {
    const isOrganizer = name === 'rival' || name === 'owner';
    people[name] = await server.newUser({ isOrganizer });
  }
  return people;
}

/**
 * The attendee holds a ticket and is in the group, and is the one to whom an
 * offer and a staff invitation are made out. `params` has each path parameter
 * under the segment before it, and `secrets` says who may read which text.
 */
export async function stage(server) {
  const people = await gather(server);
  const { attendee, friend, owner, rival, staff } = people;
  const { email } = attendee.user;
  const event = await seedEvent(server, owner.user.id);
  // Enough for each caller who may hand one out.
  await server.db
    .updateTable('promoItems')
    .set({ perTicket: 10 })
    .where('id', '=', event.drink.id)
    .execute();
  const draft = await seedEvent(server, owner.user.id, {
    status: 'draft',
    title: 'Unannounced',
  });
  await seedEvent(server, rival.user.id);
  await seedStaff(server, event.id, staff.user);
  const route = `/events/${event.id}`;
  const managing = await seedStaff(server, event.id, people.manager.user);
  await owner.patch(`/staff/${managing.id}`, { role: 'manager' });
  const joinCode = await post(owner, `${route}/join-codes`, {});
  for (const name of ['waiting', 'volunteer']) {
    const asked = { code: joinCode.code, name };
    const joined = await post(server.stranger, '/auth/join', asked);
    people[name] = { ...joined, ...apiClient(server.url, joined.token) };
  }
  await post(owner, `/staff/${people.volunteer.staffRole.id}/approve`);

  const buy = async (buyer, guest) =>
    (await post(buyer, '/registrations', orderOf(event.vip, [guest])))
      .tickets[0];
  const answers = { [event.diet.id]: 'No shellfish' };
  const ticket = await buy(attendee, { email, answers });
  const spare = await buy(friend, {});
  const offer = await post(friend, `/tickets/${spare.id}/transfer`, {
    toEmail: email,
  });
  const invitation = await post(owner, `${route}/staff`, { email });
  const sender = { eventId: event.id, deviceId: randomUUID() };
  const flagged = action('checkin', { codeHash: '0'.repeat(32) });
  await post(staff, '/checkins', { ...sender, actions: [flagged] });
  const { notifications } = (await attendee.get('/me/notifications')).body;
  const codeHash = hashTicketCode(ticket.code);
  for (const member of [attendee, staff, people.manager])
    await post(member, `${route}/group`);

  return {
    people,
    event,
    draft,
    ticket: { ...ticket, codeHash },
    sender,
    joinCode,
    params: {
      join: joinCode.code,
      'join-codes': joinCode.id,
      events: event.id,
      tickets: ticket.id,
      transfers: offer.id,
      staff: invitation.id,
      notifications: notifications[0].id,
      codes: codeHash,
      devices: sender.deviceId,
      flags: flagged.id,
      groups: event.id,
      members: attendee.user.id,
    },
    secrets: {
      [ticket.code]: ['attendee'],
      [spare.code]: [],
      [answers[event.diet.id]]: ['attendee', 'manager', 'owner'],
      [email]: ['attendee', 'volunteer', 'staff', 'manager', 'owner'],
      [joinCode.code]: ['manager', 'owner'],
      [draft.title]: ['owner'],
    },
  };
}
