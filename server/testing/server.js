import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildApp } from '../app.js';
import { readConfig } from '../config.js';
import { insertUser } from '../features/accounts/users.js';
import { createDatabase, freePort } from './postgres.js';

/** Settings for a server with empty storage: PostgreSQL in that test stage. */
export async function freshEnv(
  postgresUrl = process.env.TEST_POSTGRES_URL,
  parent = tmpdir(),
) {
  return {
    HOST: '127.0.0.1',
    PORT: String(await freePort()),
    DATA_DIR: await mkdtemp(path.join(parent, 'foyer-data-')),
    RATE_LIMITS: 'off',
    ...(postgresUrl && { DATABASE_URL: await createDatabase(postgresUrl) }),
  };
}

/** Calls the API over HTTP. Each verb gives `{ status, body, headers }`. */
export function apiClient(url, token, moreHeaders) {
  const verb = method => async (route, body) => {
    const response = await fetch(url + route, {
      method,
      headers: {
        ...moreHeaders,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const { status, headers } = response;
    const isJson = headers.get('content-type')?.includes('json');
    return {
      status,
      headers,
      body: await response[isJson ? 'json' : 'text'](),
    };
  };
  const verbs = ['get', 'post', 'put', 'patch', 'delete'];
  return {
    token,
    ...Object.fromEntries(verbs.map(name => [name, verb(name.toUpperCase())])),
  };
}

/** A listening server on these settings. `close` leaves its storage. */
export async function openServer(env) {
  const printed = [];
  const config = readConfig(env);
  const app = await buildApp(config, { print: line => printed.push(line) });
  const url = await app.listen({ port: config.port, host: config.host });
  const { services } = app;
  return {
    app,
    env,
    url,
    printed,
    services,
    db: services.db,
    stranger: apiClient(url),
    /** A new signed-in user: an `apiClient` with its `user`. */
    async newUser(fields) {
      const user = await insertUser(services.db, {
        email: `${randomUUID()}@example.com`,
        displayName: 'Test User',
        ...fields,
      });
      return {
        user,
        ...apiClient(url, await services.sessions.start(user.id)),
      };
    },
    async close() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
    },
  };
}

/** A server with empty storage, which `close` removes. */
export async function startServer(settings) {
  const server = await openServer({ ...(await freshEnv()), ...settings });
  return {
    ...server,
    async close() {
      await server.close();
      await rm(server.env.DATA_DIR, { recursive: true, force: true });
    },
  };
}
