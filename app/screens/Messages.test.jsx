import { screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import {
  codeFor,
  newUser,
  openTab,
  press,
  renderApp,
  restartApp,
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

/** Types a message while the app is offline, and does `meanwhile` unseen. */
async function sendOffline(text, meanwhile) {
  await screen.findByText(/Say hello|Only you and/);
  setOnline(false);
  await screen.findByText(/Reconnecting/);
  await meanwhile();
  await type('Message', text);
  await press('Send');
  await screen.findByText('Sending…');
}

test('Messages marks a refused message, also once its group is gone', async () => {
  const { olga, ada, path } = await groupOfTwo();
  await renderApp({ as: ada, path });
  await sendOffline('Let me in', () =>
    olga.put(`/${path}/members/${ada.user.id}`, { muted: true }),
  );
  setOnline(true);
  await restartApp();
  await openTab('Messages');
  expect(await screen.findByText('Not sent: Let me in')).toBeVisible();

  await ada.delete(`/${path}/membership`);
  await screen.findByText('Not sent. The organizer has muted you.');
  expect(screen.getByText('Let me in')).toBeVisible();
});

async function endSessionWhileTyping() {
  const scene = await groupOfTwo();
  await renderApp({ as: scene.ada, path: scene.path });
  await sendOffline('Kept for me', () => scene.ada.post('/auth/sign-out'));
  await type('Message', 'Half a thought');
  setOnline(true);
  await screen.findByLabelText('E-mail');
  return scene;
}

async function signIn({ user }) {
  await type('E-mail', user.email);
  await press('Send me a code');
  await screen.findByText('Enter your code');
  await type('Code', await codeFor(user.email));
  await openTab('Messages');
  await press(/Harbour Lights/);
}

test('an ended session leads to Sign-in, and what was typed waits', async () => {
  const { ada } = await endSessionWhileTyping();
  await signIn(ada);
  expect(await screen.findByTestId('message')).toHaveTextContent('Kept for me');
  expect(screen.getByDisplayValue('Half a thought')).toBeVisible();
});

test('the next account gets none of what was typed', async () => {
  const { olga } = await endSessionWhileTyping();
  await signIn(olga);
  await screen.findByText(/Say hello/);
  expect(screen.queryByDisplayValue('Half a thought')).toBeNull();
});

test.each([
  ['open', true],
  ['offline', false],
])(
  "a deleted user's messages leave an app that is %s",
  async (name, isOnline) => {
    const { olga, ada, path } = await groupOfTwo();
    await renderApp({ as: ada, path });
    await type('Message', 'My number is 555');
    await press('Send');
    await screen.findByTestId('message');
    await screen.unmountAsync();
    await renderApp({ as: olga, path });
    await screen.findByText('My number is 555');
    setOnline(isOnline);
    await ada.post('/me/deletion');
    setOnline(true);
    await screen.findByText('This message was erased.');
    expect(screen.queryByText(/555/)).toBeNull();
  },
);

test('a message to a deleted organizer is not shown as delivered', async () => {
  const { olga, ada, path } = await groupOfTwo();
  const { body } = await ada.post(
    `/${path.replace('groups', 'events')}/thread`,
  );
  await renderApp({ as: ada, path: `groups/${body.id}` });
  await sendOffline('My refund?', () =>
    olga.post('/me/deletion', { cancelEvents: true }),
  );
  setOnline(true);
  await screen.findByText(/^Not sent. The organizer has deleted/);
  await waitFor(() => expect(screen.queryByLabelText('Message')).toBeNull());
});

test('leaving is confirmed in the sheet that is open, never in a second one', async () => {
  const { ada } = await groupOfTwo();
  await renderApp({ as: ada, path: 'messages' });
  await press(/Harbour Lights/);
  await press('Options');
  const sheet = () => screen.UNSAFE_getAllByType(Modal);
  const [opened] = sheet();
  await press('Leave group');
  await screen.findByText('Leave this group?');
  expect(sheet().map(it => it === opened)).toEqual([true]);
  await press('Leave group');
  await screen.findByText(/Open an event to join/);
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
  await screen.findByText(/Only you and its organizers/);

  await seedTickets(event.plain, [{ name: 'Ada', email: ada.user.email }]);
  await screen.unmountAsync();
  await renderApp({ as: ada, path: `events/${event.id}` });
  await press('Join group');
  expect(await screen.findByText(/Say hello/)).toBeVisible();
});
