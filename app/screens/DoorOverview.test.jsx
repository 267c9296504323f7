import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { newUser, press, renderApp, seedEvent, seedTickets } from '../testing';
import { newId } from '../utils/ids';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** The overview of an event of two tickets, one of which entered twice. */
async function openOverview() {
  const organizer = await newUser({ displayName: 'Olga', isOrganizer: true });
  const event = await seedEvent(organizer.user.id);
  const [{ codeHash }] = await seedTickets(event.vip, [
    { name: 'Zoë', answers: { [event.size.id]: 'L' } },
    { name: 'Ada' },
  ]);
  const at = new Date().toISOString();
  const checkin = () => ({ id: newId(), kind: 'checkin', codeHash, at });
  await organizer.post('/checkins', {
    eventId: event.id,
    deviceId: newId(),
    actions: [checkin(), checkin()],
  });
  await renderApp({ as: organizer, path: `doors/${event.id}/overview` });
  await screen.findByText('1 of 2 in');
  return { organizer, event };
}

test('it shows arrivals and what is owed, and a flag can be handled', async () => {
  const { organizer, event } = await openOverview();
  expect(screen.getByLabelText(/Chart of arrivals/)).toBeOnTheScreen();
  await press('T-shirt by Shirt size');
  await screen.findByLabelText('L: 0 given · 1 owed');

  await press(/1 flag to handle/);
  await screen.findByText('Entered twice');
  await press('Mark handled: Zoë');
  await screen.findByText('Nothing to handle');
  const { body } = await organizer.get(`/events/${event.id}/door`);
  expect(body.flagged).toBe(0);
});

test('the log goes to the share sheet as a file', async () => {
  await openOverview();
  await press('Export the log (CSV)');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect([decodeURI(uri).split('/').pop(), mimeType]).toEqual([
    'Harbour Lights - door-log.csv',
    'text/csv',
  ]);
  const csv = Buffer.from(await new File(uri).bytes()).toString();
  expect(csv).toMatch(/^\uFEFFlocalTime,/);
  expect(csv).toContain(',checkin,Zoë,');
});
