import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useRef, useState } from 'react';
import { useColors } from '../../hooks/common/useColors';
import { useStableCallback } from '../../hooks/common/useStableCallback';
import { MAX_ZOOM, wrapLongitude } from './mercator';
import { countryRings } from './outline';
import { HERE_CLASSES, HERE_SIZE, PIN_SIZE, pinClasses } from './pinLook';
import { TOWN_CLASSES, TOWN_SIZE } from './towns';

const WORLD_COPIES = [-360, 0, 360];

const plain = ({ lat, lng }) => ({ lat, lng: wrapLongitude(lng) });

function outlineLayer(colors) {
  const rings = countryRings();
  const polygons = WORLD_COPIES.flatMap(shift =>
    rings.map(ring => [ring.map(({ lat, lng }) => [lat, lng + shift])]),
  );
  return L.polygon(polygons, {
    interactive: false,
    weight: 1,
    color: colors.line,
    fillColor: colors.land,
    fillOpacity: 1,
    fillRule: 'nonzero',
  });
}

// Tile servers ask who uses them, and the page itself sends no referrer.
const tileLayer = url =>
  L.tileLayer(url, { maxZoom: MAX_ZOOM, referrerPolicy: 'strict-origin' });

function iconOf(marker) {
  const { disc, number } = pinClasses(marker);
  const html = L.DomUtil.create('div', `${disc} ${number}`);
  html.textContent = marker.text;
  html.ariaHidden = 'true';
  return L.divIcon({
    html,
    className: '!flex items-center justify-center active:opacity-60',
    iconSize: [PIN_SIZE, PIN_SIZE],
  });
}

/** A point on the copy of the world that the map shows. */
function inView(map, { lat, lng }) {
  const middle = map.getCenter().lng;
  return [lat, middle + wrapLongitude(lng - middle)];
}

/** Something on the map that takes no taps, at a `depth` from the pins. */
const decoration = (place, html, iconSize, depth) =>
  L.marker(place, {
    icon: L.divIcon({ html, iconSize, className: '' }),
    interactive: false,
    keyboard: false,
    zIndexOffset: depth * 10_000,
  });

function townName(map, town) {
  const html = L.DomUtil.create('div', `truncate ${TOWN_CLASSES}`);
  html.textContent = town.name;
  const size = [TOWN_SIZE.width, TOWN_SIZE.height];
  return decoration(inView(map, town), html, size, -1);
}

function hereDot(map, here) {
  const html = L.DomUtil.create('div', HERE_CLASSES);
  Object.assign(html, { role: 'img', ariaLabel: here.label });
  return decoration(inView(map, here), html, [HERE_SIZE, HERE_SIZE], 1);
}

function show(map, layer) {
  layer.addTo(map);
  return () => {
    layer.remove();
  };
}

export default function LeafletSurface({
  target,
  camera,
  markers,
  towns,
  here,
  width,
  height,
  still,
  label,
  tilesUrl,
  onMove,
  onPick,
  onMarkerPress,
}) {
  const colors = useColors();
  const element = useRef();
  const [map, setMap] = useState(null);
  const moved = useStableCallback(onMove);
  const picked = useStableCallback(point => onPick?.(point));
  const pressed = useStableCallback(onMarkerPress);

  useEffect(() => {
    const made = L.map(element.current, {
      maxZoom: MAX_ZOOM,
      zoomControl: false,
      attributionControl: false,
      // Its timer would outlive a map that is closed while it zooms.
      zoomAnimation: false,
      trackResize: false,
      worldCopyJump: true,
      keyboard: !still,
    })
      .on('moveend', () =>
        moved({ ...plain(made.getCenter()), zoom: made.getZoom() }),
      )
      .on('click', ({ latlng }) => picked(plain(latlng)));
    setMap(made);
    return () => made.remove();
  }, [moved, picked, still]);

  useEffect(() => {
    map?.setView(target, target.zoom, { animate: false });
  }, [map, target]);

  useEffect(() => {
    map?.invalidateSize();
  }, [map, width, height]);

  useEffect(() => {
    if (!map) return undefined;
    return show(map, tilesUrl ? tileLayer(tilesUrl) : outlineLayer(colors));
  }, [map, tilesUrl, colors]);

  useEffect(() => {
    if (!map) return undefined;
    const pins = markers.map(marker =>
      L.marker(inView(map, marker), {
        icon: iconOf(marker),
        title: marker.label,
        keyboard: !still,
        interactive: !still,
        autoPanOnFocus: false,
      })
        .on('click', () => pressed(marker))
        .on('keypress', () => pressed(marker)),
    );
    return show(map, L.layerGroup(pins));
  }, [map, markers, camera.lng, pressed, still]);

  useEffect(() => {
    if (!map) return undefined;
    const names = towns.map(town => townName(map, town));
    return show(
      map,
      L.layerGroup(here ? [...names, hereDot(map, here)] : names),
    );
  }, [map, towns, here]);

  return (
    <div
      ref={element}
      role="group"
      aria-label={label}
      style={{ flex: 1, background: 'none', fontFamily: 'system-ui' }}
    />
  );
}
