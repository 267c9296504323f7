import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { object } from '../../../rules/fields';
import { answersSchema } from '../../../rules/registrations';
import {
  acceptTransfer,
  cancelTransfer,
  fetchTransfer,
} from '../../services/api/tickets';
import { toastSuccess } from '../../utils/toast';
import { useConfirm } from '../common/useConfirm';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useStepForm } from '../common/useStepForm';
import { reportAndRefresh } from './useTicket';
import { TICKETS, refreshTickets } from './useTickets';

export const useTransfer = transferId =>
  useQuery({
    queryKey: [TICKETS, 'transfer', transferId],
    queryFn: () => fetchTransfer(transferId),
  });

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
