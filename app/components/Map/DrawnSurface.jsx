import { useEffect } from 'react';
import { Text, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { Tappable } from '../common';
import Ground from './Ground';
import { MAX_ZOOM, clamp, offsetOf, pointAt } from './mercator';
import Pin from './Pin';
import { HERE_CLASSES, HERE_SIZE, PIN_SIZE } from './pinLook';
import { TOWN_CLASSES, TOWN_SIZE } from './towns';

const AT_REST = { translationX: 0, translationY: 0, scale: 1 };
const MAX_LATITUDE = 80;

/** A map of tiles or of the bundled outline, which needs no maps key. */
export default function DrawnSurface({
  target,
  camera,
  markers,
  towns,
  here,
  width,
  height,
  label,
  tilesUrl,
  onMove,
  onPick,
  onMarkerPress,
}) {
  // The drawing follows the fingers as it is, and is made anew when they lift.
  const held = useSharedValue(AT_REST);
  useEffect(() => onMove(target), [onMove, target]);

  const follow = gesture =>
    gesture
      .runOnJS(true)
      .onUpdate(change => held.set({ ...AT_REST, ...change }))
      .onEnd(change => {
        const { translationX, translationY, scale } = { ...AT_REST, ...change };
        const { lat, lng } = pointAt(camera, -translationX, -translationY);
        held.set(AT_REST);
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
  const following = useAnimatedStyle(() => {
    const { translationX, translationY, scale } = held.get();
    return {
      transform: [
        { translateX: translationX },
        { translateY: translationY },
        { scale },
      ],
    };
  });

  /** The style that centres a box on a point. */
  const at = (point, boxWidth, boxHeight = boxWidth) => {
    const { right, down } = offsetOf(camera, point);
    return {
      position: 'absolute',
      width: boxWidth,
      left: (width - boxWidth) / 2 + right,
      top: (height - boxHeight) / 2 + down,
    };
  };

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gestures}>
        <View aria-label={label} collapsable={false} style={{ flex: 1 }}>
          <Animated.View style={[{ flex: 1 }, following]}>
            <Ground {...{ tilesUrl, camera, width, height }} />
            {towns.map(town => (
              <Text
                key={`${town.lat} ${town.lng}`}
                numberOfLines={1}
                allowFontScaling={false}
                className={TOWN_CLASSES}
                style={at(town, TOWN_SIZE.width, TOWN_SIZE.height)}
              >
                {town.name}
              </Text>
            ))}
            {markers.map(marker => (
              <Tappable
                key={marker.key}
                role="button"
                aria-label={marker.label}
                onPress={() => onMarkerPress(marker)}
                className="active:opacity-60"
                style={at(marker, PIN_SIZE)}
              >
                <Pin marker={marker} />
              </Tappable>
            ))}
            {here && (
              <View
                accessible
                aria-label={here.label}
                className={HERE_CLASSES}
                style={{ ...at(here, HERE_SIZE), pointerEvents: 'none' }}
              />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
