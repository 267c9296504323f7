import { useColorScheme } from 'react-native';
import { PALETTES } from '../../constants/theme';

export const useColors = () => PALETTES[useColorScheme()] ?? PALETTES.light;
