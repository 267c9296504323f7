import { View } from 'react-native';

/** Decoration: the text beside it gives the same numbers. */
export default function Meter({ part, whole, track = 'bg-line' }) {
  return (
    <View aria-hidden className={`h-2 overflow-hidden rounded-full ${track}`}>
      <View
        className="h-2 rounded-full bg-accent"
        style={{ width: `${whole ? (100 * part) / whole : 0}%` }}
      />
    </View>
  );
}
