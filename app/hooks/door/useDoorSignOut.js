import { useMemo } from 'react';
import { storedFor } from '../../door/doors';
import { DEVICE_PORTS, useDoors } from './useDoors';

const storeOf = id => storedFor({ ...DEVICE_PORTS, user: { id } });

/** Erases a deleted account's lists and outboxes. It needs no session. */
export const eraseDoorsOf = userId => storeOf(userId).erase();

/** How many actions wait for a user whose session has ended. */
export const countWaitingOf = userId => storeOf(userId).countWaiting();

/** What signing out needs. The outbox stays, for this user's next sign-in. */
export function useDoorSignOut() {
  const getDoors = useDoors();
  return useMemo(
    () => ({
      countWaiting: async () => (await getDoors())?.countWaiting() ?? 0,
      eraseLists: async () => (await getDoors())?.eraseLists(),
    }),
    [getDoors],
  );
}
