import axios from 'axios';
import { defaultServerUrl } from './serverUrl';

const TIMEOUT_MS = 15_000;

/** `status` is undefined when no answer came: `no_network` or `timeout`. */
export class ApiError extends Error {
  constructor({ response, code, message }) {
    super(response?.data?.message ?? message);
    const silence = code === 'ECONNABORTED' ? 'timeout' : 'no_network';
    this.status = response?.status;
    this.word = response ? (response.data?.error ?? 'server_error') : silence;
    this.fields = response?.data?.fields;
  }
}

/** Each call gives the answer's body, or throws an ApiError. */
export const api = axios.create({
  baseURL: defaultServerUrl,
  timeout: TIMEOUT_MS,
});

let session = null;

/** Hands the client `{ token, onExpired }`, or null once signed out. */
export function setApiSession(next) {
  session = next;
}

export const socketUrl = () =>
  `${api.defaults.baseURL.replace(/^http/, 'ws')}/ws?token=${session?.token}`;

const bearer = () => session && `Bearer ${session.token}`;

api.interceptors.request.use(request => {
  if (session) request.headers.Authorization = bearer();
  return request;
});

api.interceptors.response.use(
  response => response.data,
  error => {
    // A late answer to an earlier session must not end the present one.
    const isOurs = session && error.config?.headers.Authorization === bearer();
    if (error.response?.status === 401 && isOurs) session.onExpired();
    throw new ApiError(error);
  },
);
