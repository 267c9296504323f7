import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { broadcastSchema } from '../../../rules/broadcasts';
import { newsSchema } from '../../../rules/discovery';
import { sendBroadcast } from '../../services/api/broadcasts';
import { postNews } from '../../services/api/events';
import { newId } from '../../utils/ids';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useStepForm } from '../common/useStepForm';
import { newsKey } from '../events/useEventPage';

/** The same words go under the same id, so a retry reaches nobody twice. */
function useSendOnce(send, changes) {
  const ids = useRef(new Map());
  return useMutation({
    mutationFn(values) {
      const words = JSON.stringify(values);
      if (!ids.current.has(words)) ids.current.set(words, newId());
      return send({ ...values, id: ids.current.get(words) });
    },
    meta: { changes },
    // The form shows the error; this keeps it out of a toast as well.
    onError() {},
  });
}

/** Gives the `form`, and in `sent` the server's answer once there is one. */
function useAnnouncement({ schema, initialValues, send, changes }) {
  const { mutateAsync, data: sent } = useSendOnce(send, changes);
  const form = useStepForm({
    schema: schema.omit(['id']),
    initialValues,
    submit: mutateAsync,
  });
  const { title, body } = form.values;
  useLeaveGuard(!sent && Boolean(title || body));
  return { form, sent };
}

export const useBroadcast = eventId =>
  useAnnouncement({
    schema: broadcastSchema,
    initialValues: { title: '', body: '', audience: 'all' },
    changes: [],
    send: broadcast => sendBroadcast(eventId, broadcast),
  });

export const useNewsPost = eventId =>
  useAnnouncement({
    schema: newsSchema,
    initialValues: { body: '' },
    changes: [newsKey(eventId)],
    send: post => postNews(eventId, post),
  });
