import { fetchMyEvents } from '../services/myEvents';
import { usePagedQuery } from './usePagedQuery';

export const useMyEvents = status =>
  usePagedQuery({
    queryKey: ['myEvents', status],
    listName: 'events',
    fetchPage: cursor => fetchMyEvents({ status, cursor }),
  });
