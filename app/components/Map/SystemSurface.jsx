import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { TILE, boxInView, worldWidth, wrapLongitude } from './mercator';
import Pin from './Pin';
import { HERE_CLASSES } from './pinLook';

const MIDDLE = { x: 0.5, y: 0.5 };
// Neither system takes a region that reaches round the world or past a pole.
const MAX_SPAN = { lng: 179, lat: 85 };

function regionOf(camera, width, height) {
  const { north, south } = boxInView(camera, width, height);
  const lngSpan = (360 * width) / worldWidth(camera.zoom);
  return {
    latitude: camera.lat,
    longitude: camera.lng,
    latitudeDelta: Math.min(
      north - south,
      2 * Math.max(MAX_SPAN.lat - Math.abs(camera.lat), 1),
    ),
    longitudeDelta: Math.min(lngSpan, MAX_SPAN.lng),
  };
}

const cameraOf = ({ latitude, longitude, longitudeDelta }, width) => ({
  lat: latitude,
  lng: wrapLongitude(longitude),
  zoom: Math.log2((360 * width) / (TILE * longitudeDelta)),
});

/** Apple's or Google's map. */
export default function SystemSurface({
  target,
  markers,
  here,
  width,
  height,
  label,
  onMove,
  onPick,
  onMarkerPress,
}) {
  const map = useRef();
  const region = useRef();
  region.current = regionOf(target, width, height);
  useEffect(() => {
    map.current.animateToRegion(region.current);
  }, [target]);

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={{ flex: 1 }}
      initialRegion={region.current}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={shown => onMove(cameraOf(shown, width))}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action === 'marker-press') return;
        onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
    >
      {here && (
        <Marker
          accessibilityLabel={here.label}
          coordinate={{ latitude: here.lat, longitude: here.lng }}
          anchor={MIDDLE}
        >
          <View className={HERE_CLASSES} />
        </Marker>
      )}
      {markers.map(marker => (
        <Marker
          key={marker.key}
          accessibilityLabel={marker.label}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          anchor={MIDDLE}
          onPress={() => onMarkerPress(marker)}
        >
          <Pin marker={marker} />
        </Marker>
      ))}
    </MapView>
  );
}
