import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { deviceKind } from '../../services/device/deviceKind';
import { fetchDirections, fetchNews } from '../../services/api/events';
import { shareLink } from '../../services/device/shareLink';
import { toastError, toastSuccess } from '../../utils/toast';
import { usePagedQuery } from '../common/usePagedQuery';
import { useServerUrl } from '../common/useServer';
import { eventKey } from './useEvent';

const NEWS_AT_ONCE = 5;

export const newsKey = eventId => ['news', eventId];

export const useNews = eventId =>
  usePagedQuery({
    queryKey: newsKey(eventId),
    listName: 'news',
    fetchPage: cursor => fetchNews(eventId, { cursor, limit: NEWS_AT_ONCE }),
  });

/** Opens the way to the venue; undefined until there is a link. */
export function useDirections(eventId) {
  // Fetched ahead, since a browser opens a window only straight after a tap.
  const { data } = useQuery({
    queryKey: [...eventKey(eventId), 'directions'],
    queryFn: () => fetchDirections(eventId),
  });
  const url = data?.links?.[deviceKind];
  return url && (() => Linking.openURL(url).catch(toastError));
}

/** An event's `url`, and how to `share` it. `secret` is a hidden level's. */
export function useEventLink({ id, title }, secret) {
  const { t } = useTranslation('discover');
  const [serverUrl] = useServerUrl();
  const url = `${serverUrl}/app/events/${id}${secret ? `?secret=${secret}` : ''}`;
  const share = () =>
    shareLink(title, url).then(
      isCopied => isCopied && toastSuccess(t('event.copied')),
      toastError,
    );
  return { url, share };
}
