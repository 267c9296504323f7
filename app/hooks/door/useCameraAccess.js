import { useEffect, useRef, useState } from 'react';
import {
  askForCamera,
  checkCamera,
  openSettings,
} from '../../services/device/cameraAccess';
import { useIsInFront } from '../common/useIsInFront';
import { useStableCallback } from '../common/useStableCallback';

/**
 * Asks for the camera on mounting. `state` is `asking`, `granted`, `denied`,
 * `insecure` (no HTTPS) or `missing`. `openSettings` is null on the web.
 */
export function useCameraAccess(cameraId) {
  const [state, setState] = useState('asking');
  // Many phones cannot run two cameras at once, so it asks with the chosen one.
  const ask = useStableCallback(() => askForCamera(cameraId).then(setState));
  const check = useStableCallback(() =>
    checkCamera(cameraId).then(now => now && setState(now)),
  );
  const isInFront = useIsInFront();
  const hasAsked = useRef(false);

  useEffect(() => {
    if (!isInFront) return;
    // Back from the settings, the answer may have changed.
    if (hasAsked.current) check();
    else ask();
    hasAsked.current = true;
  }, [isInFront, ask, check]);

  return { state, ask, openSettings };
}
