// better-sqlite3 hands over each value of each row by itself, which takes twice
// as long as SQLite writing all rows as one JSON text and JSON.parse reading it.

/** Begins a query whose rows should be packed. It may select no fractions. */
export const PACKED = '/* packed */';

const READERS = {
  boolean: value => `${value} === null ? null : ${value} === 1`,
  json: value => `JSON.parse(${value})`,
};

/** Gives `values => rows` for a prepared `select`. The rows keep their order. */
export function packRows(database, statement) {
  const columns = statement.columns();
  const names = columns.map(({ name }) => JSON.stringify(name));
  const packed = database
    .prepare(
      `select json_group_array(json_array(${names})) from (${statement.source})`,
    )
    .pluck();
  const fields = columns.map(({ type }, at) => {
    const read = READERS[type?.toLowerCase()] ?? String;
    return `${names[at]}: ${read(`row[${at}]`)}`;
  });
  // Only a literal makes such a wide object quickly. The names are our own.
  // eslint-disable-next-line no-new-func
  const unpack = new Function('row', `return { ${fields} };`);
  return values => JSON.parse(packed.get(values)).map(unpack);
}
