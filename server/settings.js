import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { isAddress, normalAddress } from '../rules/addresses.js';

function must(isSo, sentence) {
  if (!isSo) throw new Error(sentence);
}

function url(...schemes) {
  const starts = schemes.map(scheme => `${scheme}://`);
  return text => {
    const isUrl =
      starts.some(start => text.startsWith(start)) && URL.canParse(text);
    must(isUrl, `it must be a URL that starts with ${starts.join(' or ')}`);
    return text;
  };
}

function port(text) {
  must(
    /^\d+$/.test(text) && text >= 1 && text <= 65535,
    'it must be a number from 1 to 65535',
  );
  return Number(text);
}

function origin(text) {
  const address = new URL(url('https', 'http')(text));
  must(address.href === `${address.origin}/`, 'it must have no path');
  return address.origin;
}

function tiles(text) {
  must(
    ['{z}', '{x}', '{y}'].every(part => text.includes(part)),
    'it must hold {z}, {x} and {y}',
  );
  return url('https', 'http')(text);
}

function proxies(text) {
  const list = text.split(/[\s,]+/);
  const isProxy = item =>
    item === 'loopback' || isIP(item.replace(/\/\d+$/, ''));
  must(list.every(isProxy), 'it must list IP addresses, ranges or "loopback"');
  return list;
}

function sender(text) {
  must(text.includes('@'), 'it must hold an e-mail address');
  return text;
}

function addressesOrDomains(text) {
  const list = text.split(/[\s,;]+/).filter(Boolean);
  const entries = list
    .map(entry => (entry.includes('@') ? entry : `@${entry}`))
    .map(normalAddress);
  must(
    entries.every(entry => isAddress(entry.replace(/^@/, 'anyone@'))),
    'it must list addresses, or domains such as @example.org',
  );
  return entries;
}

function onOrOff(text) {
  must(/^(on|off)$/i.test(text), 'it must be "on" or "off"');
  return text.toLowerCase() === 'on';
}

const setting = (key, help, read = String) => ({ key, help, read });

/** By name in the environment. `read` throws a sentence that omits the value. */
export const SETTINGS = {
  PORT: setting('port', 'port to listen on (3000)', port),
  HOST: setting('host', 'address to listen on (0.0.0.0)'),
  PUBLIC_URL: setting(
    'publicUrl',
    'address that people open, for links',
    origin,
  ),
  DATA_DIR: setting('dataDir', 'folder for SQLite and pictures (./data)'),
  DATABASE_URL: setting(
    'databaseUrl',
    'PostgreSQL, in place of SQLite',
    url('postgres', 'postgresql'),
  ),
  SMTP_URL: setting(
    'smtpUrl',
    'mail server; without it, codes print here',
    url('smtp', 'smtps'),
  ),
  MAIL_FROM: setting(
    'mailFrom',
    'sender of mail (no-reply@ the public host)',
    sender,
  ),
  ORGANIZERS: setting(
    'organizers',
    'addresses and @domains that may organize (everyone)',
    addressesOrDomains,
  ),
  TLS_CERT: setting(
    'tlsCert',
    'certificate file, to serve HTTPS',
    readFileSync,
  ),
  TLS_KEY: setting('tlsKey', 'its private key file', readFileSync),
  TRUST_PROXY: setting(
    'trustProxy',
    'addresses of the proxies in front',
    proxies,
  ),
  MAP_TILES_URL: setting(
    'mapTilesUrl',
    'map tiles, with {z}, {x} and {y}',
    tiles,
  ),
  MAP_TILES_CREDIT: setting('mapTilesCredit', 'the credit line on those tiles'),
  GOOGLE_CLIENT_ID: setting('googleClientId', 'for Google sign-in'),
  GOOGLE_IOS_CLIENT_ID: setting('googleIosClientId', 'for it in an iOS build'),
  GOOGLE_ANDROID_CLIENT_ID: setting(
    'googleAndroidClientId',
    'and in an Android build',
  ),
  FACEBOOK_APP_ID: setting('facebookAppId', 'for Facebook sign-in'),
  FACEBOOK_APP_SECRET: setting('facebookAppSecret', 'that app’s secret'),
  SIGN_IN_PROVIDERS_URL: setting(
    'providersUrl',
    'for tests: stands in for Google and Facebook',
    origin,
  ),
  RATE_LIMITS: setting('rateLimits', '"off" for load tests', onOrOff),
};
