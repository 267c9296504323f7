import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { persistor } from '../redux/store';
import {
  newUser,
  press,
  renderApp,
  seedEvent,
  seedTickets,
  setOnline,
  type,
} from '../testing';

const inHours = hours => new Date(Date.now() + hours * 3_600_000).toISOString();

async function giveTicket({ user }, fields) {
  const organizer = await newUser();
  const event = await seedEvent(organizer.user.id, fields);
  const [ticket] = await seedTickets(event.plain, [
    { name: user.displayName, email: user.email },
  ]);
  return { ...ticket, organizer, event };
}

async function offerToBen() {
  const ada = await newUser({ displayName: 'Ada' });
  const ben = await newUser({ displayName: 'Ben' });
  const ticket = await giveTicket(ada);
  const { body: offer } = await ada.post(`/tickets/${ticket.id}/transfer`, {
    toEmail: ben.user.email,
  });
  return { ada, ben, ticket, path: `transfers/${offer.id}` };
}

test('a ticket is upcoming until its event has ended', async () => {
  const ada = await newUser();
  const startAt = inHours(-3);
  await giveTicket(ada, { title: 'Running', startAt, endAt: inHours(1) });
  await giveTicket(ada, { title: 'Ended', startAt, endAt: inHours(-1) });
  await renderApp({ as: ada, path: 'tickets' });

  await screen.findByText('Running');
  expect(screen.queryByText('Ended')).toBeNull();
  await press('Past', 'radio');
  await screen.findByText('Ended');
  expect(screen.queryByText('Running')).toBeNull();
});

test("the phone's next user gets none of the stored tickets", async () => {
  const [ada, ben] = [await newUser(), await newUser()];
  const { code } = await giveTicket(ada);
  const stored = async () => {
    await persistor.flush();
    return AsyncStorage.getItem('persist:foyer');
  };
  await renderApp({ as: ada, path: 'tickets' });
  await screen.findByText('Harbour Lights');
  expect(await stored()).toContain(code);

  await screen.unmountAsync();
  setOnline(false);
  await renderApp({ as: ben, path: 'tickets' });
  await screen.findByText('Try again');
  expect(screen.queryByText('Harbour Lights')).toBeNull();
  expect(await stored()).not.toContain(code);
});

test('an offer can be taken back, and a cancelled ticket has no QR', async () => {
  const ada = await newUser();
  const { id } = await giveTicket(ada);
  await renderApp({ as: ada, path: `tickets/${id}` });
  await screen.findByLabelText('Ticket QR code');

  await press('Transfer');
  await type("Recipient's e-mail", ' Ben@Example.com');
  await press('Send offer');
  await screen.findByText(/^ben@example.com can accept until/);
  await press('Cancel offer');
  await screen.findByText('Send offer');
  expect((await ada.get(`/tickets/${id}`)).body.transfer).toBeNull();

  await screen.unmountAsync();
  await renderApp({ as: ada, path: `tickets/${id}` });
  await press('Cancel ticket');
  await press('Yes, cancel it');
  await screen.findByText('This ticket was cancelled.');
  expect(screen.queryByLabelText('Ticket QR code')).toBeNull();
  expect(screen.queryByText('Transfer')).toBeNull();
});

test('a declined offer leaves the ticket with its holder', async () => {
  const { ada, ben, ticket, path } = await offerToBen();
  await renderApp({ as: ben, path });
  await press('Decline');
  await press('Yes, decline it');

  await screen.findByText('Offer closed');
  expect((await ada.get(`/tickets/${ticket.id}`)).body).toMatchObject({
    code: ticket.code,
    transfer: null,
  });
});

test('an offer that became impossible while it was open says why', async () => {
  const { ben, ticket, path } = await offerToBen();
  await renderApp({ as: ben, path });
  await screen.findByText('Accept ticket');
  await ticket.organizer.put(`/events/${ticket.event.id}`, {
    ...(await ticket.organizer.get(`/events/${ticket.event.id}`)).body,
    transferAllowed: false,
  });
  await press('Accept ticket');

  await screen.findByText('This offer can no longer be accepted');
  expect(screen.getByText(/does not allow transfers/)).toBeVisible();
});
