import { Text, View } from 'react-native';
import Icon from './Icon';
import Tappable from './Tappable';

/** Stands in for the system's banner on the web, and without permission. */
export default function PushToast({ text1, text2, isVisible, onPress, hide }) {
  if (!isVisible) return null;
  return (
    <View role="alert" className="w-full max-w-2xl px-3">
      <Tappable
        role="button"
        meaning={`${text1} ${text2}`}
        className="flex-row items-center gap-3 rounded-xl bg-neutral p-3 active:opacity-80"
        onPress={() => {
          hide();
          onPress();
        }}
      >
        <Icon name="notifications" color="snow" />
        <View className="flex-1">
          <Text numberOfLines={1} className="text-base font-semibold text-snow">
            {text1}
          </Text>
          <Text numberOfLines={2} className="text-sm text-snow">
            {text2}
          </Text>
        </View>
      </Tappable>
    </View>
  );
}
