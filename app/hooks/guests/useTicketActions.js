import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  actOnTickets,
  inParts,
  replaceCode,
} from '../../services/api/attendees';
import { queryClient } from '../../services/api/queryClient';
import { toastError, toastInfo, toastSuccess } from '../../utils/toast';
import { useConfirm } from '../common/useConfirm';
import { attendeesKey, changesTickets } from './useAttendees';

// More payments than this are hard to put back by hand.
const MAX_UNASKED_PAYMENTS = 20;

const sum = (answers, key) =>
  answers.reduce((total, answer) => total + answer[key], 0);

const payment = paymentStatus => ({
  verb: 'pay',
  body: { paymentStatus },
  words: `payments.${paymentStatus}`,
  asksAbove: MAX_UNASKED_PAYMENTS,
  // An order whose tickets fall into two parts is in both answers.
  count: answers =>
    new Set(
      answers
        .flatMap(answer => answer.registrations)
        .filter(order => order.paymentStatus === paymentStatus)
        .map(order => order.id),
    ).size,
});

const ACTIONS = {
  paid: payment('paid'),
  waived: payment('waived'),
  pending: payment('pending'),
  resend: {
    verb: 'resend',
    words: 'resend',
    asksAbove: 1,
    count: answers => sum(answers, 'sent'),
  },
  cancel: {
    verb: 'cancel',
    words: 'cancel',
    asksAbove: 0,
    count: answers => sum(answers, 'cancelled'),
  },
};

/**
 * `run(action, ticketIds, name?)` does a key of ACTIONS, after asking where that
 * is due. `onDone` hears of the ids part by part, so a retry skips them.
 */
export function useTicketActions(eventId, onDone) {
  const { t } = useTranslation('guests');
  const confirm = useConfirm();
  const mutation = useMutation({
    async mutationFn({ action, ids }) {
      const { verb, body, count } = ACTIONS[action];
      const send = ticketIds =>
        actOnTickets(eventId, verb, { ticketIds, ...body });
      return count(await inParts(ids, send, onDone));
    },
    onSuccess(count, { action }) {
      const { words } = ACTIONS[action];
      if (count > 0) toastSuccess(t(`${words}.done`, { count }));
      else toastInfo(t(action === 'resend' ? 'resend.none' : 'selection.same'));
    },
    onError(error) {
      toastError(error);
      queryClient.invalidateQueries({ queryKey: attendeesKey(eventId) });
    },
    meta: changesTickets(eventId),
  });
  return {
    running: mutation.isPending ? mutation.variables.action : undefined,
    async run(action, ids, name) {
      const { words, asksAbove } = ACTIONS[action];
      const count = ids.length;
      const question = () => ({
        title: t(`${words}.question`, { count }),
        body: [name, t(`${words}.warning`, { count })]
          .filter(Boolean)
          .join('\n'),
        action: t(`${words}.yes`, { count }),
      });
      if (count <= asksAbove || (await confirm(question()))) {
        mutation.mutate({ action, ids });
      }
    },
  };
}

export function useNewCode(eventId, { id, holderName: name }) {
  const { t } = useTranslation('guests');
  const confirm = useConfirm();
  const { mutate, isPending } = useMutation({
    mutationFn: () => replaceCode(id),
    onSuccess: () => toastSuccess(t('newCode.done')),
    meta: changesTickets(eventId),
  });
  return {
    isPending,
    async ask() {
      const question = t('newCode.question', { returnObjects: true, name });
      if (await confirm(question)) mutate();
    },
  };
}
