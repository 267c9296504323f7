import { useQuery } from '@tanstack/react-query';
import { fetchConfig } from '../../services/api/server';
import { defaultServerUrl } from '../../services/api/serverUrl';
import { usePreference } from './usePreference';

/** The origin of the server in use (empty if none is known), and its setter. */
export function useServerUrl() {
  const [chosen, choose] = usePreference('serverUrl');
  return [chosen ?? defaultServerUrl, choose];
}

/** What `GET /config` gives, empty until the server has answered. */
export function useServerConfig() {
  const [serverUrl] = useServerUrl();
  const { data } = useQuery({
    queryKey: ['config', serverUrl],
    queryFn: fetchConfig,
    enabled: Boolean(serverUrl),
  });
  return data ?? {};
}
