import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { fetchTicket } from '../../services/api/tickets';
import { useIsInFront } from '../common/useIsInFront';
import { refreshTickets } from './useTickets';

const WATCH_MS = 4000;

/** While a valid ticket is on show, notices that the door has scanned it. */
export function useTicketWatch(ticket) {
  const isFocused = useIsFocused();
  const isInFront = useIsInFront();
  useQuery({
    queryKey: ['ticketWatch', ticket?.id],
    enabled: isFocused && isInFront && ticket?.status === 'valid',
    refetchInterval: WATCH_MS,
    async queryFn() {
      const { status } = await fetchTicket(ticket.id);
      if (status !== 'valid') await refreshTickets();
      return status;
    },
  });
}
