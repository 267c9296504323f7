const isSilence = ({ status }) => !status || status >= 500;

/**
 * The door's requests. It learns from each whether the server is in reach and
 * what time it is, and hears of a restore or of this user's removal.
 */
export function createLink({ clock }, parts) {
  const { marks, serverClock, onChange, onRestore, onRemoved } = parts;
  let restores = 0;
  let contacts = 0;

  const link = {
    isOnline: true,
    noteReach(isOnline) {
      if (isOnline) contacts += 1;
      if (link.isOnline === isOnline) return;
      link.isOnline = isOnline;
      onChange();
      if (isOnline) parts.onBackOnline();
    },

    /**
     * Sends `request(marks)`, and hands the answer to `take` in the same turn
     * as its mark. An answer that a restore has overtaken is a failure.
     */
    async call(request, take, { checksMarks = false } = {}) {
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
        if (!isSilence(error)) link.noteReach(true);
        // One lost request says nothing once later ones were answered.
        else if (contacts === contactsBefore) link.noteReach(false);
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
