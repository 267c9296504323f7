import {
  setImmediate as nextTurn,
  setTimeout as pause,
} from 'node:timers/promises';
import { outageOf } from '../../platform/database/outage.js';
import { Refusal } from '../../platform/errors.js';
import { scansFirst } from '../../platform/giveWay.js';
import { openCommit } from './commit.js';

/** Published with `{ eventId }` after each commit that changed something. */
export const TICKETS_CHANGED = 'tickets.changed';

// Keeps one commit, and so a live scan's wait behind it, short.
export const MAX_COMMIT_WEIGHT = 500;
export const MAX_WAITING_WEIGHT = 200_000;
// Urgent work goes first, but leaves every few commits to the rest.
const URGENT_STREAK = 4;
const MAX_GATHERING_MS = 8;
// Work heavier than this is a backlog, which may be asked to wait a little.
const MAX_LIGHT_WEIGHT = 50;
const MAX_BACKLOG_WAIT_MS = 3000;

// A commit costs as much as ten requests, so it waits while more keep coming.
async function gather({ waiting }) {
  const until = performance.now() + MAX_GATHERING_MS;
  let before;
  do {
    before = waiting.length;
    await nextTurn();
  } while (waiting.length > before && performance.now() < until);
}

function takeBatch(lane, maxWeight) {
  const urgent = lane.waiting.find(job => job.urgent);
  const other = lane.waiting.find(
    job => !job.urgent && job.weight <= maxWeight,
  );
  const first =
    urgent && (!other || lane.streak < URGENT_STREAK) ? urgent : other;
  if (!first) return [];
  lane.streak = first.urgent ? lane.streak + 1 : 0;

  const batch = [];
  let weight = 0;
  lane.waiting = lane.waiting.filter(job => {
    const joins =
      job.apply === first.apply &&
      job.urgent === first.urgent &&
      job.weight <= maxWeight &&
      (job === first || weight + job.weight <= MAX_COMMIT_WEIGHT);
    if (joins) {
      batch.push(job);
      weight += job.weight;
    }
    return !joins;
  });
  lane.weight -= weight;
  return batch;
}

/** One writer per event: requests that wait on it share a commit. */
export function createTicketWriter({ db, bus, log }) {
  const lanes = new Map();
  const readers = new Set();
  const isBeingRead = eventId =>
    [...readers].some(it => it.eventId === eventId && it.until > Date.now());

  const isScanBehind = lane =>
    [...lanes.values()].some(
      other => other !== lane && other.waiting.some(job => job.urgent),
    );

  async function write(eventId, batch) {
    const requests = batch.map(job => job.request);
    const { commit, results } = await db.transaction().execute(async trx => {
      const opened = await openCommit(trx, eventId);
      const applied = await batch[0].apply(opened, requests);
      await opened.end();
      return { commit: opened, results: applied };
    });
    batch.forEach((job, at) =>
      (results[at] instanceof Error ? job.reject : job.resolve)(results[at]),
    );
    if (commit.mark()) bus.publish(TICKETS_CHANGED, { eventId });
    for (const followUp of commit.followUps) {
      Promise.resolve()
        .then(followUp)
        .catch(err => log.error({ err }, 'Work after a commit failed'));
    }
  }

  async function settle(eventId, batch) {
    try {
      await write(eventId, batch);
    } catch (error) {
      if (batch.length === 1 || outageOf(error))
        batch.forEach(job => job.reject(error));
      // One request must not fail those that shared its commit.
      else
        for (const job of batch) await settle(eventId, [job]).then(scansFirst);
    }
  }

  async function drain(eventId, lane) {
    while (lane.waiting.length > 0) {
      await gather(lane);
      // A backlog's commit holds the thread, and so every event's scans.
      const givesWay =
        isBeingRead(eventId) ||
        (lane.waits < URGENT_STREAK && isScanBehind(lane));
      const batch = takeBatch(lane, givesWay ? MAX_LIGHT_WEIGHT : Infinity);
      lane.waits = givesWay ? lane.waits + 1 : 0;
      await (batch.length > 0 ? settle(eventId, batch) : pause(1));
    }
    lanes.delete(eventId);
  }

  /**
   * Queues `request`. `apply(commit, requests)` gets all that wait with the
   * same `apply`, and returns a result or an Error for each, in order. After a
   * failure it runs again, so it leaves its requests as they were.
   */
  function share(eventId, apply, request, { urgent = false, weight = 1 } = {}) {
    return new Promise((resolve, reject) => {
      const lane = lanes.get(eventId) ?? {
        waiting: [],
        weight: 0,
        streak: 0,
        waits: 0,
      };
      if (!urgent && lane.weight + weight > MAX_WAITING_WEIGHT) {
        throw new Refusal(429, 'busy', 'This event is busy. Try again.');
      }
      lane.waiting.push({ apply, request, urgent, weight, resolve, reject });
      lane.weight += weight;
      lanes.set(eventId, lane);
      lane.drained ??= drain(eventId, lane);
    });
  }

  return {
    share,
    /** Runs `work(commit)` in a commit of its own; a throw rolls it back. */
    alone: (eventId, work) =>
      share(eventId, async commit => [await work(commit)]),
    /** Lets `read()` catch up with an event: backlogs wait, and scans do not. */
    async aheadOfBacklogs(eventId, read) {
      const reader = { eventId, until: Date.now() + MAX_BACKLOG_WAIT_MS };
      readers.add(reader);
      try {
        return await read();
      } finally {
        readers.delete(reader);
      }
    },
    idle: () => Promise.all([...lanes.values()].map(lane => lane.drained)),
  };
}
