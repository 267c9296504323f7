import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import * as brightness from 'expo-brightness';
import { Platform } from 'react-native';
import { persistor } from '../redux/store';
import {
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
import { newId } from '../utils/ids';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(async () => 0.3),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));

const inHours = hours => new Date(Date.now() + hours * 3_600_000).toISOString();

async function giveTicket({ user }, fields) {
  const organizer = await newUser();
  const event = await seedEvent(organizer.user.id, fields);
  const [ticket] = await seedTickets(event.plain, [
    { name: user.displayName, email: user.email },
  ]);
  return { ...ticket, organizer, event };
}

async function editEvent({ organizer, event }, fields) {
  const route = `/events/${event.id}`;
  const { body } = await organizer.get(route);
  expect((await organizer.put(route, { ...body, ...fields })).status).toBe(200);
}

async function stored() {
  await persistor.flush();
  return AsyncStorage.getItem('persist:foyer');
}

async function offerToBen() {
  const ada = await newUser({ displayName: 'Ada' });
  const ben = await newUser({ displayName: 'Ben' });
  const ticket = await giveTicket(ada);
  const { body: offer } = await ada.post(`/tickets/${ticket.id}/transfer`, {
    toEmail: ben.user.email,
  });
  return { ada, ben, ticket, offer, path: `transfers/${offer.id}` };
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
  await editEvent(ticket, { transferAllowed: false });

  await screen.findByText('This offer can no longer be accepted');
  expect(screen.getByText(/does not allow transfers/)).toBeVisible();
});

test('an open offer shows the amount owed, and follows its withdrawal', async () => {
  const { ada, ben, ticket, offer, path } = await offerToBen();
  await ticket.organizer.post(`/events/${ticket.eventId}/payments`, {
    registrationIds: [ticket.registrationId],
    paymentStatus: 'pending',
  });
  await renderApp({ as: ben, path });
  await screen.findByText('To pay · €20');
  await ada.post(`/transfers/${offer.id}/cancel`);
  await screen.findByText('Offer closed');
});

test('an open ticket follows a move and a transfer', async () => {
  const { ada, ben, ticket, offer } = await offerToBen();
  await renderApp({ as: ada, path: `tickets/${ticket.id}` });
  await screen.findByText('Pier 4, Barcelona');
  await editEvent(ticket, {
    startAt: '2099-07-03T16:00:00Z',
    endAt: '2099-07-05T16:00:00Z',
  });
  await screen.findByText(/^Fri, Jul 3, 2099 · 6:00 PM \S+ – Sun, Jul 5$/);

  await ben.post(`/transfers/${offer.id}/accept`);
  await screen.findByText('This ticket is not in your account');
  expect(await stored()).not.toContain(ticket.code);
});

test('a ticket shows its stations, and ticks off an item that is handed out', async () => {
  const ada = await newUser();
  const ticket = await giveTicket(ada);
  const { id, codeHash, event, organizer } = ticket;
  const desk = { id: newId(), name: 'Pickup', entry: 'none' };
  const gate = { id: event.id, name: 'Gate', entry: 'daily', promoItemIds: [] };
  await editEvent(ticket, { stations: [gate, desk] });
  await organizer.patch(`/tickets/${id}`, { levelId: event.vip.id });
  await renderApp({ as: ada, path: `tickets/${id}` });
  await screen.findByText('One entry a day');
  expect(screen.getByText('3 of 3 to collect · Pickup')).toBeVisible();

  const shirt = {
    id: newId(),
    kind: 'handout',
    codeHash,
    at: inHours(0),
    count: 1,
  };
  await organizer.post('/checkins', {
    eventId: event.id,
    deviceId: newId(),
    actions: [{ ...shirt, promoItemId: event.shirt.id, stationId: desk.id }],
  });
  await screen.findByText('Collected');
});

test('the screen is at full brightness only while it shows the QR', async () => {
  const ada = await newUser();
  const { id } = await giveTicket(ada);
  const { setBrightnessAsync: set, restoreSystemBrightnessAsync } = brightness;
  await renderApp({ as: ada, path: `tickets/${id}` });
  await screen.findByLabelText('Ticket QR code');
  await waitFor(() => expect(set).toHaveBeenLastCalledWith(1));

  jest.clearAllMocks();
  await press('Transfer');
  await waitFor(() =>
    expect([set.mock.calls, restoreSystemBrightnessAsync.mock.calls]).toEqual(
      Platform.OS === 'ios' ? [[[0.3]], []] : [[], [[]]],
    ),
  );
});

test('a holder mends an answer, and leaves what the organizer changed meanwhile', async () => {
  const ada = await newUser();
  const { id, event, organizer } = await giveTicket(ada);
  await renderApp({ as: ada, path: `tickets/${id}` });
  await press(/Your answers/);
  await press('L', 'radio');
  await organizer.patch(`/tickets/${id}`, {
    answers: { [event.diet.id]: 'Vegan' },
  });
  await press('Save');

  await screen.findByText('Answers saved.');
  expect((await ada.get(`/tickets/${id}`)).body.answers).toEqual({
    [event.size.id]: 'L',
    [event.diet.id]: 'Vegan',
  });
});

test('a flood of tickets in my name pushes out none that I bought or opened', async () => {
  const ada = await newUser();
  const { id: buyerId, email } = ada.user;
  const gift = await giveTicket(ada, { title: 'Gift' });
  const [bought] = await seedTickets(gift.event.plain, [{ name: 'Ada' }], {
    buyerId,
  });
  await renderApp({ as: ada, path: `tickets/${gift.id}` });
  await screen.findByLabelText('Ticket QR code');
  const junk = await giveTicket(ada, {
    title: 'Junk',
    startAt: inHours(1),
    endAt: inHours(8000),
  });
  await seedTickets(
    junk.event.plain,
    Array(3200).fill({ name: 'Junk', email }),
  );
  await restartApp();
  await openTab('My tickets');

  await screen.findByText(/^Too many tickets/);
  const kept = await stored();
  expect(
    [bought.code, gift.code].filter(code => kept.includes(code)),
  ).toHaveLength(2);
  expect(Buffer.byteLength(kept)).toBeLessThan(1_500_000);
});
