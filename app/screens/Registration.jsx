import { Pending, Screen } from '../components/common';
import { Order } from '../components/Registration';
import { useEvent } from '../hooks/events/useEvent';

export default function Registration({ route }) {
  const query = useEvent(route.params.eventId);
  const event = query.data;
  if (event) {
    return <Order key={event.id} event={event} reloadEvent={query.refetch} />;
  }
  return (
    <Screen>
      <Pending query={query} />
    </Screen>
  );
}
