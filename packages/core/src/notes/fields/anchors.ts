import { findPredicatedNoun } from '../context/predicates';
import { isInProse } from '../context/prose';
import {
  findPreviousTerm,
  findTopic,
  getJoinedNext,
  getJoinedPrevious,
  hasOwnSubject,
  isKind,
  isLabel,
  isSubject,
  listFollowingTerms,
  listPrecedingTerms,
  startsSentence,
  startsWithWord,
} from '../terms/navigation';
import type { Term, TermKind } from '../terms/term';
import { isJoined } from '../text/tokens';

const MAX_STRUCTURE_DISTANCE = 6;
const FIGURATIVE_WORDS = ['sweet', 'luscious', 'tired'];
const VERDICT_GAP_KINDS: TermKind[] = ['copula', 'hedge', 'article', 'pronoun', 'deixis', 'as'];

/** Whether `value` describes an aroma, a texture or a person more often than it is a call. */
export function isFigurative(value: Term): boolean {
  return FIGURATIVE_WORDS.includes(value.text);
}

function isWholeSentence(term: Term): boolean {
  return startsSentence(term) && (!term.next || startsSentence(term.next));
}

function followsVerdict(term: Term): boolean {
  return findPreviousTerm(term, VERDICT_GAP_KINDS)?.kind === 'verdict';
}

/** Whether `value` is said of the wine itself: "it's dry", "I'd say garnet", "Youthful." */
function isSaidOfWine(value: Term): boolean {
  const verb = findPreviousTerm(value, ['hedge', 'article']);
  if (verb?.kind === 'copula' && (hasOwnSubject(verb) || verb.previous?.kind === 'deixis'))
    return true;
  return isLabel(findTopic(value), 'wine') || followsVerdict(value) || isWholeSentence(value);
}

function isAnchoredGrade(grade: Term): boolean {
  const topic = findTopic(grade);
  if (isLabel(topic, 'wine') || isLabel(topic, 'conclusions') || followsVerdict(grade)) return true;
  // "a good wine for a picnic" recommends it without grading it.
  const gradesWine =
    isLabel(grade.next, 'wine') && !isKind(getJoinedNext(grade.next), ['for', 'to']);
  if (grade.isReasoning || (isJoined(grade.next) && !gradesWine)) return false;
  return !isJoined(grade) || isSaidOfWine(grade) || !isInProse(grade);
}

function isStructure(term: Term): boolean {
  return isSubject(term, 'acidity', 'tannin', 'alcohol', 'body');
}

/** Sweetness opens the palate: it follows the heading or comes before the structure. */
function isAnchoredSweetness(sweetness: Term<'sweetness'>): boolean {
  const following = listFollowingTerms(sweetness, MAX_STRUCTURE_DISTANCE);
  if (isSubject(findTopic(sweetness), 'palate') || isSubject(following[0], 'palate')) return true;
  if (isSaidOfWine(sweetness) || isSubject(findPredicatedNoun(sweetness), 'palate')) return true;
  // "Off-dry" and "medium sweet" describe nothing else.
  if (sweetness.value.includes('-')) return true;
  return (
    following.some(isStructure) &&
    !listPrecedingTerms(sweetness, MAX_STRUCTURE_DISTANCE).some(isStructure)
  );
}

function isAnchoredHue(hue: Term): boolean {
  if (isSubject(findTopic(hue), 'colour', 'appearance') || isSaidOfWine(hue)) return true;
  return getJoinedPrevious(hue)?.kind === 'degree' && !isInProse(hue);
}

/** Whether `value`, without its field's name, stands where a call is due. Others are mentions. */
export function isAnchored(value: Term, hasFirmCall: boolean): boolean {
  if (value.kind === 'quality') return isAnchoredGrade(value);
  if (value.isReasoning || startsWithWord(findPreviousTerm(value, ['hedge']), 'impressionVerb'))
    return false;
  if (hasFirmCall && isFigurative(value)) return isSaidOfWine(value);
  if (value.kind === 'sweetness') return isAnchoredSweetness(value);
  if (value.kind === 'hue') return isAnchoredHue(value);
  const isListItem = !isJoined(value) && !isJoined(value.next);
  return isListItem || isSaidOfWine(value) || isSubject(findTopic(value), 'appearance', 'nose');
}
