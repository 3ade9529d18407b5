import {
  findNextTerm,
  isKind,
  isSubject,
  listFollowingTerms,
  listPrecedingTerms,
  startsWithWord,
} from '../terms/navigation';
import type { Term, TermKind } from '../terms/term';

/** Words that a remark needs and a plain call ("acidity is high") does not. */
// prettier-ignore
const PROSE_KINDS: TermKind[] = [
  'reason', 'unknown', 'noun', 'adjective', 'contrast', 'for', 'with', 'as', 'possibility',
];

/** Distances in terms, which stand in for sentences where there is no punctuation. */
const MAX_PROSE_DISTANCE = 8;
const MAX_CORRECTION_DISTANCE = 12;

function isProse(term: Term): boolean {
  if (isKind(term, PROSE_KINDS) || isSubject(term, 'offGrid', 'depth')) return true;
  return startsWithWord(term, 'determiner') && findNextTerm(term, ['hedge'])?.kind === 'degree';
}

/** Whether the student announced a change of mind shortly before `term`. */
export function isInCorrection(term: Term): boolean {
  return listPrecedingTerms(term, MAX_CORRECTION_DISTANCE).some(
    ({ kind }) => kind === 'correction',
  );
}

/** Whether `term` is part of a remark or an argument, as opposed to a run of calls or a correction. */
export function isInProse(term: Term): boolean {
  if (isInCorrection(term)) return false;
  return (
    listPrecedingTerms(term, MAX_PROSE_DISTANCE).some(isProse) ||
    listFollowingTerms(term, MAX_PROSE_DISTANCE).some(isProse)
  );
}
