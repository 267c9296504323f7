import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  messageFailed,
  messageQueued,
  messageSettled,
  selectOutbox,
} from '../../redux/chatSlice';
import {
  onSocketTypes,
  reopenSocket,
  sendOnSocket,
} from '../../services/api/socket';
import { newId } from '../../utils/ids';
import { useUser } from '../account/useSession';
import { useConfirm } from '../common/useConfirm';
import { useSocketOpen } from '../common/useSocketOpen';

const RECEIPT_MS = 10_000;
const RETRY_MS = 5000;
// Refusals that pass by themselves. The message keeps its place meanwhile.
const PASSING = ['rate_limited', 'unavailable', 'storage_full'];

/** While signed in: sends the outbox in order, each message until it arrives. */
export function useChatCourier() {
  const dispatch = useDispatch();
  const isOpen = useSocketOpen();
  const next = useSelector(selectOutbox).find(entry => !entry.failure);
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    if (!next || !isOpen) return undefined;
    const { id } = next;
    // A socket can look open long after its network has gone.
    let timer = setTimeout(reopenSocket, RECEIPT_MS);
    const sendAgain = () => setAttempt(attempt + 1);
    function refused(word, message) {
      clearTimeout(timer);
      if (PASSING.includes(word)) timer = setTimeout(sendAgain, RETRY_MS);
      else dispatch(messageFailed({ id, failure: { word, message } }));
    }
    const ifOurs = listener => answer => answer.id === id && listener(answer);
    const stopHearing = onSocketTypes({
      message: ifOurs(() => dispatch(messageSettled(id))),
      muted: ifOurs(() => refused('muted')),
      error: ifOurs(({ error, message }) => refused(error, message)),
      open: sendAgain,
    });
    sendOnSocket({ type: 'message', ...next });
    return () => {
      clearTimeout(timer);
      stopHearing();
    };
  }, [attempt, dispatch, isOpen, next]);
}

/** What can be done with an entry of the outbox that has failed. */
export function useUnsentActions() {
  const { t } = useTranslation('chat');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const ownerId = useUser()?.id;
  return {
    retry: entry => dispatch(messageQueued({ ...entry, ownerId })),
    async discard({ id, body }) {
      const title = t('outbox.discardTitle');
      if (await confirm({ title, body, action: t('outbox.discard') })) {
        dispatch(messageSettled(id));
      }
    },
  };
}

/** The group's `unsent` messages: those of the outbox not among `messages`. */
export function useChatOutbox(groupId, messages) {
  const dispatch = useDispatch();
  const outbox = useSelector(selectOutbox);
  const { unsent, arrived } = useMemo(() => {
    const own = outbox.filter(entry => entry.groupId === groupId);
    const isShown = entry => messages.some(({ id }) => id === entry.id);
    return {
      unsent: own.filter(entry => !isShown(entry)),
      arrived: own.find(isShown),
    };
  }, [groupId, messages, outbox]);
  // It was stored, though its receipt never came.
  useEffect(() => {
    if (arrived) dispatch(messageSettled(arrived.id));
  }, [arrived, dispatch]);
  return unsent;
}

export function useSendMessage(groupId) {
  const dispatch = useDispatch();
  const ownerId = useUser()?.id;
  return body =>
    dispatch(messageQueued({ id: newId(), groupId, body, ownerId }));
}
