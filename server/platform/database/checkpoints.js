import { once } from 'node:events';
import { open } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';

// More saves writes of the same page, but leaves more for each read to search.
export const PAGES_PER_CHECKPOINT = 6000;
const COPIER = new URL('checkpointWorker.js', import.meta.url);

/**
 * Copies SQLite's log into its file off the main thread, where each checkpoint
 * would stop every door for 50 ms. A failed one loses nothing, and is retried.
 */
export function createCheckpoints(database, log) {
  const progress = database.prepare('pragma wal_checkpoint(noop)');
  const warn = err => log.warn({ err }, 'A checkpoint failed');
  let file;
  let copying = null;
  let isCopied = false;

  async function copy() {
    await once(
      new Worker(COPIER, { workerData: database.name, execArgv: [] }),
      'exit',
    );
    // SQLite does not sync a checkpoint that writes have overtaken.
    file ??= await open(database.name, 'r+');
    await file.datasync();
  }

  // The log starts over only when a checkpoint has caught up with its writer.
  function catchUp() {
    copying = null;
    isCopied = false;
    try {
      database.pragma('wal_checkpoint(passive)');
    } catch (error) {
      warn(error);
    }
  }

  function isDue() {
    const { log: written, checkpointed } = progress.get();
    return written - checkpointed >= PAGES_PER_CHECKPOINT;
  }

  return {
    afterCommit() {
      if (isCopied) catchUp();
      else if (!copying && isDue()) {
        copying = copy()
          .catch(warn)
          .then(() => {
            isCopied = true;
          });
      }
    },
    async closeDatabase() {
      await copying;
      database.close();
      // Last, since closing any handle on a file drops the process's locks on it.
      await file?.close();
    },
  };
}
