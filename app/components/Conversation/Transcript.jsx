import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useChatOutbox } from '../../hooks/chat/useChatOutbox';
import { useMuting } from '../../hooks/chat/useGroup';
import { useReadMark } from '../../hooks/chat/useReadMark';
import { useTranscript } from '../../hooks/chat/useTranscript';
import { useStableCallback } from '../../hooks/common/useStableCallback';
import { Unsent } from '../Chat';
import { Empty, Pending } from '../common';
import Message from './Message';

// Someone who has scrolled back stays in place when a message arrives.
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

export default function Transcript({ ref, group }) {
  const { t } = useTranslation('chat', { keyPrefix: 'conversation' });
  const mute = useStableCallback(useMuting(group.id).mute);
  const { messages, history } = useTranscript(group);
  const unsent = useChatOutbox(group.id, messages);
  useReadMark(group, messages.at(-1)?.seq ?? 0);
  const organizerIds = [group.organizerId, ...group.managerIds];
  const rows = useMemo(
    () => [...messages, ...unsent].reverse(),
    [messages, unsent],
  );
  if (!history.data) return <Pending query={history} />;
  if (rows.length === 0) {
    return (
      <Empty
        icon="chatbubbles-outline"
        title={t('emptyTitle')}
        hint={t(group.peer ? 'emptyThread' : 'emptyGroup', {
          event: group.eventTitle,
        })}
      />
    );
  }

  const { hasNextPage, isFetching, fetchNextPage } = history;
  // Upside down, the list starts at the newest message and stays there as the
  // keyboard opens. FlashList 2.0 cannot be inverted.
  return (
    <FlatList
      ref={ref}
      inverted
      data={rows}
      keyExtractor={row => row.id}
      initialNumToRender={12}
      contentContainerStyle={{ paddingHorizontal: 12 }}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_PLACE}
      onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
      ListFooterComponent={
        hasNextPage ? <Pending query={history} onRetry={fetchNextPage} /> : null
      }
      renderItem={({ item, index }) =>
        item.seq ? (
          <Message
            message={item}
            previous={rows[index + 1]}
            isByOrganizer={organizerIds.includes(item.senderId)}
            onMute={group.mayMute ? mute : undefined}
          />
        ) : (
          <Unsent entry={item} />
        )
      }
    />
  );
}
