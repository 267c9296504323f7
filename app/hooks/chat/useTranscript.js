import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { MAX_MESSAGES_PER_PAGE } from '../../../rules/chat';
import { fetchMessages } from '../../services/api/chat';
import { onSocketTypes, sendOnSocket } from '../../services/api/socket';
import { mergeMessages, unbrokenRun } from '../../utils/transcript';
import { usePagedQuery } from '../common/usePagedQuery';
import { useSocketOpen } from '../common/useSocketOpen';

// A page of messages is fetched once, and kept while the screen is open.
const ONCE = { staleTime: 'static', gcTime: 0 };

/**
 * A group's `messages`, oldest first and with none missing between them.
 * `history` is the query that pages backwards.
 */
export function useTranscript({ id: groupId, lastSeq, erasures }) {
  const isOpen = useSocketOpen();
  const [later, setLater] = useState([]);
  const [seqAtJoin, setSeqAtJoin] = useState(0);
  const history = usePagedQuery({
    queryKey: ['messages', groupId, erasures],
    listName: 'messages',
    fetchPage: before => fetchMessages(groupId, { before }),
    getNextPageParam: page => (page.more ? page.messages[0].seq : null),
    ...ONCE,
  });

  useEffect(() => {
    if (!isOpen) return undefined;
    const inGroup = listener => news =>
      news.groupId === groupId && listener(news);
    sendOnSocket({ type: 'join', groupId });
    return onSocketTypes({
      message: inGroup(one => setLater(known => mergeMessages(known, [one]))),
      joined: inGroup(joined => setSeqAtJoin(joined.lastSeq)),
    });
  }, [groupId, isOpen]);

  const isLoaded = Boolean(history.data);
  const messages = useMemo(
    () =>
      isLoaded ? unbrokenRun(mergeMessages([], history.items), later) : [],
    [history.items, isLoaded, later],
  );

  const after = messages.at(-1)?.seq ?? 0;
  const newest = Math.max(lastSeq, seqAtJoin, later.at(-1)?.seq ?? 0);
  const { data: missed } = useQuery({
    queryKey: ['missedMessages', groupId, erasures, after],
    queryFn: () =>
      fetchMessages(groupId, { after, limit: MAX_MESSAGES_PER_PAGE }),
    enabled: isLoaded && isOpen && newest > after,
    retry: true,
    ...ONCE,
  });
  useEffect(() => {
    if (missed) setLater(known => mergeMessages(known, missed.messages));
  }, [missed]);

  return { messages, history };
}
