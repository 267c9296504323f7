import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAgo } from '../../utils/dates';
import { Badge, Empty, Row } from '../common';
import { troublesOf } from './phoneTroubles';

function Phone({ device, now }) {
  const { t } = useTranslation('overview');
  const { byName, listComplete, waiting, lastContactAt } = device;
  const { isSilent } = troublesOf(device, now);
  return (
    <Row
      icon={isSilent ? 'cloud-offline-outline' : 'phone-portrait-outline'}
      title={byName || t('someone')}
      detail={t('phones.lastContact', { ago: formatAgo(lastContactAt, now) })}
    >
      <View className="flex-row flex-wrap gap-1.5 pt-1">
        {isSilent && <Badge label={t('phones.silent')} />}
        <Badge
          tone={listComplete ? 'good' : 'caution'}
          label={t(listComplete ? 'phones.complete' : 'phones.incomplete')}
        />
        <Badge
          tone={waiting ? 'caution' : 'good'}
          label={t('phones.waiting', { count: waiting })}
        />
      </View>
    </Row>
  );
}

const keyOf = device => `${device.deviceId} ${device.userId}`;

export default function Phones({ overview: { devices, serverTime } }) {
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
  return [...devices]
    .sort((a, b) => orderOf(a).localeCompare(orderOf(b)))
    .map(device => (
      <Phone key={keyOf(device)} device={device} now={serverTime} />
    ));
}
