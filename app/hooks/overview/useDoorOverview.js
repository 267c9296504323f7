import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  adoptActions,
  fetchFlags,
  fetchOverview,
  markFlag,
  shareDoorLog,
} from '../../services/api/doorOverview';
import { toastSuccess } from '../../utils/toast';
import { usePagedQuery } from '../common/usePagedQuery';

const REFRESH_MS = 5000;

const useRefresh = () => ({ refetchInterval: useIsFocused() && REFRESH_MS });

export const useDoorOverview = eventId =>
  useQuery({
    queryKey: ['doorOverview', eventId],
    queryFn: () => fetchOverview(eventId),
    ...useRefresh(),
  });

export const useDoorFlags = (eventId, handled) =>
  usePagedQuery({
    queryKey: ['doorFlags', eventId, handled],
    listName: 'flags',
    fetchPage: cursor => fetchFlags(eventId, { handled, cursor }),
    ...useRefresh(),
  });

export const useMarkFlag = eventId =>
  useMutation({ mutationFn: flag => markFlag(eventId, flag) });

export function useAdoptActions(eventId) {
  const { t } = useTranslation('overview');
  return useMutation({
    mutationFn: byUserId => adoptActions(eventId, byUserId),
    onSuccess: ({ adopted }) =>
      toastSuccess(t('adopt.done', { count: adopted })),
  });
}

export const useShareDoorLog = eventId =>
  useMutation({ mutationFn: () => shareDoorLog(eventId) });
