import { Text, View } from 'react-native';
import Choices from './Choices';

export default function LabelledChoices({ label, ...choices }) {
  return (
    <View className="gap-1">
      <Text className="text-base text-muted">{label}</Text>
      <Choices wrap label={label} {...choices} />
    </View>
  );
}
