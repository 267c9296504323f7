import { Screen } from '../components/common';

export default function MyTickets() {
  return <Screen />;
}
