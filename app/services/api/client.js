import axios from 'axios';
import pLimit from 'p-limit';
import { log } from '../../utils/log';
import { defaultServerUrl } from './serverUrl';

const TIMEOUT_MS = 15_000;

/** `status` is undefined when Foyer did not answer: `no_network` or `timeout`. */
class ApiError extends Error {
  constructor({ error, message, fields }, status) {
    super(message);
    this.status = status;
    this.word = error;
    this.fields = fields;
  }
}

/** For a request that got no answer, also one for a part of the app's code. */
export function throwUnreached({ code, message }) {
  const word = code === 'ECONNABORTED' ? 'timeout' : 'no_network';
  throw new ApiError({ error: word, message });
}

/** Each call gives the answer's body, or throws an ApiError. */
export const api = axios.create({
  baseURL: defaultServerUrl,
  timeout: TIMEOUT_MS,
  // Foyer sets no cookie, and each request would wait for the browser to say so.
  withXSRFToken: false,
});

let session = null;
let renew = null;

/** Hands the client `{ token, onExpired(refusal) }`, or null once signed out. */
export function setApiSession(next) {
  session = next;
}

/**
 * When the session ends, `renewal()` is tried first. It gives false if the
 * account is gone, and otherwise the session stays or is replaced.
 */
export function setSessionRenewal(renewal) {
  renew = renewal;
}

export const socketUrl = () =>
  `${api.defaults.baseURL.replace(/^http/, 'ws')}/ws?token=${session?.token}`;

const bearer = () => session && `Bearer ${session.token}`;

api.interceptors.request.use(request => {
  if (session) request.headers.Authorization = bearer();
  return request;
});

// A proxy or a captive portal may answer in Foyer's place. Its 401 ends no
// session, and its 200 or 403 says nothing of the door.
function notFoyer({ status }) {
  log.warn(`Something other than Foyer answered with ${status}.`);
  return new ApiError({
    error: status === 413 ? 'too_large' : 'no_network',
    message: 'The server was not reached.',
  });
}

const isRefusal = data =>
  typeof data?.message === 'string' &&
  typeof data.error === 'string' &&
  /^[a-z_]+$/.test(data.error);

function readAnswer(response) {
  const { config, data, headers, status } = response;
  const isFoyers = config.responseType
    ? !headers['content-type']?.includes('html')
    : status === 204 || typeof data === 'object';
  if (!isFoyers) throw notFoyer(response);
  return data;
}

const oneAtATime = pLimit(1);

// Many requests may be refused at once. The first renews or ends the session.
function endSession(refusal) {
  const ended = session;
  return oneAtATime(async () => {
    if (session !== ended) return;
    if (!(await renew?.()) && session === ended) ended.onExpired(refusal);
  });
}

async function readFailure(error) {
  if (!axios.isAxiosError(error)) throw error;
  const { config, response } = error;
  if (!response) throwUnreached(error);
  if (!isRefusal(response.data)) throw notFoyer(response);
  // A late answer to an earlier session must not end the present one.
  const isOurs = session && config.headers.Authorization === bearer();
  if (response.data.error === 'signed_out' && isOurs)
    await endSession(response.data);
  throw new ApiError(response.data, response.status);
}

api.interceptors.response.use(readAnswer, readFailure);
