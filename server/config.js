import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { createSecureContext } from 'node:tls';
import { SETTINGS } from './settings.js';

const DEFAULTS = {
  port: 3000,
  host: '0.0.0.0',
  dataDir: 'data',
  rateLimits: true,
  demo: false,
};
const PAIRS = [
  ['TLS_CERT', 'TLS_KEY'],
  ['FACEBOOK_APP_ID', 'FACEBOOK_APP_SECRET'],
];

export const listensEverywhere = ({ host }) => ['0.0.0.0', '::'].includes(host);

export const addressAt = ({ tlsCert, port }, host) =>
  `${tlsCert ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${port}`;

/** The name by which others on this network reach the server. */
function reachableHost(config) {
  if (config.host === '127.0.0.1') return 'localhost';
  if (!listensEverywhere(config)) return config.host;
  const outward = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return outward?.address ?? 'localhost';
}

function naming(name, read) {
  try {
    return read();
  } catch (error) {
    throw new Error(`${name} is wrong: ${error.message}.`);
  }
}

/** The settings, by their `key`s. A wrong one throws an error that names it. */
export function readConfig(env) {
  const config = { ...DEFAULTS };
  const given = name => env[name]?.trim();
  for (const [name, { key, read }] of Object.entries(SETTINGS)) {
    if (given(name)) config[key] = naming(name, () => read(given(name)));
  }
  for (const pair of PAIRS) {
    if (pair.filter(given).length === 1)
      throw new Error(`Set both ${pair.join(' and ')}, or neither.`);
  }
  if (
    (config.googleIosClientId || config.googleAndroidClientId) &&
    !config.googleClientId
  )
    throw new Error('Set GOOGLE_CLIENT_ID too, for the web app.');
  if (config.tlsCert) {
    naming('TLS_CERT or TLS_KEY', () =>
      createSecureContext({ cert: config.tlsCert, key: config.tlsKey }),
    );
  }
  config.dataDir = path.resolve(config.dataDir);
  config.publicUrl ??= addressAt(config, reachableHost(config));
  return config;
}
