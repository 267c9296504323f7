import { MAX_STORED_BYTES, ticketsToStore } from './storedTickets';

const NOW = Date.parse('2030-01-01T00:00Z');
const inDays = days => new Date(NOW + days * 86_400_000).toISOString();
const eventIn = (id, days, fields) => ({
  id,
  startAt: inDays(days),
  endAt: inDays(days + 1),
  ...fields,
});
const ticketOf = (id, event, fields) => ({
  id,
  event,
  status: 'valid',
  ...fields,
});
const wordy = { paymentInstructions: '字'.repeat(2000) };

test('junk at many events pushes out nothing that was bought or opened', () => {
  const junk = Array.from({ length: 1000 }, (_, at) =>
    ticketOf(`junk ${at}`, eventIn(`junk ${at}`, 1, wordy)),
  );
  const bought = ticketOf('bought', eventIn('past', -400), { chosen: true });
  const opened = ticketOf('opened', eventIn('far', 300));
  const kept = ticketsToStore([...junk, bought, opened], ['opened'], NOW);

  expect(kept.slice(0, 2)).toEqual([opened, bought]);
  expect(Buffer.byteLength(JSON.stringify(kept))).toBeLessThan(
    MAX_STORED_BYTES,
  );
});

test('junk at one event does not push out an unopened gift at another', () => {
  const event = eventIn('junk', 1);
  const junk = Array.from({ length: 1000 }, (_, at) =>
    ticketOf(`junk ${at}`, event, wordy),
  );
  const gift = ticketOf('gift', eventIn('far', 300));
  const kept = ticketsToStore([...junk, gift], [], NOW);

  expect(kept).toContain(gift);
  expect(kept.length).toBeLessThan(junk.length);
});
