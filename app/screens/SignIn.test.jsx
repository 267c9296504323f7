import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { readToken, writeToken } from '../services/device/tokenStore';
import {
  codeFor,
  newUser,
  press,
  renderApp,
  restartApp,
  seed,
  seedEvent,
  seedTickets,
  serverUrl,
  setOnline,
  type,
} from '../testing';
import { newId } from '../utils/ids';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { hash, randomFillSync } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      hash('sha256', text, encoding),
  };
});
// Only the exchange of Google's code uses fetch, which Jest's preset stubs.
global.fetch = async (url, { method, headers, body: data }) => {
  const answer = await axios({
    url,
    method,
    headers,
    data,
    adapter: 'http',
    proxy: false,
  });
  return { headers: new Map(), json: () => answer.data };
};

/** Plays the phone's browser: `answer` gets the dialog's query. */
const answerDialog = (answer, from = serverUrl) =>
  openAuthSessionAsync.mockImplementationOnce(async dialogUrl => {
    const query = Object.fromEntries(new URL(dialogUrl).searchParams);
    if (query.response_type === 'code') {
      const fields = { state: query.state, ...(await answer(query)) };
      const url = `${from === serverUrl ? 'app.foyer' : 'other'}:/oauthredirect?${new URLSearchParams(fields)}`;
      return { type: 'success', url };
    }
    expect(query.redirect_uri).toBe(`${serverUrl}/auth/return`);
    const fields = { state: query.state, ...(await answer(query)) };
    const url = `foyer://provider-answer/${encodeURIComponent(from)}/#${new URLSearchParams(fields)}`;
    return { type: 'success', url };
  });
// The test server has a Google client for iOS, and none for Android.
async function asGoogleUser(query) {
  const person = { email: `${newId()}@gmail.com`, email_verified: true };
  expect(query.response_type).toBe(Platform.OS === 'ios' ? 'code' : 'id_token');
  return Platform.OS === 'ios'
    ? { code: await seed('googleCode', person, query) }
    : {
        id_token: await seed('googleToken', { ...person, nonce: query.nonce }),
      };
}

async function askForCode(email) {
  await type('E-mail', email);
  await press('Send me a code');
  await screen.findByText('Enter your code');
}

test('a link opened while signed out is followed after signing in and naming', async () => {
  const email = `${newId()}@example.com`;
  await renderApp({ path: 'profile' });
  await askForCode(` ${email.toUpperCase()}`);
  await type('Code', await codeFor(email));
  await type('Name', 'Ada Okafor');
  await press('Continue');

  expect(await screen.findByText('I organize events')).toBeVisible();
  expect(screen.getByText(email)).toBeVisible();
  expect(await readToken()).toHaveLength(43);
});

test('a bad address and a wrong code are explained, and what was typed stays', async () => {
  await renderApp();
  await type('E-mail', 'ada@');
  await press('Send me a code');
  await screen.findByText('Use an address like name@example.com.');

  await askForCode(`${newId()}@example.com`);
  await type('Code', '12345');
  await press('Sign in');
  await screen.findByText(/This code is wrong/);
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('12345');
  expect(await readToken()).toBeNull();
});

test('with no network it offers a retry', async () => {
  await renderApp();
  setOnline(false);
  await type('E-mail', `${newId()}@example.com`);
  await press('Send me a code');
  await screen.findByText(/No connection/);
  setOnline(true);
  await press('Try again');
  expect(await screen.findByText('Enter your code')).toBeVisible();
});

test('the code step outlives a restart, and six digits submit themselves', async () => {
  const { email } = (await newUser()).user;
  await renderApp();
  await askForCode(email);
  await restartApp();
  await screen.findByText(new RegExp(`the code for ${email}`));
  await type('Code', (await codeFor(email)).replace(/^.../, '$& '));
  await screen.findByText('Upcoming events');
});

test("the mail's link signs in after a tap, once; and pasted as the code", async () => {
  const { email } = (await newUser({ email: `a+${newId()}@example.com` })).user;
  await renderApp();
  await askForCode(email);
  const path = (await seed('linkFor', email)).split('/app/')[1];
  for (const outcome of ['Upcoming events', /This link is used or expired/]) {
    await screen.unmountAsync();
    await renderApp({ path });
    await screen.findByText(`This link signs you in as ${email}.`);
    await press('Sign in');
    await screen.findByText(outcome);
  }

  await press('Ask for a new code');
  await press('Send me a code');
  await screen.findByText('Enter your code');
  await type('Code', await seed('linkFor', email));
  await screen.findByText('Upcoming events');
});

