import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { stationName } from '../../utils/stationName';
import { Badge, Meter, Section } from '../common';
import Arrivals from './Arrivals';

// The first is the count that the station's phones show.
const COUNTS = {
  once: ['entered'],
  daily: ['today', 'entered'],
  in_out: ['inside', 'today', 'entered'],
  none: ['given'],
};

export default function Station({ station, timezone }) {
  const { t } = useTranslation('overview');
  const { entry, capacity } = station;
  const [main, ...others] = COUNTS[entry];
  const words = count => t(`stations.${count}`, { value: station[count] });
  const isDesk = entry === 'none';
  return (
    <Section
      icon={isDesk ? 'gift-outline' : 'log-in-outline'}
      title={stationName(station)}
    >
      <Text className="text-2xl font-semibold text-ink">{words(main)}</Text>
      {others.length > 0 && (
        <Text className="text-base text-muted">
          {others.map(words).join(' · ')}
        </Text>
      )}
      {capacity !== null && !isDesk && (
        <>
          <Meter part={Math.min(station[main], capacity)} whole={capacity} />
          <Badge
            tone={station[main] >= capacity ? 'caution' : 'neutral'}
            label={t(
              station[main] >= capacity ? 'stations.full' : 'stations.capacity',
              { capacity },
            )}
          />
        </>
      )}
      {!isDesk && <Arrivals arrivals={station.arrivals} timezone={timezone} />}
    </Section>
  );
}
