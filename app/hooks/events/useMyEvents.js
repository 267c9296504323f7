import { fetchMyEvents } from '../../services/api/myEvents';
import { usePagedQuery } from '../common/usePagedQuery';

export const useMyEvents = status =>
  usePagedQuery({
    queryKey: ['myEvents', status],
    listName: 'events',
    fetchPage: cursor => fetchMyEvents({ status, cursor }),
  });
