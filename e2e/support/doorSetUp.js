// Stations, sizes and walk-ups for the event that `newDoor` seeds.
import { randomUUID } from 'node:crypto';

export const station = (name, entry, rest) => ({
  id: randomUUID(),
  name,
  entry,
  promoItemIds: [],
  ...rest,
});

/** The event's items, with the shirt in the sizes of `stock`, such as `{ M: 2 }`. */
export const itemsWithSizes = ({ shirt, drink, size }, stock) => [
  {
    ...shirt,
    questionId: size.id,
    variants: Object.entries(stock).map(([name, count]) => ({
      id: randomUUID(),
      name,
      stock: count,
    })),
  },
  drink,
];

export const wearing = ({ size }, name, answer) => ({
  name,
  answers: { [size.id]: answer },
});

export const levelsAtDoor = ({ plain, vip }, fields) => [
  { ...plain, atDoor: true, ...fields },
  { ...vip, atDoor: true },
];
