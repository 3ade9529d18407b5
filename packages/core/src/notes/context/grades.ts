import {
  findNextTerm,
  findPreviousTerm,
  getJoinedNext,
  getJoinedPrevious,
  introducesValue,
  isKind,
  isLabel,
  isSubject,
  LEAD_IN_KINDS,
  listFollowingTerms,
  startsWithWord,
} from '../terms/navigation';
import type { Label, Term, TermKind } from '../terms/term';
import { findPredicatedNoun } from './predicates';

const MAX_FOOD_DISTANCE = 5;
const TOPIC_GAP_KINDS: TermKind[] = [...LEAD_IN_KINDS, 'denial'];
const PRAISABLE_LABELS: Label[] = ['clarity', 'core', 'development'];

/** In "good quality oak", the quality is the oak's. */
function qualifiesNoun(qualityLabel: Term): boolean {
  const noun = findNextTerm(qualityLabel, ['adjective', 'place']);
  if (!noun || introducesValue(noun)) return false;
  if (noun.value === 'oak') return true;
  return noun === qualityLabel.next && (isSubject(noun, 'tannin') || noun.text === 'fruit');
}

/** The noun that `grade` precedes. After an article it may be past a comma: "a good, long finish". */
function findModifiedNoun(grade: Term): Term | undefined {
  if (grade.previous?.kind === 'article') {
    const noun = listFollowingTerms(grade, 3).find(
      (term) => !isKind(term, ['adjective', 'degree', 'unknown']),
    );
    if (isLabel(noun, 'wine') || isKind(noun, ['subject', 'noun'])) return noun;
  }
  return findNextTerm(grade, ['adjective']);
}

/** Whether `grade` stands where a verdict is due, so that an unknown next word is not its noun. */
function isVerdictPosition(grade: Term, topic: Term | undefined): boolean {
  if (isLabel(topic, 'conclusions') || grade.previous?.kind === 'verdict') return true;
  return isSubject(grade.previous, 'finish') && grade.value !== 'good';
}

function praisesNextWord(grade: Term, topic: Term | undefined): boolean {
  const noun = findModifiedNoun(grade);
  if (!noun || isLabel(noun, 'wine')) return false;
  if (noun.kind === 'label')
    return PRAISABLE_LABELS.includes(noun.value) || grade.previous?.kind === 'article';
  const isUncertain = noun.kind === 'unknown' || (noun.kind === 'degree' && grade.value === 'good');
  if (isUncertain) return !isVerdictPosition(grade, topic);
  if (noun !== grade.next && isLabel(topic, 'conclusions')) return false;
  return (
    isKind(noun, ['subject', 'noun', 'aroma', 'number', 'comparison']) ||
    startsWithWord(noun, 'quantityNoun')
  );
}

/** "outstanding with roast lamb", "good on its own" */
function praisesPairing(grade: Term): boolean {
  return (
    isKind(getJoinedNext(grade), ['with', 'as', 'in']) &&
    listFollowingTerms(grade, MAX_FOOD_DISTANCE).some((term) => startsWithWord(term, 'food'))
  );
}

/** Whether `grade` judges the wine, as opposed to praising a part of it: "good length". */
export function isQualityCall(grade: Term<'quality'>): boolean {
  const next = getJoinedNext(grade);
  if (next && isLabel(next, 'quality')) return !qualifiesNoun(next);
  if (isLabel(next, 'wine')) return grade.text !== 'excellent';
  if (next?.kind === 'readiness') return !startsWithWord(next, 'ageingNoun');

  const topic = findPreviousTerm(grade, TOPIC_GAP_KINDS);
  if (isLabel(topic, 'quality') && topic?.previous?.kind !== 'quality') return true;
  if (praisesPairing(grade) || grade.previous?.kind === 'from') return false;
  // "it's good to have a change"
  if (next?.kind === 'to' && grade.value === 'good') return false;
  // "Excellent" is no word of the grid, so it needs the word "quality".
  if (findPredicatedNoun(grade) || grade.text === 'excellent') return false;
  // "smells good", "acidity good, finish long"
  const subject = getJoinedPrevious(grade);
  if (isSubject(subject, 'nose', 'palate')) return false;
  if (subject?.kind === 'subject' && !getJoinedPrevious(subject)) return false;
  if (grade.previous?.kind === 'copula' && (isLabel(topic, 'wine') || next?.kind === 'number'))
    return true;
  return !praisesNextWord(grade, topic);
}
