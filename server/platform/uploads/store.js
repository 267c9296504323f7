import { randomBytes } from 'node:crypto';
import { copyFile, mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { UPLOADS_PATH } from '../../../rules/uploads.js';
import { malformed } from '../errors.js';

// Long enough for a form that was left open overnight.
const KEEP_UNUSED_MS = 24 * 3_600_000;

/** Every table and column that shows an upload. */
const USES = [
  ['events', 'coverUrl'],
  ['users', 'photoUrl'],
];

export const fileOf = (config, url) => path.join(config.dataDir, url);

/** Gives the picture's `url`, a path on this server that nobody can guess. */
export async function saveUpload({ config, db }, ownerId, webp) {
  const url = `${UPLOADS_PATH}${randomBytes(16).toString('hex')}.webp`;
  // The row comes first, so a crash leaves no file that the sweep cannot find.
  await db
    .insertInto('uploads')
    .values({ url, ownerId, createdAt: new Date().toISOString() })
    .execute();
  await mkdir(fileOf(config, UPLOADS_PATH), { recursive: true, mode: 0o700 });
  await writeFile(fileOf(config, url), webp, { flush: true, mode: 0o600 });
  return url;
}

/** Copies the pictures of one data folder to another, also while some are erased. */
export async function copyUploads(fromDir, toDir) {
  const [from, to] = [fromDir, toDir].map(dir => path.join(dir, UPLOADS_PATH));
  const unlessGone = error => {
    if (error.code !== 'ENOENT') throw error;
    return [];
  };
  await mkdir(to, { recursive: true, mode: 0o700 });
  for (const name of await readdir(from).catch(unlessGone))
    await copyFile(path.join(from, name), path.join(to, name)).catch(
      unlessGone,
    );
}

/** Refuses `body[field]` if it names a picture that this user did not upload. */
export async function requireOwnUpload(db, userId, body, field) {
  if (!body[field]) return;
  const upload = await db
    .selectFrom('uploads')
    .select('url')
    .where('url', '=', body[field])
    .where('ownerId', '=', userId)
    .executeTakeFirst();
  if (!upload) throw malformed({ [field]: { problem: 'unknown_picture' } });
}

async function erase({ config, db }, uploads) {
  for (const { url } of await uploads.select('url').execute()) {
    await rm(fileOf(config, url), { force: true });
    for (const [table, column] of USES) {
      await db
        .updateTable(table)
        .set({ [column]: null })
        .where(column, '=', url)
        .execute();
    }
    await db.deleteFrom('uploads').where('url', '=', url).execute();
  }
}

/** Also takes them off events and the profile. Safe to run again. */
export const eraseUploadsOf = (services, userId) =>
  erase(
    services,
    services.db.selectFrom('uploads').where('ownerId', '=', userId),
  );

const unusedIn = (uploads, [table, column]) =>
  uploads.where(({ not, exists, selectFrom }) =>
    not(
      exists(
        selectFrom(table).select(column).whereRef(column, '=', 'uploads.url'),
      ),
    ),
  );

export function sweepUploads(services) {
  const cutOff = new Date(Date.now() - KEEP_UNUSED_MS).toISOString();
  const old = services.db.selectFrom('uploads').where('createdAt', '<', cutOff);
  return erase(services, USES.reduce(unusedIn, old));
}
