/** Something outside the engine failed, and trying again may help. */
export const failure = (word, cause) =>
  Object.assign(new Error(word), { word, cause });

/** The store's and the network's errors have a `word`. Any other is a bug. */
export const isBug = error => !error?.word;

/** For `.catch`, on work that nobody waits for. */
export const logIfBug = log => error => {
  if (isBug(error)) log.error('The door’s engine failed', error);
};
