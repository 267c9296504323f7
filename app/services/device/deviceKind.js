import { Platform } from 'react-native';

export const deviceKind = Platform.OS;
