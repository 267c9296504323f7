import { memo, useLayoutEffect, useRef } from 'react';
import { Pressable } from 'react-native';
import { useStableCallback } from '../../hooks/common/useStableCallback';
import { log } from '../../utils/log';

// Longer than a double tap, and shorter than it takes to read a new control.
const MOMENT_MS = 350;
// A finger that bounces lands within this many points of its first tap.
const SAME_SPOT = 32;
const CHOICE_ROLES = ['checkbox', 'radio', 'switch'];

let lastTap = null;

// A new `meaning` or `onPress` changes nothing that is drawn.
const Drawn = memo(props => <Pressable {...props} />);

// The touch's own time, since a busy phone may handle two quick taps far apart.
const tapOf = ({ nativeEvent = {} } = {}) => ({
  time: nativeEvent.timestamp ?? nativeEvent.timeStamp,
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
});

const isSecondOfPair = tap =>
  lastTap !== null &&
  tap.time - lastTap.time < MOMENT_MS &&
  Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < SAME_SPOT;

/**
 * The app's only Pressable: a tap acts only on what was seen. It ignores a tap
 * just after it appeared or its `meaning` (by default its label) changed, and
 * the second of a double tap, whichever control took the first. A control that
 * is meant to be tapped in a quick run, such as a stepper's, `repeats`.
 */
export default function Tappable({ meaning, repeats, onPress, ...pressable }) {
  const shownAt = useRef(0);
  const shown = meaning ?? pressable['aria-label'];
  useLayoutEffect(() => {
    shownAt.current = performance.now();
  }, [shown]);

  // A finger that came down on one meaning must not be lifted from another.
  const pressedOn = useRef(null);
  // `onPressIn` is no use here: on the web it comes late, or not at all.
  const noteTouch = useStableCallback(() => {
    pressedOn.current = shownAt.current;
    return false;
  });

  const press = useStableCallback(event => {
    const tap = tapOf(event);
    const isUnseen =
      performance.now() - shownAt.current < MOMENT_MS ||
      (pressedOn.current ?? shownAt.current) !== shownAt.current;
    pressedOn.current = null;
    const isRun = repeats && lastTap?.control === shownAt;
    if (isUnseen || (isSecondOfPair(tap) && !isRun)) {
      log.debug('A tap came too soon, and was ignored.');
      return;
    }
    lastTap = { ...tap, control: shownAt };
    onPress(event);
  });

  // On the web a Pressable that is no button answers only to Enter.
  const chooseOnSpace = event => {
    if (event.key !== ' ' || !CHOICE_ROLES.includes(pressable.role)) return;
    event.preventDefault();
    if (!event.repeat && !pressable.disabled) onPress(event);
  };

  return (
    <Drawn
      {...pressable}
      onStartShouldSetResponderCapture={noteTouch}
      onKeyDown={chooseOnSpace}
      onPress={press}
    />
  );
}
