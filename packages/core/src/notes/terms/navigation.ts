import { isJoined } from '../text/tokens';
import type { Subject } from '../vocabulary/subjects';
import { WORD_CLASSES, type WordClass } from '../vocabulary/word-classes';
import type { Label, Term, TermKind } from './term';

/** Every search from a term is bounded, which keeps the reader linear in the note's length. */
const MAX_SKIP_COUNT = 8;

export function isKind(term: Term | undefined, kinds: readonly TermKind[]): boolean {
  return term !== undefined && kinds.includes(term.kind);
}

export function isSubject(term: Term | undefined, ...subjects: Subject[]): boolean {
  return term?.kind === 'subject' && subjects.includes(term.value);
}

export function isLabel(term: Term | undefined, label: Label): boolean {
  return term?.kind === 'label' && term.value === label;
}

export function isName(term: Term | undefined): boolean {
  return term?.kind === 'grape' || term?.kind === 'place';
}

export function startsWithWord(term: Term | undefined, wordClass: WordClass): boolean {
  if (!term) return false;
  const spaceIndex = term.text.indexOf(' ');
  const firstWord = spaceIndex === -1 ? term.text : term.text.slice(0, spaceIndex);
  return WORD_CLASSES[wordClass].includes(firstWord);
}

export function startsSentence(term: Term): boolean {
  return term.separator === 'sentence' || term.separator === 'line';
}

/** The next term, unless punctuation intervenes. */
export function getJoinedNext(term: Term | undefined): Term | undefined {
  return isJoined(term?.next) ? term?.next : undefined;
}

/** The previous term, unless punctuation intervenes. */
export function getJoinedPrevious(term: Term | undefined): Term | undefined {
  return isJoined(term) ? term?.previous : undefined;
}

/** The first later term that is not of `skippedKinds`, unless punctuation intervenes. */
export function findNextTerm(term: Term, skippedKinds: readonly TermKind[]): Term | undefined {
  let candidate = getJoinedNext(term);
  for (let count = 0; count < MAX_SKIP_COUNT && isKind(candidate, skippedKinds); count += 1) {
    candidate = getJoinedNext(candidate);
  }
  return candidate;
}

/** The nearest earlier term that is not of `skippedKinds`, whatever the punctuation. */
export function findPreviousTerm(term: Term, skippedKinds: readonly TermKind[]): Term | undefined {
  let candidate = term.previous;
  for (let count = 0; count < MAX_SKIP_COUNT && isKind(candidate, skippedKinds); count += 1) {
    candidate = candidate?.previous;
  }
  return candidate;
}

/** Up to `maxCount` terms before `term` in its sentence, nearest first. */
export function listPrecedingTerms(term: Term, maxCount: number): Term[] {
  const terms: Term[] = [];
  let current = term;
  while (terms.length < maxCount && current.previous && !startsSentence(current)) {
    current = current.previous;
    terms.push(current);
  }
  return terms;
}

/** Up to `maxCount` terms after `term` in its sentence, nearest first. */
export function listFollowingTerms(term: Term, maxCount: number): Term[] {
  const terms: Term[] = [];
  let current = term.next;
  while (terms.length < maxCount && current && !startsSentence(current)) {
    terms.push(current);
    current = current.next;
  }
  return terms;
}

/** Words that lead from a topic to its value: "quality, I'd say it's a solid good". */
// prettier-ignore
export const LEAD_IN_KINDS: readonly TermKind[] = [
  'copula', 'hedge', 'article', 'pronoun', 'relative', 'deixis', 'verdict', 'possibility', 'would', 'as',
];

/** The term that the value `term` is said of or follows on from. */
export function findTopic(term: Term): Term | undefined {
  return findPreviousTerm(term, LEAD_IN_KINDS);
}

export function followsCorrection(term: Term): boolean {
  return findTopic(term)?.kind === 'correction';
}

/** Whether a value is about to be given for `term`, as in "tannins are" or "Tannin:". */
export function introducesValue(term: Term): boolean {
  const next = getJoinedNext(term);
  return term.next?.separator === 'colon' || (next?.kind === 'copula' && !hasOwnSubject(next));
}

/** Whether a copula includes a pronoun ("it's", "they are") and so may start a new clause. */
export function hasOwnSubject(copula: Term): boolean {
  return startsWithWord(copula, 'subjectPronoun');
}
