import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAgo } from '../../utils/dates';
import { stationName } from '../../utils/stationName';
import { Badge, Empty, Row } from '../common';
import Columns from './Columns';
import { isSilent, usesStations } from './phoneTroubles';

function badgesOf(t, device, now, hasStations) {
  const { role, listComplete, waiting } = device;
  if (role === 'removed') return [['neutral', t('phones.removed')]];
  return [
    ...(hasStations && device.outdated ? [['bad', t('phones.outdated')]] : []),
    ...(isSilent(device, now) ? [['neutral', t('phones.silent')]] : []),
    listComplete
      ? ['good', t('phones.complete')]
      : ['caution', t('phones.incomplete')],
    [waiting ? 'caution' : 'good', t('phones.waiting', { count: waiting })],
  ];
}

function Phone({ device, now, stations }) {
  const { t } = useTranslation('overview');
  const hasStations = usesStations(stations);
  const station =
    stations.length > 1 && stations.find(({ id }) => id === device.stationId);
  const ago = formatAgo(device.lastContactAt, now);
  return (
    <Row
      icon={
        isSilent(device, now)
          ? 'cloud-offline-outline'
          : 'phone-portrait-outline'
      }
      title={device.byName || t('someone')}
      detail={[
        station && stationName(station),
        t('phones.lastContact', { ago }),
      ]
        .filter(Boolean)
        .join(' · ')}
    >
      <View className="flex-row flex-wrap gap-1.5 pt-1">
        {badgesOf(t, device, now, hasStations).map(([tone, label]) => (
          <Badge key={label} tone={tone} label={label} />
        ))}
      </View>
    </Row>
  );
}

const keyOf = device => `${device.deviceId} ${device.userId}`;

export default function Phones({
  overview: { devices, serverTime, stations },
}) {
  const { t } = useTranslation('overview');
  if (devices.length === 0) {
    return (
      <Empty
        icon="phone-portrait-outline"
        title={t('phones.none')}
        hint={t('phones.noneHint')}
      />
    );
  }
  // By name, so that rows keep their places from one refresh to the next.
  const orderOf = device => `${device.byName} ${keyOf(device)}`;
  return (
    <Columns>
      {[...devices]
        .sort((a, b) => orderOf(a).localeCompare(orderOf(b)))
        .map(device => (
          <Phone
            key={keyOf(device)}
            device={device}
            now={serverTime}
            stations={stations}
          />
        ))}
    </Columns>
  );
}
