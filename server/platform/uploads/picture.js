import sharp from 'sharp';
import { UPLOAD_LIMITS } from '../../../rules/uploads.js';
import { Refusal } from '../errors.js';

// sharp calls AVIF `heif`.
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
const LONGEST_SIDE = 1600;

// Each picture is read once, so a cache would only hold memory.
sharp.cache(false);

const notPicture = () =>
  new Refusal(
    415,
    'not_picture',
    'This is not a whole JPEG, PNG, WebP, GIF or AVIF picture.',
  );

export const pictureTooLarge = () =>
  new Refusal(
    413,
    'picture_too_large',
    `A picture may have up to ${UPLOAD_LIMITS.megabytes} MB and ${UPLOAD_LIMITS.megapixels} megapixels.`,
  );

async function redraw(bytes) {
  // Cameras write files that decode well but draw warnings.
  const picture = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await picture.metadata();
  if (!FORMATS.includes(format)) throw notPicture();
  if (width * height > UPLOAD_LIMITS.megapixels * 1e6) throw pictureTooLarge();
  return picture
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .webp()
    .toBuffer();
}

/** These bytes as an upright, small WebP with none of their metadata. */
export const cleanPicture = bytes =>
  redraw(bytes).catch(error => {
    throw error instanceof Refusal ? error : notPicture();
  });
