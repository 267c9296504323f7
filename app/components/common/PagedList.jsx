import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import Pending from './Pending';

const Gap = () => <View className="h-3" />;

/** Shows a `usePagedQuery`, with its loading, empty and retry states. */
export default function PagedList({ query, header, empty, ...list }) {
  const { items, hasNextPage, isFetching, isError } = query;
  const isWaiting = query.isPending || hasNextPage || isError;
  const retry = query.isFetchNextPageError
    ? query.fetchNextPage
    : query.refetch;
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      contentContainerStyle={{ padding: 12 }}
      keyboardShouldPersistTaps="handled"
      // A new first item must come into view, not wait above it.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        header && <View className="gap-3 pb-3">{header}</View>
      }
      ListEmptyComponent={isWaiting ? null : empty}
      ListFooterComponent={
        isWaiting ? <Pending query={query} onRetry={retry} /> : null
      }
      onEndReached={() => hasNextPage && !isFetching && query.fetchNextPage()}
      onRefresh={query.refetch}
      refreshing={false}
      {...list}
    />
  );
}
