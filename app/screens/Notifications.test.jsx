import { screen, waitFor } from '@testing-library/react-native';
import { phone, resetPhone } from 'expo-notifications';
import { REMINDER_MS } from '../../rules/reminders';
import { sessionEnded } from '../redux/sessionSlice';
import { store } from '../redux/store';
import {
  newUser,
  press,
  renderApp,
  seed,
  seedEvent,
  seedTickets,
  setOnline,
  tap,
  type,
} from '../testing';
import { newId } from '../utils/ids';

beforeEach(resetPhone);

const inHours = hours => new Date(Date.now() + hours * 3_600_000).toJSON();

async function ticketFor({ user }, organizer, fields) {
  const event = await seedEvent(organizer.user.id, fields);
  const [ticket] = await seedTickets(event.plain, [
    { name: 'Ada', email: user.email },
  ]);
  return { event, ticket };
}

async function holder() {
  const [ada, olga] = [await newUser({ displayName: 'Ada' }), await newUser()];
  const { event, ticket } = await ticketFor(ada, olga);
  const broadcast = title =>
    olga.post(`/events/${event.id}/broadcasts`, {
      id: newId(),
      title,
      body: 'Use gate B.',
    });
  return { ada, olga, event, ticket, broadcast };
}

/** The app registers for push once its socket is open. */
async function openConnected(as, path) {
  await renderApp({ as, path });
  await waitFor(async () =>
    expect((await as.get('/me')).body.pushToken).toBeTruthy(),
  );
}

const expectUnread = (as, unread) =>
  waitFor(async () =>
    expect((await as.get('/me/notifications/unread')).body).toEqual({ unread }),
  );
const shownTitles = () => phone.shown.map(it => it.request.content.title);

test('offline it offers a retry, and then says that there are none', async () => {
  const ada = await newUser();
  setOnline(false);
  await renderApp({ as: ada, path: 'notifications' });
  await screen.findByText(/No connection/);
  setOnline(true);
  await press('Try again');
  expect(await screen.findByText('No notifications yet')).toBeVisible();
});

test('with no permission a push is a toast, and joins the list unread', async () => {
  const { ada, broadcast } = await holder();
  await openConnected(ada, 'notifications');
  await broadcast('Gate B');
  await waitFor(() => expect(screen.getAllByText('Gate B')).toHaveLength(2));
  await screen.findByText('New');
  expect([phone.prompts, phone.shown]).toEqual([1, []]);
  await press('Mark all read');
  await waitFor(() => expect(screen.queryByText('New')).toBeNull());
});

test('with permission it is in the tray, where a tap reads and opens it', async () => {
  const { ada, broadcast } = await holder();
  phone.isAllowed = true;
  await openConnected(ada, 'profile');
  await broadcast('Gate B');
  await waitFor(() => expect(shownTitles()).toEqual(['Gate B']));
  expect(phone.shown[0].shouldShowBanner).toBe(true);
  expect(phone.prompts).toBe(0);
  phone.tap(phone.shown[0]);
  await screen.findByText('From the organizer of Harbour Lights');
  await expectUnread(ada, 0);

  phone.lastTap = { notification: phone.shown[0] };
  await screen.unmountAsync();
  await renderApp({ as: ada });
  await screen.findByText('From the organizer of Harbour Lights');
});

test('at a door it makes no banner and no sound', async () => {
  const { ada, broadcast } = await holder();
  const door = await seedEvent(ada.user.id);
  phone.isAllowed = true;
  await openConnected(ada, `doors/${door.id}`);
  await broadcast('Gate B');
  await waitFor(() => expect(shownTitles()).toEqual(['Gate B']));
  expect(phone.shown[0]).toMatchObject({
    shouldShowBanner: false,
    shouldPlaySound: false,
  });
});

