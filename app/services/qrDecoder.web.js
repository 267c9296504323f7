import { Asset } from 'expo-asset';
import decoderFile from 'zxing-wasm/reader/zxing_reader.wasm';

let worker;

export function prepareDecoder() {
  if (worker) return;
  worker = new Worker(new URL('./qrWorker.web', window.location.href));
  // Left alone, the decoder would fetch itself from a CDN.
  worker.postMessage({ decoderUrl: Asset.fromModule(decoderFile).uri });
}

async function decode(source, isStill) {
  prepareDecoder();
  const bitmap = await createImageBitmap(source);
  const { port1: answers, port2: reply } = new MessageChannel();
  worker.postMessage({ bitmap, isStill, reply }, [bitmap, reply]);
  return new Promise((resolve, reject) => {
    answers.onmessage = ({ data: { texts, failure } }) => {
      answers.close();
      if (texts) resolve(texts);
      else reject(new Error(failure));
    };
  });
}

/** The texts of the QR codes that a video shows now. */
export const decodeFrame = video => decode(video, false);

export const decodePicture = blob => decode(blob, true);
