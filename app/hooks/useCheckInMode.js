import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  preferencesChanged,
  selectPreferences,
} from '../redux/preferencesSlice';

export const MODES = ['confirm', 'express', 'items'];

export function useCheckInMode() {
  const dispatch = useDispatch();
  const mode = useSelector(selectPreferences).doorMode ?? MODES[0];
  const setMode = useCallback(
    doorMode => dispatch(preferencesChanged({ doorMode })),
    [dispatch],
  );
  return [mode, setMode];
}
