import { Text, View } from 'react-native';
import Icon from './Icon';

/** Stands where content would be; `hint` and `children` say what to do next. */
export default function Empty({ icon, title, hint, children }) {
  return (
    <View className="grow items-center justify-center gap-3 p-8">
      <Icon name={icon} size={48} color="muted" />
      <Text className="text-center text-xl font-semibold text-ink">
        {title}
      </Text>
      {hint && <Text className="text-center text-base text-muted">{hint}</Text>}
      {children}
    </View>
  );
}
