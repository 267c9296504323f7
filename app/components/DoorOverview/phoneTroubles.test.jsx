import { phonesBehind } from './phoneTroubles';

const at = time => `2027-05-01T${time}:00.000Z`;
const SILENT = { lastContactAt: at('19:30') };

test.each([
  ['in touch', {}, {}, 0],
  ['with actions waiting', { waiting: 2 }, {}, 1],
  ['with half a list', { listComplete: false }, {}, 1],
  ['of removed staff', { listComplete: false, role: 'removed' }, {}, 0],
  ['with the old app', { outdated: true }, {}, 0],
  [
    'with the old app at a daily entrance',
    { outdated: true },
    { stations: [{ entry: 'daily' }] },
    1,
  ],
  ['silent while guests arrive', SILENT, {}, 1],
  ['silent before the first guest', SILENT, { checkedIn: 0 }, 0],
  ['silent after the end', SILENT, { serverTime: at('23:30') }, 0],
])('a phone %s', (name, phone, overview, behind) => {
  const sound = { role: 'staff', listComplete: true, waiting: 0 };
  expect(
    phonesBehind({
      event: { endAt: at('23:00') },
      serverTime: at('20:00'),
      checkedIn: 5,
      stations: [{ entry: 'once' }],
      devices: [{ ...sound, lastContactAt: at('19:59'), ...phone }],
      ...overview,
    }),
  ).toHaveLength(behind);
});
