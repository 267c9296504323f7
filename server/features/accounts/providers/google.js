import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { nonceOf } from '../../../../rules/accounts.js';
import { badToken, PROVIDER_TIMEOUT_MS, unreachable } from './refusals.js';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

// Any other address was checked once, perhaps under an earlier owner.
const hostsAddress = claims =>
  claims.email_verified === true &&
  (/@gmail\.com$/i.test(claims.email) || Boolean(claims.hd));

export function createGoogle({ config, log }) {
  const { googleClientId: clientId, providersUrl } = config;
  if (!clientId) return null;
  // Google wants a client for each platform that has an installed app.
  const appClientIds = {
    ios: config.googleIosClientId,
    android: config.googleAndroidClientId,
  };
  const audience = [clientId, ...Object.values(appClientIds)].filter(Boolean);
  const publishedKeys = createRemoteJWKSet(
    new URL('/oauth2/v3/certs', providersUrl ?? 'https://www.googleapis.com'),
    { timeoutDuration: PROVIDER_TIMEOUT_MS },
  );
  const keyFor = header =>
    publishedKeys(header).catch(err => {
      if (err instanceof errors.JWKSNoMatchingKey) throw err;
      if (err instanceof errors.JWKSMultipleMatchingKeys) throw err;
      log.warn({ err }, "Google's keys could not be fetched");
      throw unreachable('Google');
    });

  return {
    clientId,
    appClientIds,
    tokenEndpoint: new URL(
      '/token',
      providersUrl ?? 'https://oauth2.googleapis.com',
    ).href,
    authorizationEndpoint: new URL(
      '/o/oauth2/v2/auth',
      providersUrl ?? 'https://accounts.google.com',
    ).href,
    async identify({ token, verifier = '' }) {
      const { payload: claims } = await jwtVerify(token, keyFor, {
        algorithms: ['RS256'],
        issuer: ISSUERS,
        audience,
        requiredClaims: ['sub', 'exp'],
      }).catch(error => {
        throw error instanceof errors.JOSEError ? badToken('Google') : error;
      });
      // The token travelled in a link; the verifier never left the app.
      if (claims.nonce && claims.nonce !== nonceOf(verifier)) {
        throw badToken('Google');
      }
      const { sub: subject, email } = claims;
      return { subject, email, isProven: hostsAddress(claims) };
    },
  };
}
