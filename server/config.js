import path from 'node:path';

export function readConfig(env) {
  const port = Number(env.PORT ?? 3000);
  return {
    port,
    host: env.HOST ?? '0.0.0.0',
    dataDir: path.resolve(env.DATA_DIR ?? 'data'),
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL ?? `http://localhost:${port}`,
    smtpUrl: env.SMTP_URL,
    mapTilesUrl: env.MAP_TILES_URL,
    googleClientId: env.GOOGLE_CLIENT_ID,
    facebookAppId: env.FACEBOOK_APP_ID,
    facebookAppSecret: env.FACEBOOK_APP_SECRET,
    // For tests: one origin that answers in place of Google and Facebook.
    providersUrl: env.SIGN_IN_PROVIDERS_URL,
    rateLimits: env.RATE_LIMITS !== 'off',
    demo: false,
  };
}
