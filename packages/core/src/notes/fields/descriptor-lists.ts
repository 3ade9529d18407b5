import { findPreviousTerm, isKind, isLabel, startsSentence } from '../terms/navigation';
import type { Term, TermKind } from '../terms/term';

/** Descriptors that are named together, and so share their cue: "ripe peach, lime and some toast". */
export interface DescriptorList {
  descriptors: Term[];
  first: Term;
  last: Term;
}

// prettier-ignore
export const LIST_GAP_KINDS: readonly TermKind[] = [
  'and', 'or', 'adjective', 'article', 'hedge', 'trace', 'noun', 'unknown',
];

/** "grape" is an aroma in a list of aromas, and otherwise introduces the variety. */
function isGrapeAroma(term: Term): boolean {
  if (!isLabel(term, 'grape') || !/^grapes?$/.test(term.text)) return false;
  if (isKind(term.next, ['grape', 'copula']) || term.next?.separator === 'colon') return false;
  return (
    findPreviousTerm(term, ['and'])?.kind === 'aroma' ||
    term.next?.kind === 'aroma' ||
    (term.next?.kind === 'and' && term.next.next?.kind === 'aroma')
  );
}

export function findDescriptorLists(terms: Term[]): DescriptorList[] {
  const lists: DescriptorList[] = [];
  let openList: DescriptorList | undefined;
  for (const term of terms) {
    if (startsSentence(term)) openList = undefined;
    if (term.kind !== 'aroma' && !isGrapeAroma(term)) {
      if (!isKind(term, LIST_GAP_KINDS)) openList = undefined;
    } else if (openList) {
      openList.descriptors.push(term);
      openList.last = term;
    } else {
      openList = { descriptors: [term], first: term, last: term };
      lists.push(openList);
    }
  }
  return lists;
}
