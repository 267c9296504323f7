import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { AccessibilityInfo, ScrollView } from 'react-native';
import {
  newUser,
  press,
  renderApp,
  seedEvent,
  seedStaff,
  seedTickets,
  setOnline,
} from '../testing';

jest.mock('expo-camera', () => {
  const { View } = jest.requireActual('react-native');
  const permission = jest.fn();
  return {
    CameraView: props => <View testID="camera" {...props} />,
    Camera: {
      requestCameraPermissionsAsync: permission,
      getCameraPermissionsAsync: permission,
    },
  };
});
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

const HIDDEN = { includeHiddenElements: true };
const camera = () => screen.getByTestId('camera', HIDDEN);
const show = ({ code }) =>
  fireEvent(camera(), 'barcodeScanned', { data: code });
const headline = name => screen.findByRole('heading', { name });

/** Opens the door as staff. Ada has a plain ticket, and Ben a VIP one. */
async function openDoor({ granted = true, ...app } = {}) {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  const organizer = await newUser();
  const staff = await newUser({ displayName: 'Sam' });
  const event = await seedEvent(organizer.user.id);
  await seedStaff(event.id, staff.user);
  const [ada] = await seedTickets(event.plain, [{ name: 'Ada Müller' }]);
  const [ben] = await seedTickets(event.vip, [
    { name: 'Ben', answers: { [event.size.id]: 'L' } },
  ]);
  await renderApp({ as: staff, path: `doors/${event.id}`, ...app });
  await screen.findByText('List: just now');
  const serverCounts = checkedIn =>
    waitFor(async () => {
      const { body } = await organizer.get(`/events/${event.id}/door`);
      expect(body).toMatchObject({ checkedIn, flagged: 0 });
    });
  return { ada, ben, serverCounts };
}

test('a scan is announced and checked in, with the torch on', async () => {
  const { ada, serverCounts } = await openDoor();
  await press('Torch', 'switch');
  await waitFor(() => expect(camera()).toHaveProp('enableTorch', true));

  show(ada);
  await press('Check in');

  await headline('Checked in');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Valid ticket. Ada Müller',
  );
  await serverCounts(1);
});

test('the checklist shows the size, gives a part, and refuses past the limit', async () => {
  const { ben } = await openDoor();
  show(ben);
  expect(await screen.findByText('L')).toBeVisible();

  await press('Give 1: Drink');
  await screen.findByRole('checkbox', { name: 'Drink, 1 of 3 given' });
  await press('T-shirt, 0 of 1 given', 'checkbox');
  await press('T-shirt, 1 of 1 given', 'checkbox');

  await headline('Refused');
  expect(screen.getByText('1 of 1 given')).toBeVisible();
});

test('Express takes a keyboard-type scanner offline, and sends later', async () => {
  const { ada, serverCounts } = await openDoor({
    preferences: { doorMode: 'express' },
  });
  setOnline(false);

  fireEvent.changeText(
    screen.getByTestId('keyboard-scanner', HIDDEN),
    `${ada.code.toLowerCase()}\r\n`,
  );

  await headline('Checked in');
  await screen.findByText('1 waiting');
  await serverCounts(0);
  setOnline(true);
  await serverCounts(1);
});

test('with the camera denied there is a way to the settings, and search', async () => {
  const { serverCounts } = await openDoor({ granted: false });
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  await press('Search by name');
  fireEvent.changeText(await screen.findByLabelText('Name or e-mail'), 'mull');
  await press(/Ada Müller/);
  await press('Check in');

  await headline('Checked in');
  await serverCounts(1);
});

test('the camera switches, and starts with the one that was chosen', async () => {
  await openDoor({ preferences: { doorCamera: 'front' } });
  expect(camera()).toHaveProp('facing', 'front');
  await press('Camera 2 of 2: switch');
  await waitFor(() => expect(camera()).toHaveProp('facing', 'back'));

  const lenses = ['Back Camera', 'Back Ultra Wide Camera'];
  fireEvent(camera(), 'availableLensesChanged', { lenses });
  for (const number of [1, 2, 3]) await press(`Camera ${number} of 4: switch`);
  await waitFor(() => expect(camera()).toHaveProp('selectedLens', lenses[1]));
});

test("no scroll view takes a tap to close the scanner's unseen keyboard", async () => {
  const { ben } = await openDoor({ granted: false });
  const tapRules = () =>
    screen
      .UNSAFE_getAllByType(ScrollView)
      .filter(view => within(view).queryByText(/camera is blocked|T-shirt/))
      .map(view => view.props.keyboardShouldPersistTaps);
  await screen.findByText('The camera is blocked');
  expect(tapRules()).toEqual(['handled']);
  fireEvent.changeText(
    screen.getByTestId('keyboard-scanner', HIDDEN),
    `${ben.code}\n`,
  );
  await headline('Valid ticket');
  expect(tapRules()).toEqual(['handled']);
});
