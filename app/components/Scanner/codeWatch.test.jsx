import { readTicketCode } from '../../../rules/ticketCode';
import { createCodeWatch } from './codeWatch';

const ANA = 'C'.repeat(32);
const BEN = 'B'.repeat(32);
const POSTER = 'https://example.com';

const BARCODE = '5001100000017';
const isTicket = text => text === BARCODE || readTicketCode(text);

function camera() {
  const watch = createCodeWatch();
  let now = 0;
  /** Looks at these texts for `ms`, and gives what fired. */
  return (texts, ms, { paused = false, frameMs = 40 } = {}) =>
    Array.from({ length: Math.ceil(ms / frameMs) }, () => {
      now += frameMs;
      return watch(texts, { now, paused, isTicket });
    }).filter(text => text !== null);
}

test('a held code fires once, through frames that fail to decode', () => {
  const hold = camera();
  expect(hold([ANA], 5000)).toEqual([ANA]);
  hold([], 600);
  expect(hold([ANA], 5000)).toEqual([]);
});

test.each([40, 250])(
  'it fires again after a second away, at %i ms a frame',
  frameMs => {
    const hold = camera();
    hold([ANA], 500, { frameMs });
    hold([], 1000, { frameMs });
    expect(hold([ANA], 500, { frameMs })).toEqual([ANA]);
  },
);

test('a stall of the phone is not taken for the code leaving', () => {
  const hold = camera();
  hold([ANA], 200);
  hold([], 5000, { frameMs: 5000 });
  expect(hold([ANA], 200)).toEqual([]);
});

test('the next code fires on its first frame', () => {
  const hold = camera();
  const texts = [POSTER, '', ANA, BARCODE, BEN];
  expect(texts.flatMap(text => hold([text], 40))).toEqual(texts);
});

test('a poster that is reported by turns with a ticket, as on Android, never fires', () => {
  const hold = camera();
  const turns = [ANA, POSTER, POSTER, ANA, POSTER, ANA, POSTER];
  expect(turns.flatMap(text => hold([text], 200))).toEqual([ANA]);
  expect(hold([POSTER], 3000)).toEqual([]);
});

test('a wrong code that follows a ticket fires once the ticket has gone', () => {
  const hold = camera();
  hold([ANA], 200);
  expect(hold([POSTER], 600)).toEqual([]);
  expect(hold([POSTER], 400)).toEqual([POSTER]);
});

test('two tickets in view take turns, once each', () => {
  const hold = camera();
  expect(hold([ANA, BEN], 1000)).toEqual([ANA]);
  expect(hold([BEN, ANA], 9000)).toEqual([BEN]);
});

test('a poster behind a ticket never fires', () => {
  const hold = camera();
  expect(hold([POSTER, ANA], 3000)).toEqual([ANA]);
  expect(hold([POSTER], 3000)).toEqual([]);
  expect(hold([POSTER, BEN], 40)).toEqual([BEN]);
});

test('after a pause, only a newcomer that is still in view fires', () => {
  const hold = camera();
  hold([ANA], 40);
  expect(hold([ANA, 'D'.repeat(32)], 1000, { paused: true })).toEqual([]);
  expect(hold([ANA, BEN], 1000, { paused: true })).toEqual([]);
  expect(hold([ANA, BEN], 3000)).toEqual([BEN]);
});
