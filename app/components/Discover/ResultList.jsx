import { useTranslation } from 'react-i18next';
import { useEvents } from '../../hooks/events/useEvents';
import { Empty, EventList } from '../common';

export default function ResultList({ filters, origin }) {
  const { t } = useTranslation('discover');
  const events = useEvents(filters);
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
