import { fileURLToPath } from 'node:url';

/** Holds a folder for each release, made by scripts/fixtures/make.js. */
export const FIXTURES = fileURLToPath(new URL('../fixtures', import.meta.url));

export async function countRows(db) {
  const counts = {};
  for (const { name } of await db.introspection.getTables()) {
    const { count } = await db
      .selectFrom(name)
      .select(db.fn.countAll().as('count'))
      .executeTakeFirst();
    counts[name] = count;
  }
  return counts;
}
