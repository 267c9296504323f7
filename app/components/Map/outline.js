import { feature } from 'topojson-client';
import atlas from 'world-atlas/countries-50m.json';
import { wrapLongitude } from './mercator';

// It circles the pole, which this projection cannot draw.
const ANTARCTICA = '010';

/** Where a ring crosses the date line, it runs on past ±180 and does not jump. */
function unbroken(ring) {
  let [[lng]] = ring;
  return ring.map(([next, lat]) => {
    lng += wrapLongitude(next - lng);
    return { lat, lng };
  });
}

/** The outer ring of each country and island, as `{ lat, lng }` points. */
export const countryRings = () =>
  feature(atlas, atlas.objects.countries)
    .features.filter(({ id }) => id !== ANTARCTICA)
    .flatMap(({ geometry: { type, coordinates } }) =>
      type === 'Polygon' ? [coordinates] : coordinates,
    )
    .map(([outer]) => unbroken(outer));
