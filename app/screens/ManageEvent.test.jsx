import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import {
  newUser,
  press,
  renderApp,
  seedEvent,
  seedStaff,
  seedTickets,
  type,
} from '../testing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** An event with two unpaid tickets, and the screen behind a line of its hub. */
async function openFromHub(destination) {
  const organizer = await newUser({ isOrganizer: true });
  const holder = await newUser();
  const event = await seedEvent(organizer.user.id, { capacity: 40 });
  const { id: userId, email } = holder.user;
  await seedTickets(
    event.vip,
    [
      { name: 'Zoë', userId, email, answers: { [event.diet.id]: 'Vegan' } },
      { name: 'Ada' },
    ],
    { paymentStatus: 'pending' },
  );
  await renderApp({ as: organizer, path: `organize/${event.id}` });
  await screen.findByText('2 of 40 places taken');
  await press(destination);
  const read = async list =>
    (await organizer.get(`/events/${event.id}/${list}`)).body[list];
  return { organizer, event, read };
}

test('only its organizer manages an event', async () => {
  const { user } = await newUser({ isOrganizer: true });
  const event = await seedEvent(user.id);
  await renderApp({ as: await newUser(), path: `organize/${event.id}/staff` });
  expect(await screen.findByText('This is not your event')).toBeOnTheScreen();
});

test('orders are waived together, a ticket is cancelled, and the list is shared', async () => {
  const { read } = await openFromHub(/^Attendees/);
  await press('Select all');
  await press('Waive');
  await screen.findByText('2 orders waived');

  await press(/^Zoë/);
  await screen.findByText('Diet');
  await press('Cancel ticket');
  await screen.findByText('Cancel this ticket?');
  await press('Yes, cancel it');
  await screen.findByText('Ticket cancelled');
  expect(await read('attendees')).toMatchObject([
    { holderName: 'Ada', status: 'valid', paymentStatus: 'waived' },
    { holderName: 'Zoë', status: 'cancelled', paymentStatus: 'waived' },
  ]);

  await press('Filters');
  await press('Only with items owed', 'switch');
  await press('Show attendees');
  await screen.findByText(/^1 ticket · /);
  await press('Export');
  await press(/numbered list/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  const text = Buffer.from(await new File(uri).bytes()).toString();
  expect([mimeType, text.match(/^\d.*/gm)]).toEqual(['text/plain', ['1. Ada']]);
});

test.each([
  ['VIP', 'Sent to 1 person'],
  ['General', 'It reached nobody'],
])('a broadcast to %s says how many it reached', async (level, outcome) => {
  await openFromHub(/^Broadcast/);
  await press(level, 'radio');
  await type('Title', 'Gate B');
  await type('Message', 'Use gate B tonight.');
  await press('Send');
  expect(await screen.findByText(outcome)).toBeOnTheScreen();
});

test('news is posted, and leaving afterwards asks nothing', async () => {
  const { read } = await openFromHub(/^Post news/);
  await type('News', 'Doors open at six.');
  await press('Post');
  await press('Done');
  await screen.findByText('2 of 40 places taken');
  expect(await read('news')).toMatchObject([{ body: 'Doors open at six.' }]);
});

test('the unpaid are counted, and the count opens them', async () => {
  await openFromHub(/^2 Unpaid/);
  expect(await screen.findByText('2 tickets · Unpaid')).toBeOnTheScreen();
});

test('a duplicate opens as a draft, a week later', async () => {
  const { organizer, event } = await openFromHub(/^Duplicate event/);
  await press('Make the draft');
  await screen.findByText('Delete the draft');
  const [copy] = (await organizer.get('/me/events?status=draft')).body.events;
  const days = (Date.parse(copy.startAt) - Date.parse(event.startAt)) / 864e5;
  expect([copy.title, Math.round(days)]).toEqual([event.title, 7]);
});

test('a manager becomes an organizer to duplicate, and cannot delete a draft', async () => {
  const [olga, max] = [await newUser(), await newUser()];
  const event = await seedEvent(olga.user.id, { status: 'draft' });
  const { id } = await seedStaff(event.id, max.user);
  await olga.patch(`/staff/${id}`, { role: 'manager' });
  await renderApp({ as: max, path: `organize/${event.id}` });
  await press(/^Duplicate event/);
  expect(screen.queryByText('Delete the draft')).toBeNull();
  await press('Become an organizer');
  await press('Make the draft');
  expect(await screen.findByText('Delete the draft')).toBeOnTheScreen();
});
