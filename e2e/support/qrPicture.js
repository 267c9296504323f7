import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const WASM = import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({
  overrides: { wasmBinary: readFileSync(fileURLToPath(WASM)) },
});

/** The texts of the QR codes in a screenshot. */
export async function qrTextsIn(picture) {
  const codes = await readBarcodes(picture, { formats: ['QRCode'] });
  return codes.map(code => code.text);
}
