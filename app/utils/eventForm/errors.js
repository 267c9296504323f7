const FROM_THE_TOP = [
  ...['title', 'description', 'coverUrl', 'tags'],
  ...['venueName', 'address', 'city', 'timezone', 'startAt', 'endAt'],
  ...['levels', 'paymentInstructions', 'capacity', 'maxPerOrder'],
  ...['maxPerAccount', 'promoItems', 'stations', 'dayStartsAt'],
  ...['schedule', 'questions'],
];

const IN_A_ROW = [
  ...['name', 'label', 'title', 'quantity', 'priceText', 'options'],
  ...['salesStartAt', 'salesEndAt', 'perTicket', 'sizes', 'questionId'],
  ...['perDay', 'stock', 'sizeStocks', 'entry', 'levelIds', 'promoItemIds'],
  ...['opensAt', 'closesAt', 'capacity', 'startsAt', 'endsAt', 'room'],
];

/** `levels[2].name` as `['levels', '2', 'name']`. */
export const stepsOf = path => path.match(/\w+/g);

const rankOf = path => {
  const [key, at = -1, inRow] = stepsOf(path);
  return [FROM_THE_TOP.indexOf(key), Number(at), IN_A_ROW.indexOf(inRow)];
};

function byPlace([a], [b]) {
  const [first, second] = [a, b].map(rankOf);
  return first.map((rank, at) => rank - second[at]).find(Boolean) ?? 0;
}

// Tags, options and sizes are each one field, and items hold their levels.
const fieldAt = path =>
  path
    .replace(/^levels\[\d+\]\.promoItemIds.*/, 'promoItems')
    .replace(/variants(\[\d+\](\.(id|name))?)?$/, 'sizes')
    .replace('variants', 'sizeStocks')
    .replace(/\[\d+\](\.id)?$/, '');

/** A check's or the server's `fields` under the form's paths, from the top. */
export const errorsOf = (fields = {}) =>
  Object.fromEntries(
    Object.entries(fields)
      // Of two faults in one field, the name says more than the id that follows it.
      .sort(([a], [b]) => b.endsWith('.id') - a.endsWith('.id'))
      .map(([path, problem]) => [fieldAt(path), problem])
      .filter(([path]) => FROM_THE_TOP.includes(stepsOf(path)[0]))
      .sort(byPlace),
  );

export const isWithin = (path, parent) =>
  path === parent ||
  path.startsWith(`${parent}[`) ||
  path.startsWith(`${parent}.`);
