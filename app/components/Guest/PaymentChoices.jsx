import { useTranslation } from 'react-i18next';
import { PAYMENT_STATUSES } from '../../../rules/registrations';
import { LabelledChoices } from '../common';

export const paymentOptions = t =>
  PAYMENT_STATUSES.map(value => ({
    value,
    label: t(`payments.${value}.label`),
  }));

export default function PaymentChoices(choices) {
  const { t } = useTranslation('guests');
  return (
    <LabelledChoices
      label={t('filters.paymentStatus')}
      options={paymentOptions(t)}
      {...choices}
    />
  );
}
