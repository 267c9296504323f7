import { Pending, Screen } from '../components/common';
import { Overview } from '../components/DoorOverview';
import { useDoorOverview } from '../hooks/overview/useDoorOverview';

export default function DoorOverview({ route }) {
  const query = useDoorOverview(route.params.eventId);
  return (
    <Screen scroll={false}>
      {query.data ? <Overview query={query} /> : <Pending query={query} />}
    </Screen>
  );
}
