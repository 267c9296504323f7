import EventCard from './EventCard';
import PagedList from './PagedList';

/** A `PagedList` of event cards. */
export default function EventList({ origin, ...list }) {
  return (
    <PagedList
      {...list}
      renderItem={({ item }) => <EventCard event={item} origin={origin} />}
    />
  );
}
