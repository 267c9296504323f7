import { useEffect } from 'react';
import { isUuid } from '../../../rules/fields';
import { onChanged, watchEvent } from '../../services/api/changes';
import { useStableCallback } from './useStableCallback';

/** As `onChanged`, while the component is mounted. */
export function useChanged(what, listener) {
  const hear = useStableCallback(listener);
  useEffect(() => onChanged(what, hear), [hear, what]);
}

/** Makes `useChanged('event')` hear of every edit of this event. */
export function useWatchEvent(eventId) {
  useEffect(
    () => (isUuid(eventId) ? watchEvent(eventId) : undefined),
    [eventId],
  );
}
