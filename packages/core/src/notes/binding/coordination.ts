import {
  getJoinedNext,
  getJoinedPrevious,
  introducesValue,
  isKind,
  isSubject,
  listFollowingTerms,
  listPrecedingTerms,
} from '../terms/navigation';
import type { Term } from '../terms/term';
import type { Subject } from '../vocabulary/subjects';
import type { Binding } from './best-path';
import { canDescribe } from './compatibility';

const MAX_LIST_TERM_COUNT = 7;
// prettier-ignore
const LISTABLE_SUBJECTS: Subject[] = [
  'acidity', 'tannin', 'alcohol', 'body', 'finish', 'intensity', 'flavourIntensity',
];

/** The other subjects of "medium alcohol and body" or "acid and tannin are both high". */
export function listSharedTargets(
  { direction, target }: Binding,
  boundTargets: Set<Term | undefined>,
): Term[] {
  if (target?.kind !== 'subject') return [];
  const isForward = direction === 'forward';
  const shared: Term[] = [];
  let confirmedCount = 0;
  let hasConjunction = false;
  for (const term of (isForward ? listFollowingTerms : listPrecedingTerms)(
    target,
    MAX_LIST_TERM_COUNT,
  )) {
    if (term.kind === 'and') hasConjunction = true;
    if (term.kind === 'and' || term.text === 'the') continue;
    if (!isSubject(term, ...LISTABLE_SUBJECTS)) break;
    const hasOwnDescription = isForward
      ? introducesValue(term) || isKind(getJoinedNext(term), ['relative', 'unknown', 'have'])
      : isKind(getJoinedPrevious(term), ['adjective', 'aroma', 'of', 'denial']);
    if (boundTargets.has(term) || hasOwnDescription) break;
    shared.push(term);
    if (hasConjunction) confirmedCount = shared.length;
  }
  return shared.slice(0, confirmedCount);
}

/** The second subject of "the acidity is medium, as is the alcohol". */
export function listEchoedTargets({ degree, direction, target }: Binding): Term[] {
  const link = (direction === 'forward' ? target : degree)?.next;
  const isEcho = link?.kind === 'echo' && link.next?.kind === 'subject';
  return isEcho && link.next && canDescribe(degree, link.next) ? [link.next] : [];
}
