import { Text, View } from 'react-native';
import { FieldError } from '../common';
import WallTimeInput from './WallTimeInput';

/** `value` is a wall time, or empty. */
export default function DateTimeField({ label, error, ...input }) {
  return (
    <View className="gap-1">
      <Text className="text-base text-muted">{label}</Text>
      <WallTimeInput
        label={label}
        isInvalid={Boolean(error)}
        box={`min-h-14 rounded-xl border bg-card px-3 ${error ? 'border-danger' : 'border-line'}`}
        {...input}
      />
      <FieldError error={error} />
    </View>
  );
}
