import { NewEvent, StoredEvent } from '../components/EventEditor';

export default function EventEditor({ route }) {
  const eventId = route.params?.eventId;
  return eventId ? (
    <StoredEvent key={eventId} eventId={eventId} />
  ) : (
    <NewEvent />
  );
}
