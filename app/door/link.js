// Some requests may get through while others fail. If each return of the
// network cut their retries' waits short, they would chase each other.
const MIN_CATCH_UP_GAP_MS = 5000;

const isSilence = ({ status }) => !status || status >= 500;

/**
 * The door's requests. It learns from each whether the server is in reach and
 * what time it is, and hears of a restore or of this user's removal.
 */
export function createLink({ clock }, parts) {
  const { marks, serverClock, onChange, onRestore, onRemoved } = parts;
  let restores = 0;
  let contacts = 0;
  let caughtUpAt = -Infinity;

  function catchUp() {
    if (Math.abs(clock.now() - caughtUpAt) < MIN_CATCH_UP_GAP_MS) return;
    caughtUpAt = clock.now();
    parts.onBackOnline();
  }

  const link = {
    isOnline: true,
    noteReach(isOnline) {
      if (isOnline) contacts += 1;
      if (link.isOnline === isOnline) return;
      link.isOnline = isOnline;
      onChange();
      if (isOnline) catchUp();
    },

    /**
     * Sends `request(marks)`, and hands the answer to `take` in the same turn
     * as its mark. An answer that a restore has overtaken is a failure.
     */
    async call(request, take, { checksMarks = false, writes = false } = {}) {
      const sent = checksMarks ? marks.toCheck() : [];
      const sentAt = clock.now();
      const restoresBefore = restores;
      const contactsBefore = contacts;
      let answer;
      try {
        answer = await request(sent);
        // A venue's Wi-Fi may answer with its own sign-in page.
        if (!answer?.serverTime) throw new Error('Not the server’s answer.');
      } catch (error) {
        // A server that fails to write may still be read: the polls will tell.
        // And one lost request says nothing once later ones were answered.
        const saysNothing =
          (writes && error.status >= 500) || contacts !== contactsBefore;
        if (!isSilence(error)) link.noteReach(true);
        else if (!saysNothing) link.noteReach(false);
        if (error.word === 'cursor_gone' && restores === restoresBefore) {
          restores += 1;
          onRestore();
        }
        if (['forbidden', 'not_found'].includes(error.word)) onRemoved();
        throw error;
      }
      serverClock.observe(answer.serverTime, sentAt);
      link.noteReach(true);
      if (restores !== restoresBefore) throw new Error('Answer out of date.');
      marks.take(answer.mark, sent);
      return take(answer);
    },
  };
  return link;
}
