import { isPostgres } from './dialect.js';
import { PACKED } from './packedRows.js';

/**
 * From `(db, ...values) => query`, gives `(db, ...values) => rows` that builds
 * the query once: on the door's path, building costs more than running. So
 * `build` gets stand-ins, which it may only pass on as the query's values.
 */
export function prepared(build, prefix = '') {
  const standIns = Array.from({ length: build.length - 1 }, () =>
    Symbol('value'),
  );
  const byDialect = new Map();
  function compile(db) {
    const compiled = build(db, ...standIns).compile();
    return { ...compiled, sql: prefix + compiled.sql };
  }
  return async (db, ...values) => {
    const dialect = isPostgres(db);
    if (!byDialect.has(dialect)) byDialect.set(dialect, compile(db));
    const { sql, query, queryId, parameters } = byDialect.get(dialect);
    const { rows } = await db.executeQuery({
      sql,
      query,
      queryId,
      parameters: parameters.map(value =>
        standIns.includes(value) ? values[standIns.indexOf(value)] : value,
      ),
    });
    return rows;
  };
}

/** The same for a `select` of many wide rows, with no fractions in them. */
export const preparedBulk = build => prepared(build, PACKED);
