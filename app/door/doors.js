import { createDoor } from './door.js';
import {
  ALL_HEADS,
  DEVICE_KEY,
  doorKeys,
  headsOf,
  outboxesOf,
  prefixesOf,
} from './keys.js';
import { readEach, readValue } from './reading.js';

const DAY_MS = 86_400_000;
const LIST_LIFE_MS = 7 * DAY_MS;
// Delivered actions are kept this long, in case the server is restored.
const DELIVERED_LIFE_MS = 30 * DAY_MS;

async function readDeviceId({ store, newId }) {
  const id = newId();
  try {
    const changes = [[DEVICE_KEY, JSON.stringify(id)]];
    return (
      (await readValue(store, DEVICE_KEY)) ??
      ((await store.write({ guard: [DEVICE_KEY, null], changes }))
        ? id
        : await readValue(store, DEVICE_KEY))
    );
  } catch {
    // The door still opens, and says that its store has failed.
    return id;
  }
}

/**
 * All of one user's doors on this phone.
 * @param {object} given `user`, `store`, `clock` (`now`, `after`), `network`,
 *   `tabs`, `newId` and `random`; docs/sync.md describes each
 */
export async function openDoors(given) {
  const ports = { ...given, deviceId: await readDeviceId(given) };
  const { user, store, clock, tabs } = ports;
  const doors = new Map();

  function doorAt(eventId) {
    if (!doors.has(eventId)) {
      doors.set(eventId, { ...createDoor(ports, eventId), users: 0 });
    }
    return doors.get(eventId);
  }

  async function readAll(prefix) {
    const found = [];
    await readEach(ports, prefix, 100, (value, name) =>
      found.push({ name, value }),
    );
    return found;
  }

  async function withOutboxes() {
    const found = await readAll(outboxesOf(user.id));
    const cores = found.map(({ name }) => doorAt(name).core);
    await Promise.all(cores.map(core => core.loaded));
    return cores;
  }

  const hasExpired = head =>
    clock.now() + head.clock.offset >
    Date.parse(head.event.endAt) + LIST_LIFE_MS;

  function isSpent({ outbox, eventId }) {
    const mine = outbox.all().filter(outbox.isMine);
    const isOld = ({ action }) =>
      clock.now() - Date.parse(action.at) > DELIVERED_LIFE_MS;
    return (
      doorAt(eventId).users === 0 &&
      mine.every(entry => outbox.isStored(entry) && isOld(entry))
    );
  }

  async function eraseExpired() {
    for (const { name, value } of await readAll(ALL_HEADS)) {
      const [userId, eventId] = name.split('/');
      if (userId === user.id) {
        const { core, users } = doorAt(eventId);
        if (hasExpired(value) && users === 0) await core.eraseList();
      } else if (hasExpired(value)) {
        // Their session ended with no sign-out, and they never came back.
        const { head, chunks } = doorKeys(userId, eventId);
        await store.write({ clear: [head, chunks] });
      }
    }
    for (const core of (await withOutboxes()).filter(isSpent)) {
      const { entries, hasOutbox, seenFlags } = doorKeys(user.id, core.eventId);
      core.courier.stop();
      doors.delete(core.eventId);
      await store.write({ clear: [entries, hasOutbox, seenFlags] });
    }
  }

  const stopHearing = tabs.listen(async news => {
    const { core } = doorAt(news.eventId);
    await core.loaded;
    core.outbox.hear(news);
    core.onChange();
    core.courier.nudge();
  });

  return {
    /** Loads the event's list and follows it, until `release` is called. */
    open(eventId) {
      const held = doorAt(eventId);
      held.users += 1;
      if (held.users === 1) held.core.open();
      return {
        door: held.door,
        release() {
          held.users -= 1;
          if (held.users === 0) held.core.close();
        },
      };
    },
    /** Erases what has expired, and sends every outbox, open or not. */
    async keep() {
      await eraseExpired();
      for (const { core } of doors.values()) core.sync();
    },
    async storedEvents() {
      const heads = await readAll(headsOf(user.id));
      return heads
        .filter(({ value }) => !hasExpired(value))
        .map(({ value }) => ({ ...value.event, role: value.role }));
    },
    async countWaiting() {
      return (await withOutboxes()).reduce(
        (sum, { outbox }) => sum + outbox.countWaiting(),
        0,
      );
    },
    async eraseLists() {
      const heads = await readAll(headsOf(user.id));
      heads.forEach(({ name }) => doorAt(name));
      const outcomes = [...doors.values()].map(({ core }) => {
        core.close();
        return core.eraseList();
      });
      if ((await Promise.all(outcomes)).includes('failed')) {
        throw new Error('The door lists could not be erased.');
      }
    },
    /** Leaves nothing of a deleted account. Call it after `close`. */
    async eraseEverything() {
      const entries = (await readAll(outboxesOf(user.id))).map(
        ({ name }) => doorKeys(user.id, name).entries,
      );
      await store.write({ clear: [...entries, ...prefixesOf(user.id)] });
    },
    /** Stops all sending, as this user's session ends. */
    close() {
      stopHearing();
      for (const { core } of doors.values()) {
        core.close();
        core.courier.stop();
      }
    },
  };
}
