import { Pending, Screen } from '../components/common';
import { EventPage, Unavailable } from '../components/Event';
import { useEvent } from '../hooks/events/useEvent';

export default function Event({ route }) {
  const query = useEvent(route.params.eventId);
  if ([400, 404].includes(query.error?.status)) return <Unavailable />;
  if (query.data) return <EventPage key={query.data.id} event={query.data} />;
  return (
    <Screen>
      <Pending query={query} />
    </Screen>
  );
}
