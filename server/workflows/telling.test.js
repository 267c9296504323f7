// Every change, against everyone who must and must not be told of it.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { hashTicketCode } from '../../rules/ticketCode.js';
import { action } from '../testing/door.js';
import { newAddress, settle, startMailingServer } from '../testing/mail.js';
import { inHours, seedEvent, seedStaff, seedTickets } from '../testing/seed.js';
import { orderOf } from '../testing/tickets.js';

const server = await startMailingServer();
after(server.close);

const WITH_ACCOUNTS = [
  ...['organizer', 'manager', 'staff', 'invited', 'removed'],
  // `buyer` ordered unpaid tickets for `friend` and for `guest`.
  ...['buyer', 'friend'],
  // `seller` transferred a paid ticket to `heir`, and `leaver` cancelled one.
  ...['seller', 'heir', 'leaver'],
  // `arrived` has a paid VIP ticket and is in. `outsider` goes elsewhere.
  ...['arrived', 'outsider'],
];
// The organizer put `listed` on the guest list, with one who has no address.
const WITHOUT_ACCOUNTS = ['guest', 'listed', 'stranger'];

async function ok(answering) {
  const { status, body } = await answering;
  assert.ok(status < 300, body.message);
  return body;
}

async function stage() {
  const { services } = server;
  const scene = { address: {} };
  for (const name of [...WITH_ACCOUNTS, ...WITHOUT_ACCOUNTS]) {
    const email = newAddress(`${name}-`);
    scene.address[name] = email;
    if (WITH_ACCOUNTS.includes(name)) {
      scene[name] = await server.newUser({ email, displayName: name });
    }
  }
  const { address, organizer, heir } = scene;
  const event = await seedEvent(server, organizer.user.id);
  const route = `/events/${event.id}`;
  const role = name => seedStaff(server, event.id, scene[name].user);
  await role('staff');
  await ok(
    organizer.patch(`/staff/${(await role('manager')).id}`, {
      role: 'manager',
    }),
  );
  await ok(organizer.delete(`/staff/${(await role('removed')).id}`));
  await ok(organizer.post(`${route}/staff`, { email: address.invited }));

  const ticket = {};
  const people = names => names.map(name => ({ name, email: address[name] }));
  const order = orderOf(event.plain, people(['friend', 'guest']));
  [ticket.friend, ticket.guest] = (
    await ok(scene.buyer.post('/registrations', order))
  ).tickets;
  for (const name of ['seller', 'leaver', 'arrived']) {
    const level = name === 'arrived' ? event.vip : event.plain;
    const buyerId = scene[name].user.id;
    [ticket[name]] = await seedTickets(services, level, people([name]), {
      buyerId,
    });
  }
  const listed = [...people(['listed']), { name: 'Walk-up', email: '' }];
  [ticket.listed] = await seedTickets(services, event.plain, listed);
  const elsewhere = await seedEvent(server, scene.removed.user.id);
  await seedTickets(services, elsewhere.plain, people(['outsider']));

  const offer = (from, of, to) =>
    ok(
      scene[from].post(`/tickets/${ticket[of].id}/transfer`, {
        toEmail: address[to],
      }),
    );
  const sold = await offer('seller', 'seller', 'heir');
  await ok(heir.post(`/transfers/${sold.id}/accept`, {}));
  await ok(scene.leaver.post(`/tickets/${ticket.leaver.id}/cancel`));
  const codeHash = hashTicketCode(ticket.arrived.code);
  const actions = [action('checkin', { codeHash })];
  await ok(
    scene.staff.post('/checkins', {
      eventId: event.id,
      deviceId: randomUUID(),
      actions,
    }),
  );

  return {
    ...scene,
    ...{ event, route, ticket, offer },
    edit: (changes, by = 'organizer') => ok(scene[by].put(route, changes)),
    broadcast: (fields, by = 'organizer') =>
      ok(
        scene[by].post(`${route}/broadcasts`, {
          id: randomUUID(),
          title: 'Gate B',
          body: 'Use gate B.',
          ...fields,
        }),
      ),
    onTicket: (by, verb, of) =>
      ok(scene[by].post(`/tickets/${ticket[of].id}/${verb}`)),
  };
}

/** What each person has been told so far, in the app and by mail. */
async function toldSoFar(scene) {
  await settle(server);
  const told = {};
  for (const [name, email] of Object.entries(scene.address)) {
    const list = await scene[name]?.get('/me/notifications');
    told[name] = {
      notified: (list?.body.notifications ?? []).map(it => ({
        id: it.id,
        text: `${it.title}\n${it.body}`,
      })),
      mailed: server.smtp
        .sentTo(email)
        .map(it => ({ id: it.messageId, text: `${it.subject}\n${it.text}` })),
    };
  }
  return told;
}

