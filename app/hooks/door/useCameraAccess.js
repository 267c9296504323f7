import { useCallback, useEffect, useRef, useState } from 'react';
import {
  askForCamera,
  checkCamera,
  openSettings,
} from '../../services/device/cameraAccess';
import { useIsInFront } from '../common/useIsInFront';

/**
 * Asks for the camera on mounting. `state` is `asking`, `granted`, `denied`,
 * `insecure` (no HTTPS) or `missing`. `openSettings` is null on the web.
 */
export function useCameraAccess() {
  const [state, setState] = useState('asking');
  const ask = useCallback(() => askForCamera().then(setState), []);
  const isInFront = useIsInFront();
  const hasAsked = useRef(false);

  useEffect(() => {
    if (!isInFront) return;
    // Back from the settings, the answer may have changed.
    if (hasAsked.current) {
      checkCamera().then(now => now && setState(now));
    } else ask();
    hasAsked.current = true;
  }, [isInFront, ask]);

  return { state, ask, openSettings };
}
