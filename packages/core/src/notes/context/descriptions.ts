import {
  findNext,
  findPrevious,
  findTopic,
  getJoinedNext,
  getJoinedPrevious,
  hasOwnSubject,
  introducesValue,
  isKind,
  isLabel,
  isSubject,
  LEAD_IN_KINDS,
  listPreceding,
} from '../terms/navigation';
import { setMeaning, type Term } from '../terms/term';

/** The noun that `term` is predicated of, as in "the finish is good" or "Balance: good". */
function findPredicatedNoun(term: Term): Term | undefined {
  let previous = term;
  for (const candidate of listPreceding(term, 5)) {
    if (previous.separator === 'comma') return undefined;
    if (isKind(candidate, ['subject', 'noun', 'aroma'])) {
      return introducesValue(candidate) ? candidate : undefined;
    }
    // "the finish is long and dry" continues a predicate; "the finish is long good wine" does not.
    const isConjunct = previous.kind === 'and' && isKind(candidate, ['degree', 'adjective']);
    const isLink =
      candidate.kind === 'copula' ? !hasOwnSubject(candidate) : isKind(candidate, ['hedge', 'and']);
    if (!isConjunct && !isLink) return undefined;
    previous = candidate;
  }
  return undefined;
}

/** Whether `subject` is given a value of its own afterwards: "dry tannins high". */
function hasOwnValue(subject: Term): boolean {
  if (introducesValue(subject)) return true;
  const degree = getJoinedNext(subject);
  return (
    degree?.kind === 'degree' &&
    !isKind(getJoinedPrevious(subject.previous), ['degree', 'adjective'])
  );
}

function isSweetnessCall(term: Term<'sweetness'>): boolean {
  const topic = findTopic(term);
  if (isSubject(topic, 'sweetness') || term.text.includes(' ')) return true;
  const noun = findPredicatedNoun(term);
  if (noun && !isSubject(noun, 'palate', 'flavours')) return false;
  if (isSubject(topic, 'nose') && topic === getJoinedPrevious(term)) return false;

  const modified = findNext(term, ['adjective']);
  if (modified && isSubject(modified, 'tannin', 'finish') && modified === term.next) {
    return hasOwnValue(modified);
  }
  // Few aromas are "dry", and the lexicon has those. Almost any can be "sweet".
  if (term.value === 'dry') {
    return (
      !isKind(getJoinedNext(term), ['noun', 'aroma']) ||
      isSubject(topic, 'palate') ||
      term.previous?.kind === 'copula'
    );
  }
  if (isSubject(topic, 'palate') && term.previous?.kind === 'copula') return true;
  if (isSubject(modified, 'aromas', 'flavours', 'nose')) return false;
  return !isKind(modified, ['aroma', 'noun', 'unknown']) && modified?.text !== 'dark';
}

/** In "good quality oak", the quality is the oak's. */
function qualifiesNoun(qualityLabel: Term): boolean {
  const noun = findNext(qualityLabel, ['adjective', 'place']);
  if (!noun || introducesValue(noun)) return false;
  return (
    noun.value === 'oak' ||
    (noun === qualityLabel.next && (noun.value === 'tannin' || noun.text === 'fruit'))
  );
}

function isQualityCall(term: Term<'quality'>): boolean {
  const next = getJoinedNext(term);
  if (next && isLabel(next, 'quality')) return !qualifiesNoun(next);
  const topic = findPrevious(term, [...LEAD_IN_KINDS, 'denial']);
  if (isLabel(topic, 'quality') && topic?.previous?.kind !== 'quality') return true;
  if (isLabel(next, 'wine') || next?.kind === 'readiness') return true;
  if (findPredicatedNoun(term) || term.text === 'excellent') return false;
  if (isSubject(getJoinedPrevious(term), 'nose', 'palate')) return false;
  if (isLabel(topic, 'wine') && term.previous?.kind === 'copula') return true;
  const modified = findNext(term, ['adjective']);
  if (modified && modified !== next && isLabel(topic, 'conclusions')) return true;
  if (next?.text.startsWith('level') || next?.text.startsWith('amount')) return false;
  if (next?.kind === 'label')
    return (
      !['clarity', 'development', 'core'].includes(next.value) && term.previous?.kind !== 'article'
    );
  return !isKind(modified, ['subject', 'noun', 'aroma', 'unknown', 'number']);
}

function isClarityCall(term: Term): boolean {
  const noun = findPredicatedNoun(term);
  if (noun && !isSubject(noun, 'appearance', 'colour')) return false;
  const topic = findPrevious(term, [...LEAD_IN_KINDS, 'and', 'adjective']);
  if (
    term.value === 'hazy' ||
    topic?.kind === 'hue' ||
    isLabel(topic, 'clarity') ||
    isSubject(topic, 'appearance', 'colour')
  )
    return true;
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
