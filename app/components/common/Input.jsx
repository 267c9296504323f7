import { Text, TextInput, View } from 'react-native';
import { useColors } from '../../hooks/common/useColors';
import FieldError from './FieldError';

export default function Input({
  label,
  hideLabel = false,
  hint,
  error,
  className = '',
  ...input
}) {
  const colors = useColors();
  return (
    <View className={`gap-1 ${className}`}>
      {!hideLabel && <Text className="text-base text-muted">{label}</Text>}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`rounded-xl border bg-card px-3 text-lg text-ink ${input.multiline ? 'min-h-32 py-3' : 'min-h-14'} ${error ? 'border-danger' : 'border-line'}`}
        {...input}
      />
      {hint && !error && <Text className="text-sm text-muted">{hint}</Text>}
      <FieldError error={error} />
    </View>
  );
}
