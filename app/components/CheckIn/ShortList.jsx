import { useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

const LOWEST_ROW = 72;

/**
 * A list of a few hundred rows at most, for where a keystroke must show at once.
 * It draws one screenful, and the next as that comes near. FlashList takes
 * several passes of drawing and measuring to do so. A new `topic` starts it
 * from the top again.
 */
export default function ShortList({ rows, empty, topic }) {
  const window = useWindowDimensions();
  const [height, setHeight] = useState(window.height);
  const [drawn, setDrawn] = useState(null);
  const scroller = useRef(null);
  const isStale = Boolean(drawn) && drawn.topic !== topic;
  useLayoutEffect(() => {
    if (!isStale) return;
    scroller.current.scrollTo({ y: 0, animated: false });
    setDrawn(null);
  }, [isStale]);

  const screens = drawn && !isStale ? drawn.screens : 1;
  const shown = screens * (Math.floor(height / LOWEST_ROW) + 1);
  const drawAhead = ({ nativeEvent: { contentOffset, contentSize } }) => {
    if (contentOffset.y <= 0) return;
    const isNearEnd = contentOffset.y + 2 * height > contentSize.height;
    const needsMore = isNearEnd && shown < rows.length;
    if (needsMore || !drawn) setDrawn({ topic, screens: screens + needsMore });
  };
  return (
    <ScrollView
      ref={scroller}
      contentContainerClassName="gap-2 px-3 pb-3"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onScroll={drawAhead}
    >
      {rows.length > 0 ? rows.slice(0, shown) : empty}
    </ScrollView>
  );
}
