import { boolean, email, object, problem, string, text } from './fields.js';

export const LOCALES = ['en', 'es'];
export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
const MAX_NAME_LENGTH = 80;

const locale = () => string().oneOf(LOCALES);

/** A code as it was meant: people paste it with spaces and dashes. */
export const readSignInCode = typed =>
  typed.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}.]/gu, '');

export const codeRequestSchema = object({
  email: email().required(),
  locale: locale(),
});

export const signInSchema = codeRequestSchema.shape({
  code: text(64).required(),
});

export const nameSchema = object({
  displayName: text(MAX_NAME_LENGTH).required(),
});

export const profileSchema = object({
  displayName: text(MAX_NAME_LENGTH).min(1, problem('required')),
  isOrganizer: boolean(),
  locale: locale(),
  pushToken: text(500).nullable(),
});
