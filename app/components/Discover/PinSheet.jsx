import { useTranslation } from 'react-i18next';
import { useEvents } from '../../hooks/events/useEvents';
import { EventCard, NextPage, Sheet } from '../common';

/** The events under one pin. */
export default function PinSheet({ title, filters, origin, onClose }) {
  const { t } = useTranslation('discover');
  const events = useEvents(filters);
  return (
    <Sheet title={title} onClose={onClose}>
      {events.items.map(event => (
        <EventCard
          key={event.id}
          event={event}
          origin={origin}
          onOpen={onClose}
        />
      ))}
      <NextPage query={events} label={t('search.more')} />
    </Sheet>
  );
}
