export const vibrate = pattern => navigator.vibrate?.(pattern);
