import { describe, expect, test } from 'vitest';
import { readNote } from '.';
import { MAX_AROMA_COUNT } from '../grid';
import { AROMA_FAMILIES, AROMA_SYNONYMS } from '../wine/aromas';
import { findGrape, findPlace, GRAPES, PLACES } from '../wine/names';
import { stripPunctuation } from './test/note-cases';

const AROMA_NAMES = AROMA_FAMILIES.flatMap((family) => family.aromas);

function readGrid(text: string) {
  return readNote(text, 'L3').grid;
}

function listSpanTexts(text: string) {
  return readNote(text, 'L3').spans.map(({ start, end, field }) => [text.slice(start, end), field]);
}

describe('what is set', () => {
  test('sets depth and colour from "pale lemon", and nothing else', () => {
    expect(readGrid('Pale lemon')).toStrictEqual({ colourIntensity: 'pale', colour: 'lemon' });
  });

  test('returns an empty grid for an empty note', () => {
    expect(readNote('', 'L3')).toStrictEqual({ grid: {}, spans: [] });
  });

  test('leaves out the fields that the level lacks', () => {
    expect(readNote('clear, youthful, drink now, 2019', 'L2')).toStrictEqual({
      grid: {},
      spans: [],
    });
  });

  test('reads a typed note and its spoken form alike', () => {
    const expected = { acidity: 'medium+', body: 'full' };
    expect(readGrid('Acidity: Med (+)\r\nBody: Full')).toEqual(expected);
    expect(readGrid('acidity medium plus um body full')).toEqual(expected);
  });
});

describe('context', () => {
  test.each(['lemon', 'orange'])('reads %s as a colour after a depth', (word) => {
    expect(readGrid(`deep ${word}`)).toEqual({ colourIntensity: 'deep', colour: word });
  });

  test.each(['lemon', 'orange'])('reads %s as an aroma on the nose', (word) => {
    expect(readGrid(`on the nose ${word}`)).toEqual({ aromaNotes: [word] });
  });

  test('reads "light" as an intensity or a body', () => {
    expect(readGrid('light nose, light body')).toEqual({ noseIntensity: 'light', body: 'light' });
  });

  test('takes no sweetness from "sweet spice" or "dry herbs"', () => {
    expect(readGrid('sweet spice and dry herbs')).toEqual({
      aromaNotes: ['sweet spice', 'dried herbs'],
    });
  });

  test.each(['a good finish', 'high quality tannins'])('takes no call from "%s"', (text) => {
    expect(readGrid(text)).toEqual({});
  });
});

describe('changes of mind', () => {
  test('keeps the last call of a field', () => {
    expect(readGrid('high acid, no, medium plus')).toEqual({ acidity: 'medium+' });
  });

  test.each([
    ['a denial', 'not sweet'],
    ['a range', 'medium to full body'],
    ['talk of another wine', 'a Barolo would have high tannins'],
  ])('takes no call from %s', (_, text) => {
    expect(readGrid(text)).toEqual({});
  });
});

describe('partial results', () => {
  test('keeps the aromas when the note so far ends on the next heading', () => {
    expect(readGrid('on the nose cherry and plum on the palate')).toEqual({
      aromaNotes: ['cherry', 'plum'],
    });
  });

  test('sets nothing from a degree whose field is still to come', () => {
    expect(readGrid('high acidity medium plus')).toEqual({ acidity: 'high' });
  });
});

describe('alcohol', () => {
  test('sets medium for "medium plus"', () => {
    expect(readGrid('medium plus alcohol')).toEqual({ alcohol: 'medium' });
  });

  test('sets medium for "moderate"', () => {
    expect(readGrid('moderate alcohol')).toEqual({ alcohol: 'medium' });
  });

  test('sets the step of a figure and keeps the figure', () => {
    expect(readGrid('17.5% alcohol')).toEqual({ alcohol: 'high', abvGuess: 17.5 });
  });

  test('drops the figure when a step is called later', () => {
    expect(readGrid('14% alcohol, actually medium')).toStrictEqual({ alcohol: 'medium' });
  });
});

describe('vintage', () => {
  test('accepts currentYear', () => {
    expect(readNote('2024', 'L3', { currentYear: 2024 }).grid).toEqual({ vintageGuess: 2024 });
  });

  test('rejects a year after currentYear', () => {
    expect(readNote('2025', 'L3', { currentYear: 2024 }).grid).toEqual({});
  });
});

describe('the wine reference', () => {
  test('reads every descriptor under each of its names', () => {
    const unread = AROMA_NAMES.flatMap((name) =>
      [name, ...(AROMA_SYNONYMS[name] ?? [])].filter(
        (spelling) => !readGrid(`aromas of fig and ${spelling}`).aromaNotes?.includes(name),
      ),
    );
    expect(unread).toEqual([]);
  });

  test('keeps at most MAX_AROMA_COUNT descriptors', () => {
    expect(readGrid(AROMA_NAMES.join(', ')).aromaNotes).toHaveLength(MAX_AROMA_COUNT);
  });

  test('reads every grape', () => {
    const unread = GRAPES.filter(
      (grape) => findGrape(readGrid(`the grape is ${grape.name}`).grapeGuess ?? '') !== grape,
    );
    expect(unread.map(({ name }) => name)).toEqual([]);
  });

  test('reads every place', () => {
    const unread = PLACES.filter(
      ({ name }) =>
        findPlace(readGrid(`the region is ${stripPunctuation(name)}`).regionGuess ?? '') !==
        findPlace(name),
    );
    expect(unread.map(({ name }) => name)).toEqual([]);
  });
});

describe('spans', () => {
  test('covers the words of each call', () => {
    expect(listSpanTexts('Pale lemon, I think, with medium (+) acidity')).toEqual([
      ['Pale', 'colourIntensity'],
      ['lemon', 'colour'],
      ['medium (+) acidity', 'acidity'],
    ]);
  });

  test('leaves out the words between a field and its level', () => {
    expect(listSpanTexts('the body is quite full')).toEqual([
      ['body', 'body'],
      ['full', 'body'],
    ]);
  });

  test('counts UTF-16 code units of the original text', () => {
    expect(listSpanTexts('🍷 Albarin\u0303o')).toEqual([['Albarin\u0303o', 'grapeGuess']]);
  });

  test('covers a mis-heard name as it was written', () => {
    expect(listSpanTexts('the grape is mall back')).toEqual([['mall back', 'grapeGuess']]);
  });

  test('leaves out what is denied', () => {
    expect(listSpanTexts('no vanilla')).toEqual([]);
  });
});
