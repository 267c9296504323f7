const PLACE = ['city', 'lat', 'lng', 'timezone'];
const LISTS = ['levels', 'promoItems', 'schedule', 'questions'];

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

/** Puts back the removed levels and items that the server's `fields` name. */
export function restoreRefused(base, mine, fields) {
  const withRefused = (list, word) => {
    const names = Object.values(fields)
      .filter(({ problem }) => problem === word)
      .map(({ limit }) => limit);
    const refused = base[list].filter(
      row => names.includes(row.name) && !rowIn(mine[list], row),
    );
    return [...mine[list], ...refused];
  };
  return {
    ...mine,
    levels: withRefused('levels', 'level_has_tickets'),
    promoItems: withRefused('promoItems', 'item_handed_out'),
  };
}
