import { screen } from '@testing-library/react-native';
import { newUser, press, renderApp } from '../../testing';
import { logText } from '../../utils/log';

let mockIsBroken = true;
jest.mock('../../screens/Favorites', () => {
  const Favorites = jest.requireActual('../../screens/Favorites').default;
  return ({ nothing }) => (mockIsBroken ? nothing.here : <Favorites />);
});

test('a screen that throws says so, is logged, and can start afresh', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ as: await newUser(), path: 'favorites' });
  await screen.findByText('This screen failed');
  expect(logText()).toMatch(/error A screen failed: Cannot read.*here/);
  mockIsBroken = false;
  await press('Try again');
  await screen.findByText(/No favorites/);
});
