import { expect, test } from 'vitest';
import { referenceKey, wineRevealSchema } from '../wine';
import { createRevealDraft, createRevealFormSchema, formatWineTitle } from '.';
import { PAUILLAC } from './test';

function parseDraft(overrides) {
  return createRevealFormSchema(2027).safeParse({ ...createRevealDraft(PAUILLAC), ...overrides });
}

function parseWine(fields) {
  return createRevealFormSchema(2027).parse({ ...createRevealDraft(), ...fields });
}

function getInvalidFields(overrides) {
  return parseDraft(overrides).error.issues.map((issue) => issue.path[0]);
}

test('a wine survives the round trip through the form', () => {
  expect(wineRevealSchema.parse(parseDraft({}).data)).toMatchObject(PAUILLAC);
});

test.each(['13,5', '13.5 %', ' 13.5% vol ', 'Alc. 13,5% Vol.'])('alcohol "%s" is 13.5', (abv) => {
  expect(parseDraft({ abv }).data.abv).toBe(13.5);
});

test.each(['strong', '135', '40', '-1'])('alcohol "%s" is refused', (abv) => {
  expect(getInvalidFields({ abv })).toEqual(['abv']);
});

test.each(['NV', 'n.v.', 'N/V', 'non-vintage', ' '])('vintage "%s" is no vintage', (vintage) => {
  expect(parseDraft({ vintage }).data.vintage).toBeNull();
});

test.each(['1899', '2028', '19', '2019.5', 'old'])('vintage "%s" is refused', (vintage) => {
  expect(getInvalidFields({ vintage })).toEqual(['vintage']);
});

test('a blank country is taken from the region', () => {
  expect(parseDraft({ region: 'barolo docg', country: '' }).data.country).toBe('Italy');
});

test('unknown names are kept as typed', () => {
  const { data } = parseDraft({ grapes: 'Zorblat', region: 'Upper Nowhere', country: 'Atlantis' });
  expect(data).toMatchObject({ grapes: ['Zorblat'], region: 'Upper Nowhere', country: 'Atlantis' });
});

test('an empty form asks for a grape or a region', () => {
  expect(getInvalidFields(createRevealDraft())).toEqual(['grapes']);
});

test('a grape that the region implies is filled in', () => {
  expect(parseDraft({ grapes: '', region: 'Chablis' }).data.grapes).toEqual(['Chardonnay']);
});

test('the type is asked for when it cannot be told', () => {
  expect(getInvalidFields({ grapes: '', region: 'Burgundy' })).toEqual(['type']);
});

test('known names typed in lower case get their spelling', () => {
  const draft = { grapes: 'shiraz 60%, mourvedre', region: 'cotes du rhone', country: 'france' };
  expect(parseDraft({ ...draft, type: 'red' }).data).toMatchObject({
    grapes: ['Shiraz 60%', 'Mourvèdre'],
    region: 'Côtes du Rhône',
    country: 'France',
  });
});

test('the start of a known name stays as typed', () => {
  expect(parseDraft({ region: 'pauil', type: 'red' }).data.region).toBe('pauil');
});

test.each(['Dry Riesling', 'Late Harvest Riesling', 'Riesling Kabinett'])(
  'the label words of "%s" are kept for the key',
  (grapes) => {
    const draft = { grapes, region: 'Mosel', country: '', type: 'white' };
    expect(parseDraft(draft).data.grapes).toEqual([grapes]);
  },
);

// prettier-ignore
test.each([
  'Bordeaux blend', 'Bordeaux-style blend', 'Red blend', 'red Rhône blend', 'field blend', 'Meritage',
  'Super Tuscan', 'unknown', 'n/a', 'N.A.', 'not stated', "don't know", 'not on the label', 'various',
  'mixed local varieties', '?',
])('the placeholder "%s" takes the grapes that a blank does', (grapes) => {
  expect(parseDraft({ grapes }).data.grapes).toEqual(parseDraft({ grapes: '' }).data.grapes);
});

