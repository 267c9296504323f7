import { screen } from '@testing-library/react-native';
import {
  newUser,
  press,
  renderApp,
  seedEvent,
  seedStaff,
  setOnline,
} from '../testing';

test('it greets me, and a featured card opens its event', async () => {
  const ada = await newUser({ displayName: 'Ada' });
  const title = `Gala ${ada.user.id}`;
  await seedEvent((await newUser()).user.id, { title, featured: true });
  await renderApp({ as: ada });
  expect(await screen.findByText('Ada')).toBeVisible();
  await screen.findByText(title);
  expect(screen.queryByText('Your doors')).toBeNull();
  expect(screen.queryByText('This is a demo')).toBeNull();
  await press(title, 'link');
  expect(await screen.findByRole('button', { name: 'Register' })).toBeVisible();
});

test('my next door and an invitation are one tap away, and the rest two', async () => {
  const [ada, olga] = [await newUser(), await newUser()];
  const staff = async (title, startAt) =>
    seedStaff((await seedEvent(olga.user.id, { title, startAt })).id, ada.user);
  await staff('Later door', new Date(Date.now() + 7_200_000));
  await staff('Next door', new Date(Date.now() + 3_600_000));
  const offered = await seedEvent(olga.user.id, { title: 'Offered' });
  await olga.post(`/events/${offered.id}/staff`, { email: ada.user.email });

  await renderApp({ as: ada });
  await screen.findByRole('button', { name: 'Next door' });
  expect(screen.getByRole('button', { name: 'Offered' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Later door' })).toBeNull();
  await press('All doors');
  await press('Later door');
  await screen.findByText('0 of 0 in');
});

test('Favorites lists my hearts; one that cannot be saved comes back', async () => {
  const ada = await newUser();
  const event = await seedEvent((await newUser()).user.id);
  await ada.put(`/events/${event.id}/favorite`);
  await renderApp({ as: ada, path: 'favorites' });
  await screen.findByRole('link', { name: event.title });

  setOnline(false);
  await press('Remove from favorites');
  await screen.findByText(/No connection/);
  setOnline(true);
  await press('Remove from favorites');
  await screen.findByText('No favorites yet');
  expect((await ada.get('/me/favorites')).body.events).toEqual([]);
});

test('it comes back with the network, and a card names zone, city and last day', async () => {
  const ada = await newUser();
  const title = `Congress ${ada.user.id}`;
  await seedEvent((await newUser()).user.id, {
    title,
    featured: true,
    startAt: '2020-05-15T07:00:00.000Z',
    endAt: '2040-05-17T16:00:00.000Z',
  });
  setOnline(false);
  await renderApp({ as: ada });
  await screen.findByText(/No connection/);
  setOnline(true);
  expect(
    await screen.findByRole('link', { name: new RegExp(title) }),
  ).toHaveTextContent(
    /May 15, 2020 · 9:00 AM GMT\+2 – Thu, May 17, 2040.*Barcelona/,
  );
});
