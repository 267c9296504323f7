// No answer is this late, so the server's own clock was set back.
const SET_BACK_MS = 120_000;

/** The server's time, as well as this phone can tell it. */
export function createServerClock(clock) {
  let offset = 0;
  let floor = 0;
  let lastStamp = 0;
  // Never behind the last action, or a card and its action could fall on two
  // sides of a station's hour.
  function now() {
    const estimate = Math.max(clock.now() + offset, floor);
    const isSetBack = lastStamp - estimate > SET_BACK_MS;
    return isSetBack ? estimate : Math.max(estimate, lastStamp + 1);
  }
  return {
    now,
    /** An action's `at`: each is after the one before. */
    stamp() {
      lastStamp = now();
      return new Date(lastStamp).toISOString();
    },
    /**
     * The server read its clock between `sentAt` and now. The offset moves only
     * as far as that demands, so a slow answer does not spoil a good one. A
     * push has no `sentAt`; if it is the first news, it is taken as prompt.
     */
    observe(serverTime, sentAt = floor === 0 ? clock.now() : -Infinity) {
      const time = Date.parse(serverTime);
      offset = Math.max(Math.min(offset, time - sentAt), time - clock.now());
      if (time > floor || floor - time > SET_BACK_MS) floor = time;
    },
    save: () => ({ offset, floor }),
    restore(saved) {
      if (saved && floor === 0) ({ offset, floor } = saved);
    },
  };
}
