const PLACE = ['city', 'lat', 'lng', 'timezone'];
const LISTS = ['levels', 'promoItems', 'stations', 'schedule', 'questions'];

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);
const rowIn = (rows, { id }) => rows.find(row => row.id === id);

const mergeFields = (base, mine, theirs) => ({
  ...theirs,
  ...Object.fromEntries(
    Object.entries(mine).filter(([key, value]) => !isSame(value, base[key])),
  ),
});

function mergeRows(base, mine, theirs) {
  const kept = mine.flatMap(row => {
    const [before, now] = [rowIn(base, row), rowIn(theirs, row)];
    if (before && now) return [mergeFields(before, row, now)];
    // A row that they removed stays only if it was edited here.
    return isSame(before, row) ? [] : [row];
  });
  const added = theirs.filter(row => !rowIn(base, row) && !rowIn(mine, row));
  return [...kept, ...added];
}

/** The values saved elsewhere, with what was changed here since `base` on top. */
export function mergeValues(base, mine, theirs) {
  const merged = mergeFields(base, mine, theirs);
  for (const list of LISTS) {
    merged[list] = mergeRows(base[list], mine[list], theirs[list]);
  }
  // Half of one place and half of another would be neither.
  if (PLACE.some(key => mine[key] !== base[key])) {
    for (const key of PLACE) merged[key] = mine[key];
  }
  return merged;
}

/** For each list, the server's word for a row that may not be removed. */
const REFUSALS = {
  levels: 'level_has_tickets',
  promoItems: 'item_handed_out',
  stations: 'station_in_use',
};

/** `rows` with each of `missing` back after the row that it followed in `base`. */
function putBack(base, rows, missing) {
  const all = [...rows];
  for (const row of missing) {
    const before = base
      .slice(0, base.indexOf(row))
      .filter(it => rowIn(all, it))
      .at(-1);
    all.splice(all.findIndex(it => it.id === before?.id) + 1, 0, row);
  }
  return all;
}

/** Puts back the removed rows that the server's `fields` name. */
export function restoreRefused(base, mine, fields) {
  const restored = Object.entries(REFUSALS).map(([list, word]) => {
    const { problem, limit: name } = fields[list] ?? {};
    const refused = base[list].filter(
      row => problem === word && row.name === name && !rowIn(mine[list], row),
    );
    return [list, putBack(base[list], mine[list], refused)];
  });
  return { ...mine, ...Object.fromEntries(restored) };
}
