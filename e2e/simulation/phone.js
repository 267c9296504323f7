import toAscii from 'any-ascii';
import { v7 } from 'uuid';
import { openDoors } from '../../app/door/doors.js';
import { openSqliteStore } from '../../app/door/stores/sqliteStore.js';
import { openDatabaseAsync } from '../../app/testing/expoSqlite.cjs';
import { createNetwork } from './network.js';

const STORE_MS = 8;
const NEVER = new Promise(() => {});

/** The phone's store as one tab sees it: each call takes time, and may fail. */
function slowStore({ random }, phone, tab) {
  const pause = () =>
    new Promise(resolve => {
      tab.after(random() * STORE_MS, resolve);
    });
  const slow =
    name =>
    async (...given) => {
      await pause();
      if (name === 'write' && phone.isFull)
        throw new Error('The disk is full.');
      if (name !== 'write' && phone.failsToRead?.(given[0]))
        throw new Error('The disk is busy.');
      const result = await phone.store[name](...given);
      if (name === 'write' && result) tab.onWrite?.(given[0]);
      await pause();
      return result;
    };
  return { get: slow('get'), read: slow('read'), write: slow('write') };
}

function tabsPort(phone, tab) {
  return {
    oneAtATime(name, work) {
      const before = Promise.resolve(phone.locks.get(name));
      const turn = before.then(() => (tab.isAlive ? work() : NEVER));
      const released = Promise.race([turn.catch(() => {}), tab.death]);
      phone.locks.set(name, Promise.all([before, released]));
      return turn;
    },
    lead(name, setLeading) {
      const claim = { setLeading };
      const elect = claims => {
        phone.claims = claims;
        claims.forEach(one => one.setLeading(one === claims.at(-1)));
      };
      const resign = () => elect(phone.claims.filter(one => one !== claim));
      elect([...phone.claims, claim]);
      tab.death.then(resign);
      return resign;
    },
    tell(news) {
      for (const other of phone.tabs.filter(one => one !== tab)) {
        const copy = structuredClone(news);
        other.after(1, () => other.hear?.(copy));
      }
    },
    listen(listener) {
      tab.hear = listener;
      return () => {
        tab.hear = null;
      };
    },
  };
}

/** One run of the app. Once killed, none of its timers or answers arrive. */
function startTab(world, phone) {
  const { time, random, venue } = world;
  const tab = { isAlive: true, user: phone.user, door: null };
  tab.after = (ms, work) =>
    time.after(ms, () => {
      if (tab.isAlive) work();
    });
  tab.death = new Promise(resolve => {
    tab.kill = () => {
      tab.isAlive = false;
      phone.tabs = phone.tabs.filter(other => other !== tab);
      resolve();
    };
  });
  const now = () => time.now() + phone.skew;
  const randomBytes = length =>
    Uint8Array.from({ length }, () => random() * 256);

  tab.enter = () => {
    if (!tab.door) Object.assign(tab, tab.doors?.open(venue.event.id));
  };
  tab.leave = () => {
    if (tab.door) tab.release();
    tab.door = null;
  };
  tab.started = openDoors({
    user: tab.user,
    store: slowStore(world, phone, tab),
    clock: { now, after: tab.after },
    network: createNetwork(world, phone, tab),
    tabs: tabsPort(phone, tab),
    newId: () => v7({ msecs: now(), random: randomBytes(16) }),
    log: { warn() {}, error: (what, error) => world.bugs.push(error) },
    ...{ random, randomBytes, toAscii },
  }).then(doors => {
    tab.doors = doors;
    tab.enter();
    return doors.keep();
  });
  phone.tabs.push(tab);
  return tab;
}

/** A phone with the real engine on the real SQLite store. */
export function createPhone(world, settings) {
  const phone = {
    store: openSqliteStore(openDatabaseAsync),
    weather: 'good',
    skew: 0,
    pageSize: Infinity,
    hasSocket: true,
    isFull: false,
    requests: [],
    tabs: [],
    locks: new Map(),
    claims: [],
    ...settings,
    openTab: () => startTab(world, phone),
    restart(user = phone.user) {
      phone.tabs.forEach(tab => tab.kill());
      phone.user = user;
      return phone.openTab();
    },
  };
  return phone;
}
