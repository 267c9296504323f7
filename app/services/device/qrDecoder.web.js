import { Asset } from 'expo-asset';
import decoderFile from 'zxing-wasm/reader/zxing_reader.wasm';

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

function decode(image, isStill) {
  prepareDecoder();
  const { port1: answers, port2: reply } = new MessageChannel();
  worker.postMessage({ image, isStill, reply }, [image, reply]);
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
export const decodeFrame = async video =>
  // Unlike a bitmap, it reaches the worker with no copy made on this thread.
  decode(new window.VideoFrame(video), false);

export const decodePicture = async blob =>
  decode(await createImageBitmap(blob), true);
