import { expect, it } from 'vitest';
import { createReport } from './report';
import { compilePack, createEmptyChapter } from './test/course-directory';

it('counts items by level', () => {
  expect(createReport(compilePack()).items.written).toEqual({ L2: 0, L3: 1, DIP: 0, total: 1 });
});

it('counts multiple-choice questions by topic', () => {
  expect(createReport(compilePack()).topics).toMatchObject({
    'regional-grapes': { L2: 1, total: 1 },
    vineyard: { total: 0 },
  });
});

it('counts items by chapter', () => {
  expect(createReport(compilePack(createEmptyChapter('rhone', 3))).chapters).toMatchObject({
    loire: { facts: 1, cards: 1, mcqs: 1, written: 1 },
    rhone: { facts: 0, cards: 0, mcqs: 0, written: 0 },
  });
});

it('counts words without Markdown symbols', () => {
  expect(createReport(compilePack()).chapters.loire?.words).toBe(7);
});
