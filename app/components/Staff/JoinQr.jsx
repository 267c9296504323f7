import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useJoinCode } from '../../hooks/staff/useJoinCodes';
import { useStationOptions } from '../../hooks/staff/useStaff';
import { formatDayAndTime } from '../../utils/dates';
import { Button, LabelledChoices, Section } from '../common';

export default function JoinQr({ event }) {
  const { t } = useTranslation('staff');
  const stations = useStationOptions(event);
  const [stationId, setStationId] = useState(null);
  const qr = useJoinCode(event, stationId);
  return (
    <Section icon="qr-code-outline" title={t('qr.title')}>
      {stations.length > 0 && (
        <LabelledChoices
          label={t('station.label')}
          options={stations}
          value={stationId}
          onChange={setStationId}
        />
      )}
      {qr.link ? (
        <>
          <View
            accessible
            role="img"
            aria-label={t('qr.picture')}
            className="self-center overflow-hidden rounded-xl"
          >
            <QRCode value={qr.link} size={220} quietZone={24} />
          </View>
          <Text className="text-center text-sm text-muted">
            {t('qr.until', {
              time: formatDayAndTime(qr.expiresAt, event.timezone),
            })}
          </Text>
          <View className="flex-row gap-2">
            <Button
              small
              look="outlined"
              className="flex-1"
              label={t('qr.share')}
              onPress={qr.share}
            />
            <Button
              small
              look="danger"
              className="flex-1"
              label={t('qr.withdraw')}
              onPress={qr.withdraw}
            />
          </View>
        </>
      ) : (
        <>
          <Text className="text-base text-muted">{t('qr.hint')}</Text>
          <Button
            small
            label={t('qr.show')}
            busy={qr.isBusy}
            onPress={qr.make}
          />
        </>
      )}
    </Section>
  );
}
