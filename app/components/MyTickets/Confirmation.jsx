import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { paymentLine, priceOfOrder } from '../../utils/ticketWords';
import { Icon } from '../common';

/** The order that was just placed, from one of its tickets. */
export default function Confirmation({ ticket }) {
  const { t } = useTranslation('tickets');
  return (
    <View
      role="alert"
      className="flex-row items-center gap-3 rounded-xl bg-good p-3"
    >
      <Icon name="checkmark-circle" color="snow" size={32} />
      <View className="flex-1 gap-0.5">
        <Text className="text-lg font-semibold text-snow">
          {t('register.done')}
        </Text>
        <Text className="text-base text-snow">
          {paymentLine(ticket.paymentStatus, priceOfOrder(ticket))}
        </Text>
        {Boolean(ticket.reference) && (
          <Text selectable className="text-base text-snow">
            {`${t('payment.reference')} ${ticket.reference}`}
          </Text>
        )}
      </View>
    </View>
  );
}
