import { APP_RETURN_URL, RETURN_PAGE_PATH } from '../../../rules/accounts';

/**
 * Where a provider sends its answer, and where this app then gets it. This way
 * round, a build works with a server that knows nothing of it.
 */
export const returnAddresses = serverUrl => ({
  redirectUri: serverUrl + RETURN_PAGE_PATH,
  returnUrl: `${APP_RETURN_URL}${encodeURIComponent(serverUrl)}/`,
});
