import { HeaderHeightContext } from '@react-navigation/elements';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * A page that stays clear of the system bars and the keyboard. `footer` holds
 * its main action. A page that is a list sets `scroll` to false, and one
 * that is used at a desk is `wide`.
 */
export default function Screen({
  children,
  footer,
  scroll = true,
  scrollRef,
  wide,
}) {
  const column = `w-full self-center ${wide ? 'max-w-7xl' : 'max-w-2xl'}`;
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingTop: headerHeight ? 0 : insets.top,
        paddingBottom: tabBarHeight ? 0 : insets.bottom,
      }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={{ flex: 1 }}
      >
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            // So that a keyboard can scroll a page that has no controls.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow"
          >
            <View className={`grow gap-4 p-3 ${column}`}>{children}</View>
          </ScrollView>
        ) : (
          <View className={`flex-1 ${column}`}>{children}</View>
        )}
        {footer && <View className={`gap-3 p-3 ${column}`}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
