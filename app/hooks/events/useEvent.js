import { useQuery } from '@tanstack/react-query';
import { fetchEvent } from '../../services/api/events';
import { refetchAfresh } from '../../services/api/queryClient';
import { useUser } from '../account/useSession';
import { useChanged, useWatchEvent } from '../common/useChanged';

// Someone who is not signed in has no socket to hear of an edit on.
const VISITORS_POLL_MS = 60_000;

/** It also starts the keys of what follows from the event, such as directions. */
export const eventKey = eventId => ['event', eventId];

/**
 * The query of a whole event, which follows its edits. It waits while there is
 * no id. `secret` is that of a hidden level's link.
 */
export function useEvent(eventId, secret) {
  const isSignedIn = Boolean(useUser());
  useWatchEvent(eventId);
  useChanged('event', ({ id = eventId }) => {
    if (id === eventId) refetchAfresh(eventKey(eventId));
  });
  return useQuery({
    queryKey: secret ? [...eventKey(eventId), secret] : eventKey(eventId),
    queryFn: () => fetchEvent(eventId, secret),
    enabled: Boolean(eventId),
    ...(!isSignedIn && { refetchInterval: VISITORS_POLL_MS }),
  });
}
