import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { object } from '../../../rules/fields';
import { answersSchema } from '../../../rules/registrations';
import { offerDeadline, transferStatus } from '../../../rules/tickets';
import {
  acceptTransfer,
  cancelTransfer,
  fetchTransfer,
} from '../../services/api/tickets';
import { toastSuccess } from '../../utils/toast';
import { useWatchEvent } from '../common/useChanged';
import { useConfirm } from '../common/useConfirm';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useStepForm } from '../common/useStepForm';
import { useTick } from '../common/useTick';
import { reportAndRefresh } from './useTicket';
import { TICKETS, refreshTickets } from './useTickets';

// An offer that is open on screen also ends by the clock.
function asOfNow(transfer) {
  const status = transferStatus(transfer);
  const isLate = offerDeadline(transfer, transfer.event) <= Date.now();
  const lateFault = status === 'expired' ? 'transfer_expired' : 'event_started';
  return {
    ...transfer,
    status,
    fault: transfer.fault ?? (isLate ? lateFault : null),
  };
}

/** The `transfer` is undefined while it loads, and null if it is not mine to see. */
export function useTransfer(transferId) {
  useTick();
  const query = useQuery({
    queryKey: [TICKETS, 'transfer', transferId],
    queryFn: () => fetchTransfer(transferId),
  });
  useWatchEvent(query.data?.event.id);
  const isUnknown = ['not_found', 'malformed'].includes(query.error?.word);
  return {
    query,
    transfer: isUnknown ? null : query.data && asOfNow(query.data),
  };
}

/** The recipient's choice: `form` accepts the offer with their own answers. */
export function useOfferAnswer(transfer) {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const form = useStepForm({
    schema: object({ answers: answersSchema(transfer.questions) }),
    initialValues: { answers: {} },
    async submit({ answers }) {
      await acceptTransfer(transfer.id, answers).finally(() => {
        refreshTickets();
      });
      toastSuccess(t('offer.yours'));
      navigation.replace('Ticket', { ticketId: transfer.ticketId });
    },
  });
  useLeaveGuard(form.dirty && !form.isSubmitting);

  const declining = useMutation({
    meta: { changes: [[TICKETS]] },
    mutationFn: () => cancelTransfer(transfer.id),
    onError: reportAndRefresh,
  });
  async function decline() {
    const isSure = await confirm({
      title: t('offer.declineTitle'),
      body: t('offer.declineBody', { name: transfer.fromName }),
      action: t('offer.declineAction'),
    });
    if (isSure) declining.mutate();
  }
  return { form, decline, isDeclining: declining.isPending };
}
