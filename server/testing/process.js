import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { apiClient } from './server.js';
import { printedCode } from './signIn.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

/** A real `foyer` process on these settings (see `freshEnv`), once it listens. */
export async function spawnServer(env, command = 'serve') {
  const child = spawn(process.execPath, [CLI, command], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'close');
  const printed = [];
  const lines = createInterface(child.stdout);
  lines.on('line', line => printed.push(line));
  async function waitFor(find) {
    while (!find()) {
      await Promise.race([
        once(lines, 'line'),
        exited.then(() => {
          throw new Error(`foyer ${command} ended: ${printed.join('\n')}`);
        }),
      ]);
    }
    return find();
  }
  await waitFor(() => printed.find(line => line.startsWith('Foyer is at')));

  const url = `http://127.0.0.1:${env.PORT}`;
  const stranger = apiClient(url);
  return {
    url,
    printed,
    stranger,
    pid: child.pid,
    /** Signs in with the printed code: an `apiClient` with its `user`. */
    async signIn(email) {
      const earlier = printed.length;
      await stranger.post('/auth/email/request', { email });
      const code = await waitFor(() =>
        printedCode(printed.slice(earlier), email),
      );
      const { body } = await stranger.post('/auth/email/verify', {
        email,
        code,
      });
      return { user: body.user, ...apiClient(url, body.token) };
    },
    kill(signal = 'SIGKILL') {
      child.kill(signal);
      return exited;
    },
  };
}

/** Runs a `foyer` command to its end. A failure has `code` and `stderr`. */
export const runCli = (env, ...args) =>
  promisify(execFile)(process.execPath, [CLI, ...args], {
    env: { PATH: process.env.PATH, ...env },
  });
