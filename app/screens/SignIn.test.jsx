import { screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { readToken, writeToken } from '../services/device/tokenStore';
import {
  codeFor,
  newUser,
  press,
  renderApp,
  restartApp,
  seed,
  serverUrl,
  setOnline,
  type,
} from '../testing';
import { newId } from '../utils/ids';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

/** Plays the phone's browser: `answer` gets the dialog's query. */
const answerDialog = (answer, from = serverUrl) =>
  openAuthSessionAsync.mockImplementationOnce(async dialogUrl => {
    const query = Object.fromEntries(new URL(dialogUrl).searchParams);
    expect(query.redirect_uri).toBe(`${serverUrl}/auth/return`);
    const fields = { state: query.state, ...(await answer(query)) };
    const url = `foyer://provider-answer/${encodeURIComponent(from)}/#${new URLSearchParams(fields)}`;
    return { type: 'success', url };
  });
const asGoogleUser = async ({ nonce }) => ({
  id_token: await seed('googleToken', {
    nonce,
    email: `${newId()}@gmail.com`,
    email_verified: true,
  }),
});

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
  await press('Sign in');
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

test('a session that the server ended returns to Sign-in', async () => {
  const ada = await newUser();
  await ada.post('/auth/sign-out');
  await renderApp({ as: ada });
  await screen.findByLabelText('E-mail');
  expect(await readToken()).toBeNull();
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
  await press('Sign in');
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
