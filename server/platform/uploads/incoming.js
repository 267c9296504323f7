// An upload waits for its turn on the disk, so that many at once fill no memory.
import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, readFile, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { outageOf } from '../database/outage.js';
import { malformed } from '../errors.js';
import { createFairQueue } from '../fairQueue.js';
import { cleanPicture, pictureTooLarge } from './picture.js';

const MAX_WAITING_PICTURES = 40;
const ABANDONED_MS = 3_600_000;

const folderOf = config => path.join(config.dataDir, 'incoming');
const inTurn = createFairQueue(MAX_WAITING_PICTURES);

async function receive(request, file) {
  try {
    const part = await request.file();
    await pipeline(part.file, createWriteStream(file, { mode: 0o600 }));
    if (!part.file.truncated) return;
  } catch (error) {
    if (outageOf(error) === 'storage_full') throw error;
    // Whatever else is wrong with the form, it brought no whole file.
    throw malformed({ file: { problem: 'required' } });
  }
  throw pictureTooLarge();
}

/** Runs `work(file)` on the path of a new file, which is then removed. */
export async function withIncomingFile(config, work) {
  await mkdir(folderOf(config), { recursive: true, mode: 0o700 });
  const file = path.join(folderOf(config), randomUUID());
  try {
    return await work(file);
  } finally {
    await rm(file, { force: true });
  }
}

/** The picture in a multipart request, cleaned. */
export const pictureIn = (config, request) =>
  withIncomingFile(config, async file => {
    await receive(request, file);
    return inTurn(request.user.id, async () =>
      cleanPicture(await readFile(file)),
    );
  });

/** Removes what a crash left behind. */
export async function sweepIncoming(config) {
  for (const name of await readdir(folderOf(config)).catch(() => [])) {
    const file = path.join(folderOf(config), name);
    const { mtimeMs } = await stat(file).catch(() => ({}));
    if (mtimeMs < Date.now() - ABANDONED_MS) await rm(file, { force: true });
  }
}
