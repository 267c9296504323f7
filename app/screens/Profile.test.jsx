import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { readToken } from '../services/tokenStore';
import {
  newUser,
  press,
  renderApp,
  restartApp,
  setOnline,
  type,
} from '../testing';

const expectStored = (as, fields) =>
  waitFor(async () => expect((await as.get('/me')).body).toMatchObject(fields));
const organizerSwitch = checked =>
  screen.findByRole('switch', { name: 'I organize events', checked });

test('the name and the organizer switch are saved', async () => {
  const ada = await newUser();
  await renderApp({ as: ada, path: 'profile' });
  fireEvent.press(await organizerSwitch(false));
  await expectStored(ada, { isOrganizer: true });
  await press('Change name');
  await type('Name', ' Ada Okafor ');
  await press('Save');
  await screen.findByText('Ada Okafor');
  await expectStored(ada, { displayName: 'Ada Okafor' });
  await organizerSwitch(true);
});

test('a switch that could not be saved says so and goes back', async () => {
  await renderApp({ as: await newUser(), path: 'profile' });
  setOnline(false);
  fireEvent.press(await organizerSwitch(false));
  await screen.findByText(/No connection/);
  await organizerSwitch(false);
});

test('a change made on another phone shows here', async () => {
  const ada = await newUser();
  await ada.patch('/me', { displayName: 'Renamed Elsewhere' });
  await renderApp({ as: ada, path: 'profile' });
  expect(await screen.findByText('Renamed Elsewhere')).toBeVisible();
});

test('the language follows the device until one is chosen', async () => {
  const asBefore = useLocales.getMockImplementation();
  useLocales.mockImplementation(() => [
    { languageCode: 'ca' },
    { languageCode: 'es' },
  ]);
  const ada = await newUser();
  await renderApp({ as: ada, path: 'profile' });
  await screen.findByText('Organizo eventos');
  await expectStored(ada, { locale: 'es' });

  await press('English', 'radio');
  await expectStored(ada, { locale: 'en' });
  await restartApp();
  await screen.findByText('Hello,');
  useLocales.mockImplementation(asBefore);
});

test('signing out ends the session on the server too', async () => {
  const ada = await newUser();
  await renderApp({ as: ada, path: 'profile' });
  await press('Sign out');
  await screen.findByLabelText('E-mail');
  await waitFor(async () => expect((await ada.get('/me')).status).toBe(401));
});

test('signing out works with no network', async () => {
  setOnline(false);
  await renderApp({ as: await newUser(), path: 'profile' });
  await press('Sign out');
  await screen.findByLabelText('E-mail');
  await waitFor(async () => expect(await readToken()).toBeNull());
});
