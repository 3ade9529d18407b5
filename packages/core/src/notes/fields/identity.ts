import { MIN_VINTAGE } from '../../grid';
import { containsPlace } from '../names';
import {
  findPrevious,
  findTopic,
  getJoinedNext,
  isKind,
  isLabel,
  listPreceding,
  startsSentence,
  startsWithWord,
} from '../terms/navigation';
import type { Term, TermKind } from '../terms/term';
import { createCall, type Call } from './call';

const MAX_PHRASE_LENGTH = 5;
const IDENTITY_KINDS: TermKind[] = [
  'grape',
  'place',
  'year',
  'from',
  'in',
  'article',
  'hedge',
  'adjective',
];
const ANNOUNCING_KINDS: TermKind[] = ['verdict', 'copula', 'label', 'correction', 'as', 'to'];
const BLEND_KINDS: TermKind[] = [
  'and',
  'or',
  'with',
  'article',
  'trace',
  'hedge',
  'percentage',
  'label',
  'unknown',
];

/** Whether `term` is offered as one possibility: "could be a Merlot from Chile". */
function isPossibility(term: Term): boolean {
  return findPrevious(term, IDENTITY_KINDS)?.kind === 'possibility';
}

/** Whether `grape` is being weighed up, as in "Albariño has the acid". */
function isDiscussed(grape: Term): boolean {
  const leadIn = listPreceding(grape, MAX_PHRASE_LENGTH).find(
    (term) => !isKind(term, IDENTITY_KINDS),
  );
  const isAnnounced = isKind(leadIn, ANNOUNCING_KINDS);
  return !isAnnounced && isKind(getJoinedNext(grape), ['have', 'unknown']);
}

/** Whether `grape` follows another in a blend. Only the first grape of a call counts. */
function continuesBlend(grape: Term): boolean {
  if (startsSentence(grape) || isLabel(findTopic(grape), 'grape')) return false;
  const previous = listPreceding(grape, MAX_PHRASE_LENGTH).find(
    (term) => !isKind(term, BLEND_KINDS),
  );
  return previous?.kind === 'grape' && !previous.isExcluded;
}

/** "drink by 2030" and "planted in 1978" give no vintage. */
function isOtherDate(year: Term): boolean {
  const preposition = findPrevious(year, ['hedge']);
  if (isKind(preposition, ['until', 'to'])) return preposition?.previous?.kind !== 'year';
  if (year.separator === 'hyphen' && preposition?.kind === 'readiness') return true;
  const cue = isKind(preposition, ['in', 'from']) ? preposition?.previous : preposition;
  return startsWithWord(cue, 'dateCue') && cue?.kind !== 'readiness' && cue?.kind !== 'possibility';
}

function readYear(term: Term): number | undefined {
  if (term.kind === 'year') return isOtherDate(term) ? undefined : term.value;
  // "vintage '16", but not "vintage: 10 years old".
  if (term.kind !== 'number' || !/^\d\d$/.test(term.text) || term.next?.kind === 'noun')
    return undefined;
  if (!isLabel(findTopic(term), 'vintage')) return undefined;
  return term.value + (term.value < 50 ? 2000 : 1900);
}

function readRegion(terms: Term[]): Call[] {
  const calls: Call[] = [];
  let region: string | undefined;
  for (const term of terms) {
    if (term.kind !== 'place' || term.isExcluded) continue;
    const isNarrower = region === undefined || containsPlace(region, term.value);
    const isWider = region !== undefined && containsPlace(term.value, region);
    if (!isNarrower && !isWider && isPossibility(term)) continue;
    if (region === undefined || !isWider) region = term.value;
    calls.push(createCall('regionGuess', region, term));
  }
  return calls;
}

/** Reads grape, region and vintage. Of nested places, the most specific is the call. */
export function readIdentity(terms: Term[], currentYear = Infinity): Call[] {
  const calls = readRegion(terms);
  for (const term of terms) {
    if (term.isExcluded) continue;
    if (term.kind === 'grape' && !continuesBlend(term)) {
      const isTentative = isPossibility(term) || isDiscussed(term);
      calls.push(createCall('grapeGuess', term.value, term, { isTentative }));
    }
    const year = readYear(term);
    if (year !== undefined && year >= MIN_VINTAGE && year <= currentYear) {
      calls.push(createCall('vintageGuess', year, term, { isTentative: isPossibility(term) }));
    }
  }
  return calls;
}
