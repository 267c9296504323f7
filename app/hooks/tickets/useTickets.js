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
} from '../../redux/ticketsSlice';
import {
  refetchAfresh,
  refetchUnlessFetching,
} from '../../services/api/queryClient';
import { onSocketTypes } from '../../services/api/socket';
import { fetchMyTickets } from '../../services/api/tickets';
import { useUser } from '../account/useSession';
import { useChanged } from '../common/useChanged';

/** The key of every query about my tickets and transfers starts with this. */
export const TICKETS = 'tickets';

export const refreshTickets = () => refetchAfresh([TICKETS]);

function useTicketsQuery() {
  const dispatch = useDispatch();
  const ownerId = useUser()?.id;
  return useQuery({
    queryKey: [TICKETS, 'mine', ownerId],
    enabled: Boolean(ownerId),
    // Signing out aborts the call, so no late answer is stored.
    async queryFn({ signal }) {
      const { tickets, isCut } = await fetchMyTickets(signal);
      dispatch(ticketsLoaded({ ownerId, tickets, isCut }));
      return { isCut };
    },
  });
}

/** While signed in: keeps the phone's copy of my tickets up to date. */
export function useTicketKeeper() {
  useTicketsQuery();
  useChanged('ticket', refreshTickets);
  useChanged('transfer', refreshTickets);
  useChanged('event', refreshTickets);
  useEffect(() => {
    const stopHearing = onSocketTypes({
      notification: refreshTickets,
      'notifications.missed': refreshTickets,
    });
    const subscription = AppState.addEventListener(
      'change',
      now => now === 'active' && refreshTickets(),
    );
    return () => {
      stopHearing();
      subscription?.remove();
    };
  }, []);
}

/** The phone's copy of my tickets, and the `query` that renews it. */
export function useTickets() {
  const query = useTicketsQuery();
  useFocusEffect(useCallback(() => refetchUnlessFetching([TICKETS]), []));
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

/** With an `orderId`, My tickets opens with that order's confirmation. */
export function useShowMyTickets() {
  const navigation = useNavigation();
  return useCallback(
    ({ orderId } = {}) =>
      navigation.popTo('Tabs', {
        screen: 'MyTickets',
        params: { period: 'upcoming', orderId },
      }),
    [navigation],
  );
}
