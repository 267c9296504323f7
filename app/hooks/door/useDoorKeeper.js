import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onChanged } from '../../services/api/changes';
import { useDoors } from './useDoors';

const KEEP_EVERY_MS = 10 * 60_000;

/** While signed in: sends every outbox, and erases lists that may not stay. */
export function useDoorKeeper() {
  const getDoors = useDoors();
  useEffect(() => {
    const keep = async () => (await getDoors())?.keep();
    const timer = setInterval(keep, KEEP_EVERY_MS);
    // A removal from the staff is such a change, and so is each reconnection.
    const stopHearing = onChanged('invitation', keep);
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
