// The test's own way to the real server, which all screen tests share.
import axios from 'axios';

const http = axios.create({
  adapter: 'http',
  // On a busy machine the server may close an idle connection as it is reused.
  headers: { connection: 'close' },
  proxy: false,
  validateStatus: null,
});

// An axios error is circular, and a Jest worker that reports one crashes.
http.interceptors.response.use(null, ({ config, message }) => {
  throw new Error(`${config.method} ${config.url}: ${message}`);
});

export const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;

/** Runs an export of server/testing/seed.js, without its first argument. */
export async function seed(name, ...args) {
  const { data } = await http.post(process.env.TEST_CONTROL_URL, {
    name,
    args,
  });
  if (data.failure) throw new Error(data.failure);
  return data.result;
}

export const seedEvent = (...args) => seed('seedEvent', ...args);
export const seedTickets = (...args) => seed('seedTickets', ...args);
export const seedStaff = (...args) => seed('seedStaff', ...args);

/** The sign-in code that the server last printed for this address. */
export const codeFor = email => seed('codeFor', email);

/** `{ user, token }`, with `get`, `post` and so on giving `{ status, body }`. */
export async function newUser(fields = {}) {
  const { user, token } = await seed('newUser', fields);
  const verb =
    method =>
    async (route, body = {}) => {
      const { status, data } = await http.request({
        method,
        url: serverUrl + route,
        headers: { authorization: `Bearer ${token}` },
        data: method === 'get' ? undefined : body,
      });
      return { status, body: data };
    };
  const verbs = ['get', 'post', 'put', 'patch', 'delete'];
  return {
    user,
    token,
    ...Object.fromEntries(verbs.map(name => [name, verb(name)])),
  };
}

/** On a busy machine its first load outlasts the app's patience. */
export async function loadGazetteer() {
  await (await newUser()).get('/places?query=tokyo');
}
