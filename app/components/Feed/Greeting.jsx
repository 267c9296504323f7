import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '../../hooks/useSession';
import { HeroCard, IconButton } from '../common';

export default function Greeting() {
  const { t } = useTranslation('discover');
  const navigation = useNavigation();
  return (
    <HeroCard
      lead={t('feed.hello')}
      title={useUser()?.displayName}
      corner={
        <View className="flex-row gap-2">
          <IconButton
            icon="heart-outline"
            color="snow"
            label={t('common:titles.favorites')}
            className="bg-raised"
            onPress={() => navigation.navigate('Favorites')}
          />
        </View>
      }
    />
  );
}
