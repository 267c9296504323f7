import { useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Ground from './Ground';
import { MAX_ZOOM, clamp, offsetOf, pointAt } from './mercator';
import Pin from './Pin';
import { PIN_SIZE } from './pinLook';

const AT_REST = { translationX: 0, translationY: 0, scale: 1 };
const MAX_LATITUDE = 80;

/** A map of tiles or of the bundled outline, which needs no maps key. */
export default function DrawnSurface({
  target,
  camera,
  markers,
  width,
  height,
  label,
  tilesUrl,
  onMove,
  onPick,
  onMarkerPress,
}) {
  // The drawing follows the fingers as it is, and is made anew when they lift.
  const [held, setHeld] = useState(AT_REST);
  useEffect(() => onMove(target), [onMove, target]);

  const follow = gesture =>
    gesture
      .runOnJS(true)
      .onUpdate(change => setHeld({ ...AT_REST, ...change }))
      .onEnd(change => {
        const { translationX, translationY, scale } = { ...AT_REST, ...change };
        const { lat, lng } = pointAt(camera, -translationX, -translationY);
        setHeld(AT_REST);
        onMove({
          lat: clamp(lat, -MAX_LATITUDE, MAX_LATITUDE),
          lng,
          zoom: clamp(Math.round(camera.zoom + Math.log2(scale)), 0, MAX_ZOOM),
        });
      });
  const gestures = Gesture.Race(
    follow(Gesture.Pinch()),
    follow(Gesture.Pan().maxPointers(1)),
    Gesture.Tap()
      .enabled(Boolean(onPick))
      .runOnJS(true)
      .onEnd(({ x, y }) =>
        onPick(pointAt(camera, x - width / 2, y - height / 2)),
      ),
  );
  const transform = [
    { translateX: held.translationX },
    { translateY: held.translationY },
    { scale: held.scale },
  ];

  return (
    <GestureDetector gesture={gestures}>
      <View aria-label={label} collapsable={false} style={{ flex: 1 }}>
        <View style={{ flex: 1, transform }}>
          <Ground {...{ tilesUrl, camera, width, height }} />
          {markers.map(marker => {
            const { right, down } = offsetOf(camera, marker);
            return (
              <Pressable
                key={marker.key}
                role="button"
                aria-label={marker.label}
                onPress={() => onMarkerPress(marker)}
                className="absolute active:opacity-60"
                style={{
                  left: (width - PIN_SIZE) / 2 + right,
                  top: (height - PIN_SIZE) / 2 + down,
                }}
              >
                <Pin marker={marker} />
              </Pressable>
            );
          })}
        </View>
      </View>
    </GestureDetector>
  );
}
