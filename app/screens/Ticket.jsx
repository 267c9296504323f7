import { MissingTicket, Screen } from '../components/common';
import { Details, Pass } from '../components/Ticket';
import { useTicket } from '../hooks/tickets/useTicket';

export default function Ticket({ route }) {
  const { ticket, query } = useTicket(route.params.ticketId);
  if (!ticket) return <MissingTicket query={query} />;
  return (
    <Screen>
      <Pass ticket={ticket} />
      <Details ticket={ticket} />
    </Screen>
  );
}
