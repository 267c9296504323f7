import { useTranslation } from 'react-i18next';
import { Empty, EventList, Screen } from '../components/common';
import {
  DoorShortcuts,
  Greeting,
  Heading,
  SampleTickets,
} from '../components/Feed';
import { useEvents } from '../hooks/events/useEvents';

export default function Feed() {
  const { t } = useTranslation('discover');
  return (
    <Screen scroll={false}>
      <EventList
        query={useEvents()}
        header={
          <>
            <Greeting />
            <SampleTickets />
            <DoorShortcuts />
            <Heading
              title={t('feed.upcoming')}
              label={t('common:titles.favorites')}
              icon="heart-outline"
              to="Favorites"
            />
          </>
        }
        empty={
          <Empty
            icon="calendar-outline"
            title={t('feed.emptyTitle')}
            hint={t('feed.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
