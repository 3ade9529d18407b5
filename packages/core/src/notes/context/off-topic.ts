import {
  findPreviousTerm,
  getJoinedPrevious,
  hasOwnSubject,
  isKind,
  listFollowingTerms,
  listPrecedingTerms,
} from '../terms/navigation';
import type { Term, TermKind } from '../terms/term';
import { AMBIGUOUS_NAMES, NAME_ALIASES } from '../vocabulary/names';
import { EVERYDAY_VALUE_PHRASES } from '../vocabulary/ordinary-words';

/** In terms, across sentences. */
const MAX_EVIDENCE_DISTANCE = 20;
const MAX_CLAUSE_DISTANCE = 6;
const MIN_UNRELATED_WORD_COUNT = 2;

const UNRELATED_KINDS: TermKind[] = ['unknown', 'noun'];
const EVERYDAY_KINDS: TermKind[] = ['clarity', 'hue', 'quality', 'year', 'percentage'];
// prettier-ignore
const WINE_KINDS: TermKind[] = [
  'subject', 'label', 'aroma', 'sweetness', 'development', 'readiness', 'grape', 'place',
];

function isEverydayValue(term: Term): boolean {
  if (term.kind === 'hue' && term.previous?.kind === 'degree') return false;
  if (term.kind === 'grape' || term.kind === 'place') {
    return AMBIGUOUS_NAMES.has(term.text) || Object.hasOwn(NAME_ALIASES.place, term.text);
  }
  return isKind(term, EVERYDAY_KINDS) || EVERYDAY_VALUE_PHRASES.has(term.text);
}

function hasWineTerm(start: Term, direction: 'previous' | 'next'): boolean {
  let term = start[direction];
  for (let count = 0; term && count < MAX_EVIDENCE_DISTANCE; count += 1, term = term[direction]) {
    if ((isKind(term, WINE_KINDS) || term.kind === 'hue') && !isEverydayValue(term)) return true;
  }
  return false;
}

/** "the weather was dry" */
function hasUnrelatedSubject(value: Term): boolean {
  const verb = value.text.startsWith('is ') ? value : findPreviousTerm(value, ['hedge']);
  if (verb !== value && (verb?.kind !== 'copula' || hasOwnSubject(verb))) return false;
  return isKind(getJoinedPrevious(verb), UNRELATED_KINDS);
}

function isInUnrelatedSentence(value: Term): boolean {
  const unrelatedTerms = [
    ...listPrecedingTerms(value, MAX_CLAUSE_DISTANCE),
    ...listFollowingTerms(value, MAX_CLAUSE_DISTANCE),
  ].filter((term) => isKind(term, UNRELATED_KINDS));
  return unrelatedTerms.length >= MIN_UNRELATED_WORD_COUNT || hasUnrelatedSubject(value);
}

/** Excludes everyday words ("dry", "poor", "salmon") where nothing near them is about wine. */
export function excludeOffTopicValues(terms: Term[]): void {
  for (const term of terms) {
    if (!isEverydayValue(term) || hasWineTerm(term, 'previous') || hasWineTerm(term, 'next'))
      continue;
    if (isInUnrelatedSentence(term)) term.isExcluded = true;
  }
}
