import { Text, View } from 'react-native';
import Meter from './Meter';

/** A named part of a whole, in words and as a bar. */
export default function Share({ name, text, part, whole }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${text}`}
      className="gap-1"
    >
      <View className="flex-row flex-wrap items-end justify-between gap-x-3">
        <Text className="shrink text-base font-semibold text-ink">{name}</Text>
        <Text className="text-base text-ink">{text}</Text>
      </View>
      <Meter part={part} whole={whole} />
    </View>
  );
}
