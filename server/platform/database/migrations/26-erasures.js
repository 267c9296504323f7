// How often messages of a group were erased. An app that holds some reads them
// again when this changes.
export async function up(db) {
  await db.schema
    .alterTable('groups')
    .addColumn('erasures', 'integer', column => column.notNull().defaultTo(0))
    .execute();
}
