import { createDoor } from './door.js';
import { failure, logIfBug } from './failures.js';
import { createOutbox } from './outbox/outbox.js';
import {
  ALL_HEADS,
  DEVICE_KEY,
  doorKeys,
  listPrefixes,
  outboxesOf,
  recordPrefixes,
} from './stores/keys.js';
import { openStore } from './stores/migrations.js';
import { parse, readAll } from './stores/reading.js';

const DAY_MS = 86_400_000;
const LIST_LIFE_MS = 7 * DAY_MS;
// Delivered actions are kept this long, in case the server is restored.
const DELIVERED_LIFE_MS = 30 * DAY_MS;

async function readDeviceId({ store, newId, log }) {
  const id = newId();
  const claim = async () =>
    (await store.get(DEVICE_KEY)) ??
    store
      .write({
        guard: [DEVICE_KEY, null],
        changes: [[DEVICE_KEY, JSON.stringify(id)]],
      })
      .then(claim);
  // Without one the door still opens, and says that its store has failed.
  return parse(await claim().catch(logIfBug(log))) ?? id;
}

/** What a user has left in the store. It needs no session, and sends nothing. */
export function storedFor(given) {
  const ports = { ...given, store: openStore(given) };
  const { user, store } = ports;
  const eachOutbox = async () =>
    (await readAll(ports, outboxesOf(user.id))).map(({ name }) =>
      doorKeys(user.id, name),
    );
  return {
    async countWaiting() {
      const outboxes = (await eachOutbox()).map(keys =>
        createOutbox(ports, { keys }),
      );
      await Promise.all(outboxes.map(outbox => outbox.load()));
      return outboxes.reduce((sum, outbox) => sum + outbox.countWaiting(), 0);
    },
    /** Leaves nothing of a deleted account. Call it once its doors are closed. */
    async erase() {
      const entries = (await eachOutbox()).map(keys => keys.entries);
      await store.write({
        clear: [
          ...entries,
          ...listPrefixes(user.id),
          ...recordPrefixes(user.id),
        ],
      });
    },
  };
}

/**
 * All of one user's doors on this phone.
 * @param {object} given the ports, which docs/sync.md describes
 */
export async function openDoors(given) {
  const ports = { ...given, store: openStore(given) };
  ports.deviceId = await readDeviceId(ports);
  const { user, store, clock, tabs, log } = ports;
  const doors = new Map();

  function doorAt(eventId) {
    if (!doors.has(eventId)) {
      doors.set(eventId, {
        ...createDoor(ports, eventId),
        eventId,
        screens: 0,
      });
    }
    return doors.get(eventId);
  }

  async function loadedDoors(eventIds) {
    const found = eventIds.map(doorAt);
    await Promise.all(found.map(door => door.loaded));
    return found;
  }
  const withOutboxes = async () =>
    loadedDoors(
      (await readAll(ports, outboxesOf(user.id))).map(({ name }) => name),
    );

  /** Every user's stored lists, and whether each may still be used. */
  async function storedLists() {
    await store.migrate();
    const lists = (await readAll(ports, ALL_HEADS)).map(
      async ({ name, value: head }) => {
        const [userId, eventId] = name.split('/');
        const [door] = await loadedDoors(userId === user.id ? [eventId] : []);
        const age =
          clock.now() + head.clock.offset - Date.parse(head.setup.event.endAt);
        return {
          userId,
          eventId,
          head,
          door,
          isOver: age > LIST_LIFE_MS || door?.isRemoved(),
        };
      },
    );
    return Promise.all(lists);
  }

  function isSpent({ outbox, screens, isUnread }) {
    const isOld = entry =>
      outbox.isStored(entry) &&
      clock.now() - Date.parse(entry.action.at) > DELIVERED_LIFE_MS;
    return (
      screens === 0 &&
      !isUnread() &&
      outbox.all().filter(outbox.isMine).every(isOld)
    );
  }

  async function eraseExpired() {
    for (const { userId, eventId, door, isOver } of await storedLists()) {
      // With no door it is another user's, whose session ended with no sign-out.
      if (isOver && !door)
        await store.write({ clear: listPrefixes(userId, eventId) });
      else if (isOver && door.screens === 0) await door.eraseList();
    }
    for (const { eventId, stop } of (await withOutboxes()).filter(isSpent)) {
      const { entries, hasOutbox, seenFlags } = doorKeys(user.id, eventId);
      stop();
      doors.delete(eventId);
      await store.write({ clear: [entries, hasOutbox, seenFlags] });
    }
  }

  const stopHearing = tabs.listen(news => doorAt(news.eventId).hear(news));

  return {
    /** Loads the event's list and follows it, until `release` is called. */
    open(eventId) {
      const door = doorAt(eventId);
      door.screens += 1;
      if (door.screens === 1) door.open();
      return {
        door: door.api,
        release() {
          door.screens -= 1;
          if (door.screens === 0) door.close();
        },
      };
    },
    /** Erases what has expired, and syncs every door, open or not. */
    async keep() {
      // An outbox is sent even if the lists cannot be read.
      await Promise.all(
        [withOutboxes(), eraseExpired()].map(work => work.catch(logIfBug(log))),
      );
      for (const door of doors.values()) door.sync();
    },
    async storedEvents() {
      return (await storedLists())
        .filter(({ door, isOver }) => door && !isOver)
        .map(({ head }) => ({ ...head.setup.event, role: head.role }));
    },
    async countWaiting() {
      return (await withOutboxes()).reduce(
        (sum, { outbox }) => sum + outbox.countWaiting(),
        0,
      );
    },
    async eraseLists() {
      const outcomes = [...doors.values()].map(door => {
        door.close();
        return door.eraseList();
      });
      if ((await Promise.all(outcomes)).includes('failed'))
        throw failure('store_failed');
      // A migration that is under way would write its list afterwards.
      await store.migrate().catch(logIfBug(log));
      await store.write({ clear: listPrefixes(user.id) });
    },
    /** Stops all sending, as this user's session ends. */
    close() {
      stopHearing();
      doors.forEach(door => door.stop());
    },
  };
}
