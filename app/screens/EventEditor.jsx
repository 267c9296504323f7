import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { may } from '../../rules/roles';
import { Empty, Pending, Screen } from '../components/common';
import { BecomeOrganizer, EventForm } from '../components/EventEditor';
import { useUser } from '../hooks/account/useSession';
import { useEvent } from '../hooks/events/useEvent';

function NewEvent() {
  if (useUser()?.isOrganizer) return <EventForm />;
  return (
    <Screen>
      <BecomeOrganizer />
    </Screen>
  );
}

function refusalFor({ role, status }) {
  if (!may(role, 'manage')) return 'notYours';
  return status === 'cancelled' ? 'cancelled' : null;
}

/** Opens the form on a fresh read, and keeps it whatever later reads bring. */
function StoredEvent({ eventId }) {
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

export default function EventEditor({ route }) {
  const eventId = route.params?.eventId;
  return eventId ? (
    <StoredEvent key={eventId} eventId={eventId} />
  ) : (
    <NewEvent />
  );
}
