import { useQuery } from '@tanstack/react-query';
import { describeReach } from '../../services/api/broadcasts';

/** The query of a sentence on how many would be told. It is never an old one. */
export const useReach = (eventId, params) =>
  useQuery({
    queryKey: ['reach', eventId, params],
    queryFn: () => describeReach(eventId, params),
    gcTime: 0,
  });
