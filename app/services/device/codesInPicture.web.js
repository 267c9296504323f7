import { decodePicture } from './qrDecoder.web';

export async function codesInPicture(uri) {
  const picture = await (await fetch(uri)).blob();
  URL.revokeObjectURL(uri);
  return decodePicture(picture);
}
