import { useTranslation } from 'react-i18next';
import { useEvent } from '../../hooks/events/useEvent';
import Empty from './Empty';
import Pending from './Pending';
import Screen from './Screen';

/** Renders `page` with the `event`, once it is known to be the user's own. */
export default function OwnEvent({ eventId, page: Page }) {
  const { t } = useTranslation('organizer');
  const query = useEvent(eventId);
  const event = query.data;
  if (event?.role === 'organizer') return <Page key={event.id} event={event} />;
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
