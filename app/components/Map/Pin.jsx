import { Text, View } from 'react-native';
import { pinClasses } from './pinLook';

export default function Pin({ marker }) {
  const { disc, number } = pinClasses(marker);
  return (
    <View className="h-11 w-11 items-center justify-center">
      <View className={disc}>
        <Text allowFontScaling={false} className={number}>
          {marker.text}
        </Text>
      </View>
    </View>
  );
}
