// Runs in a worker, so that decoding never holds up a tap or a paint.
import {
  prepareZXingModule,
  purgeZXingModule,
  readBarcodes,
} from 'zxing-wasm/reader';
import { pixelsOf } from './qrPixels.web';

const OPTIONS = { formats: ['QRCodeModel2'], maxNumberOfSymbols: 4 };

let overrides;

globalThis.onmessage = async ({ data }) => {
  const { decoderUrl, image, pixels, longestSide, reply } = data;
  try {
    if (decoderUrl) overrides = { locateFile: () => decoderUrl };
    await prepareZXingModule({ overrides, fireImmediately: true });
    if (!reply) return;
    const codes = await readBarcodes(
      pixels ?? pixelsOf(image, longestSide),
      OPTIONS,
    );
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
