import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { UPLOADS_PATH } from '../../rules/uploads.js';
import { readConfig } from '../config.js';
import { checkDump, replaceDatabase } from '../platform/database/dump.js';
import { makeDataDir } from '../platform/database/files.js';
import { requireUnused } from '../platform/database/inUse.js';
import { openDatabase, requireDatabase } from '../platform/database/open.js';
import { purgeOldVersions } from '../platform/database/purge.js';
import { copyUploads, fileOf } from '../platform/uploads/store.js';
import { mendRestored, readStanding } from '../workflows/restore.js';
import { print, withServices } from './operator.js';

// It holds what the former database knew, so a restore can be run again.
const unfinishedFile = config =>
  path.join(config.dataDir, 'restore-unfinished.json');

export function requireNoUnfinishedRestore(config) {
  if (existsSync(unfinishedFile(config)))
    throw new Error('A restore broke off. Run `foyer restore` again.');
}

async function presentStanding(config) {
  let opened;
  try {
    requireDatabase(config);
    opened = await openDatabase(config, console);
    const standing = await readStanding(opened.db);
    return standing.users.length > 0 ? standing : null;
  } catch (error) {
    print(error.message);
    return null;
  } finally {
    await opened?.bus.close();
    await opened?.db.destroy();
  }
}

async function noteStanding(config) {
  const file = unfinishedFile(config);
  if (!existsSync(file)) {
    const json = JSON.stringify(await presentStanding(config));
    await fs.writeFile(`${file}.new`, json, { mode: 0o600, flush: true });
    await fs.rename(`${file}.new`, file);
  }
  return JSON.parse(await fs.readFile(file));
}

function report({ standing, erased, aside }) {
  print('The backup is restored. Every session and join QR has ended.');
  if (standing) {
    print(
      'Accounts, passwords, bans, staff, blocked buyers and unsubscribes are as they were just now.',
    );
    print(`Accounts erased since the backup are erased again: ${erased}.`);
  }
  print('Before you start the server, note what to check:');
  const checks = [
    'Staff must sign in again. Their phones then send what they hold.',
    'Sales, transfers, cancellations, payments and edits since the backup are undone, so a ticket that was cancelled or transferred since is valid again. Tell the organizers.',
    'Mail that was waiting at the time of the backup is sent again.',
    ...(standing
      ? []
      : [
          'There was no former database to read. So removed staff, former passwords, and erased or banned accounts are back: have organizers check their staff, and ban again. People who deleted their data must be told to do so again.',
        ]),
    `What was replaced is in ${aside}. It holds personal data: delete it once all is well.`,
  ];
  checks.forEach(check => print(`- ${check}`));
}

export async function restore(source) {
  const config = readConfig(process.env);
  const folder = path.resolve(source);
  if (folder === config.dataDir)
    throw new Error('Name the backup’s own folder, not DATA_DIR.');
  await checkDump(config, folder);
  await requireUnused(config);
  await makeDataDir(config);

  const standing = await noteStanding(config);
  const aside = await fs.mkdtemp(path.join(config.dataDir, 'before-restore-'));
  await replaceDatabase(config, folder, aside);
  const uploads = fileOf(config, UPLOADS_PATH);
  if (existsSync(uploads))
    await fs.rename(uploads, fileOf({ dataDir: aside }, UPLOADS_PATH));
  await copyUploads(folder, config.dataDir);

  await withServices(async services => {
    const erased = await mendRestored(services, standing);
    await purgeOldVersions(services.db);
    await fs.rm(unfinishedFile(config));
    report({ standing, erased, aside });
  });
}
