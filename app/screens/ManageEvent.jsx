import { OwnEvent } from '../components/common';
import { Hub } from '../components/ManageEvent';

export default function ManageEvent({ route }) {
  return <OwnEvent eventId={route.params.eventId} page={Hub} />;
}
