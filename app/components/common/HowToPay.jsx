import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

export default function HowToPay({ instructions }) {
  const { t } = useTranslation('tickets');
  return (
    <>
      <Text selectable className="text-base text-ink">
        {instructions || t('payment.noInstructions')}
      </Text>
      <Text className="text-sm text-muted">{t('payment.offApp')}</Text>
    </>
  );
}
