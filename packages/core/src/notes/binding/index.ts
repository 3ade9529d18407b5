import {
  findPrevious,
  followsCorrection,
  getJoinedNext,
  getJoinedPrevious,
  introducesValue,
  isKind,
  isSubject,
  LEAD_IN_KINDS,
  listFollowing,
  listPreceding,
} from '../terms/navigation';
import type { Term } from '../terms/term';
import { findBestPath, type Binding } from './best-path';
import { describesOtherNoun } from './candidates';
import { canDescribe } from './compatibility';

export type { Binding };

/** How far back, in characters, a correction that names no field can reach. */
const MAX_CORRECTION_DISTANCE = 80;
const MAX_LIST_TERM_COUNT = 7;

/** Whether the unbound `degree` replaces that of `previous`: "sorry, medium", "not high, it's low". */
function isRevision(degree: Term, previous: Binding): boolean {
  if (!previous.target || !canDescribe(degree, previous.target)) return false;
  if (describesOtherNoun(degree)) return false;
  if (degree.start - previous.degree.end > MAX_CORRECTION_DISTANCE) return false;
  if (followsCorrection(degree)) return true;
  const before = findPrevious(degree, [
    ...LEAD_IN_KINDS,
    'contrast',
    'adjective',
    'denial',
    'correction',
  ]);
  const isAdjacent = before === previous.degree || before === previous.target;
  const isUnsettled =
    previous.degree.isExcluded ||
    previous.degree.value === 'range' ||
    previous.degree.kind !== 'degree';
  return isAdjacent && (isUnsettled || degree.isExcluded || degree.kind === 'number');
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
  if ((first.target && second.target) || describesOtherNoun(second.degree)) return false;
  return (
    first.degree.value === 'medium' &&
    ['low', 'light', 'high', 'full', 'long', 'short', 'deep', 'pale'].includes(second.degree.value)
  );
}

/** The other subjects of "medium alcohol and body" or "acid and tannin are both high". */
function listSharedTargets(
  { direction, target }: Binding,
  boundTargets: Set<Term | undefined>,
): Term[] {
  if (target?.kind !== 'subject') return [];
  const isForward = direction === 'forward';
  const shared: Term[] = [];
  let confirmedCount = 0;
  let hasConjunction = false;
  for (const term of (isForward ? listFollowing : listPreceding)(target, MAX_LIST_TERM_COUNT)) {
    if (term.kind === 'and') hasConjunction = true;
    if (term.kind === 'and' || term.text === 'the') continue;
    if (
      !isSubject(
        term,
        'acidity',
        'tannin',
        'alcohol',
        'body',
        'finish',
        'intensity',
        'flavourIntensity',
      )
    )
      break;
    const hasOwnDescription = isForward
      ? introducesValue(term) || isKind(getJoinedNext(term), ['relative', 'unknown', 'have'])
      : isKind(getJoinedPrevious(term), ['adjective', 'aroma', 'of', 'denial']);
    if (boundTargets.has(term) || hasOwnDescription) break;
    shared.push(term);
    if (hasConjunction) confirmedCount = shared.length;
  }
  return shared.slice(0, confirmedCount);
}

/** Binds each degree and alcohol figure in `terms` to what it describes, in the order spoken. */
export function bindDegrees(terms: Term[]): Binding[] {
  const bindings = findBestPath(terms);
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

  const boundTargets = new Set(bindings.map((binding) => binding.target));
  return bindings.flatMap((binding) => {
    if (binding.direction === 'none') return [binding];
    return [
      binding,
      ...listSharedTargets(binding, boundTargets).map((target) => ({ ...binding, target })),
    ];
  });
}
