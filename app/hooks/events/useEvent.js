import { useQuery } from '@tanstack/react-query';
import { fetchEvent } from '../../services/api/events';

/** The query of a whole event. It waits while there is no id. */
export const useEvent = eventId =>
  useQuery({
    queryKey: ['event', eventId],
    queryFn: () => fetchEvent(eventId),
    enabled: Boolean(eventId),
  });