test('a placeholder leaves no grape where the region implies none', () => {
  const draft = { grapes: 'Red blend', region: 'California', country: '', type: 'red' };
  expect(parseDraft(draft).data.grapes).toEqual([]);
});

test.each([
  ['sweet', { type: 'white', region: 'Sauternes' }],
  ['sweet', { type: 'white', region: 'Barsac', grapes: 'Sémillon' }],
  ['sweet', { type: 'white', region: 'Tokaj', name: 'Aszú 5 puttonyos' }],
  ['sweet', { type: 'white', region: 'Tokaji Aszú' }],
  ['sweet', { type: 'white', region: 'Niagara Peninsula', grapes: 'Vidal Icewine' }],
  ['sweet', { type: 'white', region: 'Mosel', name: 'Riesling Trockenbeerenauslese' }],
  ['sweet', { type: 'red', region: 'Recioto della Valpolicella' }],
  ['sweet', { type: 'white', region: 'Tuscany', name: 'Vin Santo' }],
  ['sweet', { type: 'white', region: 'Vouvray', name: 'Moelleux' }],
  ['fortified', { type: 'red', region: 'Port' }],
  ['fortified', { type: 'red', region: 'Douro', name: '10 Year Old Tawny' }],
  ['fortified', { type: 'red', region: 'Douro', abv: '20' }],
  ['fortified', { type: 'red', region: 'Douro', name: 'LBV Port', abv: '20' }],
  ['fortified', { type: 'white', region: 'Porto' }],
  ['fortified', { type: 'white', region: 'Jerez', name: 'Fino' }],
  ['fortified', { type: 'white', region: 'Rutherglen', grapes: 'Muscat' }],
  ['sparkling', { type: 'white', region: 'Champagne' }],
  ['sparkling', { type: 'white', region: 'Vouvray', name: 'Brut' }],
  ['sparkling', { type: 'rosé', region: 'Champagne' }],
  ['sparkling', { type: 'white', region: "Moscato d'Asti" }],
])('a stated colour is that of a %s wine in %j', (expectedType, fields) => {
  expect(parseWine(fields)).toMatchObject({ type: expectedType, colour: fields.type });
});

test.each([
  { type: 'white', region: 'Tokaj', grapes: 'Furmint' },
  { type: 'white', region: 'Sauternes', name: 'Sec' },
  { type: 'white', region: 'Jerez', grapes: 'Palomino', abv: '12' },
  { type: 'white', region: 'Vouvray' },
  { type: 'rosé', region: 'Kent', grapes: 'Pinot Noir' },
  { type: 'white', region: 'Kent' },
  { type: 'red', region: 'Douro' },
  { type: 'red', region: 'Lodi', grapes: 'Zinfandel', abv: '17.5' },
])('a wine that may be still keeps its stated type: %j', (fields) => {
  expect(parseWine(fields)).toMatchObject({ type: fields.type, colour: null });
});

test('a Port revealed as red gets a key that skips tannin', () => {
  const wine = parseWine({ type: 'red', region: 'Porto' });
  expect(referenceKey(wine, 2027).answerKey.wineType).toBe('sweet');
});

test.each([
  ['Rioja', 'France'],
  ['barolo docg', 'spain'],
  ['Rioja, Spain', 'France'],
  ['Malborough', 'Australia'],
])('the region "%s" is refused with the country "%s"', (region, country) => {
  expect(getInvalidFields({ region, country })).toEqual(['country']);
});

test.each([
  ['La Rioja', 'Argentina'],
  ['Central Valley', 'USA'],
  ['Central Valley', 'Chile'],
  ['Moselle', 'Luxembourg'],
  ['Kent', 'England'],
  ['Napa Valley', 'California'],
  ['Córdoba, Spain', 'Spain'],
])('the region "%s" is accepted with the country "%s"', (region, country) => {
  expect(parseDraft({ region, country, type: 'red' }).data).toMatchObject({ region, country });
});

