import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  appendFileSync,
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

const DEBIAN_HOME = '/usr/lib/postgresql';

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

function programPath(name) {
  if (!existsSync(DEBIAN_HOME)) return name;
  const newest = Math.max(...readdirSync(DEBIAN_HOME).map(Number));
  return path.join(DEBIAN_HOME, String(newest), 'bin', name);
}

// PostgreSQL refuses to run as root.
function owner() {
  if (process.getuid?.() !== 0) return {};
  const idOf = flag => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A PostgreSQL server of its own, on loopback, in a new folder of `parent`. */
export async function startPostgres(parent = tmpdir()) {
  const folder = mkdtempSync(path.join(parent, 'foyer-postgres-'));
  const user = owner();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const port = await freePort();
  const data = path.join(folder, 'data');
  const pidFile = path.join(data, 'postmaster.pid');
  const command = (name, ...args) => [
    programPath(name),
    ['-D', data, ...args],
    { ...user, cwd: folder },
  ];
  const call = (...given) => promisify(execFile)(...command(...given));
  const settings = `-p ${port} -h 127.0.0.1 -k ${folder} -N 200`;
  const start = () =>
    call('pg_ctl', '-l', 'log', '-o', settings, '-w', 'start');
  const crashing = ['pg_ctl', '-m', 'immediate', '-w', 'stop'];
  const isRunning = () => existsSync(pidFile);

  await call('initdb', '-U', 'foyer', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  await start();
  return {
    url: `postgres://foyer@127.0.0.1:${port}/postgres`,
    start,
    isRunning,
    isReady: () =>
      promisify(execFile)(programPath('pg_isready'), [
        '-h',
        folder,
        '-p',
        port,
        '-U',
        'foyer',
        '-d',
        'postgres',
      ]).then(
        () => true,
        () => false,
      ),
    /** From now on it takes only TLS. Gives its self-signed certificate's file. */
    async requireTls() {
      const flags = `req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -addext subjectAltName=DNS:localhost,IP:127.0.0.1 -out server.crt -keyout server.key`;
      await promisify(execFile)('openssl', flags.split(' '), {
        ...user,
        cwd: data,
      });
      appendFileSync(path.join(data, 'postgresql.conf'), 'ssl = on\n');
      writeFileSync(
        path.join(data, 'pg_hba.conf'),
        'hostssl all all all trust\n',
      );
      await call(...crashing);
      await start();
      return path.join(data, 'server.crt');
    },
    crash: () => call(...crashing),
    remove() {
      if (isRunning()) execFileSync(...command(...crashing));
      rmSync(folder, { recursive: true });
    },
  };
}

/** Makes an empty database on that server, and gives its URL. */
export async function createDatabase(serverUrl) {
  const name = `foyer_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(name, serverUrl).href;
}
