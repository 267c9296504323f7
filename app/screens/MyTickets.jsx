import { Screen } from '../components/common';
import { TicketList } from '../components/MyTickets';

export default function MyTickets() {
  return (
    <Screen scroll={false}>
      <TicketList />
    </Screen>
  );
}
