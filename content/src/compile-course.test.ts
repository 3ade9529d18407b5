import { describe, expect, it } from 'vitest';
import {
  CARD,
  compilePack,
  createEmptyChapter,
  DETAILS,
  FACT,
  findProblems,
  MCQ,
  TEXT,
  WRITTEN,
} from './test/course-directory';

const CARDS_FILE = 'chapters/loire/cards.yaml';
const MCQS_FILE = 'chapters/loire/mcqs.yaml';
const WRITTEN_FILE = 'chapters/loire/written.yaml';
const TEXT_FILE = 'chapters/loire/text.md';

describe('the pack', () => {
  it('sorts chapters by order', () => {
    const { chapters } = compilePack(createEmptyChapter('rhone', 1));
    expect(chapters.map((chapter) => chapter.id)).toEqual(['rhone', 'loire']);
  });

  const mcqs = Array.from({ length: 24 }, (_, index) => ({
    ...MCQ,
    id: `loire-q${index}`,
    stem: `Wine ${index}?`,
  }));

  it('points correctIndex at the answer', () => {
    const answers = compilePack({ [MCQS_FILE]: mcqs }).mcqs.map(
      (mcq) => mcq.options[mcq.correctIndex],
    );
    expect(new Set(answers)).toEqual(new Set([MCQ.answer]));
  });

  it('spreads the answers over every index', () => {
    const indexes = compilePack({ [MCQS_FILE]: mcqs }).mcqs.map((mcq) => mcq.correctIndex);
    expect(new Set(indexes)).toEqual(new Set([0, 1, 2, 3]));
  });

  it('numbers the marking points into the rubric', () => {
    expect(compilePack().writtenQs[0]?.rubric).toBe(
      '1. Ripeness varies. (9 marks)\n2. Noble rot concentrates sugar. (1 mark)',
    );
  });
});

describe('items', () => {
  it.each([
    [{ hint: 'Loire' }, '5 (loire-c01): has unknown key "hint"'],
    [{ back: undefined }, '1 (loire-c01): back is missing'],
    [{ back: ' ' }, '4 (loire-c01): back is empty'],
    [{ back: ['Melon'] }, '5 (loire-c01): back must be text in double quotes'],
    [{ level: 'L4' }, '2 (loire-c01): level is "L4"; expected one of L2, L3, DIP'],
    [{ id: 'rhone-c01' }, '1 (rhone-c01): id must be "loire-c" and a number'],
    [{ id: undefined }, '1: id is missing'],
  ])('reports a card with %o', (change, expected) => {
    expect(findProblems({ [CARDS_FILE]: [{ ...CARD, ...change }] })).toEqual([
      `${CARDS_FILE}:${expected}`,
    ]);
  });

  it('reports a duplicate id with both locations', () => {
    expect(
      findProblems({ [CARDS_FILE]: [CARD, { ...CARD, front: 'Chinon?', back: 'Red' }] }),
    ).toEqual([`${CARDS_FILE}:5 (loire-c01): id is already used at ${CARDS_FILE}:1`]);
  });

  it("reports an item below its chapter's level", () => {
    expect(findProblems({ 'chapters/loire/chapter.yaml': { ...DETAILS, level: 'L3' } })).toContain(
      `${CARDS_FILE}:1 (loire-c01): level L2 is below the chapter's level L3`,
    );
  });

  it.each([
    [{ answer: 'semillon.' }, 'distractors repeat an option'],
    [{ distractors: ['Melon', 'Melon', 'Gamay'] }, 'distractors repeat an option'],
    [{ distractors: ['Melon', 'Gamay'] }, 'distractors must hold 3 options'],
    [{ distractors: 'Melon, Gamay, Côt' }, 'distractors must be a list'],
    [{ answer: 'All of the above' }, 'answer refers to the other options'],
    [{ distractors: ['Melon', 'Gamay', 'None of these.'] }, 'distractors #3 refers to the other'],
    [{ explanation: 'Option B is wrong.' }, 'explanation refers to an option by its position'],
  ])('reports a multiple-choice question with %j', (change, expected) => {
    expect(findProblems({ [MCQS_FILE]: [{ ...MCQ, ...change }] })).toEqual([
      expect.stringContaining(`(loire-q01): ${expected}`),
    ]);
  });

  it('distinguishes options that differ only by a sign', () => {
    const mcq = { ...MCQ, answer: 'Medium', distractors: ['Medium (+)', 'Medium (−)', 'High'] };
    expect(findProblems({ [MCQS_FILE]: [mcq] })).toEqual([]);
  });

  it.each([
    ['points add up to 9 marks; expected 10', { points: [{ text: 'A', marks: 9 }] }],
    ['points #1 marks must be a whole number from 1', { points: [{ text: 'A', marks: 0.5 }] }],
    ['modelAnswer has 1501 characters; expected 20 to 1500', { modelAnswer: 'a'.repeat(1501) }],
    ['modelAnswer has 5 characters; expected 20 to 1500', { modelAnswer: 'To do' }],
  ])('reports that %s', (expected, change) => {
    expect(findProblems({ [WRITTEN_FILE]: [{ ...WRITTEN, ...change }] })).toEqual([
      expect.stringContaining(`(loire-w01): ${expected}`),
    ]);
  });

  it('reports every mistake in one run', () => {
    const problems = findProblems({
      [CARDS_FILE]: '- id: "unclosed',
      [MCQS_FILE]: [{ ...MCQ, topic: 'loire', answer: 'Melon' }],
      [WRITTEN_FILE]: [{ ...WRITTEN, prompt: undefined, points: [] }],
    });
    expect(problems).toEqual(
      ['invalid YAML', 'topic is', 'repeat an option', 'prompt is missing', 'add up to 0'].map(
        (text) => expect.stringContaining(text),
      ),
    );
  });
});

