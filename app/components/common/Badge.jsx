import { Text, View } from 'react-native';
import { TONES } from './tones';

export default function Badge({ label, tone = 'neutral' }) {
  const { fill, text } = TONES[tone];
  return (
    <View className={`self-start rounded-full px-2.5 py-0.5 ${fill}`}>
      <Text className={`text-sm font-semibold ${text}`}>{label}</Text>
    </View>
  );
}
