import {
  findNextTerm,
  getJoinedNext,
  hasOwnSubject,
  introducesValue,
  isKind,
  isName,
  LEAD_IN_KINDS,
  listFollowingTerms,
  listPrecedingTerms,
} from '../terms/navigation';
import type { Term, TermKind } from '../terms/term';
import { isJoined } from '../text/tokens';
import { excludeList, VALUE_KINDS } from './scope';

const MAX_DENIAL_DISTANCE = 7;
const TRANSPARENT_KINDS: TermKind[] = [...LEAD_IN_KINDS, 'have', 'of', 'from', 'trace', 'excess'];

/** The value that `denial` applies to: "not really getting any vanilla". */
function findDeniedValue(denial: Term): Term | undefined {
  for (const term of listFollowingTerms(denial, MAX_DENIAL_DISTANCE)) {
    if (!isJoined(term)) return undefined;
    if (isKind(term, VALUE_KINDS)) return term;
    // In "not complex good quality", the adjective is what is denied.
    if (term.kind === 'adjective') {
      const modified = findNextTerm(term, ['adjective', 'place']);
      return modified?.kind === 'aroma' ? modified : undefined;
    }
    const startsClause =
      term.kind === 'copula' && hasOwnSubject(term) && term.previous?.kind === 'denial';
    if (startsClause) return undefined;
    const isDoubtedSubject = denial.kind === 'doubt' && introducesValue(term);
    const isQuantity = term.next?.kind === 'of';
    if (!isKind(term, TRANSPARENT_KINDS) && !isDoubtedSubject && !isQuantity) return undefined;
  }
  return undefined;
}

/** The value ruled out by "too pale for Syrah" or "lacks the length to be outstanding". */
function findUnreachedValue(cue: Term): Term | undefined {
  for (const term of listFollowingTerms(cue, MAX_DENIAL_DISTANCE)) {
    if (term.kind === 'contrast' || term.kind === 'verdict') return undefined;
    if (term.kind !== 'for' && term.kind !== 'to') continue;
    const value = findNextTerm(term, [...LEAD_IN_KINDS, 'from', 'adjective', 'correction']);
    if (isName(value) || value?.kind === 'quality') return value;
  }
  return undefined;
}

/** Excludes the values that the student denies, rules out or only comes near. */
export function excludeDenials(terms: Term[]): void {
  for (const term of terms) {
    switch (term.kind) {
      case 'denial':
      case 'doubt': {
        const value = findDeniedValue(term);
        excludeList(value, isName(value) ? ['or', 'and'] : ['or']);
        excludeList(findUnreachedValue(term), ['or']);
        break;
      }
      case 'excess':
        // After a degree, "too" means "also": "tannins are high too".
        if (term.previous?.kind !== 'degree') excludeList(getJoinedNext(term), []);
        excludeList(findUnreachedValue(term), ['or']);
        break;
      case 'approximation': {
        const value = getJoinedNext(term);
        if (!isKind(value, ['aroma', 'percentage'])) excludeList(value, []);
        break;
      }
      case 'rejection':
        excludeList(listPrecedingTerms(term, 4).find(isName), []);
        break;
      default:
    }
  }
}
