/** How many mails one account may cause in a day, to one other address. */
export const MAILS_PER_ADDRESS = 20;
/** The same to all who did not register themselves, until it is trusted. */
export const UNASKED_MAILS = 500;

/** With this many waiting past those caps, it can send no broadcast or news. */
export const MAX_WAITING_MAILS = 100_000;

/** Venue, address and city on one line, with none of them said twice. */
export function placeOf({ venueName, address, city }) {
  const parts = [venueName, address].filter(Boolean);
  const hasCity = (address ?? '')
    .split(',')
    .some(part => part.trim().toLowerCase().endsWith(city?.toLowerCase()));
  return [...parts, ...(city && !hasCity ? [city] : [])].join(', ');
}

export const timeChanged = (before, after) =>
  ['startAt', 'endAt'].some(
    key => Date.parse(before[key]) !== Date.parse(after[key]),
  );

export const placeChanged = (before, after) =>
  placeOf(before) !== placeOf(after);

/** Whether an edit is one that the event's people are told of. */
export const isMove = (before, after) =>
  before.status === 'published' &&
  after.status !== 'cancelled' &&
  (timeChanged(before, after) || placeChanged(before, after));
