import Button from './Button';
import Pending from './Pending';

/** Ends a `usePagedQuery` that is shown inside something else that scrolls. */
export default function NextPage({ query, label }) {
  if (query.isFetchNextPageError) {
    return <Pending query={query} onRetry={query.fetchNextPage} />;
  }
  if (!query.data) return <Pending query={query} />;
  return (
    query.hasNextPage && (
      <Button
        small
        look="outlined"
        label={label}
        busy={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    )
  );
}
