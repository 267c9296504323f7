import { screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { v7 as newId } from 'uuid';
import {
  newUser,
  press,
  renderApp,
  seedEvent,
  seedTickets,
  type,
} from '../testing';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

async function openAttendees(prepare) {
  const organizer = await newUser({ isOrganizer: true });
  const event = await seedEvent(organizer.user.id);
  const prepared = await prepare?.(event);
  await renderApp({ as: organizer, path: `organize/${event.id}/attendees` });
  const read = async () =>
    (await organizer.get(`/events/${event.id}/attendees`)).body.attendees;
  return { event, prepared, read };
}

test('a guest is added with companions, and has a QR to show and print', async () => {
  const { read } = await openAttendees();
  await press('Add guests');
  await press('Add to the list');
  await screen.findByText('Fill this in.');
  await type('Name', 'Anne <Dupont> +2');
  await press('VIP', 'radio');
  await press('Unpaid', 'radio');
  await press('Add to the list');
  await screen.findByText('Anne <Dupont> is on the list, with 3 tickets');
  const guest = { holderName: 'Anne <Dupont>', levelName: 'VIP', buyer: null };
  expect(await read()).toMatchObject([
    guest,
    guest,
    { paymentStatus: 'pending' },
  ]);

  await type('Name', 'Bo');
  await press('Add to the list');
  await press(/^Bo/);
  await screen.findByLabelText(/QR code/);
  await press('Print');
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  expect(printAsync.mock.calls[0][0].html).toMatch(/Bo\s*<\/h2>[^]*<svg/);
});

test('an edit asks before a new address ends the old code, and New code asks too', async () => {
  const { event, read } = await openAttendees(({ plain }) =>
    seedTickets(plain, [{ name: 'Zoe', email: 'zoe@example.com' }]),
  );
  await press(/^Zoe/);
  await press('Edit');
  await type('Name', 'Zoë');
  await type('E-mail (optional)', 'Zoe@Example.org');
  await press('L', 'radio');
  await press('Save');
  await screen.findByText(/The ticket gets a new code/);
  await press('Yes, change it');
  await screen.findByRole('button', { name: /^Zoë/ });
  expect(await read()).toMatchObject([
    { holderEmail: 'zoe@example.org', answers: { [event.size.id]: 'L' } },
  ]);

  await press('New code');
  await press('Yes, replace it');
  await screen.findByText('The ticket has a new code');
});

test("a buyer's tickets are cancelled and the buyer blocked, from any of them", async () => {
  const hoarder = await newUser({ displayName: 'Hoarder' });
  const order = ({ id: eventId, plain }, name) =>
    hoarder.post('/registrations', {
      id: newId(),
      eventId,
      levelId: plain.id,
      attendees: [{ name, email: hoarder.user.email }],
    });
  const { event, read } = await openAttendees(async seeded => {
    await seedTickets(seeded.plain, [{ name: 'Honest' }]);
    await order(seeded, 'Fake One');
    await order(seeded, 'Fake Two');
  });
  await press(/^Fake One/);
  await press('Buyer’s tickets');
  await screen.findByText('2 tickets');
  await press('Cancel all and block');
  await press('Yes, cancel and block');
  await screen.findByText('Blocked, and 2 tickets cancelled');
  expect((await read()).map(({ status }) => status)).toEqual([
    'cancelled',
    'cancelled',
    'valid',
  ]);
  expect((await order(event, 'Fake Three')).status).toBe(403);

  await press('Unblock');
  await screen.findByText('They can order again');
  expect((await order(event, 'Fake Three')).status).toBe(201);
});

test('pasted rows are previewed, and a bad line is left out only on request', async () => {
  const { read } = await openAttendees();
  await press('Import');
  await type(
    'Or paste rows',
    'Name\tMail\nAda\tada@example.com\nBo\tbo at home',
  );
  await press('Preview the rows');
  await screen.findByText(/Line 3: “bo at home” is not an address/);
  expect(screen.getByRole('button', { name: /Settle the/ })).toBeDisabled();
  await press('Leave this line out', 'switch');
  await press('Import 1 guest');
  await screen.findByText('1 line left out');
  expect(await read()).toMatchObject([{ holderName: 'Ada' }]);
});
