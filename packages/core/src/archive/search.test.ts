import { expect, test } from 'vitest';
import { createSearchMatcher, createSearchText, listWineNames } from './search';

const WINES = {
  rhone: {
    grapes: ['Syrah 95%', 'Viognier 5%'],
    country: 'France',
    region: 'Côte-Rôtie',
    vintage: 2019,
    producer: 'Domaine de l’Étoile',
  },
  cape: { grapes: ['Shiraz'], country: 'South Africa', region: 'Stellenbosch', vintage: 2021 },
  bordeaux: { grapes: ['Merlot'], country: 'France', region: 'Saint-Émilion', name: 'Grand Cru' },
  chablis: { grapes: [], country: '', region: 'Chablis' },
  lodi: { grapes: ['Durif'], country: 'USA', region: 'Lodi' },
  unknown: { grapes: ['Zzyzx'], country: 'Atlantis', region: '' },
};

test.each([
  ['COTE ROTIE', ['rhone']],
  ['  côte-rôt ', ['rhone']],
  ['shiraz', ['rhone', 'cape']],
  ['shir 2019', ['rhone']],
  ['rhône', ['rhone']],
  ["l'etoile", ['rhone']],
  ['st emilion', ['bordeaux']],
  ['ste', ['cape']],
  ['bordeaux grand cru', ['bordeaux']],
  ['chardonnay', ['chablis']],
  ['burgundy', ['chablis']],
  ['petite sirah', ['lodi']],
  ['zzyzx atlantis', ['unknown']],
  ['merlot 2019', []],
  ['erlot', []],
  ['(.*x', []],
])('the query "%s" finds %j', (query, expected) => {
  const isMatch = createSearchMatcher(query);
  const matchingIds = Object.keys(WINES).filter((id) =>
    isMatch(createSearchText(listWineNames(WINES[id]))),
  );
  expect(matchingIds).toEqual(expected);
});
