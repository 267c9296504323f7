import { setTimeout as pause } from 'node:timers/promises';
import { giveWay } from './giveWay.js';

const BREATH_MS = 4;

/** Lets waiting requests, such as a door's, go between two slices. */
export const breathe = () => pause(BREATH_MS).then(giveWay);

/** Timed work. With several processes, one of them takes each turn. */
export function createJobs({ db, log }) {
  const jobs = new Map();
  const running = new Map();
  let isStopped = false;

  async function claimTurn(name, everyMs) {
    const timeIn = ms => new Date(Date.now() + ms).toISOString();
    const dueAt = timeIn(everyMs * 0.9);
    // A turn that is due too far off was set while the clock was wrong.
    const isDue = is =>
      is.not(is.between('jobs.dueAt', timeIn(1), timeIn(everyMs * 2)));
    return db
      .insertInto('jobs')
      .values({ name, dueAt })
      .onConflict(taken =>
        taken.column('name').doUpdateSet({ dueAt }).where(isDue),
      )
      .returning('name')
      .executeTakeFirst();
  }

  function tick(name, everyMs, work) {
    if (running.has(name)) return;
    const turn = claimTurn(name, everyMs)
      .then(claimed => claimed && work())
      .catch(err => log.error({ err }, `The job "${name}" failed`))
      .finally(() => running.delete(name));
    running.set(name, turn);
  }

  return {
    /** A slow turn can overlap another process's next: claim what you work on. */
    every(name, everyMs, work) {
      const timer = setInterval(tick, everyMs, name, everyMs, work).unref();
      jobs.set(name, { timer, work });
    },
    runNow: name => jobs.get(name).work(),
    /** Long work asks this between its steps, so that a shutdown is quick. */
    isStopped: () => isStopped,
    async stop() {
      isStopped = true;
      jobs.forEach(job => clearInterval(job.timer));
      await Promise.all(running.values());
    },
  };
}
