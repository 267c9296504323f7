import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { usePayments } from '../../hooks/guests/useAttendees';
import { IconButton } from '../common';
import PaymentButtons from './PaymentButtons';

export default function SelectionBar({ eventId, selection }) {
  const { t } = useTranslation('guests');
  const payments = usePayments(eventId, selection.ids, selection.clear);
  return (
    <>
      <View className="flex-row items-center rounded-xl bg-hero pl-3">
        <Text className="flex-1 text-base font-semibold text-snow">
          {t('payments.selected', { count: selection.ids.length })}
        </Text>
        <IconButton
          icon="close"
          color="snow"
          label={t('payments.selectNone')}
          onPress={selection.clear}
        />
      </View>
      <PaymentButtons payments={payments} statuses={['waived', 'paid']} />
    </>
  );
}
