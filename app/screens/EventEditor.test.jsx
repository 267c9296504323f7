import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  loadGazetteer,
  newUser,
  press,
  tap,
  renderApp,
  seedEvent,
  seedTickets,
  setOnline,
  type,
} from '../testing';
import { newId } from '../utils/ids';

async function pickOnIos(label, picked) {
  await press(label);
  const picker = await screen.findByTestId('picker');
  expect(picker.props.timeZoneName).toBe('UTC');
  fireEvent(picker, 'change', { nativeEvent: { timestamp: +picked } });
  await press('Done');
}

async function pickOnAndroid(label, picked) {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  await press(label);
  for (const mode of ['date', 'time']) {
    const [dialog] = open.mock.lastCall;
    expect(dialog).toMatchObject({ mode, timeZoneName: 'UTC' });
    act(() => dialog.onValueChange({}, picked));
  }
}

const pick = Platform.select({ ios: pickOnIos, android: pickOnAndroid });

async function openStored(fields) {
  const olga = await newUser({ isOrganizer: true });
  const event = await seedEvent(olga.user.id, fields);
  await renderApp({ as: olga, path: `editor/${event.id}` });
  await screen.findByLabelText('Title');
  const stored = async () => (await olga.get(`/events/${event.id}`)).body;
  return { olga, event, stored };
}

test("a draft is saved in its city's zone, and shows under Drafts", async () => {
  const olga = await newUser({ isOrganizer: true });
  await loadGazetteer();
  await renderApp({ as: olga, path: 'organize' });
  await screen.findByText('No published events');
  await press('New event');
  await press('Save draft');
  await screen.findByText('Not saved. Check: Title, Starts, Ends and 1 more.');

  await type('Title', 'Night Market');
  await pick('Starts', new Date('2031-05-17T20:00Z'));
  await type('Places', '40');
  await type('City', 'tokyo');
  await press('Save draft');
  await screen.findByText('Draft saved');
  expect((await olga.get('/me/events')).body.events).toMatchObject([
    {
      status: 'draft',
      timezone: 'Asia/Tokyo',
      startAt: '2031-05-17T11:00:00.000Z',
      endAt: '2031-05-17T13:00:00.000Z',
    },
  ]);
  await press('Back');
  await press('Drafts', 'radio');
  await screen.findByRole('button', { name: /Night Market/ });
});

test('a failed save, and one that came second, lose nothing', async () => {
  const { olga, event, stored } = await openStored();
  await type('Title', 'Typed here');
  setOnline(false);
  await press('Save');
  await screen.findByText(/No connection/);
  setOnline(true);
  await olga.put(`/events/${event.id}`, { description: 'Saved elsewhere' });
  await press('Save');
  await screen.findByText(/was changed elsewhere/);
  await press('Save');
  await screen.findByText('Changes saved');
  expect(await stored()).toMatchObject({
    title: 'Typed here',
    description: 'Saved elsewhere',
  });
});

test('a level that sold meanwhile comes back, and cannot fall below its sales', async () => {
  const { event, stored } = await openStored();
  await seedTickets(
    event.plain,
    ['A', 'B', 'C'].map(name => ({ name })),
  );
  await press(/^General/);
  await press('Remove');
  await screen.findByText('Remove “General”?');
  await tap(screen.getAllByRole('button', { name: 'Remove' }).at(-1));
  await waitFor(() => expect(screen.queryByLabelText('Level name')).toBeNull());
  await press('Save');
  await screen.findByText('General has tickets, so it cannot be removed.');

  await press(/^General/);
  await type('Places', '2');
  await press('Save');
  await screen.findByText('3 are taken already, so it cannot be lower.');
  expect((await stored()).levels[0].quantity).toBe(event.plain.quantity);
});

test('leaving with changes asks first, and so does cancelling the event', async () => {
  const { stored } = await openStored();
  await type('Title', 'Typed here');
  await press('Back');
  await press('Go back');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Typed here');

  await press('Cancel the event');
  await screen.findByText('Cancel this event?');
  expect((await stored()).status).toBe('published');
  await press('Yes, cancel it');
  await screen.findByText('Event cancelled');
  expect((await stored()).status).toBe('cancelled');
});

test("another organizer's event opens no form", async () => {
  const event = await seedEvent((await newUser()).user.id);
  await renderApp({ as: await newUser(), path: `editor/${event.id}` });
  await screen.findByText(
    'Only its organizer and managers can edit this event.',
  );
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('a move says how many are told, and takes the schedule along', async () => {
  const olga = await newUser({ isOrganizer: true });
  const times = day => [
    `2031-05-${day}T18:00:00.000Z`,
    `2031-05-${day}T20:00:00.000Z`,
  ];
  const [startAt, endAt] = times(17);
  const event = await seedEvent(olga.user.id, { startAt, endAt });
  const path = `/events/${event.id}`;
  await olga.put(path, {
    schedule: [{ id: newId(), title: 'Set', startsAt: startAt, endsAt: endAt }],
  });
  const { id: userId, email } = (await newUser()).user;
  await seedTickets(event.plain, [{ name: 'Ana', userId, email }]);
  await renderApp({ as: olga, path: `editor/${event.id}` });
  await pick('Starts', new Date('2031-05-24T20:00Z'));
  await press('Save');
  await screen.findByText(/told the old and new[^]*1 person/);
  await press('Go back');
  expect((await olga.get(path)).body.startAt).toBe(startAt);

  await press('Save');
  await press('Yes, save it');
  await screen.findByText('Changes saved');
  const [{ startsAt, endsAt }] = (await olga.get(path)).body.schedule;
  expect([startsAt, endsAt]).toEqual(times(24));
});

test('a live event goes into the past only after a question', async () => {
  await openStored();
  await pick('Starts', new Date('2020-05-24T20:00Z'));
  await press('Save');
  expect(await screen.findByText('This date has passed')).toBeVisible();
});

test('a corrected start loses its error, and so does its end', async () => {
  await renderApp({ as: await newUser({ isOrganizer: true }), path: 'editor' });
  await type('Title', 'Night Market');
  await type('Places', '40');
  await press('Save draft');
  await screen.findByText('Not saved. Check: Starts, Ends.');
  await pick('Starts', new Date('2031-05-17T20:00Z'));
  expect(screen.queryByText(/Fill this in|Not saved/)).toBeNull();
});

test('a slip in City that is taken back moves nothing', async () => {
  await loadGazetteer();
  const { stored } = await openStored({
    city: 'Valencia',
    lat: 39.47,
    lng: -0.38,
  });
  const before = await stored();
  for (const text of ['Valencia ', 'Valencia', 'Valenci'])
    await type('City', text);
  await screen.findAllByRole('radio', { name: /Venezuela/ });
  await type('City', 'Valencia');
  await press('Save');
  await screen.findByText('Changes saved');
  const { lat, timezone, startAt } = before;
  expect(await stored()).toMatchObject({ lat, timezone, startAt });
});

test('a draft is deleted, not cancelled', async () => {
  const { stored } = await openStored({ status: 'draft' });
  expect(screen.queryByText('Cancel the event')).toBeNull();
  await type('Title', 'Typed here');
  await press('Delete the draft');
  await press('Yes, delete it');
  await screen.findByText('No published events');
  expect((await stored()).error).toBe('not_found');
});
