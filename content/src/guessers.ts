import type { Mcq } from '@coach/core/content';
import { sumBy } from '@coach/core/numbers';

export type GuessStrategy = 'longest' | 'shortest';
type Question = Pick<Mcq, 'options' | 'correctIndex'>;

/** The expected percentage score of always choosing by option length. Ties split the mark. */
export function scoreGuesser(questions: Question[], strategy: GuessStrategy): number {
  if (questions.length === 0) return 0;
  const totalScore = sumBy(questions, (question) => scoreGuess(question, strategy));
  return (100 * totalScore) / questions.length;
}

function scoreGuess({ options, correctIndex }: Question, strategy: GuessStrategy): number {
  const lengths = options.map((option) => option.length);
  const chosenLength = strategy === 'longest' ? Math.max(...lengths) : Math.min(...lengths);
  if (lengths[correctIndex] !== chosenLength) return 0;
  return 1 / lengths.filter((length) => length === chosenLength).length;
}
