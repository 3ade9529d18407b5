import { expect, test } from 'vitest';
import { readNote } from '../read-note';

test.each(['I think it is a kiwi sauv blanc', 'I think its a Kiwi Sauvignon Blanc'])(
  '"%s" calls New Zealand and no fruit',
  (note) => {
    const expected = { grapeGuess: 'Sauvignon Blanc', regionGuess: 'New Zealand' };
    expect(readNote(note, 'L3').grid).toEqual(expected);
  },
);

test('kiwi at the end of a list of aromas is the fruit', () => {
  const { grid } = readNote('on the nose gooseberry and kiwi sauvignon blanc', 'L3');
  expect(grid).toEqual({ aromaNotes: ['gooseberry', 'kiwi'], grapeGuess: 'Sauvignon Blanc' });
});
