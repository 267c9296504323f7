import { useEffect, useState, useSyncExternalStore } from 'react';
import { isUuid } from '../../../rules/fields';
import { CLOSED_STATUS } from '../../door/screen/status';
import { askToPersist } from '../../door/stores/device';
import { fetchOfflineCopy } from '../../services/device/offlineCopy';
import { useDoors } from './useDoors';

const standIn = status => ({ subscribe: () => () => {}, status: () => status });
const OPENING = standIn(CLOSED_STATUS);
// An address that can be no event's, such as a link that was cut short.
const NO_SUCH_DOOR = standIn({ ...CLOSED_STATUS, removed: true });

/** The event's door, null until its list is loaded, and its present status. */
export function useDoor(eventId) {
  const getDoors = useDoors();
  const [opened, setOpened] = useState(OPENING);
  const isEvent = isUuid(eventId);
  useEffect(() => {
    if (!isEvent) return undefined;
    askToPersist();
    const opening = getDoors().then(doors => {
      const held = doors?.open(eventId);
      setOpened(held?.door ?? OPENING);
      return held;
    });
    return () => {
      opening.then(held => held?.release());
    };
  }, [getDoors, eventId, isEvent]);
  const door = isEvent ? opened : NO_SUCH_DOOR;
  const status = useSyncExternalStore(door.subscribe, door.status);
  // The rest of the app is fetched only now, so that it does not slow the list.
  useEffect(() => {
    if (status.listComplete) fetchOfflineCopy();
  }, [status.listComplete]);
  return { door: status.ready ? door : null, status };
}
