import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useDispatch, useSelector } from 'react-redux';
import { erasureFinished, selectEnded } from '../../redux/sessionSlice';
import { forgetLatestSecret } from '../../services/device/volunteerSecrets';
import { usePreference } from '../common/usePreference';
import { countWaitingOf, eraseDoorsOf } from '../door/useDoorSignOut';

/**
 * `{ reason, email, waiting }` if the server ended the last session. What a
 * deleted account left on this phone is erased first.
 */
export function useEndedSession() {
  const dispatch = useDispatch();
  const ended = useSelector(selectEnded);
  const [, setLastDoor] = usePreference('lastDoor');
  const { reason, userId } = ended ?? {};
  const { data: waiting = 0 } = useQuery({
    queryKey: ['endedSession', userId, reason],
    enabled: Boolean(userId),
    gcTime: 0,
    retry: 3,
    async queryFn() {
      if (reason !== 'erased') return countWaitingOf(userId);
      setLastDoor(undefined);
      await Promise.all([eraseDoorsOf(userId), Image.clearDiskCache()]);
      if (!ended.email) await forgetLatestSecret();
      dispatch(erasureFinished());
      return 0;
    },
  });
  const isErasing = reason === 'erased' && userId;
  return ended && !isErasing ? { ...ended, waiting } : null;
}
