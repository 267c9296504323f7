import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { freshEnv, openServer } from '../../testing/server.js';
import { createTable } from './columns.js';
import { insertMany, isAnyOf, isPostgres, updateMany } from './dialect.js';
import { MAX_PAGE_BYTES, fetchPage } from './paging.js';
import { prepared } from './prepared.js';

const env = await freshEnv();
await (await openServer(env)).close();
const { db, close } = await openServer(env);
after(close);

await createTable(db, 'samples', {
  id: 'text key',
  on: 'boolean',
  data: 'json',
  note: 'text?',
}).execute();
const samples = ['B', 'a', 'c'].map(id => ({
  id,
  on: id === 'a',
  data: { 'a-b': `"${id}"` },
  note: null,
}));
await insertMany(db, 'samples', samples);
const all = db.selectFrom('samples').selectAll();

test('a reopened database syncs each commit to disk', async () => {
  const [setting, expected] = isPostgres(db)
    ? [sql`show synchronous_commit`, { synchronous_commit: 'on' }]
    : [sql`select * from pragma_synchronous`, { synchronous: 2 }];
  assert.deepEqual((await setting.execute(db)).rows, [expected]);
});

test('booleans, JSON and null come back as they went in', async () => {
  assert.deepEqual(await all.orderBy('id').execute(), samples);
});

test('pages follow byte order and end with a null cursor', async () => {
  const first = await fetchPage(all, { by: ['id'], limit: 2 });
  const last = await fetchPage(all, {
    by: ['id'],
    limit: 2,
    cursor: first.cursor,
  });
  assert.deepEqual([...first.rows, ...last.rows], samples);
  assert.equal(last.cursor, null);
  await assert.rejects(fetchPage(all, { by: ['id'], limit: 2, cursor: 'x' }), {
    word: 'malformed',
  });
});

test('many rows are updated at once, and no others', async () => {
  await updateMany(db, 'samples', [{ id: 'B', note: '007' }]);
  const rows = await all
    .where(isAnyOf(db, 'id', ['B', 'c']))
    .orderBy('id')
    .execute();
  assert.deepEqual(
    rows.map(row => row.note),
    ['007', null],
  );
});

test('a prepared query takes new values each time, beside its fixed ones', async () => {
  const find = prepared((within, ids, on) =>
    within
      .selectFrom('samples')
      .select('id')
      .where(isAnyOf(within, 'id', ids))
      .where('id', '!=', 'B')
      .where('on', '=', on),
  );
  assert.deepEqual(await find(db, ['B', 'a', 'c'], false), [{ id: 'c' }]);
  assert.deepEqual(await find(db, ['a'], true), [{ id: 'a' }]);
});

test('a page ends at its size in bytes, and the cursors still reach every row', async () => {
  await createTable(db, 'sized', { id: 'text key', size: 'integer' }).execute();
  const sizeAt = at => (at === 400 ? MAX_PAGE_BYTES * 2 : at * 40);
  const rows = Array.from({ length: 450 }, (_, at) => ({
    id: String(1000 + at),
    size: sizeAt(at),
  }));
  await insertMany(db, 'sized', rows);
  const view = async some =>
    some.map(({ id, size }) => ({ id, text: 'é'.repeat(size / 2) }));
  const pages = [];
  do {
    const options = {
      by: ['id'],
      limit: 1000,
      cursor: pages.at(-1)?.cursor,
      view,
    };
    pages.push(await fetchPage(db.selectFrom('sized').selectAll(), options));
  } while (pages.at(-1).cursor);

  assert.deepEqual(
    pages.flatMap(page => page.rows.map(row => row.id)),
    rows.map(row => row.id),
  );
  const bytes = pages.map(page => Buffer.byteLength(JSON.stringify(page.rows)));
  const oversize = pages.filter(
    (page, at) => bytes[at] > MAX_PAGE_BYTES + 1000,
  );
  assert.deepEqual(
    oversize.map(page => page.rows.length),
    [1],
  );
  assert.ok(pages[0].rows.length > 200);
});