test('the phone schedules the reminder, follows the start, and shows it once', async () => {
  const { ada, olga, event } = await holder();
  const times = () => [...phone.scheduled.values()].map(it => it.trigger.date);
  const expectFor = ({ startAt }) =>
    waitFor(() => expect(times()).toEqual([Date.parse(startAt) - REMINDER_MS]));
  phone.willAllow = true;
  await openConnected(ada, 'notifications');
  await expectFor(event);

  const { body: moved } = await olga.put(`/events/${event.id}`, {
    startAt: inHours(50),
  });
  const soon = await ticketFor(ada, olga, {
    title: 'Soon',
    startAt: inHours(3),
  });
  await seed('seedReminder', soon.event);
  await expectFor(moved);
  await seed('seedReminder', moved);
  await screen.findByText('Harbour Lights starts soon');
  await waitFor(() =>
    expect(shownTitles()).toEqual([
      'Harbour Lights has a new time',
      'Soon starts soon',
    ]),
  );

  store.dispatch(sessionEnded());
  await waitFor(() => expect([times(), phone.shown]).toEqual([[], []]));
});

test('an offer from before sign-up, and an invitation, are accepted here', async () => {
  const { ada, olga, event, ticket } = await holder();
  const email = `${newId()}@example.com`;
  await ada.post(`/tickets/${ticket.id}/transfer`, { toEmail: email });
  const bob = await newUser({ email });
  await renderApp({ as: bob, path: 'notifications' });
  await screen.findByText('Ada offers you a ticket');
  await press('Accept');
  await screen.findByText('The ticket for Harbour Lights is yours.');
  expect((await bob.get('/me/tickets')).body.tickets[0].id).toBe(ticket.id);
  await waitFor(() => expect(screen.queryByText('Accept')).toBeNull());

  await olga.post(`/events/${event.id}/staff`, { email });
  await screen.findByText('You are invited to the door staff');
  await press('Accept');
  await screen.findByText('You are on the door staff of Harbour Lights.');
  expect((await bob.get('/me/doors')).body.events[0].role).toBe('staff');
  await expectUnread(bob, 0);
});

test('an offer that is taken back, and a declined invitation, no longer read as open', async () => {
  const { ada, olga, event, ticket } = await holder();
  const bob = await newUser();
  const { email } = bob.user;
  await openConnected(bob, 'notifications');
  const offer = await ada.post(`/tickets/${ticket.id}/transfer`, {
    toEmail: email,
  });
  await screen.findByText('Ada offers you a ticket');
  await ada.post(`/transfers/${offer.body.id}/cancel`);
  await screen.findByText('No longer open');
  await waitFor(() => expect(screen.queryByText('Accept')).toBeNull());

  await olga.post(`/events/${event.id}/staff`, { email });
  await press('Decline');
  await screen.findByText('Decline the invitation to Harbour Lights?');
  await tap(screen.getAllByText('Decline').at(-1));
  await waitFor(() =>
    expect(screen.getAllByText('No longer open')).toHaveLength(2),
  );
  expect((await bob.get('/me/doors')).body.invitations).toEqual([]);
});

test('the list follows a change of language', async () => {
  const { ada, olga, event } = await holder();
  await olga.put(`/events/${event.id}`, { venueName: 'Pier 9' });
  await renderApp({ as: ada, path: 'notifications' });
  await screen.findAllByText('Harbour Lights has a new venue');
  await screen.unmountAsync();
  await renderApp({
    as: ada,
    path: 'notifications',
    preferences: { language: 'es' },
  });
  await screen.findByText('Harbour Lights cambia de lugar');
});

test('before a broadcast the organizer sees whom each audience reaches', async () => {
  const { ada, olga, event } = await holder();
  await seedTickets(
    event.plain,
    [{ name: 'Noa', email: `${newId()}@example.com` }],
    { paymentStatus: 'pending' },
  );
  await renderApp({ as: olga, path: `organize/${event.id}/broadcast` });
  await screen.findByText(/^1 person will be told. 1 cannot be reached/);
  await tap(screen.getByText('Unpaid'));
  await screen.findByText(/^Nobody will be told. 1 cannot be reached/);
  await type('Title', 'Please pay');
  await type('Message', 'By Friday');
  await press('Send');
  await screen.findByText('It reached nobody');
  await expectUnread(ada, 0);
});
