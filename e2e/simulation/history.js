import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { WEATHER } from './network.js';
import * as promises from './promises.js';
import { EDITS, TURNS_OF_DAY } from './setups.js';
import { WISHES, createStaff, pick } from './staff.js';
import { START } from './time.js';
import { DOOR_ROUTES } from './venue.js';
import { openWorld } from './world.js';

const HOUR_MS = 3_600_000;
// Longer than a request can be late, or wait for its timeout.
const QUIET_MS = 45_000;
const ALL_WISHES = [
  'checkIn',
  'checkIn',
  'checkIn',
  'checkIn',
  ...Object.keys(WISHES),
];
const UNDOABLE = ['checkin', 'handout', 'pay', 'register'];

const atDoor = act => step => {
  if (step.tab?.door?.status().ready) act(step);
};
const addCode = (staff, ticket) => ticket?.code && staff.codes.push(ticket);

// Each kind of step: its weight, and what it does.
const CALM = {
  scan: [
    34,
    // Letting in again overrules the list, and so may rightly raise a flag.
    atDoor(({ staff, tab, a, b, isCalm }) =>
      staff.scan(
        tab,
        a,
        pick(isCalm ? ALL_WISHES.slice(0, -1) : ALL_WISHES, b),
      ),
    ),
  ],
  // So may undoing an exit, on the entry that followed it.
  undo: [
    8,
    atDoor(({ staff, tab, a, isCalm }) =>
      staff.undo(tab, a, isCalm ? UNDOABLE : [...UNDOABLE, 'exit']),
    ),
  ],
  addWalkUp: [
    3,
    atDoor(({ staff, tab, a, b }) => staff.addWalkUp(tab, a, b % 2 === 0)),
  ],
  pickStation: [
    2,
    atDoor(({ tab: { door }, a }) =>
      door.setStation(pick(door.status().stations, a)?.id),
    ),
  ],
  turnAround: [
    4,
    atDoor(({ tab: { door } }) =>
      door.setDirection(door.status().direction === 'in' ? 'out' : 'in'),
    ),
  ],
  markPayment: [
    1,
    ({ venue, a, b }) => venue.markPayment(pick(venue.tickets, a), b % 2 === 0),
  ],
  // To just before a day turns, so that the next steps fall on both sides.
  sleep: [
    3,
    async ({ time, a, b }) => {
      await time.pass(promises.LONGEST_ACT_MS);
      const [next] = TURNS_OF_DAY.filter(
        turn => turn > time.now() + 10_000,
      ).slice(a % 3 === 0 ? 1 : 0);
      if (next) time.leapTo(next - b * 20);
    },
  ],
  sell: [
    1,
    async ({ staff, venue }) => addCode(staff, await venue.sell(randomUUID())),
  ],
  cancel: [1, ({ venue, a }) => venue.cancel(pick(venue.tickets, a))],
  transfer: [
    2,
    async ({ staff, venue, a }) =>
      addCode(staff, await venue.transfer(pick(venue.tickets, a))),
  ],
};
const FAULTS = {
  weather: [
    4,
    ({ phone, a }) =>
      Object.assign(phone, { weather: pick(Object.keys(WEATHER), a) }),
  ],
  crash: [3, ({ phone }) => phone.restart()],
  settle: [1, atDoor(({ staff, tab, a }) => staff.settle(tab, a))],
  setClock: [
    1,
    ({ phone, a }) => Object.assign(phone, { skew: ((a % 13) - 6) * HOUR_MS }),
  ],
  fillStore: [
    1,
    ({ phone, a }) => Object.assign(phone, { isFull: a % 3 === 0 }),
  ],
  failReads: [
    1,
    ({ phone, time, a, b }) => {
      const prefix = pick(
        ['lists/', 'blocks/', 'entries/', 'marks/', 'era/', ''],
        a,
      );
      Object.assign(phone, {
        failsToRead: key => key.startsWith(prefix),
      }).restart();
      time.after(b * 50, () => Object.assign(phone, { failsToRead: null }));
    },
  ],
  secondTab: [
    1,
    ({ phone, tab }) => (phone.tabs.length < 2 ? phone.openTab() : tab.kill()),
  ],
  stepAway: [
    1,
    ({ tab, a }) => {
      tab.leave();
      tab.after(a * 50, tab.enter);
    },
  ],
  signOut: [
    1,
    async ({ phone, tab, venue, time, a }) => {
      await time.until(tab.doors?.eraseLists().catch(() => {}));
      phone.restart(pick([venue.people.sam, venue.people.tia], a));
    },
  ],
  restartServer: [
    1,
    async ({ venue, time, a }) => {
      await venue.stop();
      time.after(a * 50, venue.start);
    },
  ],
  backUp: [1, ({ venue }) => venue.backUp()],
  restore: [
    1,
    ({ venue }) =>
      // Removed staff get no mark, so they cannot learn of a restore.
      venue.model().hasHeld || venue.restore(),
  ],
  removeFromStaff: [1, ({ venue, phone }) => venue.removeFromStaff(phone.user)],
  takeBack: [1, ({ venue, phone }) => venue.takeBack(phone.user)],
  adopt: [1, ({ venue, phone }) => venue.adopt(phone.user)],
  edit: [3, ({ venue, a, b }) => venue.edit(setup => pick(EDITS, a)(setup, b))],
};
const STEPS = { ...CALM, ...FAULTS };

