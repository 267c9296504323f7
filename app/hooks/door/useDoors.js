import { getRandomValues } from 'expo-crypto';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { openDoors } from '../../door/doors';
import { realClock } from '../../door/realClock';
import { store, tabs } from '../../door/stores/device';
import { selectUser } from '../../redux/sessionSlice';
import { doorNetwork } from '../../services/api/door';
import { refetchUnlessFetching } from '../../services/api/queryClient';
import { toAscii } from '../../services/device/transliteration';
import { newId } from '../../utils/ids';
import { log } from '../../utils/log';
import { useUser } from '../account/useSession';

export const DEVICE_PORTS = {
  ...{ store, tabs, newId, toAscii, log },
  clock: realClock,
  random: Math.random,
  randomBytes: count => getRandomValues(new Uint8Array(count)),
};

const engines = new Map();

function startEngine(id, redux) {
  const signedIn = () => selectUser(redux.getState());
  const engine = openDoors({
    ...DEVICE_PORTS,
    user: {
      id,
      get displayName() {
        return signedIn()?.displayName;
      },
    },
    network: doorNetwork,
    onRemoved: () => refetchUnlessFetching(['storedDoors']),
  });
  // An outbox must never travel under the next user's session.
  const unsubscribe = redux.subscribe(() => {
    if (signedIn()?.id === id) return;
    unsubscribe();
    engines.delete(id);
    engine.then(doors => doors.close());
  });
  engines.set(id, engine);
  return engine;
}

/** A function that gives the signed-in user's doors, or null if signed out. */
export function useDoors() {
  const redux = useStore();
  const userId = useUser()?.id;
  return useCallback(async () => {
    if (!userId || selectUser(redux.getState())?.id !== userId) return null;
    return engines.get(userId) ?? startEngine(userId, redux);
  }, [redux, userId]);
}
