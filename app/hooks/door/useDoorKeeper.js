import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onSocket } from '../../services/api/socket';
import { useDoors } from './useDoors';

const KEEP_EVERY_MS = 10 * 60_000;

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
