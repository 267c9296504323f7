import { Door, Invitation } from '../components/CheckIn';

export default function CheckIn({ route }) {
  const { eventId, invitation } = route.params;
  return invitation ? (
    <Invitation invitationId={invitation} />
  ) : (
    <Door key={eventId} eventId={eventId} />
  );
}
