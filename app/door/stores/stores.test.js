import 'fake-indexeddb/auto';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { openDatabaseAsync } from '../../testing/expoSqlite.cjs';
import { openIdbStore } from './idbStore.js';
import { openSqliteStore } from './sqliteStore.js';

const folder = mkdtempSync(path.join(tmpdir(), 'foyer-stores-'));
after(() => rmSync(folder, { recursive: true }));
const newName = () => path.join(folder, randomUUID());
const everything = store => store.read('', { limit: 100 });

const KINDS = {
  IndexedDB: openIdbStore,
  SQLite: name => openSqliteStore(openDatabaseAsync, name),
};

for (const [kind, open] of Object.entries(KINDS)) {
  const storeWith = async (...keys) => {
    const store = open(newName());
    await store.write({ changes: keys.map(key => [key, `${key}!`]) });
    return store;
  };

  describe(`the ${kind} store`, () => {
    test('gives a later connection what was written', async () => {
      const name = newName();
      const text = `Søren 李明 🎟 '; --${'x'.repeat(1_000_000)}`;
      await open(name).write({
        changes: [
          ['a', 'old'],
          ['a', text],
        ],
      });
      assert.equal(await open(name).get('a'), text);
      assert.equal(await open(name).get('b'), null);
    });

    test('reads a prefix in order, a page at a time', async () => {
      const store = await storeWith('b/3', 'a/1', 'b/1', 'b/2', 'b0', 'b');
      const keys = async page =>
        (await store.read('b/', page)).map(([key]) => key);
      assert.deepEqual(await keys({ limit: 2 }), ['b/1', 'b/2']);
      assert.deepEqual(await keys({ limit: 2, after: 'b/2' }), ['b/3']);
      assert.deepEqual(await keys({ limit: 2, after: 'b/3' }), []);
    });

    test('clears prefixes first, then puts and removes', async () => {
      const store = await storeWith('a/1', 'a/2', 'ab', 'c');
      await store.write({
        clear: ['a/'],
        changes: [
          ['a/2', 'new'],
          ['c', null],
        ],
      });
      assert.deepEqual(await everything(store), [
        ['a/2', 'new'],
        ['ab', 'ab!'],
      ]);
    });

    test('changes nothing when the guard does not hold', async () => {
      const store = await storeWith('a', 'b');
      const write = text =>
        store.write({
          clear: ['b'],
          guard: ['a', text],
          changes: [['c', 'c']],
        });
      assert.deepEqual(
        [await write('other'), await write(null)],
        [false, false],
      );
      assert.deepEqual(await everything(store), [
        ['a', 'a!'],
        ['b', 'b!'],
      ]);
      assert.equal(await write('a!'), true);
    });

    test('lets one of two racing guarded writes win', async () => {
      const store = await storeWith();
      const claim = text =>
        store.write({ guard: ['a', null], changes: [['a', text]] });
      assert.deepEqual(await Promise.all([claim('1'), claim('2')]), [
        true,
        false,
      ]);
    });

    test('rolls back a write that fails, and goes on', async () => {
      const store = await storeWith('a');
      const changes = [
        ['b', 'b'],
        ['c', () => 'neither can store this'],
      ];
      await assert.rejects(store.write({ clear: ['a'], changes }));
      assert.deepEqual(await everything(store), [['a', 'a!']]);
      assert.equal(await store.write({ changes: [['d', 'd']] }), true);
    });
  });
}

test('the SQLite store syncs each commit, and reports a full disk', async () => {
  let db;
  const store = openSqliteStore(async name => {
    db = await openDatabaseAsync(name);
    return db;
  }, newName());
  await store.write({ changes: [['a', 'a']] });
  assert.deepEqual(await db.getFirstAsync('PRAGMA synchronous'), {
    synchronous: 2,
  });
  await db.execAsync('PRAGMA max_page_count = 5');
  const changes = [['b', 'x'.repeat(100_000)]];
  await assert.rejects(store.write({ changes }), { code: 'SQLITE_FULL' });
  assert.deepEqual(await everything(store), [['a', 'a']]);
});
