import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectOutbox } from '../../redux/chatSlice';
import { fetchGroups } from '../../services/api/chat';
import {
  queryClient,
  refetchAfresh,
  refetchUnlessFetching,
} from '../../services/api/queryClient';
import { onSocketTypes, sendOnSocket } from '../../services/api/socket';
import { usePagedQuery } from '../common/usePagedQuery';
import { useUser } from '../account/useSession';
import { useSocketOpen } from '../common/useSocketOpen';

export const GROUPS = ['groups', 'list'];
// By group id, the `lastMessage` and `readSeq` known here. They are laid over
// the fetched list, so that a busy group causes no requests.
const HEARD = ['heardInGroups'];
const NOTHING = {};

const note = (groupId, news) =>
  queryClient.setQueryData(HEARD, (heard = NOTHING) => ({
    ...heard,
    [groupId]: { ...heard[groupId], ...news(heard[groupId] ?? NOTHING) },
  }));

export const noteRead = (groupId, seq) =>
  note(groupId, ({ readSeq = 0 }) => ({ readSeq: Math.max(readSeq, seq) }));

function withNews(group, { lastMessage, readSeq = 0 } = NOTHING) {
  const latest =
    lastMessage?.seq > group.lastSeq
      ? {
          lastMessage,
          lastSeq: lastMessage.seq,
          activeAt: lastMessage.createdAt,
        }
      : group;
  const unread = latest.lastSeq - Math.max(group.readSeq, readSeq);
  return { ...group, ...latest, unread: Math.max(0, unread) };
}

/** The entry of the outbox that a conversation's row shows: a failure first. */
function unsentIn({ id }, outbox) {
  const entries = outbox.filter(entry => entry.groupId === id);
  return entries.find(entry => entry.failure) ?? entries.at(-1);
}

/**
 * A `usePagedQuery` of my conversations, each with its `unread` count and any
 * `unsent` message. `strays` failed in conversations that are no longer listed.
 */
export function useInbox() {
  const query = usePagedQuery({
    queryKey: GROUPS,
    listName: 'groups',
    fetchPage: fetchGroups,
  });
  const { data: heard = NOTHING } = useQuery({
    queryKey: HEARD,
    queryFn: skipToken,
  });
  const outbox = useSelector(selectOutbox);
  const items = useMemo(
    () =>
      query.items
        .map(group => ({
          ...withNews(group, heard[group.id]),
          unsent: unsentIn(group, outbox),
        }))
        .sort((a, b) => Date.parse(b.activeAt) - Date.parse(a.activeAt)),
    [heard, outbox, query.items],
  );
  const strays = outbox.filter(
    ({ failure, groupId }) =>
      failure && query.data && !items.some(({ id }) => id === groupId),
  );
  return { ...query, items, strays };
}

/** How many conversations hold unread or failed messages; undefined for none. */
export function useUnreadBadge() {
  const { items, strays } = useInbox();
  const calling = items.filter(it => it.unread > 0 || it.unsent?.failure);
  return calling.length + Math.min(strays.length, 1) || undefined;
}

const refresh = () => refetchAfresh(['groups']);

const isListed = groupId =>
  queryClient
    .getQueryData(GROUPS)
    ?.pages.some(page => page.groups.some(group => group.id === groupId));

/** While signed in: keeps the list, and any open conversation's group, current. */
export function useInboxKeeper() {
  const userId = useUser()?.id;
  const isOpen = useSocketOpen();
  useEffect(() => {
    if (isOpen) sendOnSocket({ type: 'inbox.watch' });
  }, [isOpen]);

  useEffect(() => {
    function hear(message) {
      const { groupId, seq, senderId } = message;
      note(groupId, ({ lastMessage }) =>
        lastMessage?.seq > seq ? NOTHING : { lastMessage: message },
      );
      if (senderId === userId) noteRead(groupId, seq);
      if (!isListed(groupId)) refetchUnlessFetching(GROUPS);
    }
    return onSocketTypes({
      message: hear,
      'inbox.changed': refresh,
      muted: refresh,
      erased: refresh,
      error: ({ groupId }) => groupId && refresh(),
    });
  }, [userId]);
}
