import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import pg from 'pg';

const CHANNEL = 'foyer';
const RECONNECT_MS = 500;

/** Heard when messages may have been missed: drop caches, and look again. */
export const BUS_GAP = 'bus.gap';

/**
 * Tells every server process that something changed. Publish after the commit,
 * and send ids only: PostgreSQL takes 8,000 bytes a message.
 */
export function createLocalBus(log) {
  const emitter = new EventEmitter();
  return {
    publish: (topic, payload) => emitter.emit(topic, payload),
    subscribe: (topic, listener) =>
      emitter.on(topic, async payload => {
        try {
          await listener(payload);
        } catch (err) {
          log.error({ err }, `A listener to "${topic}" failed`);
        }
      }),
    close: async () => emitter.removeAllListeners(),
  };
}

export async function createPostgresBus(pool, log) {
  const local = createLocalBus(log);
  const sender = randomUUID();
  let listener;
  let retry;
  let isClosed = false;

  async function listen() {
    listener = new pg.Client(pool.options);
    listener.on('error', err => log.warn({ err }, 'The event bus dropped'));
    listener.on('notification', ({ payload: json }) => {
      const { from, topic, payload } = JSON.parse(json);
      if (from !== sender) local.publish(topic, payload);
    });
    listener.once('end', () => {
      if (isClosed) return;
      // A failed attempt ends its client too, which starts the next.
      retry = setTimeout(() => listen().catch(() => {}), RECONNECT_MS);
    });
    await listener.connect();
    await listener.query(`listen ${CHANNEL}`);
    local.publish(BUS_GAP);
  }
  await listen();

  return {
    subscribe: local.subscribe,
    publish(topic, payload) {
      local.publish(topic, payload);
      const json = JSON.stringify({ from: sender, topic, payload });
      pool
        .query('select pg_notify($1, $2)', [CHANNEL, json])
        .catch(err => log.warn({ err }, `"${topic}" was not passed on`));
    },
    async close() {
      isClosed = true;
      clearTimeout(retry);
      await Promise.all([local.close(), listener.end()]);
    },
  };
}
