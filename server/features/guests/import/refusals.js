import { IMPORT_LIMITS } from '../../../../rules/import.js';
import { Refusal } from '../../../platform/errors.js';
import { translate } from '../../../platform/texts.js';

const TOO_LARGE = ['file_too_large', 'unzips_too_large', 'too_many_rows'];

/** Gives `refuse(word, values)`: why a whole file cannot be read, in `locale`. */
export const fileRefusals = locale => (word, values) =>
  new Refusal(
    TOO_LARGE.includes(word) ? 413 : 422,
    word,
    translate(locale, `import:files.${word}`, { ...IMPORT_LIMITS, ...values }),
  );
