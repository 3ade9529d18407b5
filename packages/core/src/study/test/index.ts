import { createQuizAttempt, createWrittenAttempt } from '..';
import { NOW } from '../../tasting/test';

export const VOUVRAY_QUESTION = {
  id: 'loire-q01',
  chapterId: 'loire',
  level: 'L2',
  topic: 'regional-grapes',
  stem: 'Which grape is used for Vouvray?',
  options: ['Chenin Blanc', 'Sauvignon Blanc', 'Melon', 'Pinot Blanc'],
  correctIndex: 0,
  explanation: 'Vouvray is Chenin Blanc; Sauvignon Blanc makes Sancerre.',
};

export function buildQuizAttempt(overrides = {}, now = NOW) {
  const items = [{ question: VOUVRAY_QUESTION, answer: 0 }];
  return createQuizAttempt(
    {
      id: 'attempt-1',
      userId: 'sample',
      kind: 'mcq',
      title: 'Loire',
      day: now.day,
      items,
      ...overrides,
    },
    now,
  );
}

export const CHABLIS_QUESTION = {
  id: 'burgundy-w01',
  chapterId: 'burgundy',
  level: 'L2',
  prompt: 'Explain the style of Chablis.',
  rubric: 'Climate, oak and frost.',
  maxScore: 10,
  points: [
    { text: 'A cool climate keeps acidity high.', marks: 5 },
    { text: 'Steel tanks add no oak flavour.', marks: 3 },
    { text: 'Spring frost lowers yields.', marks: 2 },
  ],
  modelAnswer: 'The cool climate keeps acidity high, steel adds no oak, and frost lowers yields.',
};

/** Waits for its mark. */
export function buildWrittenAttempt(overrides = {}, now = NOW) {
  return createWrittenAttempt(
    {
      id: 'attempt-2',
      userId: 'sample',
      title: 'Burgundy and Beaujolais',
      question: CHABLIS_QUESTION,
      answer: 'The climate is cool, so the acidity stays high.',
      ...overrides,
    },
    now,
  );
}

export const MARKING_REPLY = {
  score: 7,
  madePointIndexes: [0, 2],
  missed: [CHABLIS_QUESTION.points[1].text],
  modelAnswer: CHABLIS_QUESTION.modelAnswer,
  modelVersion: 'test',
  sourceLabel: 'a test examiner',
};
