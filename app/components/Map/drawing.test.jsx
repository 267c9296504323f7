import { outlinePath, tilesIn } from './drawing';
import { boxInView, offsetOf, pointAt } from './mercator';

const viewOf = camera => ({ camera, width: 200, height: 200 });
const FIJI = { lat: -17, lng: 179.9, zoom: 7 };

test('a view across the date line has its pins and its box on both sides', () => {
  const point = pointAt(FIJI, 50, -20);
  expect(point.lng).toBeLessThan(-179);
  expect(offsetOf(FIJI, point).right).toBeCloseTo(50);
  expect(offsetOf(FIJI, point).down).toBeCloseTo(-20);
  const { west, east } = boxInView(FIJI, 200, 200);
  expect([Math.round(west), Math.round(east)]).toEqual([179, -179]);
});

test('tiles wrap round the world, and stop at its top and bottom', () => {
  const uris = camera =>
    tilesIn(viewOf(camera), '{z}/{x}/{y}').map(tile => tile.uri);
  expect(uris({ lat: 84, lng: 180, zoom: 2 })).toEqual(['2/3/0', '2/0/0']);
});

test('the outline draws the islands in view, and nothing on the open sea', () => {
  expect(outlinePath(viewOf(FIJI))).toMatch(/^M-?\d+,-?\d+L/);
  expect(outlinePath(viewOf({ lat: -45, lng: -120, zoom: 7 }))).toBe('');
});
