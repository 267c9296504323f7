import sharp from 'sharp';
import { UPLOAD_LIMITS } from '../../../rules/uploads.js';
import { Refusal } from '../errors.js';

const LONGEST_SIDE = 1600;
const MAX_SIDE = 25_000;
// Shrinking a PNG takes memory by the row, far more than its pixels suggest.
const MAX_PNG_WIDTH = 10_000;
// Shrinking a PNG that is read row by row still holds this many of its rows.
const PNG_ROWS_HELD = 3000;
const MAX_DECODED_BYTES = 320 * 1024 * 1024;
const MAX_SECONDS = 30;

// The memory that a pixel takes while its picture is decoded, by sharp's name
// for the format, as bench/overload/uploads.js measures it. Plain JPEG and PNG
// are read row by row; the rest whole.
const BYTES_PER_PIXEL = {
  jpeg({ isProgressive, channels, chromaSubsampling }) {
    if (!isProgressive) return 0;
    // Two bytes a sample. sharp reports any subsampling as this, the strongest.
    return chromaSubsampling === '4:2:0' ? 2 * (channels - 1) : 2 * channels;
  },
  png({ isProgressive, channels, depth, height }) {
    const shareHeld = isProgressive ? 1 : Math.min(1, PNG_ROWS_HELD / height);
    return 1.25 * channels * (depth === 'ushort' ? 2 : 1) * shareHeld;
  },
  webp: () => 6,
  gif: () => 12,
  heif: () => 24,
};

// Each picture is read once, so a cache would only hold memory.
sharp.cache(false);
sharp.concurrency(1);
// Merely measuring an SVG parses all of it.
sharp.block({ operation: ['VipsForeignLoadSvg'] });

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

const tooLargeForFormat = megapixels =>
  new Refusal(
    413,
    'picture_too_large',
    `A picture saved this way may have up to ${megapixels} megapixels. Make it smaller, or save it as a plain JPEG.`,
  );

function checkSize(metadata) {
  const { format, width, height } = metadata;
  if (!BYTES_PER_PIXEL[format]) throw notPicture();
  const megapixels = (width * height) / 1e6;
  if (
    megapixels > UPLOAD_LIMITS.megapixels ||
    Math.max(width, height) > MAX_SIDE
  )
    throw pictureTooLarge();
  if (format === 'png' && width > MAX_PNG_WIDTH) {
    const message = `A PNG may be up to ${MAX_PNG_WIDTH} pixels wide. Make it smaller, or save it as a plain JPEG.`;
    throw new Refusal(413, 'picture_too_large', message);
  }
  const most = MAX_DECODED_BYTES / BYTES_PER_PIXEL[format](metadata) / 1e6;
  if (megapixels > most) throw tooLargeForFormat(Math.floor(most));
}

async function redraw(bytes) {
  // Cameras write files that decode well but draw warnings.
  const picture = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  checkSize(await picture.metadata());
  return picture
    .timeout({ seconds: MAX_SECONDS })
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
