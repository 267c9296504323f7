import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEventChat } from '../../hooks/chat/useEventChat';
import { Button } from '../common';

export default function EventChatButtons({ event }) {
  const { t } = useTranslation('chat');
  const { isMember, isOrganizer, join, ask } = useEventChat(event);
  if (event.status === 'draft') return null;
  return (
    <View className="gap-3">
      <Button
        small
        look="outlined"
        icon="people-outline"
        label={t(isMember ? 'openGroup' : 'joinGroup')}
        busy={join.isPending}
        onPress={join.mutate}
      />
      {!isOrganizer && (
        <Button
          small
          look="outlined"
          icon="chatbubble-outline"
          label={t('messageOrganizer')}
          busy={ask.isPending}
          onPress={ask.mutate}
        />
      )}
    </View>
  );
}
