import {
  findNextTerm,
  findPreviousTerm,
  getJoinedNext,
  introducesValue,
  isKind,
  isName,
  isSubject,
  listPrecedingTerms,
  startsWithWord,
} from '../terms/navigation';
import { setMeaning, type Term, type TermKind } from '../terms/term';

const DENIABLE_KINDS: TermKind[] = [
  'aroma',
  'subject',
  'label',
  'noun',
  'adjective',
  'unknown',
  'trace',
];
const CONNECTING_KINDS: TermKind[] = ['contrast', 'with', 'and', 'have', 'copula', 'pronoun'];

/** "no vanilla" is a denial; "high acid no medium plus" is a correction. */
function classifyNo(term: Term): 'denial' | 'correction' {
  const next = getJoinedNext(term);
  if (!next || isKind(next, ['verdict', 'pronoun', 'correction'])) return 'correction';
  if (next.kind === 'subject' && introducesValue(next)) return 'correction';
  if (isKind(next, DENIABLE_KINDS) || next.value === 'potential' || next.value === 'hazy') {
    return 'denial';
  }
  const previous = findPreviousTerm(term, ['hedge', 'correction']);
  if (next.kind === 'hue' && previous?.kind === 'aroma') return 'denial';
  if (next.kind === 'development' && next.text.includes('development')) return 'denial';
  return !previous || isKind(previous, CONNECTING_KINDS) ? 'denial' : 'correction';
}

/** "Barolo would be paler" compares; "it would improve" predicts; "acid would be high" calls. */
function classifyWould(term: Term): 'habit' | 'comparison' | 'modal' | 'expectation' | 'would' {
  if (findNextTerm(term, ['hedge', 'denial', 'copula'])?.kind === 'readiness') return 'modal';
  const preceding = listPrecedingTerms(term, 4);
  const isOwnCall = isKind(preceding[0], ['verdict', 'label']) && term.next?.kind === 'copula';
  if (isOwnCall || preceding[0]?.text === 'i') return 'would';
  if (preceding.some(isName)) return 'habit';
  // "an amontillado would be paler"
  const hasIndefiniteSubject = preceding.some(({ text }) => text === 'a' || text === 'an');
  if (hasIndefiniteSubject && preceding[0]?.kind === 'unknown') return 'comparison';
  return term.next?.kind === 'have' || preceding[0]?.text === 'it' ? 'expectation' : 'would';
}

/** In "medium - acidity" the dash is a minus; in "Body: medium - Finish: long" it separates. */
function hasSpacedMinus({ next }: Term): boolean {
  if (next?.separator !== 'dash') return false;
  if (isKind(next, ['and', 'in', 'contrast'])) return true;
  if (next.kind !== 'subject' || introducesValue(next)) return false;
  return next.next?.separator !== 'dash' && getJoinedNext(next)?.kind !== 'degree';
}

function resolveDegree(term: Term<'degree'>): void {
  const next = getJoinedNext(term);
  if (term.value === 'medium' && term.next && hasSpacedMinus(term)) {
    term.next.separator = 'none';
    setMeaning(term, { kind: 'degree', value: 'medium-' });
  } else if (term.value.startsWith('medium') && next?.text === 'intense') {
    setMeaning(next, { kind: 'subject', value: 'intensity' });
  } else if (startsWithWord(term, 'degreeAdverb') && next?.kind !== 'subject') {
    setMeaning(term, { kind: 'hedge', value: undefined });
  }
}

/** In "medium fruit intensity", the degree belongs to the intensity and not to the fruit. */
function isFruitModifier(term: Term): boolean {
  return term.text === 'fruit' && isSubject(getJoinedNext(term), 'intensity', 'aromas', 'flavours');
}

/** "the palate is of dry" */
function isMisheardOffDry({ text, previous }: Term): boolean {
  return text === 'dry' && previous?.kind === 'of' && previous.previous?.kind === 'copula';
}

/** Settles the words whose meaning depends on their neighbours. */
export function resolveAmbiguousWords(terms: Term[]): void {
  for (const term of terms) {
    if (term.kind === 'no') setMeaning(term, { kind: classifyNo(term), value: undefined });
    else if (term.kind === 'would')
      setMeaning(term, { kind: classifyWould(term), value: undefined });
    else if (term.kind === 'degree') resolveDegree(term);
    // "make it medium" corrects; "which makes it good" concludes.
    else if (term.text === 'makes it') setMeaning(term, { kind: 'verdict', value: undefined });
    else if (term.text === 'towards' && isKind(term.next, ['degree', 'quality']))
      setMeaning(term, { kind: 'approximation', value: undefined });
    else if (isMisheardOffDry(term)) setMeaning(term, { kind: 'sweetness', value: 'off-dry' });
    else if (isFruitModifier(term)) setMeaning(term, { kind: 'adjective', value: undefined });
  }
}
