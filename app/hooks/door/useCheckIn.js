import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { pickCodeFromPicture } from '../../services/device/pictureCode';
import { toastError } from '../../utils/toast';
import { useCheckInMode } from './useCheckInMode';
import { useDoor } from './useDoor';
import { useInterruptions } from './useInterruptions';
import { useVisit } from './useVisit';

/** While there is an `onBack`, Android's back button calls it and stays here. */
function useBackButton(onBack) {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}

/** The Check-in screen: the door, and what lies over its camera. */
export function useCheckIn(eventId) {
  const { door, status } = useDoor(eventId);
  const isFocused = useIsFocused();
  const [mode, setMode] = useCheckInMode();
  const [panel, setPanel] = useState(null);
  const interruption = useInterruptions(door, status?.unsettled);
  const { visit, held, waitingScans, ...visits } = useVisit({
    door,
    mode,
    blocked: Boolean(interruption),
  });
  const { scan: scanText, open: openRef, dismiss } = visits;

  const closePanel = useCallback(() => setPanel(null), []);
  const scan = useCallback(
    text => {
      closePanel();
      scanText(text);
    },
    [closePanel, scanText],
  );
  const open = useCallback(
    ref => {
      closePanel();
      openRef(ref);
    },
    [closePanel, openRef],
  );
  const scanPicture = useCallback(
    () =>
      pickCodeFromPicture().then(
        text => text !== null && scan(text),
        toastError,
      ),
    [scan],
  );
  // A refusal that is on its way needs its card to be shown on.
  const closeCard = () => !visit.busy && dismiss();
  useBackButton(isFocused && (panel ? closePanel : visit && closeCard));

  return {
    door,
    status,
    mode,
    setMode,
    panel,
    setPanel,
    closePanel,
    visit,
    waitingScans,
    interruption,
    isFocused,
    paused: held || Boolean(panel || interruption),
    scan,
    scanPicture,
    open,
    dismiss,
  };
}
