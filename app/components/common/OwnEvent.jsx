import { useTranslation } from 'react-i18next';
import { may } from '../../../rules/roles';
import { useEvent } from '../../hooks/events/useEvent';
import Empty from './Empty';
import Pending from './Pending';
import Screen from './Screen';

/** Renders `page` with the `event`, once the user is known to manage it. */
export default function OwnEvent({ eventId, page: Page }) {
  const { t } = useTranslation('organizer');
  const query = useEvent(eventId);
  const event = query.data;
  if (may(event?.role, 'manage')) return <Page key={event.id} event={event} />;
  return (
    <Screen>
      {event ? (
        <Empty
          icon="lock-closed-outline"
          title={t('notYours.title')}
          hint={t('notYours.hint')}
        />
      ) : (
        <Pending query={query} />
      )}
    </Screen>
  );
}
