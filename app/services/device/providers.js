import { bytesToHex } from '@noble/hashes/utils.js';
import { AuthRequest } from 'expo-auth-session';
import { getRandomValues } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { nonceOf } from '../../../rules/accounts';
import { failure } from '../../utils/failure';
import { appClientFlow } from './googleInApp';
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

function webClientFlow(provider, request, serverUrl) {
  const { redirectUri, returnUrl } = returnAddresses(serverUrl);
  const { clientId, name } = provider;
  return {
    authRequest: new AuthRequest({
      clientId,
      redirectUri,
      usePKCE: false,
      ...request,
    }),
    returnUrl,
    tokenIn: async params => params[DIALOGS[name].tokenParam],
  };
}

/**
 * Opens the dialog of a provider from `GET /config`. Gives `{ token, verifier }`,
 * or null if the person backs out.
 */
export async function askProvider(provider, serverUrl) {
  const verifier = bytesToHex(getRandomValues(new Uint8Array(32)));
  const request = DIALOGS[provider.name].request(verifier);
  const { authRequest, returnUrl, tokenIn } =
    appClientFlow(provider, request) ??
    webClientFlow(provider, request, serverUrl);
  const { url } = await openAuthSessionAsync(
    await authRequest.makeAuthUrlAsync(provider),
    returnUrl,
  ).catch(error => {
    const isBlocked = error.code === 'ERR_WEB_BROWSER_BLOCKED';
    throw failure(isBlocked ? 'popup_blocked' : 'bad_token', { cause: error });
  });
  if (!url) return null;

  const { type, params } = authRequest.parseReturnUrl(url);
  if (params.error === 'access_denied') return null;
  // iOS matches only the scheme, so the answer could be another server's.
  const isOurs = type === 'success' && url.startsWith(returnUrl);
  const token = isOurs && (await tokenIn(params).catch(() => null));
  if (!token) throw failure('bad_token');
  return { token, verifier };
}
