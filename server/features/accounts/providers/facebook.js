import { createHmac } from 'node:crypto';
import { badToken, PROVIDER_TIMEOUT_MS, unreachable } from './refusals.js';

// The Graph API's "invalid parameter" and "invalid token".
const TOKEN_ERROR_CODES = [100, 190];

// Paths name no version, since Facebook retires each after about two years.
export function createFacebook({ config, log }) {
  const { facebookAppId: appId, facebookAppSecret, providersUrl } = config;
  if (!appId || !facebookAppSecret) return null;

  async function ask(path, query) {
    const url = new URL(path, providersUrl ?? 'https://graph.facebook.com');
    url.search = new URLSearchParams(query);
    const signal = AbortSignal.timeout(PROVIDER_TIMEOUT_MS);
    const { error, ...answer } = await fetch(url, { signal })
      .then(response => response.json())
      .catch(failure => ({ error: { code: failure.name } }));
    if (!error) return answer;
    // Facebook's own message may repeat the token.
    log.warn({ path, code: error.code }, 'Facebook did not confirm a token');
    const isTokenAtFault = TOKEN_ERROR_CODES.includes(error.code);
    throw (isTokenAtFault ? badToken : unreachable)('Facebook');
  }

  return {
    clientId: appId,
    authorizationEndpoint: new URL(
      '/dialog/oauth',
      providersUrl ?? 'https://www.facebook.com',
    ).href,
    async identify({ token }) {
      const { data } = await ask('/debug_token', {
        input_token: token,
        access_token: `${appId}|${facebookAppSecret}`,
      });
      if (!data?.is_valid || data.app_id !== appId || data.type !== 'USER') {
        throw badToken('Facebook');
      }
      const { email } = await ask('/me', {
        fields: 'email',
        access_token: token,
        appsecret_proof: createHmac('sha256', facebookAppSecret)
          .update(token)
          .digest('hex'),
      });
      // Facebook does not say that an address is its owner's.
      return { subject: data.user_id, email, isProven: false };
    },
  };
}
