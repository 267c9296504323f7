import { createServer } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';
import '../../testing/network';
import { api, setApiSession, setSessionRenewal } from './client';

const onExpired = jest.fn();
let answer;
const portal = createServer((request, response) => {
  response.writeHead(answer.status, {
    'content-type': answer.type,
    connection: 'close',
  });
  response.end(answer.body);
});

beforeAll(done => {
  portal.listen(0, '127.0.0.1', done);
});
afterAll(() => portal.close());
beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  onExpired.mockClear();
  setSessionRenewal(null);
  setApiSession({ token: 'mine', onExpired });
});

function failureOn(status, type, body) {
  answer = { status, type, body };
  const baseURL = `http://127.0.0.1:${portal.address().port}`;
  return api.get('/me', { baseURL }).catch(error => error);
}

test.each([
  [200, 'text/html', '<h1>Accept our terms</h1>'],
  [401, 'text/html', '<h1>Log in to the Wi-Fi</h1>'],
  [401, 'application/json', '{"error":"Unauthorized","message":"No."}'],
  [403, 'text/html', '<h1>Blocked</h1>'],
  [404, 'text/plain', 'Not found'],
  [502, 'text/html', '<h1>Bad gateway</h1>'],
])('a %i in %s from something else is no network', async (...given) => {
  expect(await failureOn(...given)).toMatchObject({
    word: 'no_network',
    status: undefined,
  });
  expect(onExpired).not.toHaveBeenCalled();
});

const signedOut = () =>
  failureOn(
    401,
    'application/json',
    '{"error":"signed_out","message":"Sign in first."}',
  );

test("Foyer's own 401 ends the session", async () => {
  expect(await signedOut()).toMatchObject({
    word: 'signed_out',
    status: 401,
  });
  expect(onExpired).toHaveBeenCalledTimes(1);
});

test('requests that are refused together renew the session once', async () => {
  const renewal = jest.fn(async () => {
    await pause(100);
    setApiSession({ token: 'renewed', onExpired });
    return true;
  });
  setSessionRenewal(renewal);
  await Promise.all([signedOut(), signedOut(), signedOut()]);
  expect(renewal).toHaveBeenCalledTimes(1);
  expect(onExpired).not.toHaveBeenCalled();
});
