import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { useColors } from '../hooks/common/useColors';
import { useAppliedLanguage } from '../hooks/account/useLanguage';
import { useLastDoor } from '../hooks/door/useLastDoor';
import { useRestoredSession, useUser } from '../hooks/account/useSession';
import BackButton from './BackButton';
import { linking } from './linking';
import { NAMELESS_ROUTES, SIGNED_OUT_ROUTES, STACK_ROUTES } from './routes';
import SignedInWork from './SignedInWork';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

const HEADER = {
  headerTitleAlign: 'center',
  headerTitleStyle: { fontWeight: '600' },
  headerShadowVisible: false,
  headerBackVisible: false,
  headerLeft: () => <BackButton />,
};
const SIGNED_IN_ROUTES = [
  { name: 'Tabs', getComponent: () => Tabs, header: false },
  ...STACK_ROUTES,
];

function routesFor(user) {
  if (!user) return SIGNED_OUT_ROUTES;
  return user.displayName ? SIGNED_IN_ROUTES : NAMELESS_ROUTES;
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
  useAppliedLanguage();
  if (!useRestoredSession()) return null;

  return (
    <NavigationContainer
      linking={linking}
      theme={themeOf(colors)}
      {...lastDoor}
    >
      <StatusBar />
      {user && <SignedInWork key={user.id} />}
      {/* A link opened while signed out is followed after signing in. */}
      <Stack.Navigator
        screenOptions={HEADER}
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        {routesFor(user).map(({ name, getComponent, title, header = true }) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={{ title: title && t(title), headerShown: header }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
