import { useTranslation } from 'react-i18next';
import { registrationFault } from '../../../rules/registrations';
import { useRegistration } from '../../hooks/tickets/useRegistration';
import { useShowMyTickets } from '../../hooks/tickets/useTickets';
import { Button, Empty, Screen } from '../common';
import AttendeesStep from './AttendeesStep';
import LevelStep from './LevelStep';
import Progress from './Progress';
import StepButtons from './StepButtons';
import SummaryStep from './SummaryStep';

const BODIES = {
  level: LevelStep,
  attendees: AttendeesStep,
  summary: SummaryStep,
};

export default function Order({ event, reloadEvent }) {
  const { t } = useTranslation('tickets');
  const registration = useRegistration(event, reloadEvent);
  const showMyTickets = useShowMyTickets();
  const { step } = registration;

  if (registration.wentThroughUnseen) {
    return (
      <Screen footer={<Button label={t('seeMine')} onPress={showMyTickets} />}>
        <Empty
          icon="checkmark-circle-outline"
          title={t('register.unseenTitle')}
          hint={t('register.unseenHint')}
        />
      </Screen>
    );
  }
  const fault = registrationFault(event);
  if (step === 'level' && (fault || event.levels.length === 0)) {
    return (
      <Screen>
        <Empty
          icon="lock-closed-outline"
          title={t('register.closed')}
          hint={t(fault ? `errors.${fault}` : 'register.noLevels')}
        />
      </Screen>
    );
  }
  const Body = BODIES[step];
  return (
    // The key starts each step at its top.
    <Screen key={step} footer={<StepButtons registration={registration} />}>
      <Progress step={step} />
      <Body event={event} registration={registration} />
    </Screen>
  );
}
