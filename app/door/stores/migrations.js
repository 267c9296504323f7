import { guestKey } from '../../../rules/search/keys.js';
import { failure, logIfBug } from '../failures.js';
import { createList } from '../list/list.js';
import { unsavedChanges } from '../list/listStore.js';
import { doorKeys } from './keys.js';
import { parse, readAll, readTexts } from './reading.js';

/** A format 1 chunk has an array for each field; `false` repeats the row before. */
function rowsOfChunk({ keys, ...columns }) {
  const row = {};
  return keys.map((oldKey, at) => {
    for (const field of Object.keys(columns)) {
      if (columns[field][at] !== false) row[field] = columns[field][at];
    }
    const { holderName: name, holderEmail, answers } = row;
    const terms = Object.values(answers);
    return {
      ...row,
      searchKey: guestKey({ name, emails: [holderEmail], terms, oldKey }),
    };
  });
}

async function chunksToBlocks(ports) {
  for (const { name, value } of await readAll(ports, 'heads/')) {
    const { event, levels, promoItems, questions, ...head } = value;
    const list = createList(ports);
    list.updateHead({
      ...head,
      setup: { event, levels, promoItems, questions },
    });
    await readTexts(ports, `chunks/${name}/`, text => {
      const chunk = parse(text);
      if (chunk) rowsOfChunk(chunk).forEach(list.put);
      else list.updateHead({ cursor: null, position: 0, isComplete: false });
    });
    const keys = doorKeys(...name.split('/'));
    await ports.store.write({
      clear: keys.list,
      changes: unsavedChanges(list, keys),
    });
  }
}

// Each moves what it finds in the format before it, in writes that are whole
// or not at all. So one that was killed halfway is simply run again.
const MIGRATIONS = [chunksToBlocks];
const FORMAT = MIGRATIONS.length + 1;

/** Runs `work` until it has succeeded once. */
function untilDone(work) {
  let done = null;
  return () => {
    done ??= work().catch(error => {
      done = null;
      throw error;
    });
    return done;
  };
}

/**
 * The device's store, which refuses a newer format and gives each error a
 * `word`. Lists are read after `migrate`; an outbox does not wait for it.
 */
export function openStore({ store: device, clock, toAscii, log }) {
  const checkFormat = untilDone(async () => {
    if (Number(await device.get('format')) > FORMAT) {
      throw new Error('A newer version of the app wrote the door’s store.');
    }
  });
  const checked =
    name =>
    (...given) =>
      checkFormat()
        .then(() => device[name](...given))
        .catch(cause => {
          log.warn(`The door’s store failed to ${name}`, cause);
          throw failure('store_failed', cause);
        });
  const store = {
    get: checked('get'),
    read: checked('read'),
    write: checked('write'),
  };
  store.migrate = untilDone(async () => {
    for (const migrate of MIGRATIONS) await migrate({ store, clock, toAscii });
    // A full store is still read, and gets the number at a later start.
    if ((await store.get('format')) === `${FORMAT}`) return;
    await store
      .write({ changes: [['format', `${FORMAT}`]] })
      .catch(logIfBug(log));
  });
  return store;
}
