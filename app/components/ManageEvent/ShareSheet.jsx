import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useEventLink } from '../../hooks/events/useEventPage';
import { printPage } from '../../services/device/print';
import { posterOf } from '../../utils/poster';
import { toastError } from '../../utils/toast';
import { Button, LabelledChoices, Sheet } from '../common';

/** The event's link, or a hidden level's, to send, scan or print. */
export default function ShareSheet({ event, onClose }) {
  const { t } = useTranslation('organizer');
  const [secret, setSecret] = useState(null);
  const { url, share } = useEventLink(event, secret);
  const hidden = event.levels.filter(level => level.hidden);
  return (
    <Sheet title={t('hub.Share.title')} onClose={onClose}>
      {hidden.length > 0 && (
        <LabelledChoices
          label={t('share.for')}
          options={[
            { value: null, label: t('share.everyone') },
            ...hidden.map(it => ({ value: it.secret, label: it.name })),
          ]}
          value={secret}
          onChange={setSecret}
        />
      )}
      <View
        accessible
        role="img"
        aria-label={t('share.picture')}
        className="self-center overflow-hidden rounded-xl"
      >
        <QRCode value={url} size={200} quietZone={20} />
      </View>
      <Text selectable className="text-center text-sm text-ink">
        {url}
      </Text>
      <Text className="text-center text-sm text-muted">
        {t(secret ? 'share.secretHint' : 'share.hint')}
      </Text>
      <Button icon="share-outline" label={t('share.link')} onPress={share} />
      <Button
        small
        look="outlined"
        icon="print-outline"
        label={t('share.poster')}
        onPress={() => printPage(posterOf(event, url)).catch(toastError)}
      />
    </Sheet>
  );
}
