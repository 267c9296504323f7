import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  preferencesChanged,
  selectPreferences,
} from '../../redux/preferencesSlice';

/** Like useState, for a value that this phone remembers. */
export function usePreference(name) {
  const dispatch = useDispatch();
  const set = useCallback(
    value => dispatch(preferencesChanged({ [name]: value })),
    [dispatch, name],
  );
  return [useSelector(state => selectPreferences(state)[name]), set];
}
