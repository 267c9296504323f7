import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { DEMO_TICKETS_PATH } from '../../../rules/demo';
import { useLanguage } from '../../hooks/account/useLanguage';
import { useServerConfig, useServerUrl } from '../../hooks/common/useServer';
import { Button, DemoNotice } from '../common';

/** Shows only on a demo server. */
export default function SampleTickets() {
  const { t } = useTranslation('account');
  const [serverUrl] = useServerUrl();
  const [language] = useLanguage();
  if (!useServerConfig().demo) return null;
  return (
    <DemoNotice text={t('demo.doors')}>
      <Button
        small
        look="accent"
        icon="qr-code-outline"
        label={t('demo.tickets')}
        onPress={() =>
          Linking.openURL(`${serverUrl}${DEMO_TICKETS_PATH}?lang=${language}`)
        }
      />
    </DemoNotice>
  );
}
