import { useTranslation } from 'react-i18next';
import { registrationFault } from '../../rules/registrations';
import { Button, Empty, Pending, Screen } from '../components/common';
import FormScreen from '../components/common/FormScreen';
import {
  AttendeesStep,
  LevelStep,
  Progress,
  StepButtons,
  SummaryStep,
} from '../components/Registration';
import { useEvent } from '../hooks/events/useEvent';
import { useRegistration } from '../hooks/tickets/useRegistration';

const BODIES = {
  level: LevelStep,
  attendees: AttendeesStep,
  summary: SummaryStep,
};

function Order({ event, ...options }) {
  const { t } = useTranslation('tickets');
  const registration = useRegistration(event, options);
  const { step, form } = registration;

  if (registration.wentThroughUnseen) {
    return (
      <Screen
        footer={
          <Button label={t('seeMine')} onPress={registration.showOrder} />
        }
      >
        <Empty
          icon="checkmark-circle-outline"
          title={t('register.unseenTitle')}
          hint={t('register.unseenHint')}
        />
      </Screen>
    );
  }
  const fault =
    registrationFault(event) ?? (event.levels.length === 0 && 'no_levels');
  if (step === 'level' && fault) {
    return (
      <Screen>
        <Empty
          icon="lock-closed-outline"
          title={t('register.closed')}
          hint={t(`errors.${fault}`)}
        />
      </Screen>
    );
  }
  const Body = BODIES[step];
  const footer = <StepButtons event={event} registration={registration} />;
  return (
    // The key starts each step at its top.
    <FormScreen key={step} form={form} footer={footer}>
      <Progress step={step} />
      <Body event={event} registration={registration} />
    </FormScreen>
  );
}

export default function Registration({ route }) {
  const { eventId, secret } = route.params;
  const query = useEvent(eventId, secret);
  const event = query.data;
  if (event) {
    return (
      <Order
        key={event.id}
        event={event}
        secret={secret}
        reloadEvent={query.refetch}
      />
    );
  }
  return (
    <Screen>
      <Pending query={query} />
    </Screen>
  );
}
