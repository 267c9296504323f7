import { screen, waitFor } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { store as doorStore } from '../door/stores/device';
import { store } from '../redux/store';
import { api } from '../services/api/client';
import { readToken } from '../services/device/tokenStore';
import {
  newUser,
  press,
  tap,
  renderApp,
  restartApp,
  seedEvent,
  seedTickets,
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
  await tap(await organizerSwitch(false));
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
  await tap(await organizerSwitch(false));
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
  await expectStored(ada, { locale: 'es', localeChosen: false });

  await press('English', 'radio');
  await expectStored(ada, { locale: 'en' });
  await restartApp();
  await screen.findByText('Hello,');
  useLocales.mockImplementation(asBefore);
});

test("a chosen language is the account's, also on an English phone", async () => {
  const ada = await newUser();
  await renderApp({ as: ada, path: 'profile' });
  await press('Español', 'radio');
  await expectStored(ada, { locale: 'es', localeChosen: true });
  await screen.unmountAsync();

  await renderApp({ as: ada, path: 'profile' });
  await screen.findByText('Organizo eventos');
  await expectStored(ada, { locale: 'es' });
  await press('English', 'radio');
  await expectStored(ada, { locale: 'en', localeChosen: true });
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

test('a password is set, and changing it asks for the present one', async () => {
  const ada = await newUser();
  await renderApp({ as: ada, path: 'profile' });
  await press('Set a password');
  await type('New password', 'short');
  expect(screen.queryByLabelText('Current password')).toBeNull();
  await press('Save');
  await screen.findByText('Use at least 8 characters.');
  await type('New password', 'a first password');
  await press('Save');
  await screen.findByText('Password saved.');

  await press('Change password');
  await type('Current password', 'a wrong guess');
  await type('New password', 'a second password');
  await press('Save');
  expect(await screen.findByText(/does not match/)).toBeVisible();
});

/** Opens Profile on a phone that holds a door's list and a ticket. */
async function openWithData() {
  const ada = await newUser({ isOrganizer: true });
  const event = await seedEvent(ada.user.id, { title: 'Night Market' });
  await seedTickets(event.plain, [{ name: 'Ada', email: ada.user.email }]);
  const traces = async () => {
    const pairs = await doorStore.read('', { limit: 10_000 });
    const stored = JSON.stringify([pairs, store.getState()]);
    return stored.includes(ada.user.id) || stored.includes(ada.user.email);
  };
  await renderApp({ as: ada, path: `doors/${event.id}` });
  await screen.findByText('0 of 1 in');
  await screen.unmountAsync();
  await renderApp({ as: ada, path: 'profile' });
  return { ada, traces };
}

test('deleting names the events that it cancels, and empties the phone', async () => {
  const { ada, traces } = await openWithData();
  await press('Delete my data');
  await screen.findByText(/will be cancelled[^]*Night Market/);
  await press('Go back');
  expect((await ada.get('/me')).status).toBe(200);
  expect(await traces()).toBe(true);

  await press('Delete my data');
  await press('Delete everything');
  await screen.findByText('Your data is deleted.');
  expect(screen.getByLabelText('E-mail')).toBeVisible();
  expect((await ada.get('/me')).status).toBe(401);
  expect(await traces()).toBe(false);
});

test('a ticket bought for oneself at another address goes only if one says so', async () => {
  const [ada, olga] = [await newUser(), await newUser()];
  const event = await seedEvent(olga.user.id);
  const people = ['office', 'daughter'].map(name => ({
    name,
    email: `${name}@example.com`,
  }));
  await seedTickets(event.plain, people, { buyerId: ada.user.id });
  await renderApp({ as: ada, path: 'profile' });
  await press('Delete my data');
  await press('office is me', 'switch');
  await press('Delete everything');
  await screen.findByText('Your data is deleted.');
  const { tickets } = (await olga.get(`/events/${event.id}/codes`)).body;
  expect(tickets.map(it => [it.holderName, it.status]).sort()).toEqual([
    ['Deleted user', 'cancelled'],
    ['daughter', 'valid'],
  ]);
});

test('when the reply to a deletion is lost, the phone finds out and empties itself', async () => {
  const { traces } = await openWithData();
  const overNetwork = api.defaults.adapter;
  api.defaults.adapter = async config => {
    if (config.method !== 'post' || config.url !== '/me/deletion')
      return overNetwork(config);
    api.defaults.adapter = overNetwork;
    const sent = overNetwork(config);
    setOnline(false);
    await sent;
    return overNetwork(config);
  };
  await press('Delete my data');
  await press('Delete everything');
  await screen.findByText(/did not confirm the deletion/);

  setOnline(true);
  await screen.findByText('Your data is deleted.');
  expect(await traces()).toBe(false);
});
