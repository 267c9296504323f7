import { LRUCache } from 'lru-cache';

const CONTACT_PRECISION_MS = 10_000;
const recentlyNoted = new LRUCache({ max: 10_000, ttl: CONTACT_PRECISION_MS });

/** Records a phone's contact, with its `{ listComplete, waiting }` if it told. */
export function saveDevice(db, { eventId, deviceId, userId }, report) {
  const seen = { ...report, lastContactAt: new Date().toISOString() };
  return db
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
}

/** Sending actions is contact too, noted every few seconds at most. */
export async function noteContacts({ trx, eventId }, requests) {
  for (const { deviceId, user } of requests) {
    const key = `${eventId} ${user.id} ${deviceId}`;
    if (!recentlyNoted.has(key)) {
      recentlyNoted.set(key, true);
      await saveDevice(trx, { eventId, deviceId, userId: user.id });
    }
  }
}
