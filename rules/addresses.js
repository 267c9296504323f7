import punycode from 'punycode/punycode.js';

// Scripts such as Devanagari and Thai write their vowels as marks.
const LABEL = String.raw`[\p{L}\p{N}-][\p{L}\p{M}\p{N}-]*`;
export const ADDRESS = new RegExp(
  String.raw`^[^\s\p{C}@<>,;:"()[\]\\]+@${LABEL}(\.${LABEL})+$`,
  'u',
);
const PRINTABLE_ASCII = /^[ -~]*$/;

export const MAX_ADDRESS_LENGTH = 254;

// As IDNA reads a domain name: "ＥＸＡＭＰＬＥ。com" is example.com.
const folded = domain =>
  domain.normalize('NFKC').toLowerCase().replaceAll('。', '.');

function decoded(label) {
  try {
    const letters = folded(punycode.toUnicode(label));
    // Otherwise "xn--gmail-", a name of its own, would be read as "gmail".
    const isSameName = punycode.toASCII(letters) === label;
    return isSameName && ADDRESS.test(`a@${letters}.a`) ? letters : label;
  } catch {
    return label;
  }
}

/**
 * The one spelling under which an address is stored and compared: lower case,
 * composed accents, its domain in Unicode, and no invisible marks from a paste.
 */
export function normalAddress(typed) {
  const lower = typed.toLowerCase().trim();
  const isPlain = PRINTABLE_ASCII.test(lower) && !lower.includes('xn--');
  if (isPlain || lower.length > MAX_ADDRESS_LENGTH * 4) return lower;
  const visible = lower.replace(/\p{Cf}/gu, '').trim();
  const domainAt = visible.lastIndexOf('@') + 1;
  const labels = folded(visible.slice(domainAt)).split('.');
  return (
    visible.slice(0, domainAt).normalize('NFC') + labels.map(decoded).join('.')
  );
}

export const isAddress = text =>
  text.length <= MAX_ADDRESS_LENGTH && ADDRESS.test(text);

/** Where an address's mail lands: `name+tag@` and `name@` share an inbox. */
export const mailboxOf = address => address.replace(/(?!^)\+[^@]*@/, '@');
