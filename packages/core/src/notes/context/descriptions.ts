import {
  findNext,
  findPrevious,
  findTopic,
  getJoinedNext,
  getJoinedPrevious,
  isKind,
  isLabel,
  isSubject,
  LEAD_IN_KINDS,
  listFollowing,
} from '../terms/navigation';
import { setMeaning, type Term } from '../terms/term';
import { isQualityCall } from './grades';
import { findPredicatedNoun, hasOwnValue } from './predicates';

/** "sweet, ripe fruit", "sweet and sour cherry" */
function startsAdjectiveList(term: Term): boolean {
  const noun = listFollowing(term, 4).find((later) => !isKind(later, ['adjective', 'and']));
  const isNoun = isKind(noun, ['aroma', 'noun']) || isLabel(noun, 'core');
  return isNoun && getJoinedPrevious(noun)?.kind === 'adjective';
}

function isSweetnessCall(term: Term<'sweetness'>): boolean {
  const topic = findTopic(term);
  const isCompound = term.text.includes(' ');
  if (isCompound || isSubject(topic, 'sweetness')) return true;
  const noun = findPredicatedNoun(term);
  if (noun && !isSubject(noun, 'palate', 'flavours')) return false;
  // "the fruit tastes sweet"
  if (topic?.text === 'tastes' && isKind(getJoinedPrevious(topic), ['noun'])) return false;
  if (isSubject(topic, 'nose') && topic === getJoinedPrevious(term)) return false;

  const modified = findNext(term, ['adjective']);
  if (modified && isSubject(modified, 'tannin', 'finish') && modified === term.next) {
    return hasOwnValue(modified);
  }
  // Few aromas are "dry", and the lexicon has those. Almost any can be "sweet".
  if (term.value === 'dry') {
    if (isSubject(topic, 'palate') || term.previous?.kind === 'copula') return true;
    const next = getJoinedNext(term);
    if (next?.kind !== 'aroma') return next?.kind !== 'noun';
    return listFollowing(term, 6).some((later) => isSubject(later, 'acidity'));
  }
  if (isSubject(topic, 'palate') && term.previous?.kind === 'copula') return true;
  if (isSubject(modified, 'aromas', 'flavours', 'nose')) return false;
  if (startsAdjectiveList(term) && !isSubject(topic, 'palate')) return false;
  return !isKind(modified, ['aroma', 'noun', 'unknown']) && modified?.text !== 'dark';
}

function isClarityCall(term: Term): boolean {
  const noun = findPredicatedNoun(term);
  if (noun && !isSubject(noun, 'appearance', 'colour')) return false;
  const topic = findPrevious(term, [...LEAD_IN_KINDS, 'and', 'adjective']);
  if (term.value === 'hazy' || topic?.kind === 'hue') return true;
  if (isLabel(topic, 'clarity') || isSubject(topic, 'appearance', 'colour')) return true;
  const next = getJoinedNext(term);
  return !isKind(next, ['aroma', 'noun']) && !isSubject(next, 'aromas', 'flavours');
}

function isDevelopmentCall(term: Term): boolean {
  const noun = findPredicatedNoun(term) ?? getJoinedNext(term);
  if (noun?.kind === 'hue' || isLabel(noun, 'rim') || isSubject(noun, 'colour', 'appearance'))
    return false;
  return !noun || !isSubject(noun, 'tannin') || (noun === term.next && hasOwnValue(noun));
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
