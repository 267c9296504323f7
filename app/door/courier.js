import { createRepeater } from './repeater.js';

const MAX_BATCH = 200;
// Taking in an answer holds the thread, and the next verdict with it.
const BATCH_WHILE_SCANNING = 20;
// These may be the fault of one action in the batch.
const BATCH_FAULTS = [400, 413, 422, 500];
const TURNED_AWAY = [401, 403, 404];
const RETRY_TURNED_AWAY_MS = 30_000;
const NO_CODE_HASH = '0'.repeat(32);

/** Carries actions to the server: the backlog in batches, live ones at once. */
export function createCourier(ports, parts) {
  const { network, tabs, user } = ports;
  const { eventId, outbox, link, saver, shelf } = parts;
  let batchSize = MAX_BATCH;

  /** Sends done entries, then live ones, and gives the live ones' results. */
  function post(done, live = [], options = {}) {
    const actions = [
      ...done.map(entry => entry.action),
      ...live.map(entry => ({ ...entry.action, live: true })),
    ];
    const { deviceId } = ports;
    return link.call(
      marks => network.send({ eventId, deviceId, actions, marks }),
      async ({ results }) => {
        // A done action is refused only as malformed, and no retry mends that.
        const settled = results.filter(
          (result, at) => at < done.length || result.outcome !== 'refused',
        );
        outbox.noteStored(settled);
        const rows = results.map(result => result.ticket).filter(Boolean);
        await Promise.all([shelf()?.takeRows(rows), saver.write()]);
        parts.onDelivered();
        return results.slice(done.length);
      },
      { ...options, writes: true },
    );
  }

  async function sendBatch() {
    const most = parts.lookups.isScanning() ? BATCH_WHILE_SCANNING : MAX_BATCH;
    const batch = outbox.nextWaiting(Math.min(batchSize, most));
    if (batch.length === 0) return;
    try {
      await post(batch, [], { checksMarks: true });
      batchSize = Math.min(batchSize * 2, MAX_BATCH);
    } catch (error) {
      if (BATCH_FAULTS.includes(error.status)) {
        batchSize = Math.ceil(batch.length / 2);
        outbox.sendLast(batch.slice(0, batchSize));
      }
      throw error;
    }
  }

  const backlog = createRepeater(ports, async () => {
    if (outbox.countWaiting() === 0) return undefined;
    try {
      await tabs.oneAtATime(`${user.id}/${eventId}`, sendBatch);
      return 0;
    } catch (error) {
      if (TURNED_AWAY.includes(error.status)) return RETRY_TURNED_AWAY_MS;
      throw error;
    }
  });

  // With no list to poll, any lookup tells of a restore or of being removed.
  const touchBase = () =>
    link
      .call(
        marks => network.lookup(eventId, NO_CODE_HASH, marks),
        () => saver.write(),
        { checksMarks: true },
      )
      .catch(() => {});

  return {
    send: backlog.run,
    nudge: backlog.nudge,
    touchBase,
    /** Asks live, behind the entries of the same ticket that still wait. */
    ask(live, entriesOfTicket) {
      const ahead = entriesOfTicket.filter(({ action }) =>
        outbox.isWaiting(action.id),
      );
      return post(ahead.slice(-MAX_BATCH), live);
    },
    stop: backlog.stop,
  };
}
