import { Pending, Screen } from '../components/common';
import { Room, Unavailable } from '../components/Conversation';
import { useGroup } from '../hooks/chat/useGroup';

export default function Conversation({ route }) {
  const { group, query, isRefused } = useGroup(route.params.groupId);
  if (group) return <Room key={group.id} group={group} />;
  return (
    <Screen>
      {isRefused ? (
        <Unavailable error={query.error} />
      ) : (
        <Pending query={query} />
      )}
    </Screen>
  );
}
