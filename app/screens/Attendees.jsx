import { Screen } from '../components/common';

export default function Attendees() {
  return <Screen />;
}
