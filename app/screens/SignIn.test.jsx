import { screen } from '@testing-library/react-native';
import { readToken } from '../services/tokenStore';
import {
  codeFor,
  newUser,
  press,
  renderApp,
  restartApp,
  serverUrl,
  setOnline,
  type,
} from '../testing';
import { newId } from '../utils/ids';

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