const HOLDERS = ['buyer', 'friend', 'guest', 'heir', 'arrived', 'listed'];
const but = (names, ...left) => names.filter(name => !left.includes(name));
const CONCERNED = [...HOLDERS, 'manager', 'staff'];
const offerTo = (from, of, to) => async scene => {
  scene.transfer = `/transfers/${(await scene.offer(from, of, to)).id}`;
};

// Each in `told` gets one mail and, with an account, one notification that
// `says` so. `onlyNotified` and `onlyMailed` get just that; all others nothing.
// `count` is the query by which the organizer learns the number beforehand.
const CHANGES = [
  {
    what: 'the start moves',
    act: ({ edit }) =>
      edit({
        startAt: '2099-07-01T18:00:00.000Z',
        endAt: '2099-07-03T10:00:00.000Z',
      }),
    told: CONCERNED,
    says: /new time\nNow: Wednesday, July 1, 2099 at 8:00\sPM – Friday, July 3, 2099 at 12:00\sPM \(Europe\/Madrid\)\nBefore: \w+day/,
    count: 'about=change',
  },
  {
    what: 'the end moves',
    act: ({ edit }) => edit({ endAt: inHours(60) }),
    told: CONCERNED,
    says: /new time/,
  },
  {
    what: 'a manager changes the venue',
    act: ({ edit }) => edit({ venueName: 'Pier 9' }, 'manager'),
    told: [...HOLDERS, 'organizer', 'staff'],
    says: /new venue\nNow: Pier 9, .*Barcelona\nBefore: Pier 4/,
  },
  {
    what: 'anything else is edited',
    act: ({ edit }) => edit({ title: 'Harbour Nights', description: 'New' }),
    told: [],
  },
  {
    what: 'the event is cancelled',
    act: ({ edit }) => edit({ status: 'cancelled' }),
    told: [...CONCERNED, 'seller'],
    says: /Harbour Lights is cancelled/,
    count: 'about=cancellation',
  },
  {
    what: 'the organizer cancels a ticket',
    act: ({ onTicket }) => onTicket('organizer', 'cancel', 'friend'),
    told: ['friend', 'buyer'],
    says: /(?=[^]*by the organizer)[^]*\bfriend\b/,
  },
  {
    what: "a buyer cancels a guest's ticket",
    act: ({ onTicket }) => onTicket('buyer', 'cancel', 'guest'),
    told: ['guest'],
    says: /(?=[^]*by its buyer)[^]*\bguest\b/,
  },
  {
    what: 'a holder cancels a ticket that another bought',
    act: ({ onTicket }) => onTicket('friend', 'cancel', 'friend'),
    told: ['buyer'],
    says: /(?=[^]*by its holder)[^]*\bfriend\b/,
  },
  {
    what: 'a transferred ticket is cancelled',
    act: ({ onTicket }) => onTicket('manager', 'cancel', 'seller'),
    told: ['heir'],
    says: /\bheir\b/,
  },
  {
    what: 'a ticket is offered to an account',
    act: offerTo('buyer', 'friend', 'outsider'),
    told: ['outsider'],
    says: /buyer offers you a ticket/,
  },
  {
    what: 'a ticket is offered to a stranger',
    act: offerTo('friend', 'friend', 'stranger'),
    told: ['stranger'],
    says: /friend offers you a ticket[^]*\/app\/transfers\//,
  },
  {
    what: "a buyer's offer of another's ticket is accepted",
    first: offerTo('buyer', 'friend', 'outsider'),
    act: scene => ok(scene.outsider.post(`${scene.transfer}/accept`, {})),
    told: ['buyer', 'friend'],
    says: /Ticket transferred[^]*ticket of friend/,
    onlyMailed: ['outsider'],
  },
  {
    what: "a holder's offer is accepted",
    first: offerTo('friend', 'friend', 'outsider'),
    act: scene => ok(scene.outsider.post(`${scene.transfer}/accept`, {})),
    told: ['buyer', 'friend'],
    says: /Ticket transferred[^]*\bfriend\b/,
    onlyMailed: ['outsider'],
  },
  {
    what: 'an offer is declined',
    first: offerTo('friend', 'friend', 'outsider'),
    act: scene => ok(scene.outsider.post(`${scene.transfer}/cancel`)),
    told: [],
    onlyNotified: ['friend'],
  },
  {
    what: 'an offer is taken back',
    first: offerTo('friend', 'friend', 'outsider'),
    act: scene => ok(scene.friend.post(`${scene.transfer}/cancel`)),
    told: [],
  },
  {
    what: 'a ticket gets a new code',
    act: ({ onTicket }) => onTicket('organizer', 'new-code', 'friend'),
    told: ['friend'],
    says: /new QR code/,
    onlyNotified: ['buyer'],
  },
  {
    what: "a mailed ticket's address is changed",
    act: ({ organizer, ticket, address }) =>
      ok(
        organizer.patch(`/tickets/${ticket.guest.id}`, {
          holderEmail: address.stranger,
        }),
      ),
    told: ['guest'],
    says: /no longer at this address/,
    onlyMailed: ['stranger'],
    onlyNotified: ['buyer'],
  },
  {
    what: 'a ticket is sent again',
    act: ({ onTicket }) => onTicket('manager', 'resend', 'listed'),
    told: ['listed'],
    says: /Your ticket for Harbour Lights/,
  },
  {
    what: 'an account is invited',
    act: ({ organizer, route, address }) =>
      ok(organizer.post(`${route}/staff`, { email: address.outsider })),
    told: ['outsider'],
    says: /organizer invites you/,
  },
  {
    what: 'a manager invites a stranger',
    act: ({ manager, route, address }) =>
      ok(manager.post(`${route}/staff`, { email: address.stranger })),
    told: ['stranger'],
    says: /manager invites you[^]*\?invitation=/,
  },
  {
    what: 'a broadcast goes to everyone',
    act: ({ broadcast }) => broadcast(),
    told: HOLDERS,
    says: /^Gate B\nUse gate B\./,
    count: '',
  },
  {
    what: "a manager's broadcast goes to a level",
    act: ({ broadcast, event }) =>
      broadcast({ levelId: event.vip.id }, 'manager'),
    told: ['arrived'],
    says: /Gate B/,
  },
  {
    what: 'a broadcast goes to the unpaid',
    act: ({ broadcast }) => broadcast({ audience: 'unpaid' }),
    told: ['buyer', 'friend', 'guest'],
    says: /Gate B/,
    count: 'audience=unpaid',
    unreachable: 0,
  },
  {
    what: 'a broadcast goes to those who have not arrived',
    act: ({ broadcast }) => broadcast({ audience: 'not_arrived' }),
    told: but(HOLDERS, 'arrived'),
    says: /Gate B/,
    count: 'audience=not_arrived',
  },
  {
    what: 'a broadcast follows a cancellation',
    first: ({ edit }) => edit({ status: 'cancelled' }),
    act: ({ broadcast }) => broadcast(),
    told: [...HOLDERS, 'seller'],
    says: /Gate B/,
    count: '',
  },
  {
    what: 'a manager posts news',
    act: ({ manager, route }) =>
      ok(manager.post(`${route}/news`, { body: 'Doors at six' })),
    told: HOLDERS,
    says: /^News from Harbour Lights\nDoors at six/,
  },
  {
    what: 'the start is a day away',
    act: ({ event }) =>
      server.db
        .updateTable('events')
        .set({ startAt: inHours(23) })
        .where('id', '=', event.id)
        .execute(),
    told: HOLDERS,
    says: /starts soon[^]*\(Europe\/Madrid\)/,
  },
];

