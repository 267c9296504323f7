// Hands queued mail to the relay. Each account's new mail is a lane, and all
// retries are one more. Lanes take turns, a mail at a time, so neither a large
// sender nor a heap of deferred mail holds up anyone else.
import { setMaxListeners } from 'node:events';
import {
  setImmediate as nextTurn,
  setTimeout as pause,
} from 'node:timers/promises';
import pLimit from 'p-limit';
import { MAX_CONNECTIONS, isRecipientAtFault, isRelayDown } from './mail.js';
import { timeIn } from './mailCaps.js';

const MINUTE_MS = 60_000;
const TURNS_AT_ONCE = 5;
// A mail that takes longer goes on by itself, and its turn passes to the next.
const TURN_MS = 1000;
const MAX_PER_LANE = 15;
// The rest are for sign-in codes, which never queue.
const MAX_IN_FLIGHT = MAX_CONNECTIONS - 3;
const FIRST_RETRY_MS = MINUTE_MS / 2;
const LONGEST_RETRY_MS = 30 * MINUTE_MS;
// How long a mail stays with the process that took it, which may have died.
const CLAIM_MS = 15 * MINUTE_MS;
const GIVE_UP_MS = 5 * 24 * 60 * MINUTE_MS;
const SHUTDOWN_MS = 3000;

/** The lane of all retries. Any other lane is named by its account's id. */
export const RETRIES = 'retries';

function claimNext(db, laneName) {
  const isDue = ['dueAt', '<=', timeIn(0)];
  const due = db
    .selectFrom('queuedMails')
    .select('id')
    .where(...isDue);
  const ofLane =
    laneName === RETRIES
      ? due.where('stage', '=', 'retry')
      : due.where('stage', '=', 'new').where('causedBy', '=', laneName);
  // Asking twice makes the loser of a race between processes skip the row.
  return db
    .updateTable('queuedMails')
    .set({ dueAt: timeIn(CLAIM_MS) })
    .where('id', '=', ofLane.orderBy('dueAt').limit(1))
    .where(...isDue)
    .returningAll()
    .executeTakeFirst();
}

const postpone = (db, { id, attempts }) =>
  db
    .updateTable('queuedMails')
    .set({
      stage: 'retry',
      attempts: attempts + 1,
      dueAt: timeIn(Math.min(FIRST_RETRY_MS * 2 ** attempts, LONGEST_RETRY_MS)),
    })
    .where('id', '=', id)
    .execute();

const raceTimer = (work, ms) =>
  Promise.race([work, pause(ms, null, { ref: false })]);

/** `compose(row)` gives nodemailer's message, or null if it no longer holds. */
export function createMailSender({ db, mail, log }, compose) {
  const turns = pLimit(TURNS_AT_ONCE);
  const connections = pLimit(MAX_IN_FLIGHT);
  const composing = pLimit(1);
  const lanes = new Map();
  const running = new Set();
  const shutdown = new AbortController();
  setMaxListeners(MAX_IN_FLIGHT, shutdown.signal);
  let isPaused = false;
  let isClosed = false;

  function track(work) {
    const tracked = work
      .catch(err => log.error({ err }, 'Sending mail broke off'))
      .finally(() => running.delete(tracked));
    running.add(tracked);
    return tracked;
  }

  // Drawing a QR code holds the thread for some 15 ms, so doors go in between.
  const composeInTurn = row =>
    composing(() => nextTurn().then(() => compose(row)));

  async function deliver(row) {
    try {
      const isLate = row.expiresAt && row.expiresAt <= timeIn(0);
      const message = !isLate && (await composeInTurn(row));
      if (message) await mail.send({ ...message, signal: shutdown.signal });
    } catch (error) {
      const givenUp =
        isRecipientAtFault(error) || row.createdAt < timeIn(-GIVE_UP_MS);
      const { code, command, responseCode } = error;
      // The relay's own words would put the address in the log.
      const cause = code ? { code, command, responseCode } : { err: error };
      log.warn({ ...cause, givenUp }, 'A mail was not sent');
      if (isRelayDown(error)) isPaused = true;
      if (!givenUp) {
        await postpone(db, row);
        return;
      }
    }
    await db.deleteFrom('queuedMails').where('id', '=', row.id).execute();
  }

  function schedule(name) {
    const lane = lanes.get(name) ?? { inFlight: 0, isScheduled: false };
    if (lane.isScheduled) return;
    lane.isScheduled = true;
    lanes.set(name, lane);

    async function takeTurn() {
      lane.isScheduled = false;
      const mayGo = !isPaused && !isClosed && lane.inFlight < MAX_PER_LANE;
      lane.inFlight += 1;
      let row;
      try {
        row = mayGo && (await claimNext(db, name));
      } finally {
        if (!row) lane.inFlight -= 1;
        if (lane.inFlight === 0 && !lane.isScheduled) lanes.delete(name);
      }
      if (!row) return;
      schedule(name);
      const sent = connections(deliver, row).finally(() => {
        lane.inFlight -= 1;
        schedule(name);
      });
      await raceTimer(track(sent), TURN_MS);
    }
    track(turns(takeTurn));
  }

  async function idle() {
    while (running.size > 0) await Promise.all(running);
  }

  return {
    /** Sends what is due in a lane, or tries again after an outage. */
    wake(laneName) {
      isPaused = false;
      schedule(laneName);
    },
    track,
    idle,
    async close() {
      isClosed = true;
      await raceTimer(idle(), SHUTDOWN_MS);
      shutdown.abort();
      await idle();
    },
  };
}
