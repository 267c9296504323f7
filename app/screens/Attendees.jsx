import { AttendeeList } from '../components/Attendees';
import { OwnEvent } from '../components/common';

export default function Attendees({ route }) {
  return <OwnEvent eventId={route.params.eventId} page={AttendeeList} />;
}
