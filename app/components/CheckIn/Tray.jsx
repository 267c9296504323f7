import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The rounded surface at the bottom of the door, clear of the home bar. */
export default function Tray({ className = '', children, ...view }) {
  return (
    <View
      className={`overflow-hidden rounded-t-3xl bg-page ${className}`}
      style={{ paddingBottom: useSafeAreaInsets().bottom }}
      {...view}
    >
      {children}
    </View>
  );
}
