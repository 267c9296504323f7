import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '../../hooks/account/useSession';
import { Row } from '../common';

export default function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const to = (screen, icon, title) => (
    <Row
      icon={icon}
      title={t(title)}
      onPress={() => navigation.navigate(screen)}
    />
  );
  return (
    <View className="rounded-xl bg-card">
      {useUser()?.isOrganizer &&
        to('MyEvents', 'calendar-outline', 'titles.myEvents')}
      {to('Doors', 'scan-outline', 'titles.doors')}
      {to('Favorites', 'heart-outline', 'titles.favorites')}
    </View>
  );
}
