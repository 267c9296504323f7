import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectKnowsTickets,
  selectTickets,
  ticketsChanged,
  ticketsLoaded,
} from '../redux/ticketsSlice';
import { queryClient } from '../services/queryClient';
import { onSocket } from '../services/socket';
import { fetchMyTickets } from '../services/tickets';
import { useUser } from './useSession';

/** The key of every query about my tickets and transfers starts with this. */
export const TICKETS = 'tickets';

export async function refreshTickets() {
  // An answer that is on its way may be older than the news.
  await queryClient.cancelQueries({ queryKey: [TICKETS] });
  await queryClient.invalidateQueries({ queryKey: [TICKETS] });
}

function useTicketsQuery() {
  const dispatch = useDispatch();
  const ownerId = useUser()?.id;
  return useQuery({
    queryKey: [TICKETS, 'mine', ownerId],
    enabled: Boolean(ownerId),
    // Signing out aborts the call, so no late answer is stored.
    async queryFn({ signal }) {
      const tickets = await fetchMyTickets(signal);
      dispatch(ticketsLoaded({ ownerId, tickets }));
      return tickets.length;
    },
  });
}

/** While signed in: keeps the phone's copy of my tickets up to date. */
export function useTicketKeeper() {
  useTicketsQuery();
  useEffect(() => {
    const stops = ['open', 'notification', 'notifications.missed'].map(type =>
      onSocket(type, refreshTickets),
    );
    const subscription = AppState.addEventListener(
      'change',
      now => now === 'active' && refreshTickets(),
    );
    return () => {
      stops.forEach(stop => stop());
      subscription?.remove();
    };
  }, []);
}

/** The phone's copy of my tickets, and the `query` that renews it. */
export function useTickets() {
  const query = useTicketsQuery();
  useFocusEffect(
    useCallback(() => {
      queryClient.invalidateQueries(
        { queryKey: [TICKETS] },
        { cancelRefetch: false },
      );
    }, []),
  );
  return {
    query,
    tickets: useSelector(selectTickets),
    isKnown: useSelector(selectKnowsTickets),
  };
}

/** Keeps what a save answered, in case the network drops right after it. */
export function useKeepTickets() {
  const dispatch = useDispatch();
  const ownerId = useUser()?.id;
  return tickets => {
    dispatch(ticketsChanged({ ownerId, tickets }));
    refreshTickets();
  };
}

export function useShowMyTickets() {
  const navigation = useNavigation();
  return useCallback(
    () =>
      navigation.popTo('Tabs', {
        screen: 'MyTickets',
        params: { period: 'upcoming' },
      }),
    [navigation],
  );
}
