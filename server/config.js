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
    rateLimits: env.RATE_LIMITS !== 'off',
    demo: false,
  };
}
