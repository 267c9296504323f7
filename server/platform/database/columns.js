import { textType } from './dialect.js';

/**
 * Starts a table for a migration. A column reads `type[?] [key|table]`: `?`
 * allows null, `key` is the primary key, and a table's name refers to its id.
 */
export function createTable(db, name, columns) {
  return Object.entries(columns).reduce((table, [column, description]) => {
    const [, type, isOptional, link] = /^(\w+)(\?)? ?(\w+)?$/.exec(description);
    const types = { text: textType(db), real: 'double precision' };
    return table.addColumn(column, types[type] ?? type, builder => {
      const typed = isOptional ? builder : builder.notNull();
      if (link === 'key') return typed.primaryKey();
      return link ? typed.references(`${link}.id`) : typed;
    });
  }, db.schema.createTable(name));
}

export const createIndex = (db, table, ...columns) =>
  db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns);
