import getCenter from 'geolib/es/getCenter';
import getDistance from 'geolib/es/getDistance';

const TIGHTEST_KM = 5;
const MARGIN = 1.2;

/** To the nearest 100 metres. */
export const kmBetween = (from, to) => getDistance(from, to, 100) / 1000;

/** `{ center, radiusKm }` around every event that these pins stand for. */
export function circleAround(pins) {
  const points = pins.flatMap(({ box }) => [
    { lat: box.south, lng: box.west },
    { lat: box.north, lng: box.east },
  ]);
  if (points.length === 0) return {};
  const { latitude: lat, longitude: lng } = getCenter(points);
  const reaches = points.map(point => kmBetween({ lat, lng }, point) * MARGIN);
  return { center: { lat, lng }, radiusKm: Math.max(TIGHTEST_KM, ...reaches) };
}
