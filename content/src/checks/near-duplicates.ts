import { normaliseText } from '../normalise-text';
import { formatLocation, type Problem, type SourceLocation } from '../problem';
import type { SourceChapter } from '../source/read-chapter';
import type { SourceRecord } from '../source/read-records';
import { findSimilarPairs } from './find-similar-pairs';

interface Wording {
  prompt: string;
  answer?: string;
}
type LocatedWording = Wording & { location: SourceLocation };

/** Compares each item with the others of its kind, across the whole course. */
export function checkNearDuplicates(chapters: SourceChapter[]): Problem[] {
  const facts = chapters.flatMap((chapter) => chapter.facts ?? []);
  const cards = chapters.flatMap((chapter) => chapter.cards ?? []);
  const mcqs = chapters.flatMap((chapter) => chapter.mcqs ?? []);
  const writtenQs = chapters.flatMap((chapter) => chapter.writtenQs ?? []);
  return [
    ...checkRecords(facts, ({ text }) => ({ prompt: text })),
    ...checkRecords(cards, ({ front, back }) => ({ prompt: front, answer: back })),
    ...checkRecords(mcqs, ({ stem, answer }) => ({ prompt: stem, answer })),
    ...checkRecords(writtenQs, ({ prompt }) => ({ prompt })),
  ];
}

function checkRecords<Value>(
  records: SourceRecord<Value>[],
  getWording: (value: Value) => Wording,
): Problem[] {
  const items = records.flatMap(({ location, value }) =>
    value === undefined ? [] : [{ location, ...getWording(value) }],
  );
  // The answer counts too: "white Sancerre" and "red Sancerre" are different questions.
  const similarPairs = findSimilarPairs(items, ({ prompt, answer = '' }) => `${prompt} ${answer}`);
  const pairs = [...similarPairs, ...findIdenticalPrompts(items)];
  const originalsByDuplicate = new Map(pairs.map(([original, duplicate]) => [duplicate, original]));
  return [...originalsByDuplicate].map(([duplicate, original]) => ({
    ...duplicate.location,
    message: `is a near-duplicate of ${formatLocation(original.location)}`,
  }));
}

function findIdenticalPrompts(items: LocatedWording[]): [LocatedWording, LocatedWording][] {
  const pairs: [LocatedWording, LocatedWording][] = [];
  const itemsByPrompt = new Map<string, LocatedWording>();
  for (const item of items) {
    const prompt = normaliseText(item.prompt);
    const original = itemsByPrompt.get(prompt);
    if (original) pairs.push([original, item]);
    else itemsByPrompt.set(prompt, item);
  }
  return pairs;
}
