import {
  findNextTerm,
  findPreviousTerm,
  findTopic,
  getJoinedNext,
  getJoinedPrevious,
  isKind,
  isLabel,
  isSubject,
  LEAD_IN_KINDS,
  listFollowingTerms,
  listPrecedingTerms,
} from '../terms/navigation';
import { setMeaning, type Term } from '../terms/term';
import { isQualityCall } from './grades';
import { findPredicatedNoun, hasOwnValue, precedesColour } from './predicates';

const MAX_SUBJECT_DISTANCE = 6;

/** "sweet, ripe fruit", "sweet and sour cherry" */
function startsAdjectiveList(term: Term): boolean {
  const noun = listFollowingTerms(term, 4).find((later) => !isKind(later, ['adjective', 'and']));
  const isNoun = isKind(noun, ['aroma', 'noun']) || isLabel(noun, 'core');
  return isNoun && getJoinedPrevious(noun)?.kind === 'adjective';
}

/** Few aromas are "dry", and the lexicon has those. */
function isDryCall(dry: Term, topic: Term | undefined): boolean {
  if (isSubject(topic, 'palate') || dry.previous?.kind === 'copula') return true;
  const next = getJoinedNext(dry);
  if (next?.kind !== 'aroma') return next?.kind !== 'noun';
  return listFollowingTerms(dry, MAX_SUBJECT_DISTANCE).some((later) => isSubject(later, 'acidity'));
}

/** "Nose: clean, sweet, floral" */
function isInNoseDescription(term: Term): boolean {
  if (!isKind(term.next, ['aroma', 'adjective', 'and'])) return false;
  const heading = listPrecedingTerms(term, MAX_SUBJECT_DISTANCE).find((earlier) =>
    isSubject(earlier, 'nose', 'aromas', 'palate'),
  );
  const nextSubject = listFollowingTerms(term, MAX_SUBJECT_DISTANCE).find(
    ({ kind }) => kind === 'subject',
  );
  return isSubject(heading, 'nose', 'aromas') && (!nextSubject || isSubject(nextSubject, 'palate'));
}

/** Almost any aroma can be "sweet" or "luscious". */
function isSweetCall(sweet: Term, topic: Term | undefined): boolean {
  if (sweet.text === 'sweets' || isInNoseDescription(sweet)) return false;
  if (isSubject(topic, 'palate') && sweet.previous?.kind === 'copula') return true;
  const modified = findNextTerm(sweet, ['adjective']);
  if (isSubject(modified, 'aromas', 'flavours', 'nose')) return false;
  if (startsAdjectiveList(sweet) && !isSubject(topic, 'palate')) return false;
  return !isKind(modified, ['aroma', 'noun', 'unknown']) && modified?.text !== 'dark';
}

function isSweetnessCall(term: Term<'sweetness'>): boolean {
  const topic = findTopic(term);
  if (isSubject(topic, 'sweetness') || term.value === 'off-dry') return true;
  const noun = findPredicatedNoun(term);
  if (noun && !isSubject(noun, 'palate', 'flavours')) return false;
  // "the fruit tastes sweet"
  if (topic?.text === 'tastes' && isKind(getJoinedPrevious(topic), ['noun'])) return false;
  if (isSubject(topic, 'nose') && topic === getJoinedPrevious(term)) return false;

  const next = getJoinedNext(term);
  if (next && isSubject(next, 'tannin', 'finish')) return hasOwnValue(next);
  if (term.text.includes(' ')) return true;
  return term.value === 'dry' ? isDryCall(term, topic) : isSweetCall(term, topic);
}

function isClarityCall(term: Term): boolean {
  if (precedesColour(term)) return true;
  const noun = findPredicatedNoun(term);
  if (noun && !isSubject(noun, 'appearance', 'colour')) return false;
  const topic = findPreviousTerm(term, [...LEAD_IN_KINDS, 'and', 'adjective']);
  if (term.value === 'hazy' || topic?.kind === 'hue') return true;
  if (isLabel(topic, 'clarity') || isSubject(topic, 'appearance', 'colour')) return true;
  const next = getJoinedNext(term);
  return !isKind(next, ['aroma', 'noun']) && !isSubject(next, 'aromas', 'flavours');
}

function isDevelopmentCall(term: Term): boolean {
  const noun = findPredicatedNoun(term) ?? getJoinedNext(term);
  if (noun?.kind === 'hue' || isLabel(noun, 'rim') || isSubject(noun, 'colour', 'appearance'))
    return false;
  // "cherry, developing into leather"
  if (noun?.text === 'into') return false;
  return (
    !noun || !isSubject(noun, 'tannin', 'acidity') || (noun === term.next && hasOwnValue(noun))
  );
}

function isDescription(term: Term): boolean {
  switch (term.kind) {
    case 'sweetness':
      return !isSweetnessCall(term);
    case 'quality':
      return !isQualityCall(term);
    case 'clarity':
      return !isClarityCall(term);
    case 'development':
      return !isDevelopmentCall(term);
    default:
      return false;
  }
}

/** Turns value words that describe something else ("sweet cherry", "good length") into adjectives. */
export function resolveDescriptions(terms: Term[]): void {
  for (const term of terms) {
    if (isDescription(term)) setMeaning(term, { kind: 'adjective', value: undefined });
  }
}
