import { Text, View } from 'react-native';
import Tappable from './Tappable';

/** One of a few `{ value, label }` options: equal segments, or chips that wrap. */
export default function Choices({
  label,
  options,
  value,
  onChange,
  wrap = false,
}) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-2 ${wrap ? 'flex-wrap' : ''}`}
    >
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            className={`min-h-11 min-w-11 max-w-full items-center justify-center rounded-xl border py-1 active:opacity-60 ${wrap ? 'px-3' : 'flex-1 px-1'} ${isChosen ? 'border-ink bg-ink' : 'border-line bg-card'}`}
          >
            <Text
              className={`text-center text-base font-semibold ${isChosen ? 'text-page' : 'text-ink'}`}
            >
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
