import { useQuery } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { onSocket } from '../services/socket';
import { useDoors } from './useDoors';

const KEEP_EVERY_MS = 10 * 60_000;
const NONE = [];

/** While signed in: sends every outbox, and erases lists that have expired. */
export function useDoorKeeper() {
  const getDoors = useDoors();
  useEffect(() => {
    // A store that cannot be read is reported by the door that needs it.
    const keep = async () => (await getDoors())?.keep().catch(() => {});
    const timer = setInterval(keep, KEEP_EVERY_MS);
    const stopHearing = onSocket('open', keep);
    const subscriptions = [
      addNetworkStateListener(keep),
      AppState.addEventListener('change', now => now === 'active' && keep()),
    ];
    keep();
    return () => {
      clearInterval(timer);
      stopHearing();
      subscriptions.forEach(subscription => subscription?.remove());
    };
  }, [getDoors]);
}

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

/** The events whose lists are on this phone, each with this user's `role`. */
export function useStoredDoors() {
  const getDoors = useDoors();
  const { data = NONE } = useQuery({
    queryKey: ['storedDoors'],
    queryFn: async () => (await getDoors())?.storedEvents() ?? NONE,
  });
  return data;
}
