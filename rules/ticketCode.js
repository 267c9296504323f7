import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

// These letters sit on the same keys in QWERTY, QWERTZ and AZERTY, which
// keyboard-type scanners need. Sixteen of them make 32 characters 128 bits.
const ALPHABET = 'CBDEFGHIJKLNRTUV';
const CODE_LENGTH = 32;
const WELL_FORMED = new RegExp(`^[${ALPHABET}]{${CODE_LENGTH}}$`);

/** A new code from `drawBytes(count)`. Hermes has no `crypto` of its own. */
export const drawTicketCode = drawBytes =>
  Array.from(
    drawBytes(CODE_LENGTH),
    byte => ALPHABET[byte % ALPHABET.length],
  ).join('');

export const newTicketCode = () => drawTicketCode(randomBytes);

/** The code that scanned or typed text holds, or null if it is no ticket. */
export function readTicketCode(scanned) {
  const code = scanned.replace(/\s/g, '').toUpperCase();
  return WELL_FORMED.test(code) ? code : null;
}

export const hashTicketCode = code =>
  bytesToHex(sha256(utf8ToBytes(code))).slice(0, 32);

/** The hash of scanned text: a ticket's code, or else another seller's barcode. */
export const hashScanned = scanned =>
  hashTicketCode(readTicketCode(scanned) ?? scanned.trim());

/** Every hash that a ticket is found by: its code's, its barcode's and former ones. */
export const hashesOf = ({ codeHash, barcodeHash, formerCodeHashes }) => [
  codeHash,
  ...(barcodeHash ? [barcodeHash] : []),
  ...formerCodeHashes,
];
