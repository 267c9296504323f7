import { openWorld } from './world.js';

/** A world for one test, with short ways to use it. */
export async function openScene(t, settings) {
  const world = await openWorld(settings);
  t.after(world.close);
  const { time, venue } = world;

  /** Waits for a tab's door and its first sync. */
  async function doorOf(tab) {
    await time.pass(2000);
    return tab.door;
  }

  return {
    ...world,
    ...venue.people,
    event: venue.event,
    tickets: venue.tickets,
    ticket: venue.tickets[0],
    pass: time.pass,
    until: time.until,
    stored: venue.storedActions,
    doorOf,
    async openDoor(phoneSettings) {
      const phone = world.addPhone(phoneSettings);
      const tab = phone.openTab();
      return { phone, tab, door: await doorOf(tab) };
    },
    /** Changes a phone's weather, and lets its doors find out. */
    async turn(phone, weather) {
      phone.weather = weather;
      phone.tabs.forEach(tab => tab.doors.keep());
      await time.pass(3000);
    },
    storeOf: async (phone, prefix = '') =>
      phone.store.read(prefix, { limit: 1_000_000 }),
  };
}
