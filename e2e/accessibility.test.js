// SCREENSHOTS=<folder> also saves a picture of each stop, and adds a laptop.
import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { startServer } from '../server/testing/server.js';
import { prepareAudit } from './support/audit.js';
import { attachCamera } from './support/camera.js';
import {
  AREA,
  GUEST,
  ME,
  NEWS,
  TITLE,
  seedFestival,
} from './support/festival.js';
import { PATHS, guide } from './support/guide.js';
import { launchBrowser, newPhone, overPlainHttp } from './support/phone.js';

const { SCREENSHOTS } = process.env;
const LOOKS = {
  'light-en-360': { viewport: { width: 360, height: 740 }, locale: 'en' },
  'dark-es-430': {
    viewport: { width: 430, height: 932 },
    locale: 'es',
    colorScheme: 'dark',
  },
  ...(SCREENSHOTS && {
    laptop: {
      viewport: { width: 1280, height: 800 },
      locale: 'en',
      isMobile: false,
    },
  }),
};
const [REFUSED, UNANSWERED] = ['Who has a tent?', 'See you at the gate.'];

const server = await startServer();
const browser = await launchBrowser(['--disable-gpu']);
after(() => Promise.all([browser.close(), server.close()]));
const world = await seedFestival(server);
const { mine, theirs, withStations, ticket } = world;
const { body: joinCode } = await world.me.post(
  `/events/${mine.id}/join-codes`,
  {},
);
await server.stranger.post('/auth/join', { code: joinCode.code, name: GUEST });

/** For each route: the ids in its path, and its stops. */
const TOUR = {
  SignIn: [null, at => at.stop('account:address.title')],
  Name: [null, at => at.stop('account:name.title')],
  Feed: [null, at => at.stop(TITLE)],
  Discover: [
    null,
    async at => {
      await at.stop(TITLE);
      await at.tap('discover:search.map', 'radio');
      await at.control('discover:map.zoomIn').waitFor();
      await at.stop('discover:search.map', 'map');
      await at.tap('discover:search.nearMe');
      await at.fill('discover:city.label', 'Valencia');
      await at.stop('Valencia', 'city');
      await at.tap('common:close');
    },
  ],
  MyTickets: [null, at => at.stop(ME)],
  Messages: [null, at => at.stop(TITLE)],
  Profile: [null, at => at.stop('account:profile.organizer')],
  Favorites: [null, at => at.stop(TITLE)],
  Event: [theirs.id, at => at.stop(NEWS)],
  Ticket: [ticket.id, at => at.stop(ME)],
  TicketAnswers: [ticket.id, at => at.stop('tickets:answers.title')],
  Transfer: [ticket.id, at => at.stop('tickets:transfer.how')],
  TransferOffer: [world.offer.id, at => at.stop('tickets:offer.accept')],
  Notifications: [null, at => at.stop(NEWS)],
  MyEvents: [null, at => at.stop(TITLE)],
  ManageEvent: [mine.id, at => at.stop('organizer:hub.Staff.detail')],
  EventEditor: [mine.id, at => at.stop('T-shirt')],
  Attendees: [
    mine.id,
    async at => {
      await at.page.getByRole('button', { name: /^Ada Okafor/ }).click();
      await at.stop('guests:attendees.registeredAt');
      await at.tap('guests:filters.title');
      await at.stop('guests:filters.show', 'filters');
      await at.tap('common:close');
    },
  ],
  AddGuests: [mine.id, at => at.stop('guests:add.companions')],
  EditGuest: [[mine.id, world.valid.id], at => at.stop('guests:add.name')],
  ImportGuests: [mine.id, at => at.stop('guests:import.paste')],
  MatchPayments: [mine.id, at => at.stop('guests:match.statement')],
  Staff: [
    mine.id,
    async at => {
      await at.stop('staff:qr.share');
      await at.tap('staff:inviteByMail');
      await at.stop('staff:addresses', 'invite');
      await at.tap('common:close');
    },
  ],
  Join: [joinCode.code, at => at.stop('staff:join.lead')],
  Broadcast: [mine.id, at => at.stop('broadcast:broadcast.audiences.all')],
  PostNews: [mine.id, at => at.stop('broadcast:news.post')],
  Doors: [null, at => at.stop(TITLE)],
  CheckIn: [
    mine.id,
    async at => {
      await at.stop('door:search.open');
      for (const [headline, { code }] of [
        ['valid', world.valid],
        ['checked_in', world.inside],
        ['other_event', ticket],
      ]) {
        await at.page.keyboard.type(`${code}\n`);
        await at.stop(`door:headlines.${headline}`, headline);
        await at.tap('door:buttons.next');
      }
      await at.tap('door:search.open');
      await at.fill('door:search.label', 'example');
      await at.stop(GUEST, 'search');

      await at.go(withStations.id);
      await at.stop('door:stations.pick', 'stations');
      await at.page.getByRole('button', { name: AREA }).click();
      await at.stop('door:search.open', 'area');
      await at.tap('door:search.open');
      await at.fill('door:search.label', 'Nobody Here');
      await at.tap('door:walkUp.open');
      await at.stop('door:walkUp.email', 'walk-up');
    },
  ],
  DoorOverview: [
    mine.id,
    async at => {
      await at.stop('overview:arrivals.title');
      await at.tap('overview:tabs.flags', 'radio');
      await at.stop('overview:flags.markHandled', 'flags');
      await at.tap('overview:tabs.phones', 'radio');
      await at.stop('overview:phones.complete', 'phones');
    },
  ],
  Conversation: [
    theirs.id,
    async at => {
      for (const body of [REFUSED, UNANSWERED]) {
        await at.fill('chat:composer.label', body);
        await at.tap('chat:composer.send');
      }
      await at.stop(UNANSWERED);
      await at.go(world.thread.id);
      await at.stop('chat:conversation.emptyTitle', 'empty');
    },
  ],
  Registration: [
    theirs.id,
    async at => {
      await at.page.getByRole('radio', { name: /Backstage/ }).click();
      await at.stop('tickets:register.steps.level');
      await at.tap('tickets:register.continue');
      await at.stop('tickets:register.steps.attendees', 'attendees');
      await at.tap('tickets:register.continue');
      await at.stop('tickets:register.steps.summary', 'summary');
    },
  ],
};

