import { randomBytes } from 'node:crypto';
import toAscii from 'any-ascii';
import { v7 as newId } from 'uuid';
import { realClock } from '../../app/door/realClock.js';
import { tabs } from '../../app/door/stores/oneTab.js';
import { openSqliteStore } from '../../app/door/stores/sqliteStore.js';
import { openDatabaseAsync } from '../../app/testing/expoSqlite.cjs';

export const storeInMemory = () => openSqliteStore(openDatabaseAsync);

/** The door engine's ports in Node, but for `user`, `store` and `network`. */
export const NODE_PORTS = {
  ...{ tabs, newId, randomBytes, toAscii },
  clock: realClock,
  random: Math.random,
  log: {
    warn() {},
    // A programming error ends the test or the benchmark.
    error(what, error) {
      process.nextTick(() => {
        throw error;
      });
    },
  },
};
