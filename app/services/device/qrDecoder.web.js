import { Asset } from 'expo-asset';
import decoderFile from 'zxing-wasm/reader/zxing_reader.wasm';
import { pixelsOf } from './qrPixels.web';

// The longest side in pixels: a frame must be quick, a picture may be a page.
const FRAME_SIDE = 960;
const STILL_SIDE = 3000;

let worker;
const waiting = new Set();

export function prepareDecoder() {
  if (worker) return;
  worker = new Worker(new URL('./qrWorker.web', window.location.href));
  // Its script did not arrive. The next frame tries again.
  worker.onerror = () => {
    worker.terminate();
    worker = null;
    waiting.forEach(settle => settle({ failure: 'The decoder did not load.' }));
  };
  // Left alone, the decoder would fetch itself from a CDN.
  worker.postMessage({ decoderUrl: Asset.fromModule(decoderFile).uri });
}

function decode(image, longestSide) {
  prepareDecoder();
  const { port1: answers, port2: reply } = new MessageChannel();
  if (window.OffscreenCanvas) {
    worker.postMessage({ image, longestSide, reply }, [image, reply]);
  } else {
    // Before iOS 16.4 a worker cannot draw.
    const pixels = pixelsOf(image, longestSide);
    image.close();
    worker.postMessage({ pixels, reply }, [pixels.data.buffer, reply]);
  }
  return new Promise((resolve, reject) => {
    const settle = ({ texts, failure }) => {
      waiting.delete(settle);
      answers.close();
      if (texts) resolve(texts);
      else reject(new Error(failure));
    };
    waiting.add(settle);
    answers.onmessage = ({ data }) => settle(data);
  });
}

/** The texts of the QR codes that a video shows now. */
export async function decodeFrame(video) {
  // A VideoFrame reaches the worker with no copy made on this thread. Firefox
  // for Android and iOS before 16.4 have none.
  const frame = window.VideoFrame
    ? new window.VideoFrame(video)
    : await createImageBitmap(video);
  return decode(frame, FRAME_SIDE);
}

export const decodePicture = async blob =>
  decode(await createImageBitmap(blob), STILL_SIDE);
