import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { api } from '../services/api/client';
import {
  newUser,
  press,
  renderApp,
  seedEvent,
  seedTickets,
  type,
} from '../testing';
import { newId } from '../utils/ids';

async function openRegistration(fields, sold = 0) {
  const [ada, olga] = [await newUser({ displayName: 'Ada' }), await newUser()];
  const event = await seedEvent(olga.user.id, fields);
  await seedTickets(event.plain, Array(sold).fill({ name: 'Guest' }));
  await renderApp({ as: ada, path: `events/${event.id}/register` });
  await press(/General/, 'radio');
  const tickets = async () => (await ada.get('/me/tickets')).body.tickets;
  return { event, olga, tickets };
}

const reachSummary = async () => {
  await press('Continue');
  await screen.findByText('Check and confirm');
};

test.each([
  ['the limit per order', { maxPerOrder: 2 }, 0],
  ['the places left', { capacity: 3 }, 1],
])('the quantity stops at %s', async (name, fields, sold) => {
  await openRegistration(fields, sold);
  await press('One ticket more');
  expect(screen.getByText('Up to 2')).toBeVisible();
  expect(screen.getByLabelText('One ticket more')).toBeDisabled();
});

test('only the first attendee is filled in, and a ticket taken off is not checked', async () => {
  await openRegistration();
  await press('One ticket more');
  await press('Continue');
  await press('Continue');
  expect(await screen.findAllByText('Fill this in.')).toHaveLength(2);

  await press('Previous');
  await press('One ticket fewer');
  await press('Continue');
  await type('Diet (optional)', 'Vegan');
  await reachSummary();
  expect(screen.getByText('1 × General')).toBeVisible();
});

test('a level that sells out meanwhile leads back to the levels, and keeps what was typed', async () => {
  const { event, olga, tickets } = await openRegistration();
  await press('Continue');
  await type('Diet (optional)', 'Vegan');
  await reachSummary();
  const { body } = await olga.get(`/events/${event.id}`);
  body.levels[0].quantity = 0;
  await olga.put(`/events/${event.id}`, body);
  await press('Confirm');

  await screen.findByText('Sold out, choose another level');
  expect(screen.getByRole('radio', { name: /General/ })).toBeDisabled();
  await press(/VIP/, 'radio');
  await press('Continue');
  await reachSummary();
  await press('Confirm');
  await screen.findByText('Ada · VIP');
  expect(await tickets()).toMatchObject([
    { levelName: 'VIP', answers: { [event.diet.id]: 'Vegan' } },
  ]);
});

test('a question added meanwhile is asked, with its error in place', async () => {
  const { event, olga } = await openRegistration();
  await press('Continue');
  await reachSummary();
  const { body } = await olga.get(`/events/${event.id}`);
  body.questions.push({ id: newId(), label: 'Club', required: true });
  await olga.put(`/events/${event.id}`, body);
  await press('Confirm');

  expect(await screen.findByText('Fill this in.')).toBeVisible();
  expect(screen.getByLabelText('Club')).toBeVisible();
});

describe('when requests arrive but their replies are lost', () => {
  const { adapter } = api.defaults;
  const mend = () => Object.assign(api.defaults, { adapter });
  afterEach(mend);

  async function confirmUnanswered() {
    const registration = await openRegistration();
    await press('Continue');
    await reachSummary();
    // The list of tickets stays cut off, so only the retry can tell the truth.
    let isFirstTry = true;
    api.defaults.adapter = async config => {
      const answer = await adapter(config);
      const isOrder = config.url === '/registrations';
      if (isOrder && !isFirstTry) return answer;
      if (isOrder) isFirstTry = false;
      throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    };
    await press('Confirm');
    await screen.findByText(/No connection/);
    return registration;
  }

  test('a retry registers once, and its ticket is on the phone', async () => {
    const { tickets } = await confirmUnanswered();
    await press('Try again');
    await screen.findByText('Ada · General');
    expect(await tickets()).toHaveLength(1);
  });

  test('a changed order is not registered too, and the user is told', async () => {
    const { tickets } = await confirmUnanswered();
    await press('Previous');
    await type('Full name', 'Ada Changed');
    await reachSummary();
    await press('Confirm');
    await screen.findByText('Your order went through');
    expect(await tickets()).toMatchObject([{ holderName: 'Ada' }]);
  });
});
