import { Text, View } from 'react-native';
import { Icon } from '../common';

export default function Fact({ icon, color = 'muted', title, detail }) {
  return (
    <View className="flex-row items-center gap-3">
      <Icon name={icon} color={color} />
      <View className="flex-1">
        <Text className="text-base font-semibold text-ink">{title}</Text>
        <Text className="text-sm text-muted">{detail}</Text>
      </View>
    </View>
  );
}
