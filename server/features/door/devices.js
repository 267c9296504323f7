import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { prepared } from '../../platform/database/prepared.js';

const CONTACT_PRECISION_MS = 10_000;
const recentlyNoted = new LRUCache({ max: 10_000, ttl: CONTACT_PRECISION_MS });

/** Of one person at one event, the latest are kept. */
export const MAX_DEVICES = 200;

const forgetOldest = prepared((db, eventId, userId) => {
  const ofPerson = query =>
    query.where('eventId', '=', eventId).where('userId', '=', userId);
  const latest = ofPerson(db.selectFrom('doorDevices'))
    .select('deviceId')
    .orderBy('lastContactAt', 'desc')
    .limit(MAX_DEVICES);
  return ofPerson(db.deleteFrom('doorDevices')).where(
    'deviceId',
    'not in',
    latest,
  );
});

/** Records a phone's contact, with its report if it made one. */
export async function saveDevice(db, { eventId, deviceId, userId }, report) {
  const seen = { ...report, lastContactAt: new Date().toISOString() };
  await db
    .insertInto('doorDevices')
    .values({
      eventId,
      deviceId,
      userId,
      listComplete: false,
      waiting: 0,
      ...seen,
    })
    .onConflict(taken =>
      taken.columns(['eventId', 'deviceId', 'userId']).doUpdateSet(seen),
    )
    .execute();
  await forgetOldest(db, eventId, userId);
}

const lowerWaiting = prepared((db, eventId, deviceId, userId, arrived) =>
  db
    .updateTable('doorDevices')
    .set({
      waiting: sql`case when waiting > ${arrived} then waiting - ${arrived} else 0 end`,
    })
    .where('eventId', '=', eventId)
    .where('deviceId', '=', deviceId)
    .where('userId', '=', userId)
    .where('waiting', '>', 0),
);

/** Sending actions is contact too, and `arrived` of those that waited are here. */
export async function noteContact({ trx, eventId }, sender, arrived) {
  const { deviceId, user } = sender;
  const key = `${eventId} ${user.id} ${deviceId}`;
  if (!recentlyNoted.has(key)) {
    recentlyNoted.set(key, true);
    await saveDevice(trx, { eventId, deviceId, userId: user.id });
  }
  if (arrived > 0) await lowerWaiting(trx, eventId, deviceId, user.id, arrived);
}
