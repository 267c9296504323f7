import { useNavigation, useRoute } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { fetchMyOffers } from '../../services/api/tickets';
import { TICKETS, refreshTickets, useTickets } from './useTickets';

export const PERIODS = ['upcoming', 'past'];

const isCancelled = ticket => Number(ticket.status === 'cancelled');
const startOf = ticket => Date.parse(ticket.event.startAt);

/** The nearest event first, and cancelled tickets last. */
function ticketsOf(period, tickets) {
  const now = Date.now();
  const isPast = period === 'past';
  return tickets
    .filter(({ event }) => Date.parse(event.endAt) <= now === isPast)
    .sort(
      (a, b) =>
        isCancelled(a) - isCancelled(b) ||
        (startOf(a) - startOf(b)) * (isPast ? -1 : 1) ||
        (a.id < b.id ? -1 : 1),
    );
}

/** One period's tickets as a `PagedList` query, and the offers made to me. */
export function useMyTickets() {
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  const period = params.period === 'past' ? 'past' : 'upcoming';
  useEffect(
    () =>
      navigation.addListener('blur', () =>
        navigation.setParams({ orderId: undefined }),
      ),
    [navigation],
  );
  const { query, tickets, isKnown } = useTickets();
  const { data: offers = [] } = useQuery({
    queryKey: [TICKETS, 'offers'],
    queryFn: ({ signal }) => fetchMyOffers(signal),
  });
  const items = useMemo(() => ticketsOf(period, tickets), [period, tickets]);
  return {
    period,
    setPeriod: next => navigation.setParams({ period: next }),
    list: { ...(!isKnown && query), items, refetch: refreshTickets },
    isStale: isKnown && query.isError,
    isCut: Boolean(query.data?.isCut),
    /** A ticket of the order that was just placed. */
    ordered: items.find(each => each.registrationId === params.orderId),
    offers: offers.filter(offer => !offer.fault),
  };
}
