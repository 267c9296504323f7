import { rhythmOf } from '../../../rules/signals';

// Safari cannot vibrate.
export const vibrate = name => navigator.vibrate?.(rhythmOf(name));
