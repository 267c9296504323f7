import { ScrollView } from 'react-native';
import { admits, gives } from '../../../rules/stations';
import { useDoorWords } from '../../hooks/door/useDoorWords';
import { Badge, Row } from '../common';
import Panel from './Panel';

const ICONS = {
  once: 'enter',
  daily: 'calendar',
  in_out: 'swap-horizontal',
  none: 'gift',
};

const namesOf = things => things.map(thing => thing.name).join(', ');

function describe(station, { levels, promoItems }, { t, clock }) {
  const admitted = levels.filter(({ id }) => admits(station, id));
  const items = promoItems.filter(({ id }) => gives(station, id));
  const { entry, opensAt, closesAt } = station;
  return [
    t(`stations.entries.${entry}`),
    admitted.length < levels.length &&
      t('stations.only', { levels: namesOf(admitted) }),
    namesOf(items),
    opensAt && t('stations.from', { time: clock(opensAt) }),
    closesAt && t('stations.until', { time: clock(closesAt) }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export default function StationPanel({ door, status, actions }) {
  const words = useDoorWords();
  const { t } = words;
  const current = status.mustPickStation ? null : status.station.id;
  function pick(id) {
    door.setStation(id);
    actions.closePanel();
  }
  return (
    <Panel title={t('stations.pick')} onClose={current && actions.closePanel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-3 pb-3"
      >
        {status.stations.map(station => (
          <Row
            key={station.id}
            icon={ICONS[station.entry]}
            title={words.station(station)}
            detail={describe(station, status, words)}
            onPress={() => pick(station.id)}
          >
            {station.id === current && (
              <Badge tone="accent" label={t('stations.current')} />
            )}
          </Row>
        ))}
      </ScrollView>
    </Panel>
  );
}
