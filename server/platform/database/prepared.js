import { isPostgres } from './dialect.js';

/**
 * From `(db, ...values) => query`, gives `(db, ...values) => rows` that builds
 * the query once: on the door's path, building costs more than running. So
 * `build` gets stand-ins, which it may only pass on as the query's values.
 */
export function prepared(build) {
  const standIns = Array.from({ length: build.length - 1 }, () =>
    Symbol('value'),
  );
  const byDialect = new Map();
  return async (db, ...values) => {
    const dialect = isPostgres(db);
    if (!byDialect.has(dialect))
      byDialect.set(dialect, build(db, ...standIns).compile());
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
