import { isIPv6 } from 'node:net';

/** The caller's IP address; of IPv6 the first 64 bits, which a household owns. */
export function networkOf({ ip = '' }) {
  if (!isIPv6(ip) || ip.includes('.')) return ip.replace(/^::ffff:/, '');
  const [head, tail] = ip.split('::').map(part => part.match(/\w+/g) ?? []);
  const gap = tail ? Array(8 - head.length - tail.length).fill('0') : [];
  return [...head, ...gap, ...(tail ?? [])].slice(0, 4).join(':');
}

/** Whom a limit counts: the account if there is one, as a venue shares a network. */
export const callerOf = request => request.user?.id ?? networkOf(request);
