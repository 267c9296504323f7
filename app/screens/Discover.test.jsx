import { screen } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';
import {
  loadGazetteer,
  newUser,
  press,
  renderApp,
  seedEvent,
  type,
} from '../testing';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: async () => {
    throw new Error('Location services are turned off');
  },
}));

/** Discover, searching for a word that only these events have. */
async function searchAmong(...events) {
  const [ada, olga] = [await newUser(), await newUser()];
  const word = ada.user.id.slice(-12);
  for (const { title, ...fields } of events) {
    await seedEvent(olga.user.id, { ...fields, title: `${title} ${word}` });
  }
  await renderApp({ as: ada, path: 'discover' });
  await type('Search events', word);
  return word;
}

test('search ignores case and accents, and says when it finds nothing', async () => {
  const word = await searchAmong({ title: 'Fête' });
  await type('Search events', `${word} opera`);
  await screen.findByText('No events found');
  await type('Search events', `FETE ${word}`);
  expect(await screen.findByText(`Fête ${word}`)).toBeVisible();
});

test.each([
  ['denied', false],
  ['turned off', true],
])('with location %s, Near me asks for a city', async (_, granted) => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  await loadGazetteer();
  const word = await searchAmong(
    { title: 'Far' },
    { title: 'Close', city: 'Reykjavík', lat: 64.14, lng: -21.9 },
  );
  await press('Near me');
  await type('City', 'qqqq');
  await screen.findByText(/No city has that name/);
  await type('City', 'reykjavik');
  await press(/Reykjavík/);
  await screen.findByText(/Reykjavík · [\d.]+ km away/);
  expect(screen.queryByText(`Far ${word}`)).toBeNull();
});

// Android has no maps key here, so it draws the map itself.
test('events at one spot share a pin, which lists them', async () => {
  const word = await searchAmong({ title: 'One' }, { title: 'Two' });
  await screen.findByText(`One ${word}`);
  await press('Map', 'radio');
  await press('2 events');
  await screen.findByText(`One ${word}`);
  await press(`Two ${word}`, 'link');
  expect(await screen.findByRole('button', { name: 'Register' })).toBeVisible();
});
