import { useTranslation } from 'react-i18next';
import { HowToPay, Section } from '../common';

export default function Payment({ event }) {
  const { t } = useTranslation('discover');
  const { levels, paymentInstructions } = event;
  if (!paymentInstructions && levels.every(level => level.free)) return null;
  return (
    <Section icon="wallet-outline" title={t('event.payment')}>
      <HowToPay instructions={paymentInstructions} />
    </Section>
  );
}
