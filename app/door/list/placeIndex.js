const NONE = [];

// A Map fills several times faster with small numbers for keys than with texts.
const numberOf = id => parseInt(id.slice(-7), 16);

/**
 * Places in the list, by an id that ends in random hex digits. Ids that end
 * alike share their places, so the caller checks what it finds there.
 */
export function createPlaceIndex() {
  // Most ids have one place, which is held without an array around it.
  const held = new Map();
  const asList = found => (typeof found === 'number' ? [found] : found);
  return {
    placesOf: id => asList(held.get(numberOf(id)) ?? NONE),
    add(id, place) {
      const number = numberOf(id);
      const others = asList(held.get(number));
      if (!others) held.set(number, place);
      else if (!others.includes(place)) held.set(number, others.concat(place));
    },
  };
}
