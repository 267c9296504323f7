import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectUser, sessionEnded, userLoaded } from '../../redux/sessionSlice';
import { setApiSession } from '../../services/api/client';
import { queryClient } from '../../services/api/queryClient';
import { pointApiAt } from '../../services/api/server';
import { connectSocket } from '../../services/api/socket';
import {
  eraseToken,
  readToken,
  writeToken,
} from '../../services/device/tokenStore';
import { useServerUrl } from '../common/useServer';

export const useUser = () => useSelector(selectUser);

/** `end(reason)` takes a reason when the user is to be told one on Sign-in. */
export function useSession() {
  const dispatch = useDispatch();
  return useMemo(() => {
    async function end(reason) {
      setApiSession(null);
      queryClient.clear();
      dispatch(sessionEnded(reason));
      await eraseToken();
    }
    const resume = token =>
      setApiSession({
        token,
        onExpired: ({ reason }) => end(reason ?? 'expired'),
      });
    async function begin({ token, user }) {
      await writeToken(token);
      resume(token);
      dispatch(userLoaded(user));
    }
    return { begin, end, resume };
  }, [dispatch]);
}

/** Picks up the stored session with no network. True once that is done. */
export function useRestoredSession() {
  const { end, resume } = useSession();
  const userId = useUser()?.id;
  const [hadUser] = useState(Boolean(userId));
  const [isRestored, setRestored] = useState(false);
  const [serverUrl] = useServerUrl();
  useEffect(() => pointApiAt(serverUrl), [serverUrl]);
  useEffect(() => {
    readToken()
      .then(token => {
        if (hadUser) return token ? resume(token) : end();
        // An iPhone's keychain keeps a token after the app and its user are gone.
        return token && eraseToken();
      })
      .finally(() => setRestored(true));
  }, [end, hadUser, resume]);
  useEffect(
    () => (isRestored && userId ? connectSocket() : undefined),
    [isRestored, userId],
  );
  return isRestored;
}
