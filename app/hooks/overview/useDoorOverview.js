import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  adoptActions,
  discardActions,
  fetchFlags,
  fetchOverview,
  markFlag,
  shareDoorLog,
} from '../../services/api/doorOverview';
import { toastSuccess } from '../../utils/toast';
import { useConfirm } from '../common/useConfirm';
import { usePagedQuery } from '../common/usePagedQuery';

const REFRESH_MS = 5000;

const overviewKey = eventId => ['doorOverview', eventId];
const changesOverview = eventId => ({ changes: [overviewKey(eventId)] });

const useRefresh = () => ({ refetchInterval: useIsFocused() && REFRESH_MS });

export const useDoorOverview = eventId =>
  useQuery({
    queryKey: overviewKey(eventId),
    queryFn: () => fetchOverview(eventId),
    ...useRefresh(),
  });

export const useDoorFlags = (eventId, handled) =>
  usePagedQuery({
    queryKey: [...overviewKey(eventId), 'flags', handled],
    listName: 'flags',
    fetchPage: cursor => fetchFlags(eventId, { handled, cursor }),
    ...useRefresh(),
  });

export const useMarkFlag = eventId =>
  useMutation({
    mutationFn: flag => markFlag(eventId, flag),
    meta: changesOverview(eventId),
  });

export function useAdoptActions(eventId) {
  const { t } = useTranslation('overview');
  return useMutation({
    mutationFn: byUserId => adoptActions(eventId, byUserId),
    meta: changesOverview(eventId),
    onSuccess: ({ adopted }) =>
      toastSuccess(t('adopt.done', { count: adopted })),
  });
}

export function useDiscardActions(eventId) {
  const { t } = useTranslation('overview');
  const confirm = useConfirm();
  const { mutate, isPending } = useMutation({
    mutationFn: byUserId => discardActions(eventId, byUserId),
    meta: changesOverview(eventId),
  });
  return {
    isPending,
    async ask(byUserId, { name }) {
      const question = t('discard.question', { returnObjects: true, name });
      if (await confirm(question)) mutate(byUserId);
    },
  };
}

export const useShareDoorLog = event =>
  useMutation({
    mutationFn: format => shareDoorLog(event, format),
    meta: { changes: [] },
  });
