import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import HowToPay from './HowToPay';
import Section from './Section';

/** How to pay the organizer, while a registration's `status` is pending. */
export default function PaymentNote({ status, price, instructions }) {
  const { t } = useTranslation('tickets');
  const isOwed = status === 'pending';
  return (
    <Section icon="wallet-outline" title={t('payment.title')}>
      <Text className="text-lg font-semibold text-ink">
        {[t(`payment.${status}`), isOwed && price].filter(Boolean).join(' · ')}
      </Text>
      {isOwed && <HowToPay instructions={instructions} />}
    </Section>
  );
}
