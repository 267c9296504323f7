import { problem, text } from './fields.js';

export const UPLOAD_LIMITS = { megabytes: 20, megapixels: 110, perHour: 60 };
export const MAX_UPLOAD_BYTES = UPLOAD_LIMITS.megabytes * 1024 * 1024;

export const UPLOADS_PATH = '/uploads/';
const UPLOAD_URL = new RegExp(`^${UPLOADS_PATH}[\\da-f]{32}\\.webp$`);

export const isUploadUrl = url => UPLOAD_URL.test(url);

/** A picture from elsewhere would tell its host who looks at it. */
export const uploadUrl = () =>
  text(2000)
    .matches(UPLOAD_URL, {
      message: problem('unknown_picture'),
      excludeEmptyString: true,
    })
    .nullable();
