import { useTranslation } from 'react-i18next';
import { Empty, Screen } from '../common';

export default function Unavailable() {
  const { t } = useTranslation('discover');
  return (
    <Screen>
      <Empty
        icon="calendar-clear-outline"
        title={t('event.goneTitle')}
        hint={t('event.goneHint')}
      />
    </Screen>
  );
}
