import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../common';

/** A button for each of `statuses`, on a `usePayments` mutation. */
export default function PaymentButtons({ payments, statuses, small }) {
  const { t } = useTranslation('guests');
  return (
    <View className="flex-row gap-2">
      {statuses.map(status => (
        <Button
          key={status}
          small={small}
          look={status === 'paid' ? 'filled' : 'outlined'}
          className="flex-1"
          label={t(`payments.${status}.action`)}
          busy={payments.isPending && payments.variables === status}
          disabled={payments.isPending}
          onPress={() => payments.mutate(status)}
        />
      ))}
    </View>
  );
}
