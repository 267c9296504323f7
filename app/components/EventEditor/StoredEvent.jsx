import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEvent } from '../../hooks/events/useEvent';
import { Empty, Pending, Screen } from '../common';
import EventForm from './EventForm';

function refusalFor({ role, status }) {
  if (role !== 'organizer') return 'notYours';
  return status === 'cancelled' ? 'cancelled' : null;
}

/** Opens the form on a fresh read, and keeps it whatever later reads bring. */
export default function StoredEvent({ eventId }) {
  const { t } = useTranslation('editor');
  const query = useEvent(eventId);
  const [event, setEvent] = useState(null);
  if (!event && query.isSuccess && !query.isFetching) setEvent(query.data);

  const refusal = event && refusalFor(event);
  if (event && !refusal) return <EventForm event={event} />;
  return (
    <Screen>
      {refusal ? (
        <Empty icon="lock-closed-outline" title={t(`closed.${refusal}`)} />
      ) : (
        <Pending query={query} />
      )}
    </Screen>
  );
}
