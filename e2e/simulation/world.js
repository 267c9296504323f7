import { createPhone } from './phone.js';
import { seededRandom, startVirtualTime } from './time.js';
import { openVenue } from './venue.js';

const GUESTS = [
  'Ada Müller',
  'Søren Kay',
  'Liam O’Brien',
  'Ann Lee',
  'Anna Leeds',
  '李明',
];

/** A server and any number of phones, on virtual time. One at a time. */
export async function openWorld({
  seed = 1,
  guests = GUESTS,
  only,
  isFestival,
} = {}) {
  const time = startVirtualTime();
  const venue = await openVenue({ guests, only, isFestival });
  const world = {
    time,
    venue,
    random: seededRandom(seed),
    phones: [],
    /** What the engines logged as programming errors. Any fails the world. */
    bugs: [],
    addPhone(settings) {
      const phone = createPhone(world, { user: venue.people.sam, ...settings });
      world.phones.push(phone);
      return phone;
    },
    async close() {
      world.phones.flatMap(phone => phone.tabs).forEach(tab => tab.kill());
      await venue.close();
      time.stop();
      if (world.bugs.length > 0) throw world.bugs[0];
    },
  };
  return world;
}
