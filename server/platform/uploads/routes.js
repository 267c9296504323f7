import { readFile } from 'node:fs/promises';
import multipart from '@fastify/multipart';
import { object, string, text } from '../../../rules/fields.js';
import {
  MAX_UPLOAD_BYTES,
  UPLOADS_PATH,
  UPLOAD_LIMITS,
  isUploadUrl,
} from '../../../rules/uploads.js';
import { keepPrivate } from '../database/files.js';
import { notFound } from '../errors.js';
import { PUBLIC } from '../http.js';
import { pictureIn, sweepIncoming } from './incoming.js';
import { fileOf, saveUpload, sweepUploads } from './store.js';

const SWEEP_EVERY_MS = 3_600_000;
const MAX_PARTS = 10;

async function readUpload(config, url) {
  if (!isUploadUrl(url)) throw notFound('picture');
  return readFile(fileOf(config, url)).catch(error => {
    throw error.code === 'ENOENT' ? notFound('picture') : error;
  });
}

export async function addUploadRoutes(app, services) {
  services.jobs.every('unused uploads', SWEEP_EVERY_MS, async () => {
    await sweepUploads(services);
    await sweepIncoming(services.config);
  });
  await keepPrivate([fileOf(services.config, UPLOADS_PATH)]);

  // In a scope of its own, so that no other route takes a multipart body.
  await app.register(async scope => {
    await scope.register(multipart, {
      limits: { fileSize: MAX_UPLOAD_BYTES, parts: MAX_PARTS },
    });
    scope.post(
      '/uploads',
      {
        config: {
          rateLimit: { max: UPLOAD_LIMITS.perHour, timeWindow: '1 hour' },
        },
        schema: {
          summary: 'Upload a picture, as the multipart field `file`',
          answer: object({ url: string().required() }),
        },
      },
      async (request, reply) => {
        const picture = await pictureIn(services.config, request);
        const url = await saveUpload(services, request.user.id, picture);
        return reply.code(201).send({ url });
      },
    );
  });

  app.get(
    `${UPLOADS_PATH}:name`,
    {
      // A whole venue loads the same covers from one address.
      config: { ...PUBLIC.config, rateLimit: false },
      schema: {
        summary: 'An uploaded picture',
        params: object({ name: text(100).required() }),
      },
    },
    async ({ params }, reply) => {
      const url = UPLOADS_PATH + params.name;
      const picture = await readUpload(services.config, url);
      return reply
        .type('image/webp')
        .header('cache-control', 'max-age=31536000, immutable')
        .send(picture);
    },
  );
}
