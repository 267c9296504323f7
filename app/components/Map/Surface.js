import Constants from 'expo-constants';
import { Platform } from 'react-native';
import DrawnSurface from './DrawnSurface';
import SystemSurface from './SystemSurface';

const hasMapsKey = Constants.expoConfig?.plugins?.some(
  ([, options]) => options?.androidGoogleMapsApiKey,
);

// Android's own map ends the app when the build has no key for it.
export const hasOwnStreets = Platform.OS === 'ios' || Boolean(hasMapsKey);
export const Surface = hasOwnStreets ? SystemSurface : DrawnSurface;
