const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

/** Starts the real server. It ends by itself when Jest does. */
module.exports = async () => {
  const child = fork(
    path.join(__dirname, '../../server/testing/remoteServer.js'),
  );
  const failed = new AbortController();
  child.once('exit', () => failed.abort('The server did not start.'));
  const [{ url, controlUrl }] = await once(child, 'message', {
    signal: failed.signal,
  });
  process.env.EXPO_PUBLIC_SERVER_URL = url;
  process.env.TEST_CONTROL_URL = controlUrl;
  child.unref();
  child.channel.unref();
};
