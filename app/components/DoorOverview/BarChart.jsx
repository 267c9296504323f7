import { Text, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useColors } from '../../hooks/common/useColors';

const HEIGHT = 112;
// One arrival beside a bar of a thousand must still show.
const MIN_BAR_HEIGHT = 2;
const GAP = 0.2;

/** Bars scaled to the highest, over an axis that reads `from` and `to`. */
export default function BarChart({ label, values, from, to }) {
  const colors = useColors();
  const highest = Math.max(...values);
  const bars = values.map((value, place) => ({
    place,
    isHighest: value === highest,
    height: value && Math.max(MIN_BAR_HEIGHT, (HEIGHT * value) / highest),
  }));
  return (
    <View accessible role="img" aria-label={label} className="gap-1">
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${bars.length} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        {bars.map(({ place, isHighest, height }) => (
          <Rect
            key={place}
            x={place + GAP / 2}
            y={HEIGHT - height}
            width={1 - GAP}
            height={height}
            fill={isHighest ? colors.ink : colors.accent}
          />
        ))}
      </Svg>
      <View className="flex-row justify-between gap-6 border-t border-line pt-1">
        <Text className="shrink text-sm text-muted">{from}</Text>
        <Text className="shrink text-right text-sm text-muted">{to}</Text>
      </View>
    </View>
  );
}
