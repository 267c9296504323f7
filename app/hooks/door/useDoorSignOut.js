import { useMemo } from 'react';
import { useDoors } from './useDoors';

/** What signing out needs. The outbox stays, for this user's next sign-in. */
export function useDoorSignOut() {
  const getDoors = useDoors();
  return useMemo(
    () => ({
      countWaiting: async () => (await getDoors())?.countWaiting() ?? 0,
      eraseLists: async () => (await getDoors())?.eraseLists(),
      /** For a deleted account: gives a function that erases the outbox too. */
      prepareErasure: async () => (await getDoors()).eraseEverything,
    }),
    [getDoors],
  );
}