test.each([
  ['Barolo DOCG', { region: 'barolo docg' }],
  ['Rioja Gran Reserva', { region: 'rioja', name: 'rioja gran reserva' }],
  ['Penedès Jean Leon', { region: 'penedes', name: 'Jean Leon' }],
])('the title is "%s" for %j', (expected, fields) => {
  expect(formatWineTitle(parseWine({ ...fields, type: 'red' }))).toBe(expected);
});

test.each([
  ['Blanc de Blancs', 'Champagne', 'Chardonnay'],
  ['Barolo', 'Piedmont', 'Nebbiolo'],
  ['chablis', 'Burgundy', 'Chardonnay'],
])('"%s" typed as the grapes of %s implies only %s', (grapes, region, expected) => {
  expect(parseWine({ grapes, region }).grapes).toEqual([expected]);
});

test.each([
  ['Amarone', 'Veneto'],
  ['Sancerre', 'Loire'],
  ['Tawny Port', 'Douro'],
  ['Gran Reserva', 'Rioja'],
])('"%s" typed as the grapes of %s is read as the name', (text, region) => {
  const draft = { ...createRevealDraft(), region };
  expect(parseDraft({ ...draft, grapes: text })).toEqual(parseDraft({ ...draft, name: text }));
});

test.each(['Cannubi', 'Barolo Cannubi'])(
  'a name in the grapes joins the name "%s" once',
  (name) => {
    expect(parseWine({ grapes: 'Barolo', region: 'Piedmont', name }).name).toBe('Barolo Cannubi');
  },
);

test.each([
  ['white blend', 'Côtes du Rhône', 'white'],
  ['White Rhône blend', 'Châteauneuf-du-Pape', 'white'],
  ['Rosé', 'Champagne', 'rosé'],
])('"%s" typed as the grapes of %s states the type %s', (grapes, region, type) => {
  expect(parseWine({ grapes, region })).toEqual(parseWine({ region, type }));
});

test('a colour in the grapes does not overrule the chosen type', () => {
  expect(parseWine({ grapes: 'red blend', region: 'Provence', type: 'rosé' }).type).toBe('rosé');
});

test.each(['Bordeaux blend', 'Rhône-style', 'not on the label', 'do not know', 'n/a', '100%'])(
  'the placeholder "%s" is no name',
  (grapes) => {
    expect(parseDraft({ grapes }).data.name).toBeNull();
  },
);

test.each([
  [{ grapes: 'barolo' }, 'Barolo', 'Italy'],
  [{ grapes: 'Chianti Classico', country: 'Italy' }, 'Chianti Classico', 'Italy'],
  [{ grapes: 'Rioja Reserva', country: 'Spain', type: 'red' }, 'Rioja', 'Spain'],
  [{ grapes: 'Chablis' }, 'Chablis', 'France'],
  [{ grapes: 'Marlborough Sauvignon Blanc' }, 'Marlborough', 'New Zealand'],
  [{ grapes: 'NZ Sauvignon Blanc' }, '', 'New Zealand'],
  [{ grapes: 'Argentinian Malbec' }, '', 'Argentina'],
  [{ grapes: 'Nebbiolo', name: 'Barolo Riserva' }, 'Barolo', 'Italy'],
])('%j has the region "%s" in %s', (fields, region, country) => {
  expect(parseWine(fields)).toMatchObject({ region, country });
});

test.each([
  { grapes: 'Montepulciano', country: 'Italy' },
  { grapes: 'Merlot (Bordeaux blend)', country: 'France' },
  { grapes: 'Syrah', name: 'Hermitage', country: 'Australia' },
  { grapes: 'Merlot', name: 'Jean Leon', country: 'Spain' },
])('%j has no region', (fields) => {
  expect(parseWine({ ...fields, type: 'red' }).region).toBe('');
});
