import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/common';
import { useUser } from '../hooks/account/useSession';

export default function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  if (navigation.canGoBack()) {
    return (
      <IconButton
        icon="chevron-back"
        label={t('back')}
        onPress={navigation.goBack}
      />
    );
  }
  // A visitor who came by a link. The tabs lead through Sign-in and back here.
  return (
    !user && (
      <IconButton
        icon="log-in-outline"
        label={t('titles.signIn')}
        onPress={() => navigation.navigate('Tabs')}
      />
    )
  );
}