describe('near-duplicates', () => {
  it.each([
    ['facts', { ...FACT, id: 'rhone-f01', text: 'From Melon, Muscadet is made!' }],
    ['cards', { ...CARD, id: 'rhone-c01', front: 'What grapes make dry white Sancerre?' }],
    ['mcqs', { ...MCQ, id: 'rhone-q01', stem: 'For Vouvray, which of these grapes is used?' }],
    [
      'written',
      { ...WRITTEN, id: 'rhone-w01', prompt: 'Explain how Vouvray can range from sweet to dry.' },
    ],
  ])('reports a reworded item in the %s of another chapter', (name, item) => {
    const files = { ...createEmptyChapter('rhone', 3), [`chapters/rhone/${name}.yaml`]: [item] };
    expect(findProblems(files)).toEqual([
      expect.stringContaining(`(${item.id}): is a near-duplicate of chapters/loire/${name}.yaml:1`),
    ]);
  });

  it('reports the same question with a different answer', () => {
    expect(
      findProblems({ [CARDS_FILE]: [CARD, { ...CARD, id: 'loire-c02', back: 'Melon' }] }),
    ).toEqual([expect.stringContaining('(loire-c02): is a near-duplicate')]);
  });

  it.each([
    ['Which grape makes red Sancerre?', 'Pinot Noir'],
    ['Which grape makes white Quincy?', 'Sauvignon Blanc'],
  ])('accepts the parallel question "%s"', (front, back) => {
    expect(
      findProblems({ [CARDS_FILE]: [CARD, { ...CARD, id: 'loire-c02', front, back }] }),
    ).toEqual([]);
  });
});

describe('chapters', () => {
  it('reports a repeated order', () => {
    expect(findProblems(createEmptyChapter('rhone', DETAILS.order))).toEqual([
      'chapters/rhone/chapter.yaml: order 2 is already used by loire',
    ]);
  });

  it('reports a directory name that is not a slug', () => {
    expect(findProblems(createEmptyChapter('Loire (copy', 3))).toEqual([
      expect.stringContaining('chapters/Loire (copy: the directory name must be lower-case'),
    ]);
  });

  it.each([
    [`Welcome.\n\n${TEXT}`, ': the text must open with "## Essentials"'],
    [`${TEXT}\n## More\n`, ': the last section must be "## Common mistakes"'],
    [`${TEXT}\n# Title\n`, ':9: heading "Title" must start with ## or ###'],
    [`${TEXT}\n|a|b|c|d|\n|-|-|-|-|\n`, ':9: the table has 4 columns; expected at most 3'],
    [TEXT.replace('A cool', '    A cool'), ':3: code blocks are not supported'],
  ])('reports the text %j', (text, expected) => {
    expect(findProblems({ [TEXT_FILE]: text })).toEqual([
      expect.stringContaining(TEXT_FILE + expected),
    ]);
  });
});