const number = fc.noBias(fc.nat(119));
const stepsOf = kinds =>
  fc.array(
    fc.record({
      kind: fc.oneof(
        ...Object.entries(kinds).map(([kind, [weight]]) => ({
          weight,
          arbitrary: fc.constant(kind),
        })),
      ),
      ...{ who: number, a: number, b: number },
      thenMs: fc.constantFrom(0, 5, 20, 150, 400, 1010, 3000),
    }),
    { minLength: 25, maxLength: 80, size: 'max' },
  );
const phoneSettings = weather =>
  fc.record({
    weather,
    skew: fc.integer({ min: -6, max: 6 }).map(hours => hours * HOUR_MS),
    pageSize: fc.constantFrom(2, 2000),
    hasSocket: fc.boolean(),
  });
const historiesOf = (isCalm, kinds, weather) =>
  fc.record({
    isCalm: fc.constant(isCalm),
    seed: fc.noBias(fc.nat()),
    // Every phone starts at this station. With none, the event has only its entrance.
    station: fc.constantFrom(null, 0, 1, 1, 2, 2, 3),
    phones: fc.array(phoneSettings(weather), { minLength: 2, maxLength: 3 }),
    steps: stepsOf(kinds),
  });

export const histories = fc.oneof(
  { weight: 1, arbitrary: historiesOf(true, CALM, fc.constant('good')) },
  {
    weight: 4,
    arbitrary: historiesOf(
      false,
      STEPS,
      fc.constantFrom('good', 'good', 'flaky'),
    ),
  },
);

/** Ends every fault, and lets each user of each phone finish their work. */
async function quieten({ phones, time, venue }, staff, usersOf) {
  const tabs = () => phones.flatMap(phone => phone.tabs);
  async function finishWork() {
    tabs().forEach(tab => tab.enter());
    await time.pass(3000);
    const hasUnsettled = tab => tab.door.status().unsettled.length > 0;
    while (tabs().some(hasUnsettled)) {
      tabs().forEach(tab => staff.settle(tab, time.now()));
      await time.pass(3000);
    }
  }
  await venue.start();
  for (const phone of phones) {
    Object.assign(phone, {
      weather: 'good',
      isFull: false,
      hasSocket: true,
      failsToRead: null,
    });
  }
  for (const user of Object.values(venue.people)) {
    await venue.takeBack(user);
    if (venue.model().hasHeld) await venue.adopt(user);
  }
  await finishWork();
  await time.pass(QUIET_MS / 2);
  for (const phone of phones) {
    for (const user of usersOf.get(phone)) {
      if (usersOf.get(phone).size > 1) {
        phone.restart(user);
        await finishWork();
      }
    }
  }
  await time.pass(QUIET_MS / 2);
}

async function play(world, { isCalm, station, phones: settings, steps }) {
  const { time, venue } = world;
  const { sam, tia, uma } = venue.people;
  const staff = createStaff(world);
  const phones = settings.map((one, at) =>
    world.addPhone({ ...one, user: [sam, tia, uma][at] }),
  );
  const usersOf = new Map(phones.map(phone => [phone, new Set([phone.user])]));
  phones.forEach(phone => phone.openTab());
  await time.pass(1000);
  const { id } = venue.setup.stations[station ?? 0];
  phones.forEach(({ tabs: [tab] }) => tab.door.setStation(id));

  for (const { kind, who, a, b, thenMs } of steps) {
    const phone = pick(phones, who);
    const tab = pick(phone.tabs, Math.floor(who / 6));
    await STEPS[kind][1]({ ...world, staff, isCalm, phone, tab, a, b });
    usersOf.get(phone).add(phone.user);
    await time.pass(thenMs);
  }
  await quieten(world, staff, usersOf);

  const server = await promises.readServer(venue, staff.codes);
  const clocksHeld = steps.every(({ kind }) => kind !== 'setClock');
  // A first answer that a phone slept through cannot tell it the time.
  const isClockKnown = at => clocksHeld && (isCalm || at < START + HOUR_MS);
  promises.checkStaffsView(staff, server.stored, { isClockKnown });
  promises.checkRecord(server, venue.model());
  const wasRestored = steps.some(({ kind }) => kind === 'restore');
  await promises.checkWalkUps(server, venue.model(), { phones, wasRestored });
  if (isCalm) promises.checkCalm(staff.attempts, server.stored);
  for (const { door } of phones.flatMap(phone => phone.tabs)) {
    await promises.checkAgreement(door, server);
  }
  // What a phone stored must say the same after a restart with no network.
  const alone = phones.filter(
    phone =>
      !steps.some(
        ({ kind, who }) => kind === 'secondTab' && pick(phones, who) === phone,
      ),
  );
  const restarted = alone.map(phone =>
    Object.assign(phone, { weather: 'offline' }).restart(),
  );
  await time.pass(1000);
  for (const { door } of restarted) await promises.checkAgreement(door, server);

  const countsBy = field =>
    server.stored.reduce(
      (counts, { [field]: name }) =>
        name ? { ...counts, [name]: (counts[name] ?? 0) + 1 } : counts,
      {},
    );
  return {
    confirmed: staff.attempts.filter(attempt => attempt.confirmed).length,
    ...countsBy('kind'),
    ...countsBy('flag'),
    restores: steps.filter(({ kind }) => kind === 'restore').length,
    crashes: steps.filter(({ kind }) => kind === 'crash').length,
  };
}

/** Plays one history, throws if a promise broke, and counts what happened. */
export async function runHistory(history) {
  const world = await openWorld({
    seed: history.seed,
    only: DOOR_ROUTES,
    isFestival: history.station !== null,
  });
  try {
    return await play(world, history);
  } finally {
    await world.close();
  }
}
