import { bytesToHex } from '@noble/hashes/utils.js';
import { AuthRequest } from 'expo-auth-session';
import { getRandomValues } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { nonceOf } from '../../../rules/accounts';
import { failure } from '../../utils/failure';
import { returnAddresses } from './providerReturn';

const DIALOGS = {
  google: {
    tokenParam: 'id_token',
    request: verifier => ({
      responseType: 'id_token',
      scopes: ['openid', 'email'],
      prompt: 'select_account',
      extraParams: { nonce: nonceOf(verifier) },
    }),
  },
  facebook: {
    tokenParam: 'access_token',
    request: () => ({ responseType: 'token', scopes: ['email'] }),
  },
};

/**
 * Opens the dialog of a provider from `GET /config`. Gives `{ token, verifier }`,
 * or null if the person backs out.
 */
export async function askProvider(provider, serverUrl) {
  const dialog = DIALOGS[provider.name];
  const { redirectUri, returnUrl } = returnAddresses(serverUrl);
  const verifier = bytesToHex(getRandomValues(new Uint8Array(32)));
  const request = new AuthRequest({
    clientId: provider.clientId,
    redirectUri,
    usePKCE: false,
    ...dialog.request(verifier),
  });
  const { url } = await openAuthSessionAsync(
    await request.makeAuthUrlAsync(provider),
    returnUrl,
  ).catch(error => {
    const isBlocked = error.code === 'ERR_WEB_BROWSER_BLOCKED';
    throw failure(isBlocked ? 'popup_blocked' : 'bad_token', { cause: error });
  });
  if (!url) return null;

  const { type, params } = request.parseReturnUrl(url);
  if (params.error === 'access_denied') return null;
  const token = params[dialog.tokenParam];
  // iOS matches only the scheme, so the answer could be another server's.
  if (type !== 'success' || !token || !url.startsWith(returnUrl)) {
    throw failure('bad_token');
  }
  return { token, verifier };
}
