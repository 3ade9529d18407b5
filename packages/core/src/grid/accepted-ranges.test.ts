import { expect, test } from 'vitest';
import { narrowAcceptedRanges } from '.';

test.each([
  ['a sound range is kept', 'acidity', 'high', ['high', 'medium+'], ['medium+', 'high']],
  ["a range gains the key's value", 'body', 'full', ['medium+'], ['medium+', 'full']],
  ['a distant step is dropped', 'finish', 'long', ['medium', 'long'], ['long']],
  ['a whole scale is refused', 'alcohol', 'medium', ['low', 'medium', 'high'], ['medium']],
  ['amber borders brown, not pink', 'colour', 'amber', ['pink', 'brown'], ['amber', 'brown']],
  ['faulty does not border poor', 'quality', 'poor', ['faulty'], ['poor']],
])('%s', (_name, field, value, range, expected) => {
  const key = { wineType: 'white', [field]: value, acceptedRanges: { [field]: range } };
  expect(narrowAcceptedRanges(key)).toEqual({ [field]: expected });
});
