import { createQuizAttempt } from '..';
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
