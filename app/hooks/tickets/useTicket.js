import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  transferFault,
  transferSchema,
  transferStatus,
} from '../../../rules/tickets';
import {
  ticketGone,
  ticketOpened,
  ticketsChanged,
} from '../../redux/ticketsSlice';
import {
  cancelTicket,
  cancelTransfer,
  fetchTicket,
  offerTicket,
} from '../../services/api/tickets';
import { toastError, toastSuccess } from '../../utils/toast';
import { useUser } from '../account/useSession';
import { useWatchEvent } from '../common/useChanged';
import { useConfirm } from '../common/useConfirm';
import { useIsInFront } from '../common/useIsInFront';
import { useStepForm } from '../common/useStepForm';
import { eventKey } from '../events/useEvent';
import {
  TICKETS,
  refreshTickets,
  useKeepTickets,
  useTickets,
} from './useTickets';

// The door's scans are not pushed to attendees, so an open ticket asks.
const WATCH_MS = 4000;

const awaitsDoor = ({ status, items = [] }) =>
  status === 'valid' ||
  (status === 'checked_in' && items.some(({ left }) => left > 0));

/**
 * One of my tickets from the phone's copy, and the `query` that renews it. That
 * query's data is the ticket with its answers, or null once it is not mine.
 */
export function useTicket(ticketId) {
  const dispatch = useDispatch();
  const ownerId = useUser()?.id;
  const { query: list, tickets, isKnown } = useTickets();
  const ticket = tickets.find(({ id }) => id === ticketId);
  const isFocused = useIsFocused();
  const isInFront = useIsInFront();
  const query = useQuery({
    queryKey: [TICKETS, 'one', ticketId],
    enabled: isKnown,
    refetchInterval:
      isFocused && isInFront && ticket && awaitsDoor(ticket) ? WATCH_MS : false,
    async queryFn({ signal }) {
      try {
        const fresh = await fetchTicket(ticketId, signal);
        dispatch(ticketsChanged({ ownerId, tickets: [fresh] }));
        return fresh;
      } catch (error) {
        if (!['not_found', 'malformed'].includes(error.word)) throw error;
        dispatch(ticketGone(ticketId));
        return null;
      }
    },
  });
  useWatchEvent(ticket?.eventId);
  useEffect(() => {
    if (isKnown) dispatch(ticketOpened(ticketId));
  }, [dispatch, isKnown, ticketId]);
  return { ticket, query: isKnown ? query : list };
}

// These two go by the clock, since the phone's copy may be days old.
export const openOfferOn = ({ transfer }) =>
  transfer && transferStatus(transfer) === 'pending' ? transfer : null;

export const transferFaultOf = ticket =>
  transferFault({ event: ticket.event, ticket });

/** A refusal means that what is on the screen is out of date. */
export function reportAndRefresh(error) {
  toastError(error);
  refreshTickets();
}

export function useCancelTicket(ticket) {
  const { t } = useTranslation('tickets');
  const confirm = useConfirm();
  const keepTickets = useKeepTickets();
  const { mutate, isPending } = useMutation({
    meta: { changes: [eventKey(ticket.eventId)] },
    mutationFn: () => cancelTicket(ticket.id),
    onSuccess(cancelled) {
      keepTickets([cancelled]);
      toastSuccess(t('ticket.cancelled'));
    },
    onError: reportAndRefresh,
  });
  async function cancel() {
    const isPaid = ticket.paymentStatus === 'paid';
    const isSure = await confirm({
      title: t('ticket.cancelTitle'),
      body: t(isPaid ? 'ticket.cancelPaidBody' : 'ticket.cancelBody'),
      action: t('ticket.cancelAction'),
    });
    if (isSure) mutate();
  }
  return { cancel, isPending };
}

export function useOfferForm(ticket) {
  const keepTickets = useKeepTickets();
  return useStepForm({
    schema: transferSchema,
    initialValues: { toEmail: '' },
    async submit({ toEmail }) {
      const transfer = await offerTicket(ticket.id, toEmail);
      keepTickets([{ ...ticket, transfer }]);
    },
  });
}

export function useTakeBackOffer(ticket) {
  const { t } = useTranslation('tickets');
  const keepTickets = useKeepTickets();
  return useMutation({
    meta: { changes: [] },
    mutationFn: () => cancelTransfer(ticket.transfer.id),
    onSuccess() {
      keepTickets([{ ...ticket, transfer: null }]);
      toastSuccess(t('transfer.takenBack'));
    },
    onError: reportAndRefresh,
  });
}
