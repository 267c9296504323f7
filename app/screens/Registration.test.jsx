import { fireEvent, screen } from '@testing-library/react-native';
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

async function openRegistration(fields, sold = 0, prepare = () => {}) {
  const [ada, olga] = [await newUser({ displayName: 'Ada' }), await newUser()];
  const event = await seedEvent(olga.user.id, fields);
  await seedTickets(event.plain, Array(sold).fill({ name: 'Guest' }));
  const route = `/events/${event.id}`;
  async function editEvent(change) {
    const { body } = await olga.get(route);
    change(body);
    const saved = await olga.put(route, body);
    expect(saved.status).toBe(200);
    return saved.body;
  }
  const query = (await prepare({ ada, event, editEvent })) ?? '';
  await renderApp({ as: ada, path: `events/${event.id}/register${query}` });
  const tickets = async () => (await ada.get('/me/tickets')).body.tickets;
  return { event, editEvent, tickets };
}

async function chooseGeneral(...settings) {
  const registration = await openRegistration(...settings);
  await press(/General/, 'radio');
  return registration;
}

/** Places that go in silence, as other buyers take them. */
const sellElsewhere = (event, count) =>
  seedTickets(event.plain, Array(count).fill({ name: 'Guest' }));

const reachSummary = async () => {
  await press('Continue');
  await screen.findByText('Check and confirm');
};

test.each([
  ['the limit per order', { maxPerOrder: 2 }, 0],
  ['the limit per account', { maxPerAccount: 2 }, 0],
  ['the places left', { capacity: 3 }, 1],
])('the quantity stops at %s', async (name, fields, sold) => {
  await chooseGeneral(fields, sold);
  await press('One ticket more');
  expect(screen.getByText('Up to 2')).toBeVisible();
  expect(screen.getByLabelText('One ticket more')).toBeDisabled();
});

test('only the first attendee is filled in, and a ticket taken off is not checked', async () => {
  await chooseGeneral();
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
  const { event, tickets } = await chooseGeneral(
    {},
    0,
    async ({ editEvent }) => {
      await editEvent(({ levels }) =>
        Object.assign(levels[0], { quantity: 1 }),
      );
    },
  );
  await press('Continue');
  await type('Diet (optional)', 'Vegan');
  await reachSummary();
  await sellElsewhere(event, 1);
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
  const { editEvent } = await chooseGeneral();
  await press('Continue');
  await reachSummary();
  await editEvent(({ questions }) =>
    questions.push({ id: newId(), label: 'Club', required: true }),
  );
  await press('Confirm');

  expect(await screen.findByText('Fill this in.')).toBeVisible();
  expect(screen.getByLabelText('Club')).toBeVisible();
});

test('with too few places left, the buyer chooses who stays', async () => {
  const { event, tickets } = await chooseGeneral({ capacity: 3 });
  await press('One ticket more');
  await press('One ticket more');
  await press('Continue');
  for (const [at, name] of [
    [1, 'Ben'],
    [2, 'Cleo'],
  ]) {
    fireEvent.changeText(screen.getAllByLabelText('Full name')[at], name);
    fireEvent.changeText(
      screen.getAllByLabelText('E-mail')[at],
      `${name}@example.com`,
    );
  }
  await reachSummary();
  await sellElsewhere(event, 1);
  await press('Confirm');

  await screen.findByText(
    'Only 2 places are left. Choose who stays: remove 1.',
  );
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  await press('Remove Ben');
  await press('Previous');
  expect(screen.queryByDisplayValue('Ben')).toBeNull();
  await reachSummary();
  await press('Confirm');
  await screen.findByText('You are registered.');
  expect(screen.getByText('To pay · 2 × €20')).toBeVisible();
  const issued = await tickets();
  expect(issued.map(each => each.holderName)).toEqual(['Cleo', 'Ada']);
  expect(screen.getByText(`Reference ${issued[0].reference}`)).toBeVisible();
});

test('a changed price is shown before Confirm, and then kept', async () => {
  const { editEvent, tickets } = await chooseGeneral({}, 0, async scene => {
    await scene.editEvent(({ levels }) =>
      Object.assign(levels[0], { free: true }),
    );
  });
  await press('Continue');
  await reachSummary();
  expect(screen.getByText('Nothing to pay')).toBeVisible();
  await editEvent(({ levels }) =>
    Object.assign(levels[0], { free: false, priceText: '€40' }),
  );

  await screen.findByText('The price has changed from free to €40.');
  await press('Confirm');
  await screen.findByText('You are registered.');
  expect(await tickets()).toMatchObject([{ priceText: '€40' }]);
});

test('a second ticket in the same name is warned of', async () => {
  await chooseGeneral({}, 0, async ({ ada, event }) => {
    await seedTickets(event.plain, [{ name: 'ADÁ ', email: ada.user.email }]);
  });
  await press('Continue');
  await screen.findByText(/^You already have a ticket for ADÁ/);
  await reachSummary();
  expect(
    screen.getByText(/^You already have a ticket for Ada\./),
  ).toBeVisible();
});

test('a waiver must be ticked, and a staff-only question is not asked', async () => {
  const { event, tickets } = await chooseGeneral(
    {},
    0,
    async ({ editEvent }) => {
      await editEvent(({ questions: [size, diet] }) => {
        Object.assign(size, { staffOnly: true });
        Object.assign(diet, {
          kind: 'tickBox',
          label: 'I agree',
          required: true,
        });
      });
    },
  );
  await press('Continue');
  await press('Continue');
  await screen.findByText('Tick this box to go on.');
  expect(screen.queryByText(/Shirt size/)).toBeNull();
  await press('I agree', 'checkbox');
  await reachSummary();
  await press('Confirm');
  await screen.findByText('You are registered.');
  expect((await tickets())[0].answers).toEqual({ [event.diet.id]: 'yes' });
});

test('a secret link offers its hidden level, and one not on sale cannot be chosen', async () => {
  const { tickets } = await openRegistration({}, 0, async ({ editEvent }) => {
    const { levels } = await editEvent(({ levels: [plain, vip] }) => {
      Object.assign(plain, { salesStartAt: new Date(Date.now() + 3_600_000) });
      Object.assign(vip, { hidden: true });
    });
    return `?secret=${levels[1].secret}`;
  });
  await screen.findByRole('radio', { name: /VIP/, checked: true });
  expect(screen.getByRole('radio', { name: /General/ })).toBeDisabled();
  await press('Continue');
  await reachSummary();
  await press('Confirm');
  await screen.findByText('Ada · VIP');
  expect(await tickets()).toHaveLength(1);
});

test('a sold-out event says so, and leads nowhere', async () => {
  await openRegistration({ capacity: 1 }, 1);
  await screen.findByText('This event is sold out.');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

describe('when requests arrive but their replies are lost', () => {
  const { adapter } = api.defaults;
  const mend = () => Object.assign(api.defaults, { adapter });
  afterEach(mend);

  async function confirmUnanswered() {
    const registration = await chooseGeneral();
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
