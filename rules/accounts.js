import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import {
  boolean,
  email,
  listOf,
  object,
  problem,
  string,
  text,
} from './fields.js';
import { uploadUrl } from './uploads.js';

export const LOCALES = ['en', 'es'];
export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
export const LINK_MINUTES = 60;
export const LINK_SECRET_BYTES = 20;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_BOUGHT_FOR = 50;
const MAX_PASSWORD_LENGTH = 256;
const MAX_NAME_LENGTH = 80;
const MAX_TOKEN_LENGTH = 8192;

/** A provider answers a phone at the first, which leads on to the second. */
export const RETURN_PAGE_PATH = '/auth/return';
export const APP_RETURN_URL = 'foyer://provider-answer/';

const locale = () => string().oneOf(LOCALES);
// It may be the whole link from the mail.
const code = () => text(4000);
const password = () => text(MAX_PASSWORD_LENGTH);
const newPassword = () => password().min(MIN_PASSWORD_LENGTH);

/** Ties a Google token to the app that asked for it, which holds `verifier`. */
export const nonceOf = verifier => bytesToHex(sha256(utf8ToBytes(verifier)));

export const signInLink = (publicUrl, address, secret) =>
  `${publicUrl}/app/sign-in?email=${encodeURIComponent(address)}&secret=${secret}`;

/** A code as it was meant, without spaces and dashes; of a link, its secret. */
export const readSignInCode = typed =>
  typed
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}.]/gu, '')
    .replace(/^.*&secret=(\w+).*$/, '$1');

export const isWholeCode = read =>
  read.length === CODE_DIGITS && /^\d+$/.test(read);

export const isLinkSecret = read =>
  read.length === LINK_SECRET_BYTES * 2 && /^[\da-f]+$/.test(read);

export const codeRequestSchema = object({
  email: email().required(),
  locale: locale(),
});

export const signInSchema = codeRequestSchema.shape({
  code: code().required(),
});

export const passwordSignInSchema = codeRequestSchema.shape({
  password: password().required(),
});

export const passwordResetSchema = signInSchema.shape({
  newPassword: newPassword().required(),
});

/** Any of the three above. */
export const emailSignInSchema = codeRequestSchema.shape({
  password: password(),
  newPassword: newPassword(),
  code: code().when(['password', 'newPassword'], ([old, fresh], it) =>
    old && !fresh ? it : it.required(),
  ),
});

export const providerSignInSchema = object({
  token: text(MAX_TOKEN_LENGTH).required(),
  verifier: text(200),
  locale: locale(),
  code: code(),
  email: email().when('code', ([given], it) => (given ? it.required() : it)),
});

/** `password` is the present one, if there is one. */
export const passwordChangeSchema = object({
  password: password(),
  newPassword: newPassword().required(),
});

export const nameSchema = object({
  displayName: text(MAX_NAME_LENGTH).required(),
});

export const profileSchema = object({
  displayName: text(MAX_NAME_LENGTH).min(1, problem('required')),
  photoUrl: uploadUrl().min(1, problem('unknown_picture')),
  isOrganizer: boolean(),
  locale: locale(),
  localeChosen: boolean(),
  pushToken: text(500).nullable(),
});

/** `alsoMe` names those of the people whom I bought for who are myself. */
export const deletionSchema = object({
  cancelEvents: boolean(),
  alsoMe: listOf(
    object({
      name: text(200).default(''),
      email: email().default(''),
    }).required(),
    MAX_BOUGHT_FOR,
  ),
});
