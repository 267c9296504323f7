import { useEffect, useState, useSyncExternalStore } from 'react';
import { CLOSED_STATUS } from '../../door/door';
import { askToPersist } from '../../door/stores/device';
import { useDoors } from './useDoors';

const NO_DOOR = { subscribe: () => () => {}, status: () => CLOSED_STATUS };

/** The event's door, null until its list is loaded, and its present status. */
export function useDoor(eventId) {
  const getDoors = useDoors();
  const [door, setDoor] = useState(NO_DOOR);
  useEffect(() => {
    askToPersist();
    const opening = getDoors().then(doors => {
      const opened = doors?.open(eventId);
      setDoor(opened?.door ?? NO_DOOR);
      return opened;
    });
    return () => {
      opening.then(opened => opened?.release());
    };
  }, [getDoors, eventId]);
  const status = useSyncExternalStore(door.subscribe, door.status);
  return { door: status.ready ? door : null, status };
}