test('Google and Facebook show once an offline start has its network', async () => {
  setOnline(false);
  await renderApp();
  await screen.findByLabelText('E-mail');
  expect(screen.queryByText('Sign in with Google')).toBeNull();
  setOnline(true);
  await screen.findByText('Sign in with Google');
  expect(screen.getByText('Sign in with Facebook')).toBeVisible();
});

test('a session that the server ended returns to Sign-in', async () => {
  const ada = await newUser();
  await ada.post('/auth/sign-out');
  await renderApp({ as: ada });
  await screen.findByText('Your session has ended. Sign in again.');
  expect(await readToken()).toBeNull();
});

test('Sign-in says why a session ended and what waits, and signing in sends it', async () => {
  const ada = await newUser();
  const { email } = ada.user;
  const event = await seedEvent(ada.user.id);
  await seedTickets(event.plain, [{ name: 'Bea Lind' }]);
  await renderApp({ as: ada, path: `doors/${event.id}` });
  await screen.findByText('0 of 1 in');
  setOnline(false);
  await press('Search by name');
  await type(/^Name/, 'bea');
  await press(/Bea Lind/);
  await press('Check in');
  await screen.findByText('1 of 1 in');

  await ada.post('/auth/email/request', { email });
  const reset = { email, code: await codeFor(email), newPassword: 'a new one' };
  await ada.post('/auth/email/verify', reset);
  setOnline(true);
  await screen.findByText(
    `You were signed out because your password was changed. 1 door action is waiting on this phone. Sign in as ${email} to send it.`,
  );
  await press('Send me a code');
  await screen.findByText('Enter your code');
  await type('Code', await codeFor(email));
  await waitFor(async () =>
    expect(await seed('countActions', event.id)).toBe(1),
  );
});

test('a phone with no server asks for one, checks it and remembers it', async () => {
  await renderApp({ preferences: { serverUrl: '' } });
  // This port of the tests' own answers, but not as Foyer.
  await type('Server address', process.env.TEST_CONTROL_URL);
  await press('Connect');
  await screen.findByText(/No Foyer server answers there/);

  await type('Server address', ` ${serverUrl.replace('http://', '')}/app/ `);
  await press('Connect');
  await screen.findByText(serverUrl);
  await restartApp();
  await askForCode(`${newId()}@example.com`);
});

test('a forgotten password is reset by code, and then signs in', async () => {
  const { email } = (await newUser()).user;
  await renderApp({ path: 'profile' });
  await type('E-mail', email);
  await press('Use a password');
  await type('Password', 'a wrong guess');
  await press('Sign in');
  await screen.findByText(/This password does not match/);

  await press('Forgot your password?');
  await press('Send me a code');
  await type('New password', 'a newer password');
  await type('Code', await codeFor(email));
  await press('Sign in');
  await press('Sign out');

  await press('Use a password');
  await type('E-mail', email);
  await type('Password', 'a newer password');
  await press('Sign in');
  expect(await screen.findByText('My tickets')).toBeVisible();
});

test('Google signs in, after a dialog that was closed', async () => {
  await renderApp();
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });
  await press('Sign in with Google');
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  answerDialog(asGoogleUser);
  await press('Sign in with Google');
  expect(await screen.findByText(/signed in as .*@gmail.com/)).toBeVisible();
});

test.each([
  ['another server', asGoogleUser, 'https://elsewhere.example'],
  [
    'another request',
    query => asGoogleUser(query).then(it => ({ ...it, state: 'x' })),
    serverUrl,
  ],
])('an answer meant for %s is not used', async (name, answer, from) => {
  await renderApp();
  answerDialog(answer, from);
  await press('Sign in with Google');
  await screen.findByText(/That sign-in did not go through/);
  expect(await readToken()).toBeNull();
});

test('Facebook with no address asks for one, and for its code', async () => {
  const email = `${newId()}@example.com`;
  await renderApp();
  answerDialog(async () => ({ access_token: await seed('facebookToken', {}) }));
  await press('Sign in with Facebook');
  await screen.findByText('Confirm your e-mail');
  await askForCode(email);
  await type('Code', await codeFor(email));
  expect(
    await screen.findByText(`You are signed in as ${email}.`),
  ).toBeVisible();
});

test('a token that outlived a removed app is erased', async () => {
  await renderApp();
  await writeToken((await newUser()).token);
  await restartApp();
  expect(await readToken()).toBeNull();
});
