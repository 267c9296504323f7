import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { fetchMyDoors } from '../services/myDoors';
import { queryClient } from '../services/queryClient';
import { onSocket } from '../services/socket';
import { useStoredDoors } from './useDoorKeeper';
import { usePagedQuery } from './usePagedQuery';

const refresh = () =>
  ['myDoors', 'storedDoors'].forEach(name =>
    queryClient.invalidateQueries(
      { queryKey: [name] },
      { cancelRefetch: false },
    ),
  );

/**
 * A `usePagedQuery` of the doors that I run, joined with those whose lists are
 * on this phone (`isStored`), and my `invitations`.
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
  return {
    ...query,
    items,
    invitations: query.data?.pages[0].invitations ?? [],
  };
}

/** The Check-in screen accepts an `invitation` before it opens its door. */
export function useOpenDoor() {
  const navigation = useNavigation();
  return params => navigation.navigate('CheckIn', params);
}
