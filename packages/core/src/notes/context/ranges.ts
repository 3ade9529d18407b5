import { areSynonyms } from '../names';
import {
  getJoinedNext,
  isKind,
  isName,
  listFollowingTerms,
  listPrecedingTerms,
} from '../terms/navigation';
import { linkTerms, setMeaning, type Term, type TermKind } from '../terms/term';
import { isJoined } from '../text/tokens';

const FIGURE_KINDS: TermKind[] = ['number', 'percentage', 'year'];
// prettier-ignore
const RANGE_KINDS: TermKind[] = [
  'degree', 'hue', 'sweetness', 'development', 'quality', 'grape', 'place', ...FIGURE_KINDS,
];
const CONNECTOR_KINDS: TermKind[] = [
  'to',
  'or',
  'and',
  'of',
  'possibility',
  'hedge',
  'article',
  'approximation',
];

function startsDegreePair(term: Term | undefined): boolean {
  return term?.value === 'medium' && getJoinedNext(term)?.kind === 'degree';
}

/** Either pair of "medium high acidity medium full body". Binding settles a pair on its own. */
function isInRunOfRanges(first: Term): boolean {
  if (!startsDegreePair(first)) return false;
  const nextSubject = first.next?.next;
  if (nextSubject?.kind === 'subject' && startsDegreePair(nextSubject.next)) return true;
  const subject = first.previous;
  return subject?.kind === 'subject' && subject.previous?.previous?.value === 'range';
}

function isConnected(first: Term, gap: Term[], second: Term): boolean {
  if (gap.length === 0) {
    if (isInRunOfRanges(first)) return true;
    if (first.kind === 'hue' || first.text === 'moderately') return isJoined(second);
    if (first.kind === 'number' && second.kind === 'percentage' && second.separator === 'none')
      return true;
    if (isKind(first, FIGURE_KINDS) && second.separator === 'dash')
      return first.kind !== 'year' || second.kind === 'year';
    return second.separator === 'hyphen' && !isName(first);
  }
  return gap.some(
    ({ kind }) =>
      kind === 'or' ||
      kind === 'to' ||
      (kind === 'of' && first.text.startsWith('on the')) ||
      (kind === 'possibility' && !isName(first) && first.kind !== 'year') ||
      (kind === 'and' && first.previous?.kind === 'between'),
  );
}

function isSameValue(first: Term, second: Term): boolean {
  if (first.kind === 'grape' && second.kind === 'grape') {
    return areSynonyms(first.value, second.value);
  }
  return first.value === second.value;
}

/** Returns the other end of a range or choice that starts at `first`. */
function findRangeEnd(first: Term): Term | undefined {
  if (!isKind(first, RANGE_KINDS)) return undefined;
  const following = listFollowingTerms(first, 4);
  const endIndex = following.findIndex((term) => !isKind(term, CONNECTOR_KINDS));
  const second = following[endIndex];
  if (!second || isSameValue(first, second)) return undefined;
  const isSameKind =
    second.kind === first.kind || (isKind(first, FIGURE_KINDS) && isKind(second, FIGURE_KINDS));
  return isSameKind && isConnected(first, following.slice(0, endIndex), second)
    ? second
    : undefined;
}

/** "change the acidity from high to medium" has the form of a range. */
function isReplacement(first: Term): boolean {
  const preceding = listPrecedingTerms(first, 5);
  return preceding[0]?.kind === 'from' && preceding.some((term) => term.kind === 'correction');
}

/**
 * Excludes both ends of every range or choice. Two degrees become one `range` term, which still
 * occupies its subject, so that "medium to full body" leaves no degree for a neighbour to take.
 */
export function resolveRanges(terms: Term[]): Term[] {
  const result: Term[] = [];
  for (const term of terms) {
    const last = result.at(-1);
    const head = last && term.start < last.end ? last : term;
    if (head === term) result.push(term);

    const rangeEnd = findRangeEnd(term);
    if (!rangeEnd) continue;
    if (rangeEnd.kind === 'degree') {
      head.end = rangeEnd.end;
      setMeaning(head, { kind: 'degree', value: isReplacement(term) ? rangeEnd.value : 'range' });
    } else {
      term.isExcluded = true;
      // The first of "Merlot, Malbec or Syrah".
      if (term.kind === 'grape' && term.previous?.kind === 'grape') term.previous.isExcluded = true;
      rangeEnd.isExcluded = !isReplacement(term);
    }
  }
  return linkTerms(result);
}
