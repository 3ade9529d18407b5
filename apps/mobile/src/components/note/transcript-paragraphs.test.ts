import { readNote } from '@coach/core/notes';
import { expect, test } from 'vitest';
import { splitIntoParagraphs } from './transcript-paragraphs';

const SENTENCE = 'I get lemon, green apple and wet stones, and then there is high acidity. ';
const LONG_NOTE = SENTENCE.repeat(12);

function splitNote(note: string) {
  return splitIntoParagraphs(note, readNote(note, 'L3').spans);
}

test('a short note is one paragraph', () => {
  expect(splitNote(SENTENCE)).toHaveLength(1);
});

test('a long note has several paragraphs, which hold all of its text', () => {
  const texts = splitNote(LONG_NOTE).map(({ text }) => text);
  expect(texts).toHaveLength(4);
  expect(texts.join('')).toBe(LONG_NOTE);
});

test('the ranges cover the same words as the spans', () => {
  const { spans } = readNote(LONG_NOTE, 'L3');
  const underlinedTexts = splitNote(LONG_NOTE).flatMap(({ text, ranges }) =>
    ranges.map(({ start, end }) => text.slice(start, end)),
  );
  expect(underlinedTexts).toEqual(spans.map(({ start, end }) => LONG_NOTE.slice(start, end)));
});

test('a paragraph starts with a sentence', () => {
  for (const { text } of splitNote(LONG_NOTE)) expect(text).toMatch(/^I get/);
});

test('a note without punctuation is split too', () => {
  expect(splitNote(LONG_NOTE.replace(/[.,]/g, '')).length).toBeGreaterThan(2);
});

test('a new word changes only the last paragraph', () => {
  expect(splitNote(`${LONG_NOTE}dry`).slice(0, -1)).toEqual(splitNote(LONG_NOTE).slice(0, -1));
});

test('a break at a typed line break adds no blank line', () => {
  const [firstParagraph] = splitNote('high acidity\n'.repeat(30));
  expect(firstParagraph?.text).toMatch(/acidity$/);
});

test('a note without spans stays whole', () => {
  expect(splitIntoParagraphs(LONG_NOTE, [])).toEqual([{ text: LONG_NOTE, ranges: [] }]);
});
