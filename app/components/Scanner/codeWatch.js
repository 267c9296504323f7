// Longer than a blurred moment, and than the 500 ms for which expo-camera
// holds back a repeat. Shorter than taking a ticket away and showing it again.
const GONE_AFTER_MS = 750;
// Time in which nobody looked, as in a stall, does not show that a code left.
const LONGEST_LOOK_MS = 250;
// Of two codes in view, the first keeps its card for this long.
const TURN_MS = 1500;

/**
 * Decides when a code in front of the camera fires. Call the result with the
 * texts of each look, empty looks too; it gives the text to fire, or null.
 */
export function createCodeWatch() {
  const inView = new Map();
  let watched = 0;
  let lookedAt = 0;
  let latest = null;

  return (texts, { now, paused, isTicket }) => {
    watched += Math.min(now - lookedAt, LONGEST_LOOK_MS);
    lookedAt = now;
    for (const text of texts) {
      const code = inView.get(text) ?? { isTicket: isTicket(text) };
      inView.set(text, { ...code, seenAt: watched });
    }
    inView.forEach(({ seenAt }, text) => {
      if (watched - seenAt >= GONE_AFTER_MS) inView.delete(text);
    });

    // A poster behind a ticket must not take its card away. Android reports
    // one code a frame, so the two may be seen only by turns: anything else
    // waits until the ticket has gone, and is spent if the ticket shows again.
    const codes = [...inView.values()];
    const hasTicket = codes.some(code => code.isTicket);
    if (texts.some(text => inView.get(text).isTicket)) {
      for (const code of codes) code.isSpent ||= !code.isTicket;
    }

    const isTaken =
      texts.includes(latest?.text) &&
      inView.get(latest.text).isTicket &&
      now - latest.at < TURN_MS;
    const text = texts.find(each => {
      const code = inView.get(each);
      return !code.isSpent && (code.isTicket || !hasTicket);
    });
    if (paused || isTaken || text === undefined) return null;
    inView.get(text).isSpent = true;
    latest = { text, at: now };
    return text;
  };
}
