import { offsetOf, pointAt } from './mercator';
import { PIN_SIZE } from './pinLook';

export const TOWN_SIZE = { width: 140, height: 18 };
export const TOWN_CLASSES = 'text-center text-xs font-medium text-muted';

const LETTER_PIXELS = 7;
const DOT_PIXELS = 24;
const GAP_PIXELS = 14;

const touch = (a, b, gap) =>
  Math.abs(a.right - b.right) < (a.width + b.width) / 2 + gap &&
  Math.abs(a.down - b.down) < (a.height + b.height) / 2 + gap;

/**
 * Of towns that come largest first, those whose names run into no other's. A
 * name that a marker would cover, as one on its town's centre does, goes below it.
 */
export function legibleTowns(towns, camera, markers) {
  const pins = markers.map(marker => {
    const size = marker.text ? PIN_SIZE : DOT_PIXELS;
    return { ...offsetOf(camera, marker), width: size, height: size };
  });
  const shown = [];
  for (const { name, ...point } of towns) {
    const box = {
      ...offsetOf(camera, point),
      width: Math.min(name.length * LETTER_PIXELS, TOWN_SIZE.width),
      height: TOWN_SIZE.height,
    };
    const pin = pins.find(it => touch(it, box, 0));
    if (pin) box.down = pin.down + (pin.height + box.height) / 2;
    if (!shown.some(it => touch(it, box, GAP_PIXELS))) {
      shown.push({ ...box, name });
    }
  }
  return shown.map(({ name, right, down }) => ({
    name,
    ...pointAt(camera, right, down),
  }));
}
