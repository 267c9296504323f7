import { renderAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../App';
import { preferencesChanged } from '../redux/preferencesSlice';
import { sessionEnded, userLoaded } from '../redux/sessionSlice';
import { persistor, store } from '../redux/store';
import { setApiSession } from '../services/api/client';
import { queryClient } from '../services/api/queryClient';
import { eraseToken, writeToken } from '../services/device/tokenStore';
import { setOnline } from './network';

async function openApp(path) {
  Linking.getInitialURL.mockResolvedValue(path ? `foyer://${path}` : null);
  // As in a new process.
  setApiSession(null);
  queryClient.clear();
  await renderAsync(<App />);
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toEqual([]));
}

/**
 * Renders the whole app against the real server, at a link's `path` such as
 * `doors/<id>`, signed in `as` a `newUser()` or else signed out.
 */
export async function renderApp({ as, path, preferences } = {}) {
  await waitFor(() => expect(persistor.getState().bootstrapped).toBe(true));
  const forgotten = Object.keys(store.getState().preferences).map(name => [
    name,
    undefined,
  ]);
  store.dispatch(
    preferencesChanged({ ...Object.fromEntries(forgotten), ...preferences }),
  );
  store.dispatch(sessionEnded());
  if (as) store.dispatch(userLoaded(as.user));
  await (as ? writeToken(as.token) : eraseToken());
  await openApp(path);
}

/** Closes the app and opens it again, with what the phone has stored. */
export async function restartApp() {
  await screen.unmountAsync();
  await openApp();
}

// A pending garbage collection would keep Jest's worker alive.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(() => setOnline(true));
