import { createPaper, submitPaper } from '..';
import { CHABLIS_QUESTION, VOUVRAY_QUESTION } from '../../study/test';
import { LATER, NOW } from '../../tasting/test';

export const WRITTEN_ANSWER = 'The climate is cool, so the acidity stays high.';

/** A running paper. In `choices`, 0 is the right option and null a blank. */
export function buildPaper({
  id = 'paper-1',
  level = 'L3',
  choices = [0, 1],
  texts = [WRITTEN_ANSWER],
  now = NOW,
} = {}) {
  const questions = {
    quizItems: choices.map((answer, index) => ({
      question: { ...VOUVRAY_QUESTION, id: `q${index}` },
      answer,
    })),
    writtenQuestions: texts.map((_text, index) => ({ ...CHABLIS_QUESTION, id: `w${index}` })),
  };
  const paper = createPaper(id, { id: 'sample', level }, questions, now);
  const writtenAnswers = paper.writtenAnswers.map((item, index) => ({
    ...item,
    answer: texts[index],
  }));
  return { ...paper, writtenAnswers };
}

/** Its written answers wait for their marks. */
export function buildSubmittedPaper(options = {}) {
  return submitPaper(buildPaper(options), true, LATER);
}
