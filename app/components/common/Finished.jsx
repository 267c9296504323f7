import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import Empty from './Empty';
import Screen from './Screen';

/** Takes a form's place once it is sent: what happened, and the way back. */
export default function Finished({
  icon = 'checkmark-circle-outline',
  ...words
}) {
  const { t } = useTranslation('organizer');
  const { goBack } = useNavigation();
  return (
    <Screen footer={<Button label={t('done')} onPress={goBack} />}>
      <Empty icon={icon} {...words} />
    </Screen>
  );
}
