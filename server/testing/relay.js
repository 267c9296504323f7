import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Stands between a server and its database, and can fall silent as a network does. */
export async function startRelay(t, databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port) };
  const sockets = new Set();
  let isSilent = false;
  function forward(from, to) {
    sockets.add(from);
    from.on('data', data => isSilent || to.write(data));
    from.on('close', () => to.destroy());
    from.on('error', () => {});
  }
  const relay = createServer(near => {
    const far = connect(target);
    forward(near, far);
    forward(far, near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  t.after(() => relay.close());
  url.port = relay.address().port;
  return {
    url: url.href,
    fallSilent() {
      isSilent = true;
    },
    mend() {
      isSilent = false;
      sockets.forEach(socket => socket.destroy());
    },
  };
}
