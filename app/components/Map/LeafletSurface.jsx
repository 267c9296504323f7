import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useRef, useState } from 'react';
import { useColors } from '../../hooks/common/useColors';
import { useStableCallback } from '../../hooks/common/useStableCallback';
import { MAX_ZOOM, wrapLongitude } from './mercator';
import { countryRings } from './outline';
import { PIN_SIZE, pinClasses } from './pinLook';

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
    const middle = map.getCenter().lng;
    const pins = markers.map(marker =>
      L.marker([marker.lat, middle + wrapLongitude(marker.lng - middle)], {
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

  return (
    <div
      ref={element}
      role="group"
      aria-label={label}
      style={{ flex: 1, background: 'none', fontFamily: 'system-ui' }}
    />
  );
}
