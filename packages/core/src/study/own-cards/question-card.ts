import type { Mcq } from '../../content';
import type { CardText } from './own-card';

/** A stem with one of these words may have other true answers than the one among its options. */
const CHOICE_PATTERN = /\b(?:which|these|following|except|not|least|best)\b/i;

export function convertQuestionToCard({ stem, options, correctIndex, explanation }: Mcq): CardText {
  // Sorted, so that neither the pack's order nor one quiz's shuffle shows in the card.
  const optionLines = [...options].sort().map((option) => `• ${option}`);
  return {
    front: CHOICE_PATTERN.test(stem) ? `${stem}\n\n${optionLines.join('\n')}` : stem,
    back: [options[correctIndex], explanation].join('\n\n'),
  };
}
