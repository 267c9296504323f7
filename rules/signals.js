/** The rest between two notes of a signal. */
export const REST_MS = 70;

/**
 * Each signal's notes, as `[hertz, milliseconds]`; it vibrates in their rhythm.
 * Good news is high and bad news low. After a change, run scripts/sounds.js.
 */
// prettier-ignore
export const SIGNALS = {
  valid: [[1319, 110]],
  confirmed: [[1319, 50], [1976, 110]],
  left: [[1976, 110], [1319, 50]],
  checked_in: [[784, 140], [784, 140]],
  unchecked: [[659, 60], [587, 60], [659, 60]],
  unknown: [[311, 500]],
  cancelled: [[440, 140], [311, 380]],
  replaced: [[311, 380], [440, 140]],
  other_event: [[440, 130], [311, 130], [440, 130]],
  refused: [[349, 90], [349, 90], [349, 90], [262, 260]],
};

/** A signal's vibration, in milliseconds on, off, on, and so on. */
export const rhythmOf = name =>
  SIGNALS[name].flatMap(([, ms]) => [ms, REST_MS]);
