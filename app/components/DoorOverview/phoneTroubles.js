const SILENT_AFTER_MS = 3 * 60_000;

/** What a phone's last report says against it, at the server's time `now`. */
export const troublesOf = ({ listComplete, waiting, lastContactAt }, now) => ({
  isSilent: Date.parse(now) - Date.parse(lastContactAt) > SILENT_AFTER_MS,
  isBehind: !listComplete || waiting > 0,
});
