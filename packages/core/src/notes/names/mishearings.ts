import { getJoinedNext, isKind, isName } from '../terms/navigation';
import { setMeaning, type Term, type TermKind } from '../terms/term';
import { findRequiredKind, suggestsName } from './evidence';
import { findClosestName, type SoundMatch } from './sound-index';

const MAX_TERM_COUNT = 4;
const MAX_LETTER_COUNT = 32;
const BOUNDARY_KINDS: TermKind[] = [
  'from',
  'year',
  'percentage',
  'label',
  'subject',
  'correction',
  'readiness',
];
/** A name may be heard as words that include these, but never starts with one. */
const LEADING_KINDS: TermKind[] = [
  'article',
  'copula',
  'verdict',
  'pronoun',
  'and',
  'or',
  'with',
  'in',
  'of',
  'denial',
  'contrast',
  'relative',
  'deixis',
  'have',
  'reason',
];

/** The less the sentence calls for a name, the closer and longer the match must be. */
const TOLERANCES = {
  requiredPhrase: { maxDifference: 0.33, minLength: 5 },
  requiredWord: { maxDifference: 0.2, minLength: 4 },
  suggested: { maxDifference: 0.15, minLength: 6 },
  unprompted: { maxDifference: 0, minLength: 8 },
};

interface Mishearing extends SoundMatch {
  last: Term;
}

function selectTolerance(first: Term, last: Term, isRequired: boolean) {
  if (isRequired) return first === last ? TOLERANCES.requiredWord : TOLERANCES.requiredPhrase;
  if (isName(first) || suggestsName(first, last)) return TOLERANCES.suggested;
  return first === last ? TOLERANCES.unprompted : undefined;
}

function matchRun(first: Term, last: Term, letters: string): SoundMatch | undefined {
  const kind = findRequiredKind(first, last);
  const tolerance = selectTolerance(first, last, kind !== undefined);
  if (!tolerance) return undefined;
  const { maxDifference, minLength } = tolerance;
  const match = letters.length < minLength ? undefined : findClosestName(letters, kind);
  // A correctly spelled name only ever grows into a longer one: "cabernet frank".
  if (match && isName(first) && match.entry.value.length <= first.text.length) return undefined;
  return match && match.difference <= maxDifference ? match : undefined;
}

/** The best match among the runs of terms from `first` that hold a word the reader cannot use. */
function findMishearing(first: Term): Mishearing | undefined {
  // "so" is also the first sound of "Sauvignon" and "Sauternes".
  if (isKind(first, LEADING_KINDS) && first.text !== 'so') return undefined;
  let best: Mishearing | undefined;
  let letters = '';
  let hasUnknownWord = false;
  let last: Term | undefined = first;
  for (let count = 0; count < MAX_TERM_COUNT && last && !isKind(last, BOUNDARY_KINDS); count += 1) {
    letters += last.text.replaceAll(' ', '');
    hasUnknownWord ||= last.kind === 'unknown';
    if (letters.length > MAX_LETTER_COUNT) break;
    const match = hasUnknownWord ? matchRun(first, last, letters) : undefined;
    if (match && (!best || match.difference <= best.difference)) best = { ...match, last };
    last = getJoinedNext(last);
  }
  return best;
}

/** Replaces words that sound like a grape or a place ("mall back") with that name, in place. */
export function resolveMishearings(terms: Term[]): Term[] {
  const result: Term[] = [];
  for (let term = terms[0]; term; term = term.next) {
    result.push(term);
    const mishearing = findMishearing(term);
    if (!mishearing) continue;
    const { entry, last } = mishearing;
    setMeaning(term, { kind: entry.kind, value: entry.value });
    term.end = last.end;
    term.next = last.next;
    if (term.next) term.next.previous = term;
  }
  return result;
}
