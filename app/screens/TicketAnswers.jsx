import { useTranslation } from 'react-i18next';
import { askedOf } from '../../rules/events';
import {
  Answers,
  Empty,
  MissingTicket,
  Pending,
  Screen,
  Section,
  StepButton,
} from '../components/common';
import FormScreen from '../components/common/FormScreen';
import { useEvent } from '../hooks/events/useEvent';
import { useTicket } from '../hooks/tickets/useTicket';
import { useTicketAnswers } from '../hooks/tickets/useTicketAnswers';

function AnswersForm({ ticket, questions }) {
  const { t } = useTranslation('tickets');
  const form = useTicketAnswers(ticket, questions);
  return (
    <FormScreen
      form={form}
      footer={<StepButton form={form} label={t('answers.save')} />}
    >
      <Section icon="person-outline" title={ticket.holderName}>
        <Answers form={form} name="answers" questions={questions} />
      </Section>
    </FormScreen>
  );
}

export default function TicketAnswers({ route }) {
  const { t } = useTranslation('tickets');
  const { ticket, query } = useTicket(route.params.ticketId);
  const event = useEvent(ticket?.eventId);
  if (!ticket) return <MissingTicket query={query} />;
  if (!query.data || !event.data) {
    return (
      <Screen>
        <Pending query={query.data ? event : query} />
      </Screen>
    );
  }
  if (ticket.canEditAnswers) {
    return (
      <AnswersForm
        ticket={query.data}
        questions={askedOf(event.data.questions)}
      />
    );
  }
  return (
    <Screen>
      <Empty
        icon="lock-closed-outline"
        title={t('answers.closedTitle')}
        hint={t('answers.closedHint')}
      />
    </Screen>
  );
}
