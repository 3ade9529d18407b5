import { isInProse } from '../context/prose';
import {
  findNextTerm,
  getJoinedNext,
  hasOwnSubject,
  isKind,
  isSubject,
  listPrecedingTerms,
  startsWithWord,
} from '../terms/navigation';
import type { Term, TermKind } from '../terms/term';

const MAX_PHRASE_LENGTH = 8;
const NAME_KINDS: TermKind[] = ['grape', 'place', 'year'];
const LINK_KINDS: TermKind[] = ['from', 'in', 'article', 'hedge', 'adjective'];
const PHRASE_KINDS: TermKind[] = [...NAME_KINDS, ...LINK_KINDS];
const ANNOUNCING_KINDS: TermKind[] = ['verdict', 'label', 'correction', 'as'];
const UNRELATED_KINDS: TermKind[] = ['unknown', 'noun'];

/** The terms before `name` in a phrase such as "a young Merlot from Chile", and the one before them. */
function splitPhrase(name: Term): { phrase: Term[]; leadIn: Term | undefined } {
  const preceding = listPrecedingTerms(name, MAX_PHRASE_LENGTH);
  const leadInIndex = preceding.findIndex((term) => !isKind(term, PHRASE_KINDS));
  const phrase = leadInIndex === -1 ? preceding : preceding.slice(0, leadInIndex);
  return { phrase, leadIn: preceding[leadInIndex] };
}

/** "crisp like a Chablis" compares, whereas "it seems like a Chablis" guesses. */
function isComparingLike({ text, previous }: Term): boolean {
  if (text !== 'like') return false;
  return (
    !isKind(previous, ['copula', 'verdict', 'possibility', 'hedge', 'from', ...NAME_KINDS]) &&
    !isSubject(previous, 'nose', 'palate')
  );
}

/** Whether `name`, a grape, place or year, is not about this wine: "we bought it in Sonoma". */
export function isUnrelatedName(name: Term): boolean {
  const { phrase, leadIn } = splitPhrase(name);
  if (phrase.some(isComparingLike)) return true;
  const hasOtherName = [...phrase, findNextTerm(name, LINK_KINDS)].some(
    (term) => isKind(term, NAME_KINDS) && term?.kind !== name.kind,
  );
  if (hasOtherName || startsWithWord(leadIn, 'originCue')) return false;
  if (leadIn?.kind === 'to') return isKind(leadIn.previous, UNRELATED_KINDS);
  const head = leadIn?.kind === 'pronoun' ? leadIn.previous : leadIn;
  return phrase.some(({ kind }) => kind === 'in') && isKind(head, UNRELATED_KINDS);
}

/** Whether `name` is put forward as the answer, and so may replace an earlier one. */
export function isAnnouncedName(name: Term): boolean {
  const { leadIn } = splitPhrase(name);
  if (leadIn?.kind === 'copula')
    return hasOwnSubject(leadIn) || !isKind(leadIn.previous, UNRELATED_KINDS);
  if (isKind(leadIn, ANNOUNCING_KINDS)) return true;
  if (leadIn?.kind === 'possibility') return false;
  if (name.previous?.kind === 'from' && name.previous.previous?.kind === 'grape') return true;
  // "Albariño has the acid" weighs a grape up.
  return getJoinedNext(name)?.kind !== 'have' && !isInProse(name);
}
