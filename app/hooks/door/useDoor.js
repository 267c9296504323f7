import { useEffect, useState, useSyncExternalStore } from 'react';
import { CLOSED_STATUS } from '../../door/screen/status';
import { askToPersist } from '../../door/stores/device';
import { fetchOfflineCopy } from '../../services/device/offlineCopy';
import { useDoors } from './useDoors';

const NO_DOOR = { subscribe: () => () => {}, status: () => CLOSED_STATUS };

/** The event's door, null until its list is loaded, and its present status. */
export function useDoor(eventId) {
  const getDoors = useDoors();
  const [door, setDoor] = useState(NO_DOOR);
  useEffect(() => {
    askToPersist();
    const opening = getDoors().then(doors => {
      const held = doors?.open(eventId);
      setDoor(held?.door ?? NO_DOOR);
      return held;
    });
    return () => {
      opening.then(held => held?.release());
    };
  }, [getDoors, eventId]);
  const status = useSyncExternalStore(door.subscribe, door.status);
  // The rest of the app is fetched only now, so that it does not slow the list.
  useEffect(() => {
    if (status.listComplete) fetchOfflineCopy();
  }, [status.listComplete]);
  return { door: status.ready ? door : null, status };
}
