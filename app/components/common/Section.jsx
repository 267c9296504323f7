import { Text, View } from 'react-native';
import Icon from './Icon';

export default function Section({ icon, title, children }) {
  return (
    <View className="overflow-hidden rounded-xl bg-card">
      <View className="min-h-12 flex-row items-center gap-3 bg-hero px-3 py-2">
        <Icon name={icon} color="snow" />
        <Text
          role="heading"
          aria-level={2}
          className="flex-1 text-lg font-medium text-snow"
        >
          {title}
        </Text>
      </View>
      <View className="gap-3 p-3">{children}</View>
    </View>
  );
}
