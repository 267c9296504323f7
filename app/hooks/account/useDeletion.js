import { useMutation } from '@tanstack/react-query';
import { useStore } from 'react-redux';
import { selectUser } from '../../redux/sessionSlice';
import { deleteMyData, fetchDeletionEffects } from '../../services/api/account';
import { refetchAfresh } from '../../services/api/queryClient';
import { failure } from '../../utils/failure';
import { useDoorSignOut } from '../door/useDoorSignOut';
import { ME_KEY } from './useProfile';
import { useSession } from './useSession';

/** A mutation whose data is what "Delete my data" would do. */
export function useDeletionEffects() {
  const { countWaiting } = useDoorSignOut();
  return useMutation({
    meta: { changes: [] },
    mutationFn: async () => ({
      ...(await fetchDeletionEffects()),
      waiting: await countWaiting().catch(() => 0),
    }),
  });
}

/** Takes the body of `POST /me/deletion`. Sign-in then empties the phone. */
export function useDeletion() {
  const { eraseLists } = useDoorSignOut();
  const { end } = useSession();
  const store = useStore();
  // Another call's 401 may end the session before this one is answered.
  const isSignedIn = () => Boolean(selectUser(store.getState()));

  // With no answer it may still be done, and the next call's refusal says so.
  async function findOut(error) {
    if (error.status === 401) return;
    if (error.status < 500) throw error;
    await refetchAfresh(ME_KEY);
    if (isSignedIn()) throw failure('deletion_unconfirmed');
  }

  return useMutation({
    meta: { changes: [] },
    async mutationFn(body) {
      // First, so that a lost reply leaves no guest list on the phone.
      await eraseLists().catch(() => {});
      await deleteMyData(body).then(
        () => isSignedIn() && end('erased'),
        findOut,
      );
    },
  });
}
