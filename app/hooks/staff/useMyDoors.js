import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { fetchMyDoors } from '../../services/api/myDoors';
import { refetchUnlessFetching } from '../../services/api/queryClient';
import { onChanged } from '../../services/api/changes';
import { useDoors } from '../door/useDoors';
import { usePagedQuery } from '../common/usePagedQuery';

const NONE = [];
const SHORTCUTS = 2;
const ASK_AGAIN_MS = 1500;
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

export const MY_DOORS = ['myDoors'];

function refresh() {
  refetchUnlessFetching(MY_DOORS);
  refetchUnlessFetching(['storedDoors']);
}

/**
 * A `usePagedQuery` of the doors that I run, joined with those whose lists are
 * on this phone (`isStored`), after those to which I have an `invitation`.
 * `requests` are mine to join a staff, which wait to be accepted.
 */
export function useMyDoors() {
  const stored = useStoredDoors();
  const query = usePagedQuery({
    queryKey: MY_DOORS,
    listName: 'events',
    fetchPage: fetchMyDoors,
    refetchInterval: ({ state }) =>
      state.data?.pages[0].requests?.length > 0 && ASK_AGAIN_MS,
  });
  useFocusEffect(
    useCallback(() => {
      refresh();
      return onChanged('invitation', refresh);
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
  const requests = query.data?.pages[0].requests ?? NONE;
  return { ...query, requests, items: [...invited, ...items] };
}

/** Every door that is open now, then the invitations, then the doors to come. */
export function mostPressing(doors) {
  const now = Date.now();
  const current = doors
    .filter(({ status }) => status !== 'cancelled')
    .filter(({ status, invitation }) => status !== 'draft' || invitation)
    .filter(({ endAt }) => Date.parse(endAt) > now - OVERTIME_MS);
  const mine = current.filter(door => !door.invitation);
  const hasBegun = door => Date.parse(door.startAt) <= now;
  const byStart = (a, b) => Date.parse(a.startAt) - Date.parse(b.startAt);
  // The latest to begin first: tonight's party before a month-long show.
  const running = mine.filter(hasBegun).sort((a, b) => byStart(b, a));
  const [next, ...later] = mine.filter(door => !hasBegun(door)).sort(byStart);
  const invited = current.filter(door => door.invitation);
  const coming = [next, ...invited, ...later].filter(Boolean);
  return [...running, ...coming.slice(0, running.length ? 1 : SHORTCUTS)];
}
