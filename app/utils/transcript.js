/** Two lists of a group's messages as one, in order, each message once. */
export function mergeMessages(known, heard) {
  const bySeq = new Map([...known, ...heard].map(one => [one.seq, one]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/** `history`, and as much of `later` as follows it with none missing. */
export function unbrokenRun(history, later) {
  const edge = history.at(-1)?.seq ?? 0;
  const following = later
    .filter(({ seq }) => seq > edge)
    .filter(({ seq }, at) => seq === edge + 1 + at);
  return [...history, ...following];
}
