import { useTranslation } from 'react-i18next';
import { orderFault, registrationFault } from '../../rules/registrations';
import { may } from '../../rules/roles';
import { EventChatButtons } from '../components/Chat';
import { Banner, Empty, Pending, Screen } from '../components/common';
import {
  About,
  Actions,
  Headline,
  Levels,
  News,
  Payment,
  Schedule,
  Venue,
} from '../components/Event';
import { useUser } from '../hooks/account/useSession';
import { useTick } from '../hooks/common/useTick';
import { useEvent } from '../hooks/events/useEvent';

export default function Event({ route }) {
  const { t } = useTranslation('discover');
  const { eventId, secret } = route.params;
  const query = useEvent(eventId, secret);
  const isSignedIn = Boolean(useUser());
  // Sales open and close while the page is open.
  useTick();

  const event = query.data;
  if ([400, 404].includes(query.error?.status)) {
    return (
      <Screen>
        <Empty
          icon="calendar-clear-outline"
          title={t('event.goneTitle')}
          hint={t('event.goneHint')}
        />
      </Screen>
    );
  }
  if (!event) {
    return (
      <Screen>
        <Pending query={query} />
      </Screen>
    );
  }

  const fault = orderFault(event);
  const mayEdit = may(event.role, 'manage') && event.status !== 'cancelled';
  return (
    <Screen
      key={event.id}
      footer={
        (!fault || mayEdit) && (
          <Actions {...{ eventId, secret, mayEdit }} mayRegister={!fault} />
        )
      }
    >
      {fault && (
        <Banner
          tone={fault === 'event_cancelled' ? 'bad' : 'neutral'}
          text={t(`event.closed.${fault}`)}
        />
      )}
      <Headline event={event} />
      <About event={event} />
      {isSignedIn && <EventChatButtons event={event} />}
      <News event={event} />
      <Schedule event={event} />
      <Venue event={event} />
      <Levels event={event} isOpen={!registrationFault(event)} />
      <Payment event={event} />
    </Screen>
  );
}
