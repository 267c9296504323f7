import { createRequire } from 'node:module';
import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import { PUBLIC } from './http.js';

const { version, description } = createRequire(import.meta.url)(
  '../../package.json',
);

const ERROR = {
  description: 'A refusal',
  type: 'object',
  required: ['error', 'message'],
  properties: {
    error: { type: 'string', description: 'A stable word, such as sold_out' },
    message: { type: 'string' },
    fields: {
      type: 'object',
      description: 'By path: { problem, limit? }',
      additionalProperties: true,
    },
  },
};

// A route's `schema.answer` is the yup schema of what it sends. It is only
// described here: permissions.test.js holds real answers against it. A
// route whose handler checks part of its body gives the whole as `describedBody`.
function describeRoute({ schema = {}, url, route }) {
  const described = { ...schema, body: schema.describedBody ?? schema.body };
  const inputs = ['body', 'params', 'querystring']
    .filter(part => described[part])
    .map(part => [part, convertSchema(described[part])]);
  return {
    url,
    schema: {
      // What has no summary is a page or a file, not the API.
      hide: !schema.summary,
      summary: schema.summary,
      ...Object.fromEntries(inputs),
      ...(route.config?.public && { security: [] }),
      response: {
        '2xx': {
          description: 'Done',
          ...(schema.answer
            ? convertSchema(schema.answer)
            : { type: 'object', additionalProperties: true }),
        },
        '4xx': ERROR,
      },
    },
  };
}

/** Describes the routes added after it, at /openapi.json. */
export async function describeApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Foyer', description, version },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      },
      security: [{ session: [] }],
    },
    transform: describeRoute,
  });
  app.get(
    '/openapi.json',
    { ...PUBLIC, schema: { summary: 'This description' } },
    async () => app.swagger(),
  );
}
