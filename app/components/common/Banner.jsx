import { Text, View } from 'react-native';
import Icon from './Icon';
import { TONES } from './tones';

export default function Banner({
  text,
  tone = 'caution',
  icon = 'alert-circle',
}) {
  const look = TONES[tone];
  return (
    <View
      role="alert"
      className={`flex-row items-center gap-3 rounded-xl p-3 ${look.fill}`}
    >
      <Icon name={icon} color={look.color} />
      <Text className={`flex-1 text-base font-semibold ${look.text}`}>
        {text}
      </Text>
    </View>
  );
}
