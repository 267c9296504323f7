import { Screen } from '../components/common';
import {
  CitySheet,
  Controls,
  ResultList,
  ResultMap,
} from '../components/Discover';
import { useDiscovery } from '../hooks/events/useDiscovery';

export default function Discover() {
  const discovery = useDiscovery();
  const { near, view, filters } = discovery;
  return (
    <Screen scroll={false}>
      <Controls {...discovery} />
      {view === 'map' ? (
        <ResultMap filters={filters} near={near} />
      ) : (
        <ResultList filters={filters} origin={near.origin} />
      )}
      {near.asksForCity && (
        <CitySheet onChoose={near.startFrom} onClose={near.stopAsking} />
      )}
    </Screen>
  );
}
