import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { MAX_IMPORT_BYTES, importOptions } from '../../../../rules/import.js';
import { outageOf } from '../../../platform/database/outage.js';
import { malformed } from '../../../platform/errors.js';
import { MAX_BODY_BYTES } from '../../../platform/http.js';
import { readInput } from '../../../platform/input.js';
import { fileRefusals } from './refusals.js';

export const MULTIPART_OPTIONS = {
  // Pasted rows come as a plain field, and go to the disk like a file.
  isPartAFile: name => name === 'file',
  limits: { fileSize: MAX_IMPORT_BYTES, fieldSize: MAX_BODY_BYTES, parts: 2 },
  throwFileSizeLimit: false,
};

function readOptions(sent = {}) {
  let options = sent;
  try {
    if (typeof sent === 'string') options = JSON.parse(sent);
  } catch {
    throw malformed({ options: { problem: 'invalid' } });
  }
  const { value, error } = readInput(importOptions, options);
  if (error) throw error;
  return value;
}

/** Writes a request's list to the path `file`. Gives `{ file, isLarge, options }`. */
export async function receiveList(request, file) {
  let list;
  let options;
  try {
    for await (const part of request.parts()) {
      if (part.fieldname === 'options') options = part.value;
      if (part.file) {
        const stored = createWriteStream(file, { mode: 0o600 });
        await pipeline(part.file, stored);
        list = { size: stored.bytesWritten, isCut: part.file.truncated };
      }
    }
  } catch (error) {
    if (outageOf(error) === 'storage_full') throw error;
    // Whatever else is wrong with the form, it brought no whole file.
    list = undefined;
  }
  if (!list) throw malformed({ file: { problem: 'required' } });
  if (list.isCut) throw fileRefusals(request.user.locale)('file_too_large');
  const isLarge = list.size > MAX_BODY_BYTES;
  return { file, isLarge, options: readOptions(options) };
}
