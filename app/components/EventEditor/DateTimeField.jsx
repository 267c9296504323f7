import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { FieldError, IconButton } from '../common';
import WallTimeInput from './WallTimeInput';

/** `value` is a wall time, or empty. An empty one's picker opens at `near`. */
export default function DateTimeField({
  label,
  hint,
  error,
  isOptional,
  ...input
}) {
  const { t } = useTranslation('editor');
  return (
    <View className="gap-1">
      <Text className="text-base text-muted">{label}</Text>
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <WallTimeInput
            label={label}
            isInvalid={Boolean(error)}
            box={`min-h-14 rounded-xl border bg-card px-3 ${error ? 'border-danger' : 'border-line'}`}
            {...input}
          />
        </View>
        {isOptional && Boolean(input.value) && (
          <IconButton
            icon="close"
            color="muted"
            label={t('when.clear', { field: label })}
            onPress={() => input.onChange('')}
          />
        )}
      </View>
      {hint && !error && <Text className="text-sm text-muted">{hint}</Text>}
      <FieldError error={error} />
    </View>
  );
}
