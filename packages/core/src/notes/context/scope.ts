import { findNextTerm, getJoinedNext, isKind, isName } from '../terms/navigation';
import type { Term, TermKind } from '../terms/term';

// prettier-ignore
export const VALUE_KINDS: readonly TermKind[] = [
  'degree', 'clarity', 'hue', 'development', 'sweetness', 'quality', 'aroma', 'grape', 'place',
  'year', 'percentage',
];

const MAX_LIST_LENGTH = 8;
const MODIFIER_KINDS: TermKind[] = ['hedge', 'article', 'adjective'];

/** The last term of the description that starts at `first`: "high ripe tannins", "Rioja Tempranillo". */
function findItemEnd(first: Term): Term {
  const next = findNextTerm(first, ['adjective']);
  if (!next) return first;
  if (first.kind === 'degree' && isKind(next, ['subject', 'hue', 'aroma'])) return next;
  return first.kind === 'place' && next.kind === 'grape' ? next : first;
}

function findNextItem(itemEnd: Term, conjunctions: readonly TermKind[]): Term | undefined {
  const conjunction = getJoinedNext(itemEnd);
  if (conjunction && isKind(conjunction, conjunctions))
    return findNextTerm(conjunction, MODIFIER_KINDS);
  // The middle of "oak, vanilla or toast".
  const next = itemEnd.next;
  const isList = next?.kind === itemEnd.kind && (next.kind === 'aroma' || isName(next));
  return isList && getJoinedNext(next)?.kind === 'or' ? next : undefined;
}

/** Excludes the description at `first`, and those that `conjunctions` join to it. */
export function excludeList(first: Term | undefined, conjunctions: readonly TermKind[]): void {
  let item = first;
  for (let count = 0; count < MAX_LIST_LENGTH && item && isKind(item, VALUE_KINDS); count += 1) {
    const itemEnd = findItemEnd(item);
    item.isExcluded = true;
    itemEnd.isExcluded = true;
    item = findNextItem(itemEnd, conjunctions);
  }
}
