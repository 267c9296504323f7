import { useCallback, useEffect, useState } from 'react';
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

export function useSession() {
  const dispatch = useDispatch();
  const end = useCallback(async () => {
    setApiSession(null);
    dispatch(sessionEnded());
    queryClient.clear();
    await eraseToken();
  }, [dispatch]);
  const begin = useCallback(
    async ({ token, user }) => {
      await writeToken(token);
      setApiSession({ token, onExpired: end });
      dispatch(userLoaded(user));
    },
    [dispatch, end],
  );
  return { begin, end };
}

/** Picks up the stored session with no network. True once that is done. */
export function useRestoredSession() {
  const { end } = useSession();
  const userId = useUser()?.id;
  const [hadUser] = useState(Boolean(userId));
  const [isRestored, setRestored] = useState(false);
  const [serverUrl] = useServerUrl();
  useEffect(() => pointApiAt(serverUrl), [serverUrl]);
  useEffect(() => {
    // An iPhone's keychain keeps a token after the app and its user are gone.
    readToken()
      .then(token =>
        token && hadUser ? setApiSession({ token, onExpired: end }) : end(),
      )
      .finally(() => setRestored(true));
  }, [end, hadUser]);
  useEffect(
    () => (isRestored && userId ? connectSocket() : undefined),
    [isRestored, userId],
  );
  return isRestored;
}
