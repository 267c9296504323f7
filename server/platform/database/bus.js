import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import pg from 'pg';

const CHANNEL = 'foyer';
const RECONNECT_MS = 500;
const LOOK_FOR_WRITES_MS = 500;
// Counted in beats, so that a pause of this process is not taken for silence.
const BEAT_MS = 2000;
const MAX_SILENT_BEATS = 4;

/** Heard when messages may have been missed: drop caches, and look again. */
export const BUS_GAP = 'bus.gap';

/**
 * Tells every server process that something changed. Publish after the commit,
 * and send ids only: PostgreSQL takes 8,000 bytes a message.
 */
function createLocalBus(log) {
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

/**
 * A `foyer` command is another process, and SQLite carries no messages. But its
 * `data_version` changes whenever another process has written.
 */
export async function createSqliteBus(db, log) {
  const bus = createLocalBus(log);
  const readVersion = async () =>
    (await sql`pragma data_version`.execute(db)).rows[0].data_version;
  let seen = await readVersion();
  const timer = setInterval(async () => {
    const version = await readVersion().catch(() => seen);
    if (version !== seen) bus.publish(BUS_GAP);
    seen = version;
  }, LOOK_FOR_WRITES_MS).unref();
  return {
    ...bus,
    close() {
      clearInterval(timer);
      return bus.close();
    },
  };
}

const silence = () =>
  Object.assign(new Error('The database has stopped answering.'), {
    code: 'ETIMEDOUT',
  });

/** Calls `onSilence` once `client` leaves a query unanswered for too long. */
function takePulse(client, onSilence) {
  let silentBeats = 0;
  const heard = () => {
    silentBeats = 0;
  };
  const timer = setInterval(() => {
    silentBeats += 1;
    if (silentBeats === 1) client.query('select 1').then(heard, heard);
    else if (silentBeats > MAX_SILENT_BEATS) onSilence(silence());
  }, BEAT_MS).unref();
  client.connection.once('end', () => clearInterval(timer));
}

export async function createPostgresBus(pool, log) {
  const local = createLocalBus(log);
  const sender = randomUUID();
  let listener;
  let retry;
  let gapNotice;
  let lastSent;
  let isClosed = false;

  async function listen() {
    const client = new pg.Client(pool.options);
    listener = client;
    client.on('error', err => log.warn({ err }, 'The event bus dropped'));
    client.on('notification', ({ payload: json }) => {
      const { from, topic, payload } = JSON.parse(json);
      if (from !== sender) local.publish(topic, payload);
    });
    client.once('end', () => {
      if (isClosed) return;
      // A failed attempt ends its client too, which starts the next.
      retry = setTimeout(() => listen().catch(() => {}), RECONNECT_MS);
    });
    await client.connect();
    takePulse(client, error => {
      pool.suspend(error);
      client.connection.stream.destroy(error);
    });
    await client.query(`listen ${CHANNEL}`);
    pool.resume();
    local.publish(BUS_GAP);
  }
  await listen();

  function passOn(topic, payload) {
    const json = JSON.stringify({ from: sender, topic, payload });
    const notified = pool.query('select pg_notify($1, $2)', [CHANNEL, json]);
    lastSent = notified.catch(err => {
      if (isClosed) return;
      log.warn({ err }, `"${topic}" was not passed on`);
      // The other processes may be listening still, unaware of what they missed.
      gapNotice ??= setTimeout(() => {
        gapNotice = null;
        passOn(BUS_GAP);
      }, RECONNECT_MS);
    });
  }

  return {
    subscribe: local.subscribe,
    publish(topic, payload) {
      local.publish(topic, payload);
      passOn(topic, payload);
    },
    async close() {
      isClosed = true;
      clearTimeout(retry);
      clearTimeout(gapNotice);
      await Promise.all([lastSent, local.close(), listener.end()]);
    },
  };
}
