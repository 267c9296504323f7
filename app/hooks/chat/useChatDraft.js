import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { draftSchema } from '../../../rules/chat';
import { check } from '../../../rules/fields';
import {
  draftKept,
  outlivesSession,
  selectDrafts,
} from '../../redux/chatSlice';
import { useStableCallback } from '../common/useStableCallback';

// Each save rewrites all that the phone has stored, so it waits for a pause.
const KEEP_AFTER_MS = 1000;

/** The composer's text, which is still there after leaving and coming back. */
export function useChatDraft(groupId, onSend) {
  const store = useStore();
  const [text, setText] = useState(
    () => selectDrafts(store.getState())[groupId] ?? '',
  );
  const keep = useStableCallback((kept = text) => {
    const { user, ended } = store.getState().session;
    // Signing out closes the screen too, and leaves nothing for the next user.
    if (!user && !outlivesSession(ended?.reason)) return;
    const ownerId = user?.id ?? ended.userId;
    store.dispatch(draftKept({ groupId, text: kept, ownerId }));
  });
  useEffect(() => keep, [keep]);
  useEffect(() => {
    const timer = setTimeout(() => keep(), KEEP_AFTER_MS);
    return () => clearTimeout(timer);
  }, [keep, text]);

  const { value, fields } = check(draftSchema, { body: text });
  return {
    text,
    setText,
    canSend: Boolean(value),
    error: text.trim() ? fields?.body : undefined,
    send() {
      if (!value) return;
      onSend(value.body);
      setText('');
      keep('');
    },
  };
}
