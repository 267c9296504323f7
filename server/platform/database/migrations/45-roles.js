import { textType } from '../dialect.js';

export async function up(db) {
  await db.schema
    .alterTable('staffRoles')
    .addColumn('role', textType(db), column =>
      column.notNull().defaultTo('staff'),
    )
    .execute();
}
