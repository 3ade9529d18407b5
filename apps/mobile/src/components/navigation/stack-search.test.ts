import { expect, test } from 'vitest';
import { countRoutesAbove } from './stack-search';

const ROUTES = [
  { name: '(tabs)' },
  { name: 'exams/index' },
  { name: 'styles/compare', params: { first: 'fino', second: 'port' } },
  { name: 'chapter/[id]/index', params: { id: 'loire', section: '2' } },
  { name: 'attempt/[id]', params: { id: 'attempt-1' } },
];

test.each([
  ['/exams', 3],
  ['/exams/paper-1', 0],
  ['/chapter/loire', 1],
  ['/chapter/rioja', 0],
  ['/styles/compare?first=fino&second=port', 2],
  ['/styles/compare?first=fino&second=cava', 0],
  ['/attempt/attempt-1', 0],
])('opening %s dismisses %i routes', (href, expected) => {
  expect(countRoutesAbove(ROUTES, href)).toBe(expected);
});
