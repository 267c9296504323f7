import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useBellCount } from '../../hooks/notifications/useNotifications';
import IconButton from './IconButton';

const MAX_SHOWN = 99;

/** For a hero card's corner: opens Notifications, and counts the unread. */
export default function Bell() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const count = useBellCount();
  const shown = count > MAX_SHOWN ? `${MAX_SHOWN}+` : count;
  return (
    <IconButton
      icon="notifications"
      color="snow"
      className="bg-raised"
      label={count ? t('bell', { shown }) : t('common:titles.notifications')}
      onPress={() => navigation.navigate('Notifications')}
    >
      {count > 0 && (
        <View className="absolute -right-1 -top-1 min-w-5 items-center rounded-full bg-accent px-1 py-0.5">
          <Text className="text-xs font-bold text-night">{shown}</Text>
        </View>
      )}
    </IconButton>
  );
}
