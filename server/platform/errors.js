import { describeProblem } from '../../rules/problems.js';

/** A refusal that the client is told of: a stable word and a sentence. */
export class Refusal extends Error {
  constructor(statusCode, word, message, fields) {
    super(message);
    this.statusCode = statusCode;
    this.word = word;
    this.fields = fields;
  }
}

export const notFound = what =>
  new Refusal(404, 'not_found', `This ${what} does not exist.`);

export const forbidden = message => new Refusal(403, 'forbidden', message);

export const conflict = (word, message) => new Refusal(409, word, message);

export const describeFields = fields =>
  Object.entries(fields)
    .slice(0, 10)
    .map(([path, problem]) => `${path}: ${describeProblem(problem)}`)
    .join(' ');

/** `fields` is `{ [path]: { problem, limit? } }`, as `check` gives it. */
export const malformed = fields =>
  new Refusal(400, 'malformed', describeFields(fields), fields);

const FRAMEWORK_WORDS = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'rate_limited',
};

export function answerError(error, request, reply) {
  const { statusCode, word, message, fields } = error;
  if (word || (statusCode >= 400 && statusCode < 500)) {
    const stableWord = word ?? FRAMEWORK_WORDS[statusCode] ?? 'malformed';
    return reply.code(statusCode).send({ error: stableWord, message, fields });
  }
  request.log.error({ err: error, req: request }, 'A request failed');
  return reply.code(500).send({
    error: 'server_error',
    message: 'The server could not do that. Try again.',
  });
}
