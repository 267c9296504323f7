import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useChatNames } from '../../hooks/chat/useGroup';
import { useUser } from '../../hooks/account/useSession';
import { whenSent } from '../../utils/chatTimes';
import { Badge, Icon, Tappable } from '../common';

const MAX_COUNT_SHOWN = 99;

export default function GroupRow({ group, onPress }) {
  const { t } = useTranslation('chat');
  const { nameOf, titleOf } = useChatNames();
  const userId = useUser()?.id;
  const { lastMessage: last, peer, unread, unsent } = group;

  const look = unread ? 'font-semibold text-ink' : 'text-muted';

  function preview() {
    if (unsent?.failure) return `${t('inbox.notSent')}: ${unsent.body}`;
    if (unsent) return `${t('outbox.pending')} ${unsent.body}`;
    if (!last) return t('inbox.noMessages');
    if (!last.senderId) return t('erased');
    if (last.senderId === userId) return `${t('you')}: ${last.body}`;
    return peer ? last.body : `${nameOf(last.senderName)}: ${last.body}`;
  }

  return (
    <Tappable
      role="button"
      meaning={group.id}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-xl bg-card p-3 active:opacity-60"
    >
      <View
        className={`h-12 w-12 items-center justify-center rounded-full ${peer ? 'bg-page' : 'bg-hero'}`}
      >
        <Icon name={peer ? 'person' : 'people'} color={peer ? 'ink' : 'snow'} />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text
            numberOfLines={1}
            className="flex-1 text-base font-semibold text-ink"
          >
            {titleOf(group)}
          </Text>
          {last && (
            <Text className="text-sm text-muted">
              {whenSent(last.createdAt)}
            </Text>
          )}
        </View>
        {peer && (
          <Text numberOfLines={1} className="text-sm text-link">
            {group.eventTitle}
          </Text>
        )}
        <View className="flex-row items-center gap-2">
          <Text
            numberOfLines={2}
            className={`flex-1 text-sm ${unsent?.failure ? 'font-semibold text-danger' : look}`}
          >
            {preview()}
          </Text>
          {unread > 0 && (
            <View role="img" aria-label={t('inbox.unread', { count: unread })}>
              <Badge
                tone="accent"
                label={
                  unread > MAX_COUNT_SHOWN ? `${MAX_COUNT_SHOWN}+` : unread
                }
              />
            </View>
          )}
        </View>
      </View>
    </Tappable>
  );
}
