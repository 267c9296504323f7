import { useMemo, useState } from 'react';
import { usePreference } from '../common/usePreference';
import { useCameraAccess } from './useCameraAccess';

/** The door's camera: whether it works, its torch, and which of several it is. */
export function useCamera() {
  const [torch, setTorch] = useState(false);
  const [isBroken, onBroken] = useState(false);
  const [{ ids, current }, onCameras] = useState({ ids: [] });
  const [cameraId, setCameraId] = usePreference('doorCamera');
  const access = useCameraAccess(cameraId);
  const isOn = access.state === 'granted';
  const place = Math.max(ids.indexOf(current), 0);
  return {
    ...access,
    isOn,
    state: isOn && isBroken ? 'broken' : access.state,
    view: useMemo(
      () => ({ cameraId, torch, onCameras, onBroken }),
      [cameraId, torch],
    ),
    torch,
    setTorch,
    number: place + 1,
    count: isOn ? ids.length : 0,
    switchToNext: () => setCameraId(ids[(place + 1) % ids.length]),
  };
}
