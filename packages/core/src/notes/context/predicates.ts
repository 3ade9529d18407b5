import {
  getJoinedNext,
  getJoinedPrevious,
  hasOwnSubject,
  introducesValue,
  isKind,
  listFollowingTerms,
  listPrecedingTerms,
} from '../terms/navigation';
import type { Term } from '../terms/term';
import { isJoined } from '../text/tokens';

const MAX_PREDICATE_LENGTH = 5;

/** The noun that `term` is predicated of, as in "the finish is good" or "Balance: good". */
export function findPredicatedNoun(term: Term): Term | undefined {
  let previous = term;
  for (const candidate of listPrecedingTerms(term, MAX_PREDICATE_LENGTH)) {
    if (previous.separator === 'comma') return undefined;
    if (isKind(candidate, ['subject', 'noun', 'aroma'])) {
      const isListed = previous.separator === 'dash' && !isJoined(candidate);
      return introducesValue(candidate) || isListed ? candidate : undefined;
    }
    // "the finish is long and dry" continues a predicate; "the finish is long good wine" does not.
    const isConjunct = previous.kind === 'and' && isKind(candidate, ['degree', 'adjective']);
    const isLink =
      candidate.kind === 'copula' ? !hasOwnSubject(candidate) : isKind(candidate, ['hedge', 'and']);
    if (!isConjunct && !isLink) return undefined;
    previous = candidate;
  }
  return undefined;
}

/** Whether `subject` is given a value of its own afterwards: "dry tannins high". */
export function hasOwnValue(subject: Term): boolean {
  if (introducesValue(subject)) return true;
  const degree = getJoinedNext(subject);
  return (
    degree?.kind === 'degree' &&
    !isKind(getJoinedPrevious(subject.previous), ['degree', 'adjective'])
  );
}

/** Whether `term` is the first word of "clear and pale lemon". */
export function precedesColour(term: Term): boolean {
  const following = listFollowingTerms(term, MAX_PREDICATE_LENGTH);
  return following.find((later) => !isKind(later, ['and', 'adjective', 'degree']))?.kind === 'hue';
}
