import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';

/** Makes those that exist readable by their owner alone. */
export async function keepPrivate(paths) {
  for (const each of paths.filter(existsSync)) {
    const mode = (await fs.stat(each)).isDirectory() ? 0o700 : 0o600;
    // Only its owner may change a file's mode, and some disks have no modes.
    await fs.chmod(each, mode).catch(() => {});
  }
}

export const makeDataDir = ({ dataDir }) =>
  fs.mkdir(dataDir, { recursive: true, mode: 0o700 });
