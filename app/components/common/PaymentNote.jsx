import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { paymentLine } from '../../utils/ticketWords';
import HowToPay from './HowToPay';
import Section from './Section';

/** An order's payment, and how to pay the organizer while it is pending. */
export default function PaymentNote({
  status,
  price,
  reference,
  instructions,
}) {
  const { t } = useTranslation('tickets');
  const isOwed = status === 'pending';
  return (
    <Section icon="wallet-outline" title={t('payment.title')}>
      <Text className="text-lg font-semibold text-ink">
        {paymentLine(status, price)}
      </Text>
      {Boolean(reference) && (
        <View>
          <Text className="text-sm text-muted">
            {t(isOwed ? 'payment.quoteReference' : 'payment.reference')}
          </Text>
          <Text
            selectable
            className="text-xl font-semibold tracking-widest text-ink"
          >
            {reference}
          </Text>
        </View>
      )}
      {isOwed && <HowToPay instructions={instructions} />}
    </Section>
  );
}
