import { APP_RETURN_URL, RETURN_PAGE_PATH } from '../../../rules/accounts';

/**
 * Where a provider sends its answer, and where this app then gets it. One build
 * serves any server, so it cannot hold a client id or a scheme of its own.
 */
export const returnAddresses = serverUrl => ({
  redirectUri: serverUrl + RETURN_PAGE_PATH,
  returnUrl: `${APP_RETURN_URL}${encodeURIComponent(serverUrl)}/`,
});
