import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useMuting } from '../../hooks/chat/useGroup';
import { useStableCallback } from '../../hooks/common/useStableCallback';
import { Empty, Pending } from '../common';
import Message from './Message';
import Unsent from './Unsent';

// Someone who has scrolled back stays in place when a message arrives.
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

export default function Transcript({ ref, group, messages, history, outbox }) {
  const { t } = useTranslation('chat', { keyPrefix: 'conversation' });
  const mute = useStableCallback(useMuting(group.id).mute);
  const rows = useMemo(
    () => [...messages, ...outbox.unsent].reverse(),
    [messages, outbox.unsent],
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
            organizerId={group.organizerId}
            onMute={mute}
          />
        ) : (
          <Unsent entry={item} outbox={outbox} />
        )
      }
    />
  );
}
