import {
  findNextTerm,
  findPreviousTerm,
  getJoinedPrevious,
  hasOwnSubject,
  isKind,
  isName,
  listFollowingTerms,
  listPrecedingTerms,
  startsSentence,
} from '../terms/navigation';
import type { Term, TermKind } from '../terms/term';
import { isJoined } from '../text/tokens';
import { excludeList, VALUE_KINDS } from './scope';

const MAX_ASIDE_LENGTH = 14;
const MAX_VALUE_DISTANCE = 7;
const CLAUSE_SUBJECT_KINDS: TermKind[] = ['grape', 'place', 'pronoun', 'deixis'];
const RETURN_KINDS: TermKind[] = ['contrast', 'deixis', 'verdict', 'correction', 'readiness'];

/** Excludes the first description after `cue` in its clause, and those joined to it. */
function excludeFirstList(cue: Term): void {
  for (const term of listFollowingTerms(cue, MAX_VALUE_DISTANCE)) {
    if (!isJoined(term) || isKind(term, ['contrast', 'verdict', 'readiness'])) return;
    if (term.kind === 'unknown' && term.previous?.kind === 'adjective') return;
    if (term.kind === 'copula' && hasOwnSubject(term) && term.previous !== cue) return;
    if (isKind(term, VALUE_KINDS)) {
      excludeList(term, ['and', 'or', 'with']);
      return;
    }
  }
}

/**
 * Excludes talk of another wine up to the word or full stop that ends it. Where nothing marks the
 * end, as in unpunctuated speech, only the first description is excluded.
 */
function excludeAside(cue: Term): void {
  const following = listFollowingTerms(cue, MAX_ASIDE_LENGTH);
  if (!isJoined(following[0])) return;
  const returnIndex = following.findIndex((term) => isKind(term, RETURN_KINDS));
  const after = following.at(-1)?.next;
  const isPunctuated = after ? startsSentence(after) : !following.every(isJoined);
  if (returnIndex === -1 && !isPunctuated) {
    excludeFirstList(cue);
    return;
  }
  const aside = returnIndex === -1 ? following : following.slice(0, returnIndex);
  for (const term of aside) term.isExcluded = true;
}

/** Handles "a Barossa Shiraz would be deeper", where the name is no guess. */
function excludeHabit(cue: Term): void {
  const name = listPrecedingTerms(cue, 4).find((term) => isKind(term, CLAUSE_SUBJECT_KINDS));
  if (!name || !isName(name)) {
    // "usually Riesling has…"
    if (listFollowingTerms(cue, 2).some(isName)) excludeAside(cue);
    else excludeFirstList(cue);
    return;
  }
  excludeAside(cue);
  // "Nebbiolo, which usually has…" describes the guess itself.
  if (name.next?.text.startsWith('which')) return;
  name.isExcluded = true;
  const qualifier = getJoinedPrevious(name);
  if (qualifier?.kind !== 'place') return;
  if (!isJoined(qualifier) || isKind(qualifier.previous, ['article', 'contrast', 'and']))
    qualifier.isExcluded = true;
}

/** "as expected" and "than I expected" look back, so what follows them is a call. */
function isBackReference(cue: Term): boolean {
  return listPrecedingTerms(cue, 3).some((term) => ['as', 'than', 'what'].includes(term.text));
}

function excludeExpectation(cue: Term): void {
  excludeFirstList(cue);
  // "to be outstanding it would need…"
  const goal = findPreviousTerm(cue, ['pronoun', 'article', 'label']);
  if (goal?.kind === 'quality' && goal.previous?.text === 'be') goal.isExcluded = true;
  if (!cue.text.startsWith('would')) return;
  // "an outstanding wine would have…"
  const preceding = listPrecedingTerms(cue, 5);
  const articleIndex = preceding.findIndex(({ text }) => text === 'a' || text === 'an');
  if (articleIndex === -1 || preceding[0]?.kind === 'pronoun') return;
  for (const term of preceding.slice(0, articleIndex)) term.isExcluded = true;
}

/** The other wine of "not as ripe as a Barossa Shiraz". */
function findComparedName(secondAs: Term): Term | undefined {
  const attribute = secondAs.previous;
  if (attribute?.previous?.kind !== 'as' && attribute?.previous?.kind !== 'approximation')
    return undefined;
  const name = findNextTerm(secondAs, ['article', 'adjective', 'aroma', 'in']);
  return isName(name) ? name : undefined;
}

/** Excludes the other wine of "reminds me of a Syrah from the Rhône". */
function excludeComparedNames(cue: Term): void {
  for (const term of listFollowingTerms(cue, MAX_VALUE_DISTANCE)) {
    if (!isJoined(term) || isKind(term, RETURN_KINDS) || term.kind === 'copula') return;
    if (isName(term)) term.isExcluded = true;
  }
}

/** Excludes what the student expected, and what they say of other wines. */
export function excludeComparisons(terms: Term[]): void {
  for (const term of terms) {
    if (term.kind === 'expectation' && !isBackReference(term)) excludeExpectation(term);
    else if (term.kind === 'habit') excludeHabit(term);
    else if (term.kind === 'as') excludeList(findComparedName(term), ['or']);
    else if (term.kind === 'comparison') {
      if (isKind(term.next, ['copula', 'have', 'relative', 'would'])) excludeAside(term);
      else excludeComparedNames(term);
    }
  }
}
