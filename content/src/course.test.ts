import path from 'node:path';
import type { Topic } from '@coach/core/content';
import type { Level } from '@coach/core/grid';
import { describe, expect, it } from 'vitest';
import { compileCourse } from './compile-course';
import { countWords } from './count-words';
import { scoreGuesser } from './guessers';
import { getPack } from './test/course-directory';

const pack = getPack(compileCourse(path.join(import.meta.dirname, '..')));

describe('the course', () => {
  it('has 42 chapters, numbered from 1', () => {
    const expectedOrders = Array.from({ length: 42 }, (_, index) => index + 1);
    expect(pack.chapters.map((chapter) => chapter.order)).toEqual(expectedOrders);
  });

  it('has at least 65,000 words', () => {
    const text = pack.chapters.map((chapter) => chapter.markdown).join('\n');
    expect(countWords(text)).toBeGreaterThanOrEqual(65_000);
  });

  it.each([
    [700, 'facts'],
    [2100, 'cards'],
    [1260, 'mcqs'],
    [168, 'writtenQs'],
  ] as const)('has at least %i %s', (minCount, kind) => {
    expect(pack[kind].length).toBeGreaterThanOrEqual(minCount);
  });

  it.each([
    [340, 'facts', 'L2'],
    [600, 'cards', 'L2'],
    [400, 'mcqs', 'L2'],
    [150, 'cards', 'DIP'],
    [100, 'mcqs', 'DIP'],
    [30, 'writtenQs', 'DIP'],
  ] as const)('has at least %i %s at %s', (minCount, kind, level) => {
    const items = pack[kind].filter((item) => item.level === level);
    expect(items.length).toBeGreaterThanOrEqual(minCount);
  });

  it('asks why or how on a third of the cards', () => {
    // "How many" and its like ask for a figure, not a reason or a mechanism.
    const pattern = /\b(why|how)\b(?! (many|much|long|old|often|far)\b)/i;
    const reasoningCards = pack.cards.filter((card) => pattern.test(card.front));
    expect(reasoningCards.length / pack.cards.length).toBeGreaterThanOrEqual(1 / 3);
  });

  it.each(['longest', 'shortest'] as const)(
    'gives the %s-option guesser 20 to 30 percent',
    (strategy) => {
      const score = scoreGuesser(pack.mcqs, strategy);
      expect(score).toBeGreaterThanOrEqual(20);
      expect(score).toBeLessThanOrEqual(30);
    },
  );
});

describe('every chapter', () => {
  it('has at least 1,200 words', () => {
    const shortChapters = pack.chapters.filter((chapter) => countWords(chapter.markdown) < 1200);
    expect(shortChapters.map((chapter) => chapter.id)).toEqual([]);
  });

  it.each([
    [20, 'mcqs'],
    [3, 'writtenQs'],
  ] as const)('has at least %i %s', (minCount, kind) => {
    const shortChapters = pack.chapters.filter(
      ({ id }) => pack[kind].filter((item) => item.chapterId === id).length < minCount,
    );
    expect(shortChapters.map((chapter) => chapter.id)).toEqual([]);
  });

  // Higher levels see these items too.
  it.each([
    [10, 'cards'],
    [10, 'mcqs'],
    [1, 'writtenQs'],
  ] as const)('gives its lowest level at least %i %s', (minCount, kind) => {
    const shortChapters = pack.chapters.filter(({ id, level }) => {
      const items = pack[kind].filter((item) => item.chapterId === id && item.level === level);
      return items.length < minCount;
    });
    expect(shortChapters.map((chapter) => chapter.id)).toEqual([]);
  });
});

describe('five papers without a repeated question', () => {
  const PAPER_COUNT = 5;

  it.each<[Level, Topic[], number]>([
    ['L2', ['vineyard'], 5],
    ['L2', ['winemaking'], 4],
    ['L2', ['principal-grapes'], 19],
    ['L2', ['regional-grapes'], 12],
    ['L2', ['sparkling', 'fortified'], 6],
    ['L2', ['service'], 4],
    ['L3', ['vineyard', 'winemaking'], 8],
    ['L3', ['principal-grapes', 'regional-grapes'], 28],
    ['L3', ['sparkling'], 5],
    ['L3', ['fortified'], 5],
    ['L3', ['service'], 4],
  ])('can be set at %s on %j, at %i questions a paper', (level, topics, countPerPaper) => {
    const mcqs = pack.mcqs.filter((mcq) => mcq.level === level && topics.includes(mcq.topic));
    expect(mcqs.length).toBeGreaterThanOrEqual(PAPER_COUNT * countPerPaper);
  });
});
