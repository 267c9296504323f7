import { usePreference } from '../common/usePreference';

export const MODES = ['confirm', 'express', 'items'];

export function useCheckInMode() {
  const [mode = MODES[0], setMode] = usePreference('doorMode');
  return [mode, setMode];
}
