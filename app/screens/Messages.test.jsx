import { screen } from '@testing-library/react-native';
import {
  newUser,
  press,
  renderApp,
  seedEvent,
  seedTickets,
  setOnline,
  type,
} from '../testing';

async function groupOfTwo() {
  const olga = await newUser({ displayName: 'Olga' });
  const ada = await newUser({ displayName: 'Ada' });
  const event = await seedEvent(olga.user.id);
  await seedTickets(event.plain, [{ name: 'Ada', email: ada.user.email }]);
  await ada.post(`/events/${event.id}/group`);
  return { olga, ada, path: `groups/${event.id}` };
}

test('with no conversations it says how to start one', async () => {
  await renderApp({ as: await newUser(), path: 'messages' });
  expect(await screen.findByText(/Open an event to join/)).toBeVisible();
});

test('a message typed offline looks pending, and goes out once', async () => {
  const { ada, path } = await groupOfTwo();
  await renderApp({ as: ada, path: 'messages' });
  await press(/Harbour Lights/);
  await screen.findByText(/Say hello/);
  setOnline(false);
  await screen.findByText(/Reconnecting/);
  await type('Message', 'Anyone there?');
  await press('Send');
  expect(await screen.findByText('Sending…')).toBeVisible();

  setOnline(true);
  expect(await screen.findByTestId('message')).toHaveTextContent(
    'Anyone there?',
  );
  expect((await ada.get(`/${path}/messages`)).body.messages).toHaveLength(1);
});

test('a refused message keeps its text, and can be sent again', async () => {
  const { olga, ada, path } = await groupOfTwo();
  const mute = muted => olga.put(`/${path}/members/${ada.user.id}`, { muted });
  await renderApp({ as: ada, path });
  await screen.findByText(/Say hello/);
  setOnline(false);
  await screen.findByText(/Reconnecting/);
  await mute(true);
  await type('Message', 'Let me in');
  await press('Send');
  setOnline(true);
  await screen.findByText('Not sent. The organizer has muted you.');

  await mute(false);
  await press('Try again');
  expect(await screen.findByTestId('message')).toHaveTextContent('Let me in');
});

test('someone with no ticket is told whom the group is for', async () => {
  const { path } = await groupOfTwo();
  await renderApp({ as: await newUser(), path });
  expect(await screen.findByText(/for people with a ticket/)).toBeVisible();
});

test("an event's page leads to its organizer, and with a ticket to its group", async () => {
  const [olga, ada] = [await newUser(), await newUser()];
  const event = await seedEvent(olga.user.id);
  await renderApp({ as: ada, path: `events/${event.id}` });
  await press('Join group');
  await screen.findByText(/for people with a ticket/);
  await press('Message the organizer');
  await screen.findByText(/Only the two of you/);

  await seedTickets(event.plain, [{ name: 'Ada', email: ada.user.email }]);
  await screen.unmountAsync();
  await renderApp({ as: ada, path: `events/${event.id}` });
  await press('Join group');
  expect(await screen.findByText(/Say hello/)).toBeVisible();
});
