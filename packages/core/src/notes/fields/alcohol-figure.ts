import type { Binding } from '../binding';
import { followsCorrection, getJoinedNext, isKind, listPrecedingTerms } from '../terms/navigation';
import type { Term } from '../terms/term';
import { createCall, type Call } from './call';

const MAX_SHARE_DISTANCE = 3;

/** A whole percentage that names no field may be a discount or a share: "10% of the wine", "20% new". */
function measuresSomethingElse(percentage: Term): boolean {
  if (!Number.isInteger(percentage.value)) return false;
  if (isKind(getJoinedNext(percentage), ['of', 'other', 'unknown', 'noun'])) return true;
  return listPrecedingTerms(percentage, MAX_SHARE_DISTANCE).some(
    ({ kind }) => kind === 'percentage',
  );
}

/** A figure never replaces a level that was called in words, unless it corrects it. */
export function readAlcoholFigure({ degree: figure, target }: Binding, hasLevel: boolean): Call[] {
  if (figure.kind !== 'percentage' && !(figure.kind === 'number' && target)) return [];
  const isCorrection = followsCorrection(figure);
  if (!target && !isCorrection && measuresSomethingElse(figure)) return [];
  const isTentative = !isCorrection && (hasLevel || !target);
  return [createCall('alcohol', figure.value, figure, { label: target, isTentative })];
}
