import type { MarkWrittenRequest } from '@coach/core/api';
import { normaliseName } from '@coach/core/wine';

const MIN_TERM_LENGTH = 3;
/** Comparing only the start of each word equates "ripe", "ripens" and "ripeness". */
const STEM_LENGTH = 4;
const MIN_MATCHED_TERM_RATIO = 0.5;
const STOP_WORDS = new Set(
  `and are because but can for from give gives giving has have into its make makes more not than that
  the their them then there these they this was were when where which while wine wines with`.split(
    /\s+/,
  ),
);

function extractStems(text: string): Set<string> {
  const terms = normaliseName(text)
    .split(' ')
    .filter((word) => word.length >= MIN_TERM_LENGTH && !STOP_WORDS.has(word));
  return new Set(terms.map((term) => term.slice(0, STEM_LENGTH)));
}

/**
 * A point counts as made when the answer has enough of its key terms: those that the model answer
 * also uses, and the question does not.
 */
export function findPointsByKeyTerms({
  prompt,
  points,
  modelAnswer,
  answer,
}: MarkWrittenRequest): number[] {
  const promptStems = extractStems(prompt);
  const modelAnswerStems = extractStems(modelAnswer);
  const answerStems = extractStems(answer);
  return points.flatMap((point, index) => {
    const keyStems = [...extractStems(point.text)].filter(
      (stem) => modelAnswerStems.has(stem) && !promptStems.has(stem),
    );
    const matchCount = keyStems.filter((stem) => answerStems.has(stem)).length;
    const isMade = matchCount > 0 && matchCount >= keyStems.length * MIN_MATCHED_TERM_RATIO;
    return isMade ? [index] : [];
  });
}
