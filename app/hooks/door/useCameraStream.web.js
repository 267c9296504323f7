import { useEffect, useState } from 'react';
import {
  closeCamera,
  openCamera,
} from '../../services/device/cameraAccess.web';
import { useIsInFront } from '../common/useIsInFront';

const RETRY_MS = 1000;

/** A camera's stream, opened again after a call or another app took it. */
export function useCameraStream(cameraId) {
  const [stream, setStream] = useState(null);
  const isInFront = useIsInFront();

  useEffect(() => {
    if (!isInFront) return undefined;
    let isWanted = true;
    let opened;
    async function open() {
      if (!isWanted) return;
      const retry = () => setTimeout(open, RETRY_MS);
      try {
        opened = await openCamera(cameraId);
      } catch (error) {
        if (error.name !== 'NotAllowedError') retry();
        return;
      }
      opened.getVideoTracks()[0].addEventListener('ended', retry);
      if (isWanted) setStream(opened);
      else closeCamera(opened);
    }
    open();
    return () => {
      isWanted = false;
      if (opened) closeCamera(opened);
    };
  }, [isInFront, cameraId]);

  return stream;
}
