import getDistance from 'geolib/es/getDistance';
import { useEffect, useRef, useState } from 'react';
import { MAX_ZOOM, clamp, zoomToShow } from './mercator';

const WORLD = { lat: 25, lng: 0, zoom: 1 };
const STREET_ZOOM = 15;
// Closer than this, an outline has few towns to name.
const OUTLINE_ZOOM = 9;
const ONE_SPOT_METRES = 50;

/**
 * `target` is where the map was last sent, and `camera` where it is, which the
 * surface reports to `onMove`.
 */
export function useCamera({ center, radiusKm, pixels, hasStreets }) {
  const { lat, lng } = center ?? {};
  const isPlaced = Number.isFinite(lat) && Number.isFinite(lng);
  const usualZoom = hasStreets ? STREET_ZOOM : OUTLINE_ZOOM;
  let { zoom } = WORLD;
  if (isPlaced) {
    zoom = radiusKm ? zoomToShow(center, radiusKm, pixels) : usualZoom;
  }
  const [target, setTarget] = useState(isPlaced ? { lat, lng, zoom } : WORLD);
  const [camera, setCamera] = useState(target);

  // A pin that is moved by hand keeps the zoom at which it was placed.
  const last = useRef({ asked: zoom });
  last.current.seen = camera.zoom;
  useEffect(() => {
    const { asked, seen } = last.current;
    last.current.asked = zoom;
    const keepsZoom = !radiusKm && asked === zoom;
    if (isPlaced) setTarget({ lat, lng, zoom: keepsZoom ? seen : zoom });
  }, [isPlaced, lat, lng, radiusKm, zoom]);

  const goTo = (point, level) =>
    setTarget({
      lat: point.lat,
      lng: point.lng,
      zoom: clamp(Math.round(level), 0, MAX_ZOOM),
    });

  /** Zooms in on a cluster, and tells whether that can split it. */
  function split({ box }) {
    const low = { lat: box.south, lng: box.west };
    const high = { lat: box.north, lng: box.east };
    const metres = getDistance(low, high);
    if (metres < ONE_SPOT_METRES || camera.zoom > MAX_ZOOM - 1) return false;
    const middle = {
      lat: (low.lat + high.lat) / 2,
      lng: (low.lng + high.lng) / 2,
    };
    const fitting = zoomToShow(middle, metres / 1500, pixels);
    goTo(middle, Math.max(fitting, camera.zoom + 1));
    return true;
  }

  return {
    target,
    camera,
    onMove: setCamera,
    zoomBy: steps => goTo(camera, camera.zoom + steps),
    split,
  };
}
