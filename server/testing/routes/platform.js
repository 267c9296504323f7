import { anySession, anyone } from './callers.js';

export const ROWS = [
  ['GET /', anyone(302)],
  ['GET /app', anyone(302)],
  ['GET /app/*', anyone(), () => ({ params: { app: 'tickets' } })],
  ['GET /app/sw.js', anyone()],
  ['GET /health', anyone()],
  ['GET /config', anyone()],
  ['GET /openapi.json', anyone()],
  ['GET /ws', anySession(101)],
];
