/* eslint-disable global-require -- a mock's factory cannot use imports */
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Nothing has a size here, and FlashList would keep measuring.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = height => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(80),
  };
});
jest.mock('react-native-maps', () => require('./systemMap'));
for (const kind of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${kind}Picker`,
    () => ({}),
  );
}
jest.mock('expo-constants', () => {
  const real = jest.requireActual('expo-constants');
  const expoConfig = require('../app.json').expo;
  return {
    ...real,
    __esModule: true,
    default: { ...real.default, expoConfig, executionEnvironment: 'bare' },
  };
});
jest.mock('expo-sqlite', () => require('./expoSqlite.cjs'));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: async () => {},
  })),
}));
jest.mock('expo-notifications', () => require('./expoNotifications'));
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: jest.fn(() => ({ remove: () => {} })),
}));
jest.mock('expo-camera', () => {
  const permission = jest.fn(async () => ({ granted: false }));
  return {
    ...jest.requireActual('expo-camera'),
    Camera: {
      requestCameraPermissionsAsync: permission,
      getCameraPermissionsAsync: permission,
    },
  };
});
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async key => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async key => items.delete(key),
  };
});
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: require('node:crypto').randomFillSync,
}));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useLocales: jest.fn(() => [{ languageCode: 'en', languageTag: 'en-US' }]),
}));

// Node has this global, and a phone does not.
delete global.MessageEvent;

configure({ asyncUtilTimeout: Number(process.env.PATIENCE_MS ?? 60_000) });
// The real server answers when it likes, which no act() can enclose.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.spyOn(console, 'debug').mockImplementation(() => {});
