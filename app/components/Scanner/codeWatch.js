import { readTicketCode } from '../../../rules/ticketCode';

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
  const answered = new Map();
  let watched = 0;
  let lookedAt = 0;
  let latest = null;

  return (texts, { now, paused }) => {
    const elapsed = Math.min(now - lookedAt, LONGEST_LOOK_MS);
    watched += elapsed;
    lookedAt = now;
    answered.forEach((seenAt, text) => {
      if (texts.includes(text)) answered.set(text, watched);
      else if (watched - seenAt >= GONE_AFTER_MS) answered.delete(text);
    });

    // A poster behind a ticket must not take its card away.
    const tickets = texts.filter(readTicketCode);
    if (tickets.length > 0) {
      texts
        .filter(text => !tickets.includes(text))
        .forEach(text => answered.set(text, watched));
    }

    const isTaken = tickets.includes(latest?.text) && now - latest.at < TURN_MS;
    const text = texts.find(each => !answered.has(each));
    if (paused || isTaken || text === undefined) return null;
    answered.set(text, watched);
    latest = { text, at: now };
    return text;
  };
}
