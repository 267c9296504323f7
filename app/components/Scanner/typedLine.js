// A scanner types without a break, so what came before one is a stray key.
const BREAK_MS = 2000;
// More than any QR holds in bytes.
const LONGEST_LINE = 4096;

/** The line that a keyboard-type scanner is typing. */
export function createTypedLine() {
  let line = '';
  let typedAt = 0;
  const current = now => (now - typedAt > BREAK_MS ? '' : line);
  return {
    add(text, now) {
      line = (current(now) + text).slice(0, LONGEST_LINE);
      typedAt = now;
    },
    /** Ends the line and gives it as typed. */
    end(now) {
      const ended = current(now);
      line = '';
      return ended;
    },
  };
}
