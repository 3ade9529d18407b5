import { expect, test } from 'vitest';
import { checkAge } from './age';

test.each([
  { birthYear: 2008, expected: 'allowed' },
  { birthYear: 2008, hasHadBirthday: false, expected: 'allowed' },
  { birthYear: 2009, expected: 'ask-birthday' },
  { birthYear: 2009, hasHadBirthday: true, expected: 'allowed' },
  { birthYear: 2009, hasHadBirthday: false, expected: 'under-age' },
  { birthYear: 2010, hasHadBirthday: true, expected: 'under-age' },
  { birthYear: NaN, expected: 'under-age' },
])('in 2027, $birthYear with hasHadBirthday $hasHadBirthday is $expected', (testCase) => {
  expect(checkAge(testCase, 2027)).toBe(testCase.expected);
});
