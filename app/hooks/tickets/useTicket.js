import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  transferFault,
  transferSchema,
  transferStatus,
} from '../../../rules/tickets';
import {
  cancelTicket,
  cancelTransfer,
  offerTicket,
} from '../../services/api/tickets';
import { toastError, toastSuccess } from '../../utils/toast';
import { useConfirm } from '../common/useConfirm';
import { useStepForm } from '../common/useStepForm';
import { refreshTickets, useKeepTickets, useTickets } from './useTickets';

/** One of my tickets from the phone's copy, and the `query` that renews it. */
export function useTicket(ticketId) {
  const { query, tickets } = useTickets();
  return { query, ticket: tickets.find(({ id }) => id === ticketId) };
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
    mutationFn: () => cancelTransfer(ticket.transfer.id),
    onSuccess() {
      keepTickets([{ ...ticket, transfer: null }]);
      toastSuccess(t('transfer.takenBack'));
    },
    onError: reportAndRefresh,
  });
}
