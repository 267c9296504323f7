// A chunk is some rows of the stored list, as one array for each field. That is
// half the size of the rows, and can be searched for a ticket unparsed.
const HANDLES = ['codeHash', 'formerCodeHashes', 'registrationId'];
const FIELDS = [
  ...HANDLES,
  ...['id', 'version', 'holderName', 'holderEmail', 'answers', 'levelId'],
  ...['paymentStatus', 'status', 'checkedInAt', 'actions'],
];
const AFTER_HANDLES = `"${FIELDS[HANDLES.length]}":`;
const BLANK_ROW = Object.fromEntries(FIELDS.map(field => [field, null]));
const OFTEN_ALIKE = ['registrationId', 'levelId', 'paymentStatus', 'status'];
/** In place of a value that the row before has too. */
const DITTO = false;

/** The value to store for these `{ row, key }`. */
export function packChunk(records) {
  const columnOf = field => {
    const values = records.map(({ row }) => row[field]);
    if (!OFTEN_ALIKE.includes(field)) return values;
    return values.map((value, at) =>
      value === values[at - 1] ? DITTO : value,
    );
  };
  return {
    ...Object.fromEntries(FIELDS.map(field => [field, columnOf(field)])),
    keys: records.map(({ key }) => key),
  };
}

/** The `[row, search key]` pairs of a stored text. */
export function unpackChunk(text) {
  const stored = JSON.parse(text);
  let row = BLANK_ROW;
  return stored.keys.map((key, at) => {
    row = { ...row };
    for (const field of FIELDS) {
      if (stored[field][at] !== DITTO) row[field] = stored[field][at];
    }
    return [row, key];
  });
}

/** The part of a stored text that has its code hashes and registration ids. */
export const handlesIn = text => text.slice(0, text.indexOf(AFTER_HANDLES));
