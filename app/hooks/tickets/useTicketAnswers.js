import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from '../../../rules/fields';
import { answersSchema } from '../../../rules/registrations';
import { editTicket } from '../../services/api/tickets';
import { toastSuccess } from '../../utils/toast';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useStepForm } from '../common/useStepForm';
import { useKeepTickets } from './useTickets';

/** The form in which a ticket's owner mends its answers to `questions`. */
export function useTicketAnswers(ticket, questions) {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  const keepTickets = useKeepTickets();
  const [before] = useState(ticket.answers);
  const form = useStepForm({
    schema: object({ answers: answersSchema(questions) }),
    initialValues: { answers: before },
    async submit({ answers }) {
      // Only these, so that what the organizer changed meanwhile stays.
      const changes = questions
        .filter(({ id }) => answers[id] !== before[id])
        .map(({ id }) => [id, answers[id] ?? '']);
      const body = { answers: Object.fromEntries(changes) };
      keepTickets([await editTicket(ticket.id, body)]);
      toastSuccess(t('answers.saved'));
      navigation.popTo('Ticket', { ticketId: ticket.id });
    },
  });
  useLeaveGuard(form.dirty && !form.isSubmitting);
  return form;
}
