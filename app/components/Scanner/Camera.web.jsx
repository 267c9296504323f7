// expo-camera's web view looks at one frame in 300 ms, too few for a queue.
import { useEffect, useRef } from 'react';
import { useCameraStream } from '../../hooks/door/useCameraStream.web';
import { camerasBeside } from '../../services/device/cameraAccess.web';
import {
  decodeFrame,
  prepareDecoder,
} from '../../services/device/qrDecoder.web';
import { log } from '../../utils/log';

const RETRY_MS = 500;
const FAILURES_WHEN_BROKEN = 5;
const FILL = { width: '100%', height: '100%', objectFit: 'cover' };
const MIRRORED = { ...FILL, transform: 'scaleX(-1)' };

// Firefox before 132 and Safari before 15.4 do not tell when a frame is new.
const onNextFrame = (video, callback) =>
  video.requestVideoFrameCallback
    ? video.requestVideoFrameCallback(callback)
    : requestAnimationFrame(callback);

export default function Camera({
  cameraId,
  torch,
  onLook,
  onCameras,
  onBroken,
}) {
  const videoRef = useRef(null);
  const stream = useCameraStream(cameraId);
  const track = stream?.getVideoTracks()[0];

  useEffect(() => {
    if (!stream) return undefined;
    const video = videoRef.current;
    let isOn = true;
    let failures = 0;
    // One frame at a time, so a slow phone skips frames and builds no backlog.
    async function look() {
      const texts = await decodeFrame(video).catch(error => {
        failures += 1;
        if (failures === FAILURES_WHEN_BROKEN) log.warn('No scanning', error);
      });
      if (!isOn) return;
      if (texts) failures = 0;
      onBroken(failures >= FAILURES_WHEN_BROKEN);
      if (!texts) {
        setTimeout(look, RETRY_MS);
        return;
      }
      onNextFrame(video, look);
      onLook(texts);
    }
    video.srcObject = stream;
    onNextFrame(video, look);
    return () => {
      isOn = false;
    };
  }, [stream, onLook, onBroken]);

  useEffect(prepareDecoder, []);

  useEffect(() => {
    if (track) camerasBeside(track).then(onCameras);
  }, [track, onCameras]);

  useEffect(() => {
    if (!track?.getCapabilities?.().torch) return;
    // It fails only when the camera has just closed.
    track.applyConstraints({ advanced: [{ torch }] }).catch(() => {});
  }, [track, torch]);

  const style = track?.getSettings().facingMode === 'user' ? MIRRORED : FILL;
  return <video ref={videoRef} autoPlay muted playsInline style={style} />;
}
