import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import {
  brightenScreen,
  restoreBrightness,
} from '../../services/device/brightness';

/** Full brightness while this screen is the one that the user sees. */
export function useFullBrightness() {
  useFocusEffect(
    useCallback(() => {
      brightenScreen();
      // On iOS "inactive" is the last moment to give the setting back.
      const subscription = AppState.addEventListener('change', state =>
        state === 'active' ? brightenScreen() : restoreBrightness(),
      );
      return () => {
        subscription?.remove();
        restoreBrightness();
      };
    }, []),
  );
}
