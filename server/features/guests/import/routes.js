import multipart from '@fastify/multipart';
import { LRUCache } from 'lru-cache';
import { createFairQueue } from '../../../platform/fairQueue.js';
import { aboutOne } from '../../../platform/http.js';
import { withIncomingFile } from '../../../platform/uploads/incoming.js';
import { importAnswer, progressAnswer } from '../answers.js';
import { withParts } from '../attendees.js';
import { requireOpenList } from '../change.js';
import { importList } from './importList.js';
import { MULTIPART_OPTIONS, receiveList } from './upload.js';

// Over the bus, since the next request may reach another server.
const PROGRESS = 'import.progress';
const PROGRESS_EVERY_MS = 250;
const MAX_WAITING = 10;
const config = { access: 'manage' };

export async function addImportRoutes(app, services) {
  const { bus, db } = services;
  const progress = new LRUCache({ max: 1000, ttl: 60_000 });
  bus.subscribe(PROGRESS, ({ key, ...state }) => progress.set(key, state));
  const keyOf = ({ event, user }) => `${event.id} ${user.id}`;
  // These bound the memory. An ordinary list never waits behind a huge upload.
  const [smallFiles, largeFiles] = [1, 2].map(() =>
    createFairQueue(MAX_WAITING),
  );

  async function run(request, upload) {
    const key = keyOf(request);
    let toldAt = 0;
    const tell = state => {
      if (performance.now() - toldAt < PROGRESS_EVERY_MS) return;
      toldAt = performance.now();
      bus.publish(PROGRESS, { key, ...state });
    };
    const event = await withParts(db, request.event);
    try {
      const { user } = request;
      return await importList(services, { event, user }, upload, tell);
    } finally {
      if (toldAt > 0) bus.publish(PROGRESS, { key, done: 0, total: 0 });
    }
  }

  app.get(
    '/events/:id/import',
    {
      config,
      ...aboutOne('How far my running import has got', {
        answer: progressAnswer,
      }),
    },
    async request => progress.get(keyOf(request)) ?? { done: 0, total: 0 },
  );

  // In a scope of its own, so that no other route takes a multipart body.
  await app.register(async scope => {
    await scope.register(multipart, MULTIPART_OPTIONS);
    scope.post(
      '/events/:id/import',
      {
        config,
        ...aboutOne(
          'Preview or import a guest list: multipart, with `options` as JSON and `file`',
          { answer: importAnswer },
        ),
      },
      async request => {
        requireOpenList(request.event);
        return withIncomingFile(services.config, async file => {
          const upload = await receiveList(request, file);
          const inTurn = upload.isLarge ? largeFiles : smallFiles;
          return inTurn(request.user.id, () => run(request, upload));
        });
      },
    );
  });
}
