import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { Section } from '../common';

export default function Payment({ event }) {
  const { t } = useTranslation('discover');
  const { levels, paymentInstructions } = event;
  if (!paymentInstructions && levels.every(level => level.free)) return null;
  return (
    <Section icon="wallet-outline" title={t('event.payment')}>
      {Boolean(paymentInstructions) && (
        <Text selectable className="text-base text-ink">
          {paymentInstructions}
        </Text>
      )}
      <Text className="text-sm text-muted">{t('event.paymentNote')}</Text>
    </Section>
  );
}
