const ADDRESS =
  /^(?:(https?):?\/+)?((\[[\da-f:]+\]|[^/?#:@\\]+)(?::\d+)?)(?:[/?#].*)?$/;
const LOCAL_HOST =
  /^([^.:]+|.+\.local|\[(::1|f[cde].*)\]|(10|127|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+)$/;

/** The origins that a typed or pasted address may mean, safest first. */
export function originsFor(typed) {
  const parts = ADDRESS.exec(typed.replace(/\s/g, '').toLowerCase());
  if (!parts) return [];
  const [, scheme, hostAndPort, host] = parts;
  // Plain http is guessed only for a server on the phone's own network.
  const guesses = LOCAL_HOST.test(host) ? ['https', 'http'] : ['https'];
  return (scheme ? [scheme] : guesses).map(one => `${one}://${hostAndPort}`);
}
