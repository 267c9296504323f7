import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { onLogLine } from '../utils/log';

/** False if the control was too new to take the tap. */
function tapOnce(element) {
  let isTaken = true;
  const stop = onLogLine(({ text }) => {
    if (text.startsWith('A tap came too soon')) isTaken = false;
  });
  fireEvent.press(element);
  stop();
  return isTaken;
}

// A test is quicker than any person, so it taps again until the app takes it.
const tapUntilTaken = find =>
  waitFor(() => expect(tapOnce(find())).toBe(true), { interval: 120 });

export const tap = element => tapUntilTaken(() => element);

/** Does not wait for the handler, which may itself wait for the next press. */
export const press = (name, role = 'button') =>
  tapUntilTaken(() => screen.getByRole(role, { name, disabled: false }));

/** By its text, since a tab's role differs between iOS and Android. */
export const openTab = title => tapUntilTaken(() => screen.getByText(title));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