/** Stands between the app and its socket, to refuse one message and lose one. */
const spoilChat = page =>
  page.routeWebSocket(/\/ws/, app => {
    const real = app.connectToServer();
    app.onMessage(text => {
      const { id, body } = JSON.parse(text);
      const refusal = { type: 'error', id, error: 'not_member' };
      if (body === REFUSED) app.send(JSON.stringify(refusal));
      else if (body !== UNANSWERED) real.send(text);
    });
  });

test('the tour takes in every route', () => {
  assert.deepEqual(Object.keys(TOUR).sort(), Object.keys(PATHS).sort());
});

describe('every screen is accessible', { concurrency: true }, () => {
  for (const [look, options] of Object.entries(LOOKS)) {
    test(look, async t => {
      const faults = [];
      const guideTo = (page, route) =>
        guide(page, route, {
          faults,
          locale: options.locale,
          folder: SCREENSHOTS && `${SCREENSHOTS}/${look}`,
          whole: route !== 'CheckIn' && look !== 'laptop',
        });
      async function open(as, url = server.url) {
        const page = await newPhone(t, browser, {
          as,
          serviceWorkers: 'block',
          ...options,
        });
        page.setDefaultTimeout(60_000);
        await attachCamera(page.context());
        await Promise.all([prepareAudit(page), spoilChat(page)]);
        await page.goto(`${url}/app/`);
        return page;
      }
      const { SignIn, Name, ...signedIn } = TOUR;
      const nameless = await server.newUser({ displayName: '' });
      await SignIn[1](guideTo(await open(), 'SignIn'));
      await Name[1](guideTo(await open(nameless), 'Name'));

      const page = await open(world.me);
      await page.getByRole('tablist').waitFor();
      for (const [route, [id, stops]] of Object.entries(signedIn)) {
        const at = guideTo(page, route);
        await at.go(id);
        await stops(at);
      }

      const plain = await open(world.me, overPlainHttp(server.url));
      const door = guideTo(plain, 'CheckIn');
      await plain.getByRole('tablist').waitFor();
      await door.go(mine.id);
      await door.stop('door:camera.insecure', 'no-https');

      assert.deepEqual(faults, []);
    });
  }
});
