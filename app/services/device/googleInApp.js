// Google's flow for an installed app that has a client of its own: the dialog
// gives a code, which only the holder of the PKCE verifier can exchange.
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Null unless the server names a client for this platform. */
export function appClientFlow(provider, request) {
  const clientId = provider.appClientIds?.[Platform.OS];
  if (!clientId) return null;
  const { ios, android } = Constants.expoConfig;
  const appId = Platform.OS === 'ios' ? ios.bundleIdentifier : android.package;
  const redirectUri = `${appId}:/oauthredirect`;
  const authRequest = new AuthRequest({
    ...request,
    clientId,
    redirectUri,
    responseType: 'code',
  });
  return {
    authRequest,
    returnUrl: redirectUri,
    async tokenIn({ code }) {
      const extraParams = { code_verifier: authRequest.codeVerifier };
      const exchange = { clientId, code, redirectUri, extraParams };
      return (await exchangeCodeAsync(exchange, provider)).idToken;
    },
  };
}
