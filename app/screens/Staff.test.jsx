import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import {
  newUser,
  press,
  renderApp,
  restartApp,
  seedEvent,
  serverUrl,
  type,
} from '../testing';

async function newEvent() {
  const organizer = await newUser({ isOrganizer: true });
  const event = await seedEvent(organizer.user.id);
  const route = `/events/${event.id}`;
  const readStaff = async () =>
    (await organizer.get(`${route}/staff`)).body.staff;
  const makeQr = async () =>
    (await organizer.post(`${route}/join-codes`, {})).body;
  return { organizer, event, readStaff, makeQr };
}

test('an invitation is sent, shared and withdrawn, but never to oneself', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const { organizer, event, readStaff } = await newEvent();
  await renderApp({ as: organizer, path: `organize/${event.id}/staff` });
  await press('Invite by e-mail');
  await type('Addresses to invite', organizer.user.email);
  await press('Invite');
  await screen.findByText(/the organizer's own address/);

  await type('Addresses to invite', ' Vera@Example.com ');
  await press('Invite');
  await press('vera@example.com');
  await press('Share invitation link');
  const [{ id }] = await readStaff();
  expect(share.mock.calls[0][0].message).toContain(
    `${serverUrl}/app/doors/${event.id}?invitation=${id}`,
  );

  await press('Withdraw invitation');
  await press('Withdraw');
  await screen.findByText('No staff yet');
  expect(await readStaff()).toEqual([]);
});

test('a volunteer waits through a restart, and the door opens when they are accepted', async () => {
  const { organizer, readStaff, makeQr } = await newEvent();
  await renderApp({ path: `join/${(await makeQr()).code}` });
  await type('Name', 'Vic');
  await press('Ask to join');
  await screen.findByText('Waiting to be accepted');
  const [{ id, number }] = await readStaff();
  await restartApp();
  await screen.findByText(number);
  await organizer.post(`/staff/${id}/approve`);
  await screen.findByText('0 of 0 in');
});
