import { useTranslation } from 'react-i18next';
import { useEvents } from '../../hooks/events/useEvents';
import { circleAround } from '../../utils/distance';
import { Empty, EventList } from '../common';
import ResultMap from './ResultMap';

export default function Results({ view, filters, near: { origin, radius } }) {
  const { t } = useTranslation('discover');
  const events = useEvents(filters);
  if (view === 'map') {
    const circle = origin
      ? { center: origin, radiusKm: radius }
      : circleAround(events.data?.pages[0].events ?? []);
    return <ResultMap filters={filters} origin={origin} circle={circle} />;
  }
  return (
    <EventList
      // Another search starts at the top.
      key={JSON.stringify(filters)}
      query={events}
      origin={origin}
      keyboardDismissMode="on-drag"
      empty={
        <Empty
          icon="search-outline"
          title={t('search.emptyTitle')}
          hint={t('search.emptyHint')}
        />
      }
    />
  );
}
