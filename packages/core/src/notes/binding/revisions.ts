import {
  findPreviousTerm,
  followsCorrection,
  getJoinedNext,
  LEAD_IN_KINDS,
} from '../terms/navigation';
import type { Term, TermKind } from '../terms/term';
import type { Degree } from '../vocabulary/degrees';
import type { Binding } from './best-path';
import { describesOtherNoun } from './candidates';
import { canDescribe } from './compatibility';

/** How far back, in characters, a correction that names no field can reach. */
const MAX_CORRECTION_DISTANCE = 80;
const GAP_KINDS: TermKind[] = [...LEAD_IN_KINDS, 'contrast', 'adjective', 'denial', 'correction'];
// prettier-ignore
const END_DEGREES: Degree[] = [
  'low', 'light', 'pale', 'short', 'medium-', 'medium+', 'high', 'full', 'deep', 'long',
];

/** Whether the unbound `degree` replaces that of `previous`: "sorry, medium", "not high, it's low". */
function isRevision(degree: Term, previous: Binding): boolean {
  if (!previous.target || !canDescribe(degree, previous.target)) return false;
  if (describesOtherNoun(degree)) return false;
  if (degree.start - previous.degree.end > MAX_CORRECTION_DISTANCE) return false;
  if (followsCorrection(degree)) return true;
  // "medium, no, it's opening up, medium plus"
  if (previous.degree.next?.kind === 'correction') return true;
  const before = findPreviousTerm(degree, GAP_KINDS);
  const isAdjacent = before === previous.degree || before === previous.target;
  const isUnsettled =
    previous.degree.isExcluded ||
    previous.degree.value === 'range' ||
    previous.degree.kind !== 'degree';
  return isAdjacent && (isUnsettled || degree.isExcluded || degree.kind !== 'degree');
}

/** Whether `degree` is the "medium" of "medium rather than full body". */
function isPreferredTo(degree: Term, denied: Binding): boolean {
  const isDeniedNext = degree.next?.kind === 'denial' && degree.next.next === denied.degree;
  return isDeniedNext && denied.target !== undefined && canDescribe(degree, denied.target);
}

/** "medium high acidity" is a range that has lost its hyphen. */
function isSplitRange(first: Binding, second: Binding): boolean {
  if (getJoinedNext(first.degree) !== second.degree || second.degree.kind !== 'degree')
    return false;
  // In "the colour is medium deep ruby", both targets stand for one field.
  const isOneField = first.target?.value === 'colour' && second.target?.kind === 'hue';
  if (first.target && second.target && !isOneField) return false;
  if (describesOtherNoun(second.degree)) return false;
  return first.degree.value === 'medium' && END_DEGREES.includes(second.degree.value);
}

/** Settles, in place, the unbound degrees that revise or extend the degree beside them. */
export function applyRevisions(bindings: Binding[]): void {
  let previous: Binding | undefined;
  for (const binding of bindings) {
    if (previous && !binding.target && isRevision(binding.degree, previous)) {
      binding.target = previous.target;
    } else if (previous && !previous.target && isPreferredTo(previous.degree, binding)) {
      previous.target = binding.target;
    } else if (previous && isSplitRange(previous, binding)) {
      previous.degree.isExcluded = true;
      binding.degree.isExcluded = true;
    }
    previous = binding;
  }
}
