import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { readNote } from '.';
import { hasDescriptors, parseNoteCases, stripPunctuation, type NoteCase } from './test/note-cases';

const CASES_DIRECTORY = new URL('./test/cases/', import.meta.url);

function readComparedFields(text: string, noteCase: NoteCase) {
  const { grid } = readNote(text, noteCase.level, { currentYear: 2026 });
  if (!hasDescriptors(noteCase)) {
    delete grid.aromaNotes;
    delete grid.flavourNotes;
  }
  if (!noteCase.expect.abvGuess) delete grid.abvGuess;
  return grid;
}

describe.each(readdirSync(CASES_DIRECTORY))('%s', (fileName) => {
  const noteCases = parseNoteCases(readFileSync(new URL(fileName, CASES_DIRECTORY), 'utf8'));

  test.each(noteCases)('$kind: $text', (noteCase) => {
    expect(readComparedFields(noteCase.text, noteCase)).toStrictEqual(noteCase.expect);
  });

  test.each(noteCases.filter((noteCase) => !noteCase.needsPunctuation))(
    '$kind, without punctuation: $text',
    (noteCase) => {
      const text = stripPunctuation(noteCase.text);
      expect(readComparedFields(text, noteCase)).toStrictEqual(noteCase.expect);
    },
  );
});
