// Who may order a level, and when. Neither binds the organizer's own guests.

/** A hidden level is only for those who bring the secret of its link. */
export const isOffered = (level, secret) =>
  !level.hidden || (Boolean(secret) && secret === level.secret);

/** Why the level's sale dates refuse an order, or null. */
export function saleFault({ salesStartAt, salesEndAt }, now = Date.now()) {
  if (salesStartAt && now < Date.parse(salesStartAt)) {
    return 'sales_not_started';
  }
  return salesEndAt && now >= Date.parse(salesEndAt) ? 'sales_ended' : null;
}
