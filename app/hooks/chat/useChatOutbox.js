import { useEffect, useMemo } from 'react';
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
import { useConfirm } from '../common/useConfirm';
import { useSocketOpen } from '../common/useSocketOpen';

const RECEIPT_MS = 15_000;

/** While signed in: sends the outbox in order, one message at a time. */
export function useChatCourier() {
  const dispatch = useDispatch();
  const isOpen = useSocketOpen();
  const next = useSelector(selectOutbox).find(entry => !entry.failure);
  useEffect(() => {
    if (!next || !isOpen) return undefined;
    const { id } = next;
    const fail = (word, message) =>
      dispatch(messageFailed({ id, failure: { word, message } }));
    const ifOurs = listener => answer => answer.id === id && listener(answer);
    const stopHearing = onSocketTypes({
      message: ifOurs(() => dispatch(messageSettled(id))),
      muted: ifOurs(() => fail('muted')),
      error: ifOurs(({ error, message }) => fail(error, message)),
    });
    // A socket can look open long after its network has gone.
    const timer = setTimeout(() => {
      reopenSocket();
      fail('timeout');
    }, RECEIPT_MS);
    sendOnSocket({ type: 'message', ...next });
    return () => {
      clearTimeout(timer);
      stopHearing();
    };
  }, [dispatch, isOpen, next]);
}

/** The group's `unsent` messages: those of the outbox not among `messages`. */
export function useChatOutbox(groupId, messages) {
  const { t } = useTranslation('chat');
  const dispatch = useDispatch();
  const confirm = useConfirm();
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

  return {
    unsent,
    send: body => dispatch(messageQueued({ id: newId(), groupId, body })),
    retry: entry => dispatch(messageQueued(entry)),
    async discard({ id, body }) {
      const title = t('outbox.discardTitle');
      if (await confirm({ title, body, action: t('outbox.discard') })) {
        dispatch(messageSettled(id));
      }
    },
  };
}
