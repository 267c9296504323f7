import { useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

const LOWEST_ROW = 72;

/**
 * A list of a few hundred rows at most, for where a keystroke must show at once.
 * It draws one screenful, and the next as that comes near. FlashList takes
 * several passes of drawing and measuring to do so.
 */
export default function ShortList({ rows, empty }) {
  const window = useWindowDimensions();
  const [height, setHeight] = useState(window.height);
  const [screens, setScreens] = useState(1);
  const shown = screens * (Math.floor(height / LOWEST_ROW) + 1);
  const drawAhead = ({ nativeEvent: { contentOffset, contentSize } }) => {
    const isNearEnd = contentOffset.y + 2 * height > contentSize.height;
    if (isNearEnd && shown < rows.length) setScreens(screens + 1);
  };
  return (
    <ScrollView
      contentContainerClassName="gap-2 px-3 pb-3"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onScroll={drawAhead}
    >
      {rows.length > 0 ? rows.slice(0, shown) : empty}
    </ScrollView>
  );
}
