import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Tappable } from '../components/common';
import { useColors } from '../hooks/common/useColors';
import { useDoorKeeper } from '../hooks/door/useDoorKeeper';
import { useUnreadBadge } from '../hooks/chat/useInbox';
import { useHasShown } from '../hooks/door/useLastDoor';
import { guarded } from './guarded';
import { TAB_ROUTES } from './routes';

const Tab = createBottomTabNavigator();

const tabIcon = name =>
  function TabIcon({ focused }) {
    return (
      <Icon
        name={focused ? name : `${name}-outline`}
        color={focused ? 'ink' : 'muted'}
        size={26}
      />
    );
  };

// The second tap of a double tap on a screen's main button would land here.
const tabButton = ({ href, hoverEffect, pressOpacity, ...button }) => (
  <Tappable {...button} />
);

export default function Tabs() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const badges = { Messages: useUnreadBadge() };
  useDoorKeeper();
  const hasShown = useHasShown();
  return (
    <Tab.Navigator
      // An app that starts at a door has no time for the Feed beneath it.
      screenLayout={hasShown ? guarded : () => null}
      screenOptions={{
        headerShown: false,
        tabBarButton: tabButton,
        tabBarActiveTintColor: colors.ink,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: {
          height: 62 + insets.bottom,
          backgroundColor: colors.card,
        },
        tabBarBadgeStyle: { color: colors.night, fontWeight: '600' },
        tabBarLabelStyle: {
          fontFamily: 'System',
          fontSize: 12,
          lineHeight: 16,
        },
      }}
    >
      {TAB_ROUTES.map(({ name, getComponent, title, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{
            title: t(title),
            tabBarIcon: tabIcon(icon),
            tabBarBadge: badges[name],
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
