import { Vibration } from 'react-native';
import { rhythmOf } from '../../../rules/signals';

export const vibrate = name => Vibration.vibrate([0, ...rhythmOf(name)]);
