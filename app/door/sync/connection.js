import { failure, isBug } from '../failures.js';

// Some requests may get through while others fail. If each return of the
// network cut their retries' waits short, they would chase each other.
const MIN_CATCH_UP_GAP_MS = 5000;

/**
 * The door's requests. It learns from each whether the server is in reach and
 * what time it is, and hears of a restore or of this user's removal.
 */
export function createConnection(
  { clock },
  { marks, serverClock, onChange, onBackOnline, onRestore, onRemoved },
) {
  let isOnline = true;
  let generation = 0;
  let contacts = 0;
  let caughtUpAt = -Infinity;

  function noteReach(isReached) {
    if (isReached) contacts += 1;
    if (isOnline === isReached) return;
    isOnline = isReached;
    onChange();
    if (isOnline && Math.abs(clock.now() - caughtUpAt) >= MIN_CATCH_UP_GAP_MS) {
      caughtUpAt = clock.now();
      onBackOnline();
    }
  }

  /**
   * Sends `request(marks)`, and hands the answer to `take` in the same turn as
   * its mark. An answer that a restore or a removal has overtaken is a failure.
   */
  async function call(request, take, { checksMarks, isWrite } = {}) {
    const sent = checksMarks ? marks.toCheck() : [];
    const before = { time: clock.now(), generation, contacts };
    const isCurrent = () => generation === before.generation;
    let answer;
    try {
      answer = await request(sent);
      // A venue's Wi-Fi may answer with a page of its own.
      if (!answer?.serverTime) throw failure('no_network');
    } catch (error) {
      if (isBug(error)) throw error;
      // A server that fails to write may still be read: the polls will tell.
      // And one lost request says nothing once later ones were answered.
      const saysNothing =
        (isWrite && error.status >= 500) || contacts !== before.contacts;
      if (error.status < 500) noteReach(true);
      else if (!saysNothing) noteReach(false);
      if (error.word === 'cursor_gone' && isCurrent())
        await onRestore(isCurrent);
      if (['forbidden', 'not_found'].includes(error.word)) onRemoved();
      throw error;
    }
    serverClock.observe(answer.serverTime, before.time);
    noteReach(true);
    if (!isCurrent()) throw failure('overtaken');
    marks.take(answer.mark, sent);
    return take(answer);
  }

  return {
    call,
    noteReach,
    isOnline: () => isOnline,
    dropAnswersOnTheirWay() {
      generation += 1;
    },
  };
}
