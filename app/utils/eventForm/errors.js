const FROM_THE_TOP = [
  ...['title', 'description', 'coverUrl', 'tags'],
  ...['venueName', 'address', 'city', 'timezone', 'startAt', 'endAt'],
  ...['levels', 'paymentInstructions', 'capacity', 'maxPerOrder'],
  ...['promoItems', 'schedule', 'questions'],
  // Within a row.
  ...['name', 'label', 'quantity', 'priceText', 'perTicket', 'options'],
  ...['startsAt', 'endsAt', 'room'],
];

/** `levels[2].name` as `['levels', '2', 'name']`. */
export const stepsOf = path => path.match(/\w+/g);

const rankOf = path => {
  const [key, at = -1, inRow] = stepsOf(path);
  return [FROM_THE_TOP.indexOf(key), Number(at), FROM_THE_TOP.indexOf(inRow)];
};

function byPlace([a], [b]) {
  const [first, second] = [a, b].map(rankOf);
  return first.map((rank, at) => rank - second[at]).find(Boolean) ?? 0;
}

// Tags and options are each one field, and items hold their levels.
const fieldAt = path =>
  path.includes('promoItemIds')
    ? 'promoItems'
    : path.replace(/\[\d+\]$/, '').replace(/\[\d+\]\.id$/, '');

/** A check's or the server's `fields` under the form's paths, from the top. */
export const errorsOf = (fields = {}) =>
  Object.fromEntries(
    Object.entries(fields)
      .map(([path, problem]) => [fieldAt(path), problem])
      .filter(([path]) => FROM_THE_TOP.includes(stepsOf(path)[0]))
      .sort(byPlace),
  );

export const isWithin = (path, parent) =>
  path === parent ||
  path.startsWith(`${parent}[`) ||
  path.startsWith(`${parent}.`);
