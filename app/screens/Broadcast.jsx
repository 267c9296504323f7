import { OwnEvent } from '../components/common';
import { BroadcastForm } from '../components/Broadcast';

export default function Broadcast({ route }) {
  return <OwnEvent eventId={route.params.eventId} page={BroadcastForm} />;
}
