import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  fetchGroup,
  fetchMutedMembers,
  leaveGroup,
  setMuted,
} from '../../services/api/chat';
import { toastSuccess } from '../../utils/toast';
import { useConfirm } from '../common/useConfirm';
import { usePagedQuery } from '../common/usePagedQuery';
import { GROUPS } from './useInbox';

/** The query of a `group`, which is withheld once the server has refused it. */
export function useGroup(groupId) {
  const query = useQuery({
    queryKey: ['groups', 'one', groupId],
    queryFn: () => fetchGroup(groupId),
    // Showing it joins it, so a copy from before leaving must not be shown.
    gcTime: 0,
  });
  const isRefused = [400, 403, 404].includes(query.error?.status);
  return { query, isRefused, group: isRefused ? undefined : query.data };
}

/** A group goes by its event's title, and a thread by who is at the other end. */
export function useChatNames() {
  const { t } = useTranslation('chat');
  const nameOf = displayName => displayName || t('nameless');
  return {
    nameOf,
    titleOf: ({ peer, eventTitle }) =>
      peer ? nameOf(peer.displayName) : eventTitle,
  };
}

export function useLeaveGroup({ id }, onLeft) {
  const navigation = useNavigation();
  return useMutation({
    mutationFn: () => leaveGroup(id),
    meta: { changes: [GROUPS] },
    onSuccess() {
      onLeft();
      navigation.goBack();
    },
  });
}

const mutedKey = groupId => ['mutedMembers', groupId];

export function useMuting(groupId) {
  const { t } = useTranslation('chat', { keyPrefix: 'options' });
  const confirm = useConfirm();
  const { mutate } = useMutation({
    mutationFn: ({ userId, muted }) => setMuted(groupId, userId, muted),
    meta: { changes: [mutedKey(groupId)] },
  });
  return {
    async mute(userId, name) {
      const question = { title: t('muteTitle', { name }), body: t('muteBody') };
      if (!(await confirm({ ...question, action: t('mute') }))) return;
      const onSuccess = () => toastSuccess(t('mutedDone', { name }));
      mutate({ userId, muted: true }, { onSuccess });
    },
    unmute: userId => mutate({ userId, muted: false }),
  };
}

export const useMutedMembers = groupId =>
  usePagedQuery({
    queryKey: mutedKey(groupId),
    listName: 'members',
    fetchPage: cursor => fetchMutedMembers(groupId, cursor),
  });
