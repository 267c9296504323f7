import { useQuery } from '@tanstack/react-query';
import { fetchEvent } from '../../services/api/events';

export const eventKey = eventId => ['event', eventId];

/**
 * The query of a whole event. It waits while there is no id. `secret` is that
 * of a hidden level's link.
 */
export const useEvent = (eventId, secret) =>
  useQuery({
    queryKey: secret ? [...eventKey(eventId), secret] : eventKey(eventId),
    queryFn: () => fetchEvent(eventId, secret),
    enabled: Boolean(eventId),
  });
