import { offsetOf } from './mercator';

export const TOWN_SIZE = { width: 140, height: 18 };
export const TOWN_CLASSES = 'text-center text-xs font-medium text-muted';

const LETTER_PIXELS = 7;
const GAP_PIXELS = 14;

/** Of towns that come largest first, those whose names do not run into another's. */
export function legibleTowns(towns, camera) {
  const shown = [];
  for (const town of towns) {
    const place = offsetOf(camera, town);
    const width = Math.min(town.name.length * LETTER_PIXELS, TOWN_SIZE.width);
    const touches = other =>
      Math.abs(other.right - place.right) <
        (other.width + width) / 2 + GAP_PIXELS &&
      Math.abs(other.down - place.down) < TOWN_SIZE.height + GAP_PIXELS;
    if (!shown.some(touches)) shown.push({ ...place, width, town });
  }
  return shown.map(({ town }) => town);
}
