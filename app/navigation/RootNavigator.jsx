import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { isVolunteer } from '../../rules/staff';
import { useColors } from '../hooks/common/useColors';
import { useAppliedLanguage } from '../hooks/account/useLanguage';
import { useLastDoor } from '../hooks/door/useLastDoor';
import { useRestoredSession, useUser } from '../hooks/account/useSession';
import BackButton from './BackButton';
import { guarded } from './guarded';
import { linking } from './linking';
import { NAMELESS_ROUTES, SIGNED_OUT_ROUTES, STACK_ROUTES } from './routes';
import SignedInWork from './SignedInWork';
import Tabs from './Tabs';
import { useReturnAfterSignIn } from './useReturnAfterSignIn';
import VolunteerHome from './VolunteerHome';

const Stack = createNativeStackNavigator();

const HEADER = {
  headerTitleAlign: 'center',
  headerTitleStyle: { fontFamily: 'System', fontWeight: '600' },
  headerShadowVisible: false,
  headerBackVisible: false,
  headerLeft: () => <BackButton />,
};
const among = (...names) => STACK_ROUTES.filter(it => names.includes(it.name));
const ROUTES = {
  visitor: [...SIGNED_OUT_ROUTES, ...among('Event', 'Join')],
  nameless: NAMELESS_ROUTES,
  volunteer: [
    { name: 'Tabs', getComponent: () => VolunteerHome, title: 'titles.doors' },
    ...among('Join', 'Doors', 'CheckIn', 'DoorOverview'),
  ],
  member: [
    { name: 'Tabs', getComponent: () => Tabs, header: false },
    ...STACK_ROUTES,
  ],
};

function audienceOf(user) {
  if (!user) return 'visitor';
  if (isVolunteer(user)) return 'volunteer';
  return user.displayName ? 'member' : 'nameless';
}

const themeOf = ({ ink, page, line, accent }) => ({
  ...DefaultTheme,
  colors: {
    primary: ink,
    background: page,
    card: page,
    text: ink,
    border: line,
    notification: accent,
  },
});

export default function RootNavigator() {
  const { t } = useTranslation();
  const colors = useColors();
  const user = useUser();
  const lastDoor = useLastDoor();
  const audience = audienceOf(user);
  const leadThroughSignIn = useReturnAfterSignIn(lastDoor.ref, audience);
  useAppliedLanguage();
  if (!useRestoredSession()) return null;

  return (
    <NavigationContainer
      linking={linking}
      theme={themeOf(colors)}
      onUnhandledAction={leadThroughSignIn}
      {...lastDoor}
    >
      <StatusBar />
      {user && !isVolunteer(user) && <SignedInWork key={user.id} />}
      {/* A link opened while signed out is followed after signing in. */}
      <Stack.Navigator
        screenOptions={HEADER}
        screenLayout={guarded}
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        {ROUTES[audience].map(
          ({ name, getComponent, title, header = true }) => (
            <Stack.Screen
              key={name}
              name={name}
              navigationKey={audience}
              getComponent={getComponent}
              options={{
                title: title && t(title),
                headerShown: header,
                ...(!header && { headerLeft: undefined }),
              }}
            />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
