import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { connect } from 'node:net';

/**
 * One phone's way to the server, which a test can spoil. A browser's own
 * offline switch leaves open sockets alone and ends with the browser.
 */
export async function openLink(t, serverUrl) {
  const { hostname: host, port } = new URL(serverUrl);
  const pushes = new Set();
  let isUp = true;
  let carriesPushes = true;
  let meddle = () => {};

  const proxy = createServer(async (request, response) => {
    const fate = isUp ? await meddle(request, response) : 'lose request';
    if (response.headersSent) return undefined;
    const hangUp = () => request.socket.destroy();
    if (fate === 'lose request') return hangUp();
    const { method, url: path, headers } = request;
    const onward = forward({ host, port, method, path, headers }, reply => {
      if (fate === 'lose reply') return reply.resume().on('end', hangUp);
      return reply.pipe(response.writeHead(reply.statusCode, reply.headers));
    });
    return request.pipe(onward.on('error', hangUp));
  });
  proxy.on('upgrade', (request, socket) => {
    if (!isUp || !carriesPushes) return socket.destroy();
    const onward = connect(port, host);
    const lines = Object.entries(request.headers).map(pair => pair.join(': '));
    onward.write(
      [`GET ${request.url} HTTP/1.1`, ...lines, '\r\n'].join('\r\n'),
    );
    for (const [from, to] of [
      [socket, onward],
      [onward, socket],
    ]) {
      from.on('error', () => {}).on('close', () => to.destroy());
      from.pipe(to);
    }
    return pushes.add(socket);
  });
  // A failed clean-up before this one skips it, and must not hang the run.
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');

  const dropPushes = () => pushes.forEach(socket => socket.destroy());
  function cut() {
    isUp = false;
    dropPushes();
    proxy.closeAllConnections();
  }
  t.after(() => {
    cut();
    proxy.close();
  });
  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    cut,
    mend() {
      isUp = true;
    },
    /** Requests still pass, but the phone hears of nothing unless it asks. */
    stopPushes() {
      carriesPushes = false;
      dropPushes();
    },
    /** `decide(request, response)` may wait, answer, or give `lose request` or `lose reply`. */
    meddle(decide) {
      meddle = decide;
    },
  };
}
