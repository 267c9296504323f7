// Every step can run again, and the address goes last: so after a crash the
// job finds the account by it, and starts from the top.
import {
  eraseAddress,
  selectHalfErased,
  setUser,
} from '../../features/accounts/erase.js';
import { eraseFromChat } from '../../features/chat/erase.js';
import { eraseNotifications } from '../../features/notifications/queries.js';
import { purgeOldVersions } from '../../platform/database/purge.js';
import { translate } from '../../platform/texts.js';
import { eraseUploadsOf } from '../../platform/uploads/store.js';
import { eraseFromDoors } from './doors.js';
import { eraseFromEvents } from './events.js';
import { eraseFromTickets } from './tickets.js';

export const ERASURE_JOB = 'erasures';
const RESUME_EVERY_MS = 15_000;

/** Erases an account that has been disabled. */
export async function eraseAccount(services, userId) {
  const { db, mailQueue } = services;
  const user = await selectHalfErased(db)
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user) return;
  await services.sessions.writesDone(userId);

  // Before their events are cancelled, or they would be mailed about that.
  await eraseFromTickets(services, user);
  await setUser(db, userId, {
    displayName: translate(user.locale, 'accounts:deletedUser'),
  });
  await eraseFromEvents(services, user);
  await eraseFromDoors(services, user);
  await eraseFromChat(services, userId);
  await eraseUploadsOf(services, userId);
  await db.transaction().execute(async trx => {
    await eraseNotifications(trx, userId);
    await trx.deleteFrom('favorites').where('userId', '=', userId).execute();
    await mailQueue.eraseAddress(trx, user.email);
    await eraseAddress(trx, user);
  });
}

/** Gives a function that erases a disabled account, and says if it finished. */
export function startErasures(services) {
  const { db, jobs, log } = services;
  const running = new Map();

  // A process that was stopped may have left a purge undone.
  let isPurged = false;

  async function purge() {
    isPurged = false;
    isPurged = await purgeOldVersions(db);
    return isPurged;
  }

  async function attempt(userId) {
    try {
      await eraseAccount(services, userId);
      return await purge();
    } catch (err) {
      log.error({ err, userId }, 'An erasure broke off, and will be resumed');
      return false;
    } finally {
      running.delete(userId);
    }
  }
  function finish(userId) {
    if (!running.has(userId)) running.set(userId, attempt(userId));
    return running.get(userId);
  }

  jobs.every(ERASURE_JOB, RESUME_EVERY_MS, async () => {
    for (const { id } of await selectHalfErased(db).execute()) await finish(id);
    if (!isPurged) await purge();
  });
  return finish;
}
