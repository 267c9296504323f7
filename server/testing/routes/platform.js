import { anyone, signedIn } from './callers.js';

export const ROWS = [
  ['GET /', anyone(302)],
  ['GET /app', anyone(302)],
  ['GET /app/*', anyone(), () => ({ params: { app: 'tickets' } })],
  ['GET /app/sw.js', anyone()],
  ['GET /health', anyone()],
  ['GET /config', anyone()],
  ['GET /openapi.json', anyone()],
  ['GET /ws', signedIn(101)],
];
