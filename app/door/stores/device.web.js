import { STORE_NAME } from './keys.js';
import { openIdbStore } from './idbStore.js';

export const store = openIdbStore();

const channel = new BroadcastChannel(STORE_NAME);

export const tabs = {
  // Plain http has no locks. Two tabs may then send one action, which is stored
  // once, and each may store its list over the other's.
  oneAtATime: (name, work) =>
    navigator.locks ? navigator.locks.request(name, work) : work(),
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
