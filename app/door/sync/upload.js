import { createRepeater } from '../repeater.js';

const MAX_BATCH = 200;
// Taking in an answer holds the thread, and the next verdict with it.
const BATCH_WHILE_SCANNING = 20;
// These may be the fault of one action in the batch.
const BATCH_FAULTS = [400, 413, 422, 500];
const TURNED_AWAY = [401, 403, 404];
const RETRY_TURNED_AWAY_MS = 30_000;

/** Sends actions to the server: the backlog in batches, live ones at once. */
export function createUpload(
  ports,
  { eventId, outbox, connection, marks, writes, isScanning, onChanges },
) {
  const { network, tabs, user, deviceId } = ports;
  let batchSize = MAX_BATCH;

  /** Sends done entries, then live ones, and gives the live ones' results. */
  function post(done, live) {
    const actions = [
      ...done.map(entry => entry.action),
      ...live.map(entry => ({ ...entry.action, live: true })),
    ];
    async function take({ results, mark }) {
      // Removed staff get no mark, even for an action that counts from before.
      const counts = ({ reason }) => reason !== 'staff_removed';
      if (!mark && results.some(counts)) marks.doubt();
      // No retry mends a done action's refusal. It stays, flagged with it.
      outbox.noteStored(
        results.filter(
          (result, at) => at < done.length || result.outcome !== 'refused',
        ),
      );
      const changes = {
        tickets: results.flatMap(({ ticket }) => ticket ?? []),
        actions: results.flatMap(({ action }) => action ?? []),
      };
      await Promise.all([onChanges(changes), writes.write()]);
      return results.slice(done.length);
    }
    const send = sent =>
      network.send({ eventId, deviceId, actions, marks: sent });
    return connection.call(send, take, {
      checksMarks: live.length === 0,
      isWrite: true,
    });
  }

  async function sendBatch() {
    const most = isScanning() ? BATCH_WHILE_SCANNING : MAX_BATCH;
    const batch = outbox.nextWaiting(Math.min(batchSize, most));
    if (batch.length === 0) return undefined;
    try {
      await post(batch, []);
      batchSize = Math.min(batchSize * 2, MAX_BATCH);
      return 0;
    } catch (error) {
      if (TURNED_AWAY.includes(error.status)) return RETRY_TURNED_AWAY_MS;
      if (BATCH_FAULTS.includes(error.status)) {
        batchSize = Math.ceil(batch.length / 2);
        outbox.sendLast(batch.slice(0, batchSize));
      }
      throw error;
    }
  }

  const backlog = createRepeater(ports, () =>
    outbox.countWaiting() > 0
      ? tabs.oneAtATime(`${user.id}/${eventId}`, sendBatch)
      : undefined,
  );

  return {
    ...backlog,
    /** Asks live, behind the entries of the same ticket that still wait. */
    ask(live, earlier) {
      const ahead = earlier.filter(({ action }) => outbox.isWaiting(action.id));
      return post(ahead.slice(-MAX_BATCH), live);
    },
  };
}
