// expo-camera's web view looks at one frame in 300 ms, too few for a queue.
import { useEffect, useRef } from 'react';
import { useCameraStream } from '../../hooks/door/useCameraStream.web';
import {
  decodeFrame,
  prepareDecoder,
} from '../../services/device/qrDecoder.web';

const RETRY_MS = 500;
const FILL = { width: '100%', height: '100%', objectFit: 'cover' };

export default function Camera({ torch, onLook }) {
  const videoRef = useRef(null);
  const stream = useCameraStream();

  useEffect(prepareDecoder, []);

  useEffect(() => {
    if (!stream) return undefined;
    const video = videoRef.current;
    let isOn = true;
    // One frame at a time, so a slow phone skips frames and builds no backlog.
    async function look() {
      const texts = await decodeFrame(video).catch(() => null);
      if (!isOn) return;
      if (!texts) {
        setTimeout(look, RETRY_MS);
        return;
      }
      video.requestVideoFrameCallback(look);
      onLook(texts);
    }
    video.srcObject = stream;
    video.requestVideoFrameCallback(look);
    return () => {
      isOn = false;
    };
  }, [stream, onLook]);

  useEffect(() => {
    const track = stream?.getVideoTracks()[0];
    if (!track?.getCapabilities?.().torch) return;
    // It fails only when the camera has just closed.
    track.applyConstraints({ advanced: [{ torch }] }).catch(() => {});
  }, [stream, torch]);

  return <video ref={videoRef} autoPlay muted playsInline style={FILL} />;
}
