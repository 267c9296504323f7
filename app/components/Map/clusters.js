import Supercluster from 'supercluster';
import { MAX_ZOOM, TILE } from './mercator';

const CLUSTER_PIXELS = 52;

const pointBox = ({ lat, lng }) => ({
  west: lng,
  south: lat,
  east: lng,
  north: lat,
});

function absorb(cluster, { count, box }) {
  cluster.count += count;
  cluster.box = {
    west: Math.min(cluster.box.west, box.west),
    south: Math.min(cluster.box.south, box.south),
    east: Math.max(cluster.box.east, box.east),
    north: Math.max(cluster.box.north, box.north),
  };
}

/** Pins that would overlap at this zoom become one, with their `count` and `box`. */
export function clusterPins(pins, zoom) {
  const index = new Supercluster({
    radius: CLUSTER_PIXELS,
    extent: TILE,
    minZoom: zoom,
    maxZoom: MAX_ZOOM,
    map: ({ count, box }) => ({ count, box }),
    reduce: absorb,
  });
  index.load(
    pins.map(pin => ({
      type: 'Feature',
      properties: { count: 1, box: pointBox(pin), ...pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );
  return index
    .getClusters([-180, -90, 180, 90], zoom)
    .map(({ properties, geometry: { coordinates } }) => ({
      ...properties,
      lng: coordinates[0],
      lat: coordinates[1],
    }));
}
