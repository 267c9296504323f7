import { Screen } from '../components/common';
import { CitySheet, Controls, Results } from '../components/Discover';
import { useDiscovery } from '../hooks/events/useDiscovery';

export default function Discover() {
  const discovery = useDiscovery();
  const { near } = discovery;
  return (
    <Screen scroll={false}>
      <Controls {...discovery} />
      <Results {...discovery} />
      {near.asksForCity && (
        <CitySheet onChoose={near.startFrom} onClose={near.stopAsking} />
      )}
    </Screen>
  );
}
