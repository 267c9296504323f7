// The set-ups that histories play on, as an organizer's edit would send them.
import { randomUUID } from 'node:crypto';
import { pick } from './staff.js';
import { START } from './time.js';

const after = seconds => new Date(START + seconds * 1000).toJSON();

// Histories start on a Friday evening in Madrid, whose clocks go back on Sunday.
// These are the days' starts, and the hour at which Sunday would start without that.
export const TURNS_OF_DAY = [
  '2030-10-26T02:00Z',
  '2030-10-27T02:00Z',
  '2030-10-27T03:00Z',
  '2030-10-28T03:00Z',
].map(Date.parse);

const station = (id, name, entry, rest) => ({
  ...{ id, name, entry, levelIds: null, promoItemIds: [] },
  ...{ opensAt: null, closesAt: null, ...rest },
});

/** What `seedEvent` makes: one entrance, as in 0.1.0. */
export function plainSetup(event) {
  const item = ({ id, name, perTicket }) => ({
    id,
    name,
    perTicket,
    perDay: null,
    variants: [],
  });
  const level = ({ id, name, quantity, priceText, free, promoItemIds }) => ({
    id,
    name,
    quantity,
    priceText,
    free,
    promoItemIds,
    atDoor: false,
  });
  return {
    timezone: event.timezone,
    dayStartsAt: '04:00',
    staffTakePayment: false,
    stations: [station(event.id, 'Main', 'once', { promoItemIds: null })],
    levels: [event.plain, event.vip].map(level),
    promoItems: [event.shirt, event.drink].map(item),
  };
}

/** A station of each kind, sizes, a daily limit, and two places for walk-ups. */
export function festivalSetup(event) {
  const setup = plainSetup(event);
  const [shirt, drink] = setup.promoItems;
  shirt.questionId = event.size.id;
  shirt.variants = event.size.options.map(name => ({
    id: randomUUID(),
    name,
    stock: 2,
  }));
  drink.perDay = 2;
  Object.assign(setup.levels[0], { atDoor: true, quantity: 4 });
  setup.staffTakePayment = true;
  setup.stations.push(
    station(randomUUID(), 'Hall', 'daily', { levelIds: [event.vip.id] }),
    station(randomUUID(), 'Garden', 'in_out', {
      opensAt: after(4),
      promoItemIds: [drink.id],
    }),
    station(randomUUID(), 'Table', 'none', { promoItemIds: null }),
  );
  return setup;
}

const change = (row, fields) => Object.assign(row, fields);

/** Each changes a copy of the set-up. The server may refuse the result. */
export const EDITS = [
  (setup, n) => change(pick(setup.promoItems, n), { perTicket: 2 + (n % 3) }),
  (setup, n) => change(setup.promoItems[1], { perDay: pick([null, 1, 2], n) }),
  (setup, n) =>
    change(pick(setup.stations, n), {
      entry: pick(['once', 'daily', 'in_out'], n),
    }),
  (setup, n) =>
    change(setup.stations[0], { entry: pick(['daily', 'in_out'], n) }),
  (setup, n) =>
    change(pick(setup.stations, n), {
      levelIds: pick([null, ...setup.levels.map(({ id }) => [id])], n),
    }),
  (setup, n) =>
    change(pick(setup.stations, n), {
      closesAt: pick([null, after(12), new Date(TURNS_OF_DAY[0]).toJSON()], n),
    }),
  (setup, n) => setup.stations.splice(1 + (n % 3), 1),
  (setup, n) => change(setup, { dayStartsAt: pick(['03:00', '04:00'], n) }),
  (setup, n) =>
    change(setup, { timezone: pick(['Europe/London', 'Europe/Madrid'], n) }),
  (setup, n) => change(setup, { staffTakePayment: n % 2 === 0 }),
  (setup, n) => change(pick(setup.levels, n), { atDoor: n % 3 > 0 }),
  (setup, n) =>
    change(pick(setup.levels, n), {
      promoItemIds: setup.promoItems.slice(n % 3).map(({ id }) => id),
    }),
  (setup, n) => setup.promoItems[0].variants.splice(n % 3, 1),
];
