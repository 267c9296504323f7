import { STORE_NAME } from './keys.js';
import { tabs as oneTab } from './oneTab.js';
import { openIdbStore } from './idbStore.js';

export const store = openIdbStore();

const channel = new BroadcastChannel(STORE_NAME);

/**
 * The tab that was last opened or looked at leads, until the result is called.
 * It takes the lock by force, since a phone may have frozen the tab that has it.
 */
function lead(name, setLeading) {
  const resigned = new AbortController();
  const { signal } = resigned;
  const untilResigned = new Promise(resolve => {
    signal.addEventListener('abort', resolve);
  });
  let isLeading = false;
  function note(leads) {
    isLeading = leads;
    if (!signal.aborted) setLeading(leads);
    return untilResigned;
  }
  const request = options =>
    navigator.locks
      .request(name, options, () => note(true))
      .catch(error => {
        if (error.name !== 'AbortError') throw error;
        note(false);
        request({});
      });
  const takeOver = () => !isLeading && request({ steal: true });
  document.addEventListener(
    'visibilitychange',
    () => !document.hidden && takeOver(),
    { signal },
  );
  takeOver();
  return () => resigned.abort();
}

export const tabs = {
  // Plain http has no locks. Two tabs may then send one action, which is stored
  // once, and each may store its list over the other's.
  ...oneTab,
  ...(navigator.locks && {
    oneAtATime: (name, work) => navigator.locks.request(name, work),
    lead,
  }),
  tell: news => channel.postMessage(news),
  listen(listener) {
    const hear = ({ data }) => listener(data);
    channel.addEventListener('message', hear);
    return () => channel.removeEventListener('message', hear);
  },
};

/** Browsers may otherwise clear a site's storage when space runs short. */
export function askToPersist() {
  navigator.storage?.persist?.();
}
