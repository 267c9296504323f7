// A camera is `{ lat, lng, zoom }`. At zoom 0 the world is one tile wide.
export const TILE = 256;
export const MAX_ZOOM = 18;
const MAX_LATITUDE = 85.0511;
const EQUATOR_KM = 40_075;
const RADIAN = Math.PI / 180;

export const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

export const wrapLongitude = lng => lng - 360 * Math.round(lng / 360);

export const worldWidth = zoom => TILE * 2 ** zoom;

/** A point's place on a world that is 1 wide and 1 high. */
export function project({ lat, lng }) {
  const angle = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIAN;
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(angle)) / (2 * Math.PI),
  };
}

/** The point that lies so many pixels right of and below the camera. */
export function pointAt(camera, right, down) {
  const width = worldWidth(camera.zoom);
  const y = project(camera).y + down / width;
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIAN,
    lng: wrapLongitude(camera.lng + (360 * right) / width),
  };
}

/** The reverse of `pointAt`, by the short way round the world. */
export function offsetOf(camera, point) {
  const width = worldWidth(camera.zoom);
  return {
    right: (wrapLongitude(point.lng - camera.lng) / 360) * width,
    down: (project(point).y - project(camera).y) * width,
  };
}

/** Its `west` is greater than its `east` when it crosses the date line. */
export function boxInView(camera, width, height) {
  const low = pointAt(camera, -width / 2, height / 2);
  const high = pointAt(camera, width / 2, -height / 2);
  const isWholeWorld = width >= worldWidth(camera.zoom);
  return {
    west: isWholeWorld ? -180 : low.lng,
    south: low.lat,
    east: isWholeWorld ? 180 : high.lng,
    north: high.lat,
  };
}

/** The closest whole zoom at which `pixels` span a circle around `center`. */
export function zoomToShow(center, radiusKm, pixels) {
  const parallelKm = EQUATOR_KM * Math.cos(center.lat * RADIAN);
  const zoom = Math.log2((parallelKm * pixels) / (2 * radiusKm * TILE));
  return clamp(Math.floor(zoom), 0, MAX_ZOOM);
}

/** The longest round distance that `maxPixels` hold at the map's middle. */
export function scaleAt(camera, maxPixels) {
  const parallelMetres = EQUATOR_KM * 1000 * Math.cos(camera.lat * RADIAN);
  const perPixel = parallelMetres / worldWidth(camera.zoom);
  const most = perPixel * maxPixels;
  const unit = 10 ** Math.floor(Math.log10(most));
  const metres = unit * [5, 2, 1].find(step => step * unit <= most);
  return { metres, pixels: metres / perPixel };
}
