import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { fetchMyDoors } from '../../services/api/myDoors';
import { refetchUnlessFetching } from '../../services/api/queryClient';
import { onSocket } from '../../services/api/socket';
import { useDoors } from '../door/useDoors';
import { usePagedQuery } from '../common/usePagedQuery';

const NONE = [];
const SHORTCUTS = 2;
// An event may run late.
const OVERTIME_MS = 2 * 3_600_000;

/** The events whose lists are on this phone, each with this user's `role`. */
function useStoredDoors() {
  const getDoors = useDoors();
  const { data = NONE } = useQuery({
    queryKey: ['storedDoors'],
    queryFn: async () => (await getDoors())?.storedEvents() ?? NONE,
  });
  return data;
}

function refresh() {
  refetchUnlessFetching(['myDoors']);
  refetchUnlessFetching(['storedDoors']);
}

/**
 * A `usePagedQuery` of the doors that I run, joined with those whose lists are
 * on this phone (`isStored`), after those to which I have an `invitation`.
 */
export function useMyDoors() {
  const stored = useStoredDoors();
  const query = usePagedQuery({
    queryKey: ['myDoors'],
    listName: 'events',
    fetchPage: fetchMyDoors,
  });
  useFocusEffect(
    useCallback(() => {
      refresh();
      return onSocket('open', refresh);
    }, []),
  );

  const listed = query.items;
  const isWholeList = query.isSuccess && !query.hasNextPage;
  const items = useMemo(() => {
    const storedIds = new Set(stored.map(({ id }) => id));
    const listedIds = new Set(listed.map(({ id }) => id));
    const unlisted = isWholeList
      ? []
      : stored.filter(({ id }) => !listedIds.has(id));
    return [...listed, ...unlisted].map(event => ({
      ...event,
      isStored: storedIds.has(event.id),
    }));
  }, [isWholeList, listed, stored]);
  const invited = (query.data?.pages[0].invitations ?? []).map(
    ({ id, event }) => ({ ...event, role: 'invited', invitation: id }),
  );
  return { ...query, items: [...invited, ...items] };
}

/** The next door to open, then the invitations, then the doors after it. */
export function mostPressing(doors) {
  const current = doors
    .filter(({ status }) => !['draft', 'cancelled'].includes(status))
    .filter(({ endAt }) => Date.parse(endAt) > Date.now() - OVERTIME_MS)
    .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
  const [next, ...later] = current.filter(door => !door.invitation);
  return [next, ...current.filter(door => door.invitation), ...later]
    .filter(Boolean)
    .slice(0, SHORTCUTS);
}
