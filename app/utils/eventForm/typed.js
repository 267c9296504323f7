// Reads what people type into the editor's text fields.

export const partsOf = (typed, separator) =>
  typed
    .split(separator)
    .map(part => part.trim())
    .filter(Boolean);

export const readTags = typed =>
  partsOf(typed.toLowerCase(), /[,;，、]|(?:^|\s)#/);

// As a number, "1.000" would be one place rather than a thousand.
export const readCount = typed =>
  /^\d{1,3}([.,\s]\d{3})+$/.test(typed.trim())
    ? typed.replace(/\D/g, '')
    : typed.trim();

export const readOptionalCount = (typed = '') => readCount(typed) || null;

export const countText = count => String(count ?? '');

const CLOCK = /^(\d\d?)[:.h]?(\d\d)?h?(?:([ap])\.?m?\.?)?$/;

/** "4", "4.30" or "4:30 pm" as HH:MM. Other text is left for the schema. */
export function readClockTime(typed) {
  const [, hours, minutes = '00', half] =
    CLOCK.exec(typed.toLowerCase().replace(/\s/g, '')) ?? [];
  if (!hours || (half && hours > 12)) return typed;
  const hour = half ? (hours % 12) + (half === 'p' ? 12 : 0) : hours;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

const IN_A_LINE = /[,;\t]/;

/** One size to a line, or all on one line: then "42,5" would be two. */
export const readSizes = typed =>
  partsOf(typed, typed.trim().includes('\n') ? '\n' : IN_A_LINE);

export const sizesText = names =>
  names.some(name => IN_A_LINE.test(name))
    ? names.join('\n')
    : names.join(', ');
