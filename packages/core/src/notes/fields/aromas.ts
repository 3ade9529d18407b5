import { findPrevious, isKind, isLabel, listPreceding } from '../terms/navigation';
import type { Term } from '../terms/term';
import { createCall, type Call } from './call';

const MAX_PREDICTION_LENGTH = 10;

/** "it will develop leather and tobacco" names aromas that the wine does not have yet. */
function isPredicted(aroma: Term): boolean {
  for (const term of listPreceding(aroma, MAX_PREDICTION_LENGTH)) {
    if (term.kind === 'modal') return isKind(term.next, ['readiness', 'hedge', 'verdict']);
    if (term.kind === 'readiness' && term.section === 'conclusions')
      return term.value !== 'pastBest' && term.value !== 'tooOld';
    if (isKind(term, ['correction', 'reason', 'pronoun', 'degree'])) return false;
  }
  return false;
}

/** "grape" is an aroma in a list of aromas, and otherwise introduces the variety. */
function isGrapeAroma(term: Term): boolean {
  if (!isLabel(term, 'grape') || !/^grapes?$/.test(term.text)) return false;
  if (isKind(term.next, ['grape', 'copula']) || term.next?.separator === 'colon') return false;
  return (
    findPrevious(term, ['and'])?.kind === 'aroma' ||
    term.next?.kind === 'aroma' ||
    (term.next?.kind === 'and' && term.next.next?.kind === 'aroma')
  );
}

/** Reads the descriptors of nose and palate alike. Each call's `source.section` tells which. */
export function readAromas(terms: Term[]): Call[] {
  const calls: Call[] = [];
  for (const term of terms) {
    if (term.isExcluded) continue;
    if (term.kind === 'aroma' && !isPredicted(term))
      calls.push(createCall('aromaNotes', term.value, term));
    else if (isGrapeAroma(term)) calls.push(createCall('aromaNotes', 'grape', term));
  }
  return calls;
}
