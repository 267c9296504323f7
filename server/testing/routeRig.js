import { subscribe } from 'node:diagnostics_channel';
import WebSocket from 'ws';
import { stage } from './cast.js';
import { startProviders } from './providers.js';
import { startServer } from './server.js';

const PARAM = /([^/]+)\/(?::\w+|\*)/g;

/** The names under which `params` holds this route's path parameters. */
export const paramsOf = route =>
  [...route.matchAll(PARAM)].map(([, segment]) => segment);

const escaped = value => encodeURIComponent(String(value).toWellFormed());

const upgrade = url =>
  new Promise((resolve, reject) => {
    const socket = new WebSocket(url).on('error', reject);
    const answered = ({ statusCode: status }) => {
      resolve({ status, text: '' });
      socket.terminate();
    };
    socket.on('upgrade', answered);
    socket.on('unexpected-response', (request, answer) => answered(answer));
  });

/**
 * A server for trying the rows of ROUTE_TABLE. `schemas` has every route that
 * it serves, under names such as `GET /events/:id`.
 */
export async function startRig() {
  const schemas = new Map();
  subscribe('fastify.initialization', ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url, schema = {} }) => {
      if (method !== 'HEAD') schemas.set(`${method} ${url}`, schema);
    }),
  );
  const providers = await startProviders();
  schemas.clear();
  const server = await startServer(providers.env);

  /** Gives `{ status, text }`. `query` may be a list of pairs. */
  async function send(route, { token }, { params, query, body }) {
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(
      PARAM,
      (match, segment) => `${segment}/${escaped(params[segment])}`,
    );
    if (path === '/ws') return upgrade(`${server.url}/ws?token=${token}`);
    const isJson = body !== undefined && !(body instanceof FormData);
    const answer = await server.app.inject({
      method,
      url: `${path}?${new URLSearchParams(query)}`,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      payload: isJson ? JSON.stringify(body) : body,
    });
    return { status: answer.statusCode, text: answer.body };
  }

  return {
    schemas,
    send,
    /** A fresh `stage`, whose `request(fill)` makes a row's valid request. */
    async newScene() {
      const scene = { ...(await stage(server)), server, providers };
      scene.request = async fill => {
        const parts = await fill?.(scene);
        return { ...parts, params: { ...scene.params, ...parts?.params } };
      };
      return scene;
    },
    close: () => Promise.all([server.close(), providers.close()]),
  };
}
