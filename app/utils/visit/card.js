// Questions about the door's card for a ticket, or its summary of a companion.

export const isGood = card => ['valid', 'checked_in'].includes(card.verdict);

export const itemsOwed = card =>
  isGood(card) ? card.items.filter(item => item.owed > 0) : [];

export const needsSize = item => item.variants.length > 0 && !item.variant;

/** What one tap can give: an item with no chosen size needs staff to pick one. */
export const itemsToGive = card =>
  itemsOwed(card).filter(item => !needsSize(item));

/** The actions of one kind that still count, newest first. */
export const standing = (card, kind) =>
  card.history.filter(
    ({ action, undone, flag }) => action.kind === kind && !undone && !flag,
  );

/** The guest and their companions, where more than the guest pass `test`. */
function party({ ref, card }, test) {
  const mates = card.orderMates.filter(test);
  return mates.length > 0 && test(card) ? [{ ...card, ref }, ...mates] : mates;
}

export const partyToCheckIn = visit =>
  party(visit, ({ verdict }) => verdict === 'valid');

export const partyToServe = visit =>
  party(visit, guest => itemsToGive(guest).length > 0);
