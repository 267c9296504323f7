// Runs in a worker, so that decoding never holds up a tap or a paint.
import {
  prepareZXingModule,
  purgeZXingModule,
  readBarcodes,
} from 'zxing-wasm/reader';

// The longest side in pixels: a frame must be quick, a picture may be a page.
const FRAME_SIDE = 960;
const STILL_SIDE = 3000;
const OPTIONS = { formats: ['QRCodeModel2'], maxNumberOfSymbols: 4 };

const canvas = new OffscreenCanvas(1, 1);
const pen = canvas.getContext('2d', { willReadFrequently: true });

function pixelsOf(image, longestSide) {
  // A camera's frame has a display size, and a picture a plain one.
  const size = [
    image.displayWidth ?? image.width,
    image.displayHeight ?? image.height,
  ];
  const scale = Math.min(1, longestSide / Math.max(...size));
  const [width, height] = size.map(side => Math.ceil(side * scale));
  if (canvas.width !== width || canvas.height !== height) {
    Object.assign(canvas, { width, height });
  }
  // Black on a transparent ground would read as all black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.drawImage(image, 0, 0, width, height);
  return pen.getImageData(0, 0, width, height);
}

let overrides;

globalThis.onmessage = async ({ data }) => {
  const { decoderUrl, image, isStill, reply } = data;
  try {
    if (decoderUrl) overrides = { locateFile: () => decoderUrl };
    await prepareZXingModule({ overrides, fireImmediately: true });
    if (!image) return;
    const pixels = pixelsOf(image, isStill ? STILL_SIDE : FRAME_SIDE);
    const codes = await readBarcodes(pixels, OPTIONS);
    reply.postMessage({ texts: codes.map(code => code.text) });
  } catch (error) {
    // A download that broke off is tried again with the next frame.
    purgeZXingModule();
    reply?.postMessage({ failure: String(error) });
  } finally {
    // The camera stalls if its frames are not given back.
    image?.close();
  }
};
