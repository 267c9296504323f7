import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import {
  NAMELESS_ROUTES,
  SIGNED_OUT_ROUTES,
  STACK_ROUTES,
  TAB_ROUTES,
} from './routes';

// The API has the root of the site, so the web app lives under /app.
const BASE = Platform.OS === 'web' ? '/app' : '';

const pathsOf = routes =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export const linking = {
  prefixes: [createURL('')],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: pathsOf(TAB_ROUTES) },
      ...pathsOf([...SIGNED_OUT_ROUTES, ...NAMELESS_ROUTES, ...STACK_ROUTES]),
    },
  },
  getStateFromPath: (path, config) =>
    getStateFromPath(path.slice(BASE.length), config),
  getPathFromState: (state, config) => BASE + getPathFromState(state, config),
};
