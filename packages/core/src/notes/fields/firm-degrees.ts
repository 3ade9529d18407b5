import type { Binding } from '../binding';
import { isInCorrection } from '../context/prose';
import {
  findPreviousTerm,
  followsCorrection,
  getJoinedNext,
  isKind,
  isSubject,
} from '../terms/navigation';
import { LOOSE_DEGREES } from '../vocabulary/degrees';
import type { Call } from './call';

/** Whether the degree may be mere description: "light aromas of smoke", "given the long finish". */
function isLoose({ degree, target }: Binding): boolean {
  if (!target || isSubject(target, 'aromas', 'flavours', 'palate')) return true;
  return degree.isReasoning || (degree.kind === 'degree' && LOOSE_DEGREES.includes(degree.value));
}

/** "the acid is high" asserts a level, whereas "the high acid lifts it" only refers to one. */
function isReference({ degree, direction, target }: Binding): boolean {
  const leadIn = findPreviousTerm(degree, ['hedge']);
  if (leadIn?.kind === 'possibility') return true;
  if (direction === 'backward') return false;
  if (leadIn?.text === 'the' || isKind(leadIn, ['with', 'of', 'for'])) return true;
  return isKind(getJoinedNext(target), ['unknown', 'relative', 'modal']);
}

/** Whether `binding` is firm enough to replace a value, given the field's last firm call. */
export function isFirmDegree(binding: Binding, firmCall: Call | undefined): boolean {
  const { degree, target } = binding;
  if (followsCorrection(degree)) return true;
  if (isLoose(binding)) return false;
  if (!firmCall || isSubject(firmCall.label, 'nose') || isInCorrection(degree)) return true;
  if (isSubject(target, 'intensity')) return false;
  // Only another heading replaces "Tannin: low".
  if (firmCall.source.separator === 'colon') return degree.separator === 'colon';
  return !isReference(binding);
}
