import { expect, test } from 'vitest';
import { restoreSpelling } from '.';

test.each([
  ['barolo docg', 'Barolo DOCG'],
  ['Barolo Docg', 'Barolo DOCG'],
  ['barolo d.o.c.g.', 'Barolo DOCG'],
  ['BAROLO', 'Barolo'],
  ['barolo cannubi', 'Barolo Cannubi'],
  ['Cotes Du Rhone', 'Côtes du Rhône'],
  ['st emilion grand cru', 'Saint-Émilion Grand Cru'],
  ['chablis 1er cru', 'Chablis 1er Cru'],
  ['pauillac, bordeaux (france)', 'Pauillac, Bordeaux (France)'],
  ['rias baixas do', 'Rías Baixas DO'],
  ['quinta do vale', 'Quinta do Vale'],
  ["hawke's bay syrah", "Hawke's Bay Syrah"],
  ["barbera d'asti superiore", "Barbera d'Asti Superiore"],
  ['gruner veltliner smaragd', 'Grüner Veltliner Smaragd'],
  ['upper nowhere', 'upper nowhere'],
  ['', ''],
])('"%s" is spelt "%s"', (text, expected) => {
  expect(restoreSpelling(text)).toBe(expected);
});
