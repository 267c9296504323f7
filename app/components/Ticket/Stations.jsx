import { useTranslation } from 'react-i18next';
import { stationName } from '../../utils/stationName';
import { stationTerms } from '../../utils/ticketWords';
import { Section } from '../common';
import Fact from './Fact';

const ICONS = {
  once: 'enter-outline',
  daily: 'today-outline',
  in_out: 'swap-horizontal',
  none: 'gift-outline',
};

export default function Stations({ ticket: { event, stations = [] } }) {
  const { t } = useTranslation('tickets');
  if (stations.length === 0) return null;
  return (
    <Section icon="map-outline" title={t('stations.title')}>
      {stations.map(station => (
        <Fact
          key={station.id}
          icon={ICONS[station.entry]}
          title={stationName(station)}
          detail={stationTerms(station, event)}
        />
      ))}
    </Section>
  );
}
