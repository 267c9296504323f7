import { isSameDay } from 'date-fns/isSameDay';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useChatNames } from '../../hooks/chat/useGroup';
import { useUser } from '../../hooks/account/useSession';
import { daySent, timeSent } from '../../utils/chatTimes';
import { IconButton } from '../common';

function Message({ message, previous, isByOrganizer, onMute }) {
  const { t } = useTranslation('chat');
  const userId = useUser()?.id;
  const { senderId, body, createdAt } = message;
  const name = useChatNames().nameOf(message.senderName);
  const isOwn = senderId === userId;
  const isFromOther = senderId !== null && !isOwn;
  const opensDay = !previous || !isSameDay(previous.createdAt, createdAt);
  const opensRun = opensDay || previous.senderId !== senderId;
  const bodyColor = isFromOther ? 'text-ink' : 'italic text-muted';

  return (
    <View className={opensRun ? 'pt-3' : 'pt-1'}>
      {opensDay && (
        <Text className="pb-3 text-center text-sm font-medium text-muted">
          {daySent(createdAt)}
        </Text>
      )}
      <View className={`flex-row items-center ${isOwn ? 'justify-end' : ''}`}>
        <View
          className={`max-w-[82%] rounded-2xl px-3 py-2 ${isOwn ? 'rounded-br-md bg-raised' : 'rounded-bl-md bg-card'}`}
        >
          {isFromOther && opensRun && (
            <Text numberOfLines={2} className="text-sm font-semibold text-link">
              {isByOrganizer && (
                <Text className="text-ink">{t('organizer')} · </Text>
              )}
              {name}
            </Text>
          )}
          <Text
            selectable
            testID="message"
            className={`text-base ${isOwn ? 'text-snow' : bodyColor}`}
          >
            {senderId ? body : t('erased')}
          </Text>
          <Text
            className={`text-right text-xs ${isOwn ? 'text-haze' : 'text-muted'}`}
          >
            {timeSent(createdAt)}
          </Text>
        </View>
        {isFromOther && onMute && !isByOrganizer && (
          <IconButton
            icon="ellipsis-vertical"
            color="muted"
            label={t('options.muteName', { name })}
            onPress={() => onMute(senderId, name)}
          />
        )}
      </View>
    </View>
  );
}

export default memo(Message);
