import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { readConfig } from '../config.js';
import { dumpDatabase } from '../platform/database/dump.js';
import { requireDatabase } from '../platform/database/open.js';
import { copyUploads } from '../platform/uploads/store.js';

export async function backup(target) {
  const config = readConfig(process.env);
  requireDatabase(config);
  const folder = path.resolve(target);
  if (existsSync(folder))
    throw new Error(`${folder} exists. Name a new folder.`);

  // It gets its name only when whole, so half a backup never passes for one.
  await fs.mkdir(path.dirname(folder), { recursive: true });
  const partial = await fs.mkdtemp(`${folder}.partial-`);
  try {
    await dumpDatabase(config, partial);
    // After the database, so that every picture it names is already there.
    await copyUploads(config.dataDir, partial);
    await fs.rename(partial, folder);
  } finally {
    await fs.rm(partial, { recursive: true, force: true });
  }
  process.stdout.write(`The backup is in ${folder}\n`);
}
