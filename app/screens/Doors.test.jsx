import { screen, within } from '@testing-library/react-native';
import {
  newUser,
  press,
  tap,
  renderApp,
  restartApp,
  seedEvent,
  seedStaff,
  seedTickets,
  setOnline,
} from '../testing';

test('with no doors it says how to get one', async () => {
  const ada = await newUser();
  await renderApp({ as: ada, path: 'doors' });
  expect(await screen.findByText(/Ask an organizer/)).toHaveTextContent(
    ada.user.email,
    { exact: false },
  );
});

test('it lists my own events, those I staff and my invitations, and no others', async () => {
  const [ada, other] = [await newUser(), await newUser()];
  await seedEvent(ada.user.id, { title: 'Mine' });
  await seedEvent(other.user.id, { title: 'Foreign' });
  const staffed = await seedEvent(other.user.id, { title: 'Staffed' });
  await seedStaff(staffed.id, ada.user);
  const offered = await seedEvent(other.user.id, { title: 'Offered' });
  await other.post(`/events/${offered.id}/staff`, { email: ada.user.email });

  await renderApp({ as: ada, path: 'doors' });
  for (const [name, role] of [
    ['Mine', /Organizer$/],
    ['Staffed', /Staff$/],
    ['Offered', /Invited/],
  ]) {
    const row = await screen.findByRole('button', { name });
    expect(within(row).getByText(role)).toBeVisible();
  }
  expect(screen.queryByText('Foreign')).toBeNull();
});

test('with no network it offers a retry', async () => {
  const ada = await newUser();
  await seedEvent(ada.user.id);
  setOnline(false);
  await renderApp({ as: ada, path: 'doors' });
  await screen.findByText(/No connection/);
  setOnline(true);
  await press('Try again');
  expect(await screen.findByText('Harbour Lights')).toBeVisible();
});

test('a phone closed at a door opens on it again, with no network', async () => {
  const ada = await newUser();
  const event = await seedEvent(ada.user.id);
  await seedTickets(event.plain, [{ name: 'Guest' }]);
  await renderApp({ as: ada });
  await press(event.title);
  await screen.findByText('0 of 1 in');
  setOnline(false);
  await restartApp();
  await screen.findByText('0 of 1 in');
  // The native header is rendered even where it is hidden, so there are two.
  await tap(screen.getAllByRole('button', { name: 'Back' })[0]);
  expect(await screen.findByText('On this phone')).toBeVisible();
});

test('the Feed shows every door that is running, however many began before it', async () => {
  const ada = await newUser();
  const inDays = days => new Date(Date.now() + days * 86_400_000).toISOString();
  for (const [title, from] of [
    ['Show', -20],
    ['Fair', -10],
    ['Tonight', -0.01],
  ]) {
    await seedEvent(ada.user.id, {
      title,
      startAt: inDays(from),
      endAt: inDays(1),
      status: 'published',
    });
  }
  await renderApp({ as: ada });
  expect(await screen.findAllByText('Organizer')).toHaveLength(3);
});
