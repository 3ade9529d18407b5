import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MAX_NOTE_LENGTH, readNote } from '.';
import { getScale, gridValuesSchema, LEVELS, SCALE_FIELDS, type Level } from '../grid';
import { parseNoteCases, stripPunctuation } from './test/note-cases';

const PARAMETERS = { seed: 20_270, numRuns: 500 };

const notes = parseNoteCases(
  readFileSync(new URL('./test/cases/whole-notes.jsonl', import.meta.url), 'utf8'),
).map(({ text }) => text);
const words = [...new Set(notes.flatMap((note) => note.split(' '))), 'constructor', '__proto__'];

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.array(fc.constantFrom(...words), { size: 'medium' }).map((chosen) => chosen.join(' ')),
  // A partial result of the recogniser.
  fc.tuple(fc.constantFrom(...notes), fc.nat(600)).map(([note, length]) => note.slice(0, length)),
);

function assertForAnyNote(check: (text: string, level: Level) => void): void {
  fc.assert(fc.property(textArbitrary, fc.constantFrom(...LEVELS), check), PARAMETERS);
}

describe('for any text', () => {
  test('returns a valid grid without throwing', () => {
    assertForAnyNote((text, level) => {
      const { grid } = readNote(text, level);
      expect(gridValuesSchema.parse(grid)).toEqual(grid);
    });
  });

  test("sets only values on the level's scales", () => {
    assertForAnyNote((text, level) => {
      const { grid } = readNote(text, level);
      for (const field of SCALE_FIELDS.filter((key) => key in grid)) {
        expect(getScale(field, level)).toContain(grid[field]);
      }
    });
  });

  test('returns sorted, non-overlapping spans inside the text', () => {
    assertForAnyNote((text, level) => {
      let previousEnd = 0;
      for (const { start, end } of readNote(text, level).spans) {
        expect(start).toBeGreaterThanOrEqual(previousEnd);
        expect(end).toBeGreaterThan(start);
        previousEnd = end;
      }
      expect(previousEnd).toBeLessThanOrEqual(text.length);
    });
  });

  // The converse does not hold: one phrase can set two fields, and spans cannot overlap.
  test('has spans only for fields that it sets', () => {
    assertForAnyNote((text, level) => {
      const { grid, spans } = readNote(text, level);
      for (const { field } of spans) expect(grid).toHaveProperty(field);
    });
  });

  test('ignores case', () => {
    assertForAnyNote((text, level) => {
      const upperCaseText = text.replace(/[a-zé]/g, (letter) => letter.toUpperCase());
      expect(readNote(upperCaseText, level)).toEqual(readNote(text, level));
    });
  });
});

describe('for any unpunctuated run of calls', () => {
  const fields = ['acidity', 'tannin', 'alcohol', 'body', 'finish'] as const;
  const callsArbitrary = fc
    .shuffledSubarray([...fields], { minLength: 1 })
    .chain((chosen) =>
      fc.tuple(
        ...chosen.map((field) =>
          fc.tuple(fc.constant(field), fc.constantFrom(...getScale(field, 'L3'))),
        ),
      ),
    );

  test.each(['LEVEL FIELD', 'FIELD LEVEL', 'the FIELD is LEVEL', 'LEVEL in FIELD'])(
    'binds every "%s"',
    (template) => {
      fc.assert(
        fc.property(callsArbitrary, (calls) => {
          const phrases = calls.map(([field, value]) =>
            template.replace('FIELD', field).replace('LEVEL', value),
          );
          expect(readNote(stripPunctuation(phrases.join(', ')), 'L3').grid).toEqual(
            Object.fromEntries(calls),
          );
        }),
        PARAMETERS,
      );
    },
  );
});

test('reads to the end of a note of MAX_NOTE_LENGTH', () => {
  const text = ' low acidity'.padStart(MAX_NOTE_LENGTH, 'high acidity, ');
  expect(readNote(text, 'L3').grid).toEqual({ acidity: 'low' });
});
