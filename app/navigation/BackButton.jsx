import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/common';

export default function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    navigation.canGoBack() && (
      <IconButton
        icon="chevron-back"
        label={t('back')}
        onPress={navigation.goBack}
      />
    )
  );
}
