import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import Banner from './Banner';
import PushToast from './PushToast';

// Toasts stand below the header, so that Back stays in reach.
const HEADER_HEIGHT = 64;

const toast = (tone, icon) =>
  function SolidToast({ text1, isVisible }) {
    return (
      isVisible && (
        <View pointerEvents="none" className="w-full max-w-2xl px-3">
          <Banner tone={tone} icon={icon} text={text1} />
        </View>
      )
    );
  };

const LOOKS = {
  success: toast('good', 'checkmark-circle'),
  error: toast('bad', 'alert-circle'),
  info: toast('neutral', 'notifications'),
  push: props => <PushToast {...props} />,
};

export default function Toasts() {
  return (
    <Toast config={LOOKS} topOffset={useSafeAreaInsets().top + HEADER_HEIGHT} />
  );
}
