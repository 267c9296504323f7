import { mergeMessages, unbrokenRun } from './transcript';

const numbered = (...seqs) => seqs.map(seq => ({ seq }));

test('messages past a gap wait until it is filled, and none shows twice', () => {
  const history = numbered(4, 5);
  const heard = mergeMessages(numbered(9, 6), numbered(5, 6));
  expect(unbrokenRun(history, heard)).toEqual(numbered(4, 5, 6));
  const filled = mergeMessages(heard, numbered(7, 8, 9));
  expect(unbrokenRun(history, filled)).toEqual(numbered(4, 5, 6, 7, 8, 9));
});
