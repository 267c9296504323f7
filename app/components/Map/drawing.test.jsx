import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { kmBetween } from '../../utils/distance';
import { outlinePath, tilesIn } from './drawing';
import Ground from './Ground';
import { boxInView, offsetOf, pointAt, scaleAt } from './mercator';
import { legibleTowns } from './towns';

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

test('the scale is a round distance, true at the middle of the map', () => {
  const oslo = { lat: 60, lng: 10.7, zoom: 9 };
  const { metres, pixels } = scaleAt(oslo, 100);
  expect(metres).toBe(10_000);
  expect(kmBetween(oslo, pointAt(oslo, pixels, 0))).toBe(10);
});

test('of two names that would touch, the larger town keeps its own', () => {
  const town = (name, right, down) => ({ name, ...pointAt(FIJI, right, down) });
  const towns = [town('Suva', 0, 0), town('Lami', 20, 5), town('Ba', 20, 60)];
  expect(legibleTowns(towns, FIJI, []).map(it => it.name)).toEqual([
    'Suva',
    'Ba',
  ]);
});

test('a name that a pin would cover goes below the pin', () => {
  const [name] = legibleTowns([{ ...FIJI, name: 'Suva' }], FIJI, [FIJI]);
  expect(offsetOf(FIJI, name).down).toBeCloseTo(21);
});

test('a tile is asked for in the name of Foyer', () => {
  render(
    <Ground tilesUrl="https://tiles.test/{z}/{x}/{y}" {...viewOf(FIJI)} />,
  );
  const [{ props }] = screen.UNSAFE_getAllByType(Image);
  expect(props.source.headers['User-Agent']).toMatch(/^Foyer\//);
});