for (const change of CHANGES) {
  const { what, first, act, told, says, count, unreachable = 1 } = change;
  const { onlyNotified = [], onlyMailed = [] } = change;
  test(`who is told when ${what}`, async () => {
    const scene = await stage();
    await first?.(scene);
    const before = await toldSoFar(scene);
    const hasAccount = name => WITH_ACCOUNTS.includes(name);
    if (count !== undefined) {
      assert.deepEqual(
        await ok(scene.organizer.get(`${scene.route}/audience?${count}`)),
        {
          people: told.length,
          mailed: told.length,
          notified: told.filter(hasAccount).length,
          waiting: 0,
          unreachable,
        },
      );
    }

    await act(scene);
    const now = await toldSoFar(scene);
    const expected = {
      notified: [...told.filter(hasAccount), ...onlyNotified],
      mailed: [...told, ...onlyMailed],
    };
    for (const [way, names] of Object.entries(expected)) {
      const news = Object.keys(now).flatMap(name =>
        now[name][way]
          .filter(({ id }) => !before[name][way].some(old => old.id === id))
          .map(({ text }) => ({ name, text })),
      );
      assert.deepEqual(
        { [way]: news.map(it => it.name).sort() },
        { [way]: names.sort() },
      );
      news
        .filter(it => told.includes(it.name))
        .forEach(it => assert.match(it.text, says));
    }
  });
}
