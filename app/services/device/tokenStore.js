import {
  eraseSecret,
  readSecret,
  reloadWhenReplaced,
  writeSecret,
} from './secureStore';

const KEY = 'foyer.token';

export const readToken = () => readSecret(KEY);
export const writeToken = token => writeSecret(KEY, token);
export const eraseToken = () => eraseSecret(KEY);

// Tabs share one session: when it ends in one, the others must not carry on.
reloadWhenReplaced(KEY);
