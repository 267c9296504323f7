import multipart from '@fastify/multipart';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { MAX_IMPORT_BYTES, importOptions } from '../../../../rules/import.js';
import { Refusal, malformed } from '../../../platform/errors.js';
import { MAX_BODY_BYTES, aboutOne } from '../../../platform/http.js';
import { readInput } from '../../../platform/input.js';
import { importAnswer, progressAnswer } from '../answers.js';
import { withParts } from '../attendees.js';
import { requireOpenList } from '../change.js';
import { importList } from './importList.js';
import { fileRefusals } from './refusals.js';

// Over the bus, since the next request may reach another server.
const PROGRESS = 'import.progress';
const PROGRESS_EVERY_MS = 250;
const MAX_PER_ACCOUNT = 3;
const config = { access: 'manage' };

function readOptions(sent = {}) {
  let options = sent;
  try {
    if (typeof sent === 'string') options = JSON.parse(sent);
  } catch {
    throw malformed({ options: { problem: 'invalid' } });
  }
  const { value, error } = readInput(importOptions, options);
  if (error) throw error;
  return value;
}

/** `file` is a file, or pasted text as a plain field. */
async function readUpload(request) {
  const tooLarge = fileRefusals(request.user.locale)('file_too_large');
  const fields = new Map();
  try {
    for await (const part of request.parts()) {
      if (part.valueTruncated) throw tooLarge;
      fields.set(
        part.fieldname,
        part.file ? await part.toBuffer() : part.value,
      );
    }
  } catch (error) {
    if (error === tooLarge || error.code === 'FST_REQ_FILE_TOO_LARGE') {
      throw tooLarge;
    }
    // Whatever else is wrong with the form, it brought no whole file.
    fields.delete('file');
  }
  const [file, options] = [fields.get('file'), fields.get('options')];
  if (typeof file !== 'string' && !Buffer.isBuffer(file)) {
    throw malformed({ file: { problem: 'required' } });
  }
  return {
    bytes: typeof file === 'string' ? Buffer.from(file) : file,
    options: readOptions(Buffer.isBuffer(options) ? `${options}` : options),
  };
}

export async function addImportRoutes(app, services) {
  const { bus, db } = services;
  const progress = new LRUCache({ max: 1000, ttl: 60_000 });
  bus.subscribe(PROGRESS, ({ key, ...state }) => progress.set(key, state));
  const keyOf = ({ event, user }) => `${event.id} ${user.id}`;
  // These bound the memory. An ordinary list never waits behind a huge upload.
  const [smallFiles, largeFiles] = [pLimit(2), pLimit(1)];
  const running = new Map();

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

  async function takeTurn(request) {
    if (request.headers['content-length'] <= MAX_BODY_BYTES) {
      const upload = await readUpload(request);
      return smallFiles(run, request, upload);
    }
    return largeFiles(async () => run(request, await readUpload(request)));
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
    await scope.register(multipart, {
      limits: {
        fileSize: MAX_IMPORT_BYTES,
        fieldSize: MAX_IMPORT_BYTES,
        parts: 2,
      },
    });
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
        const { id } = request.user;
        const count = running.get(id) ?? 0;
        if (count >= MAX_PER_ACCOUNT) {
          const message = 'Your other imports are still running. Try again.';
          throw new Refusal(429, 'busy', message);
        }
        running.set(id, count + 1);
        try {
          return await takeTurn(request);
        } finally {
          running.set(id, running.get(id) - 1);
          if (running.get(id) === 0) running.delete(id);
        }
      },
    );
  });
}
