import { STATUS_CODES } from 'node:http';
import { describeProblem } from '../../rules/problems.js';
import { outageOf } from './database/outage.js';

/** A refusal that the client is told of: a stable word and a sentence. */
export class Refusal extends Error {
  constructor(statusCode, word, message, fields) {
    super(message);
    this.statusCode = statusCode;
    this.word = word;
    this.fields = fields;
  }

  /** Adds keys to the answer's body. */
  with(details) {
    this.details = details;
    return this;
  }
}

export const notFound = what =>
  new Refusal(404, 'not_found', `This ${what} does not exist.`);

export const forbidden = message => new Refusal(403, 'forbidden', message);

export const conflict = (word, message) => new Refusal(409, word, message);

const describeFields = fields =>
  Object.entries(fields)
    .slice(0, 10)
    .map(([path, problem]) => `${path}: ${describeProblem(problem)}`)
    .join(' ');

/** `fields` is `{ [path]: { problem, limit? } }`, as `check` gives it. */
export const malformed = fields =>
  new Refusal(400, 'malformed', describeFields(fields), fields);

/** A 409 that names the fields at fault, with the first one's word. */
export const fieldConflict = fields =>
  new Refusal(
    409,
    Object.values(fields)[0].problem,
    describeFields(fields),
    fields,
  );

const OUTAGE_MESSAGES = {
  unavailable: 'The server cannot reach its database. Try again shortly.',
  storage_full: 'The server’s disk is full. Tell whoever runs it.',
};

/** What to tell a client of any error. One that is no refusal is logged. */
export function refusalFor(err, log, context) {
  if (err instanceof Refusal) return err;
  log.error({ err, ...context }, 'A request failed');
  const word = outageOf(err);
  return word
    ? new Refusal(503, word, OUTAGE_MESSAGES[word])
    : new Refusal(
        500,
        'server_error',
        'The server could not do that. Try again.',
      );
}

export const bodyOf = ({ word, message, fields, details }) => ({
  error: word,
  message,
  fields,
  ...details,
});

const FRAMEWORK_WORDS = {
  404: 'not_found',
  408: 'timeout',
  413: 'too_large',
  414: 'too_large',
  415: 'unsupported_type',
  429: 'rate_limited',
  431: 'too_large',
};

const frameworkRefusal = (statusCode, message) =>
  new Refusal(statusCode, FRAMEWORK_WORDS[statusCode] ?? 'malformed', message);

export function answerError(error, request, reply) {
  const { statusCode, word, message } = error;
  const refusal =
    !word && statusCode >= 400 && statusCode < 500
      ? frameworkRefusal(statusCode, message)
      : refusalFor(error, request.log, { req: request });
  if (refusal.statusCode === 503) reply.header('retry-after', 1);
  return reply.code(refusal.statusCode).send(bodyOf(refusal));
}

const UNREADABLE = {
  ERR_HTTP_REQUEST_TIMEOUT: [408, 'The request took too long to arrive.'],
  HPE_HEADER_OVERFLOW: [431, 'The address and headers are too long.'],
};

/** Answers a request that Node gave up reading, which has no reply object. */
export function answerUnreadable({ code }, socket) {
  const [status, message] = UNREADABLE[code] ?? [400, 'That is not HTTP.'];
  const body = JSON.stringify(bodyOf(frameworkRefusal(status, message)));
  const lines = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'connection: close',
    'content-type: application/json',
    `content-length: ${Buffer.byteLength(body)}`,
  ];
  if (socket.writable) socket.write(`${lines.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}
