import { MIN_VINTAGE } from '../../grid';
import { containsPlace } from '../names';
import {
  findPreviousTerm,
  findTopic,
  isKind,
  isLabel,
  listPrecedingTerms,
  startsSentence,
  startsWithWord,
} from '../terms/navigation';
import type { Term, TermKind } from '../terms/term';
import { createCall, type Call } from './call';
import { isAnnouncedName, isUnrelatedName } from './identity-context';

const MAX_PHRASE_LENGTH = 5;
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

/** Whether `grape` follows another in a blend. Only the first grape of a call counts. */
function continuesBlend(grape: Term): boolean {
  if (startsSentence(grape) || isLabel(findTopic(grape), 'grape')) return false;
  const previous = listPrecedingTerms(grape, MAX_PHRASE_LENGTH).find(
    (term) => !isKind(term, BLEND_KINDS),
  );
  return previous?.kind === 'grape' && !previous.isExcluded;
}

/** "drink by 2030" and "planted in 1978" give no vintage. */
function isOtherDate(year: Term): boolean {
  const preposition = findPreviousTerm(year, ['hedge']);
  if (isKind(preposition, ['until', 'to'])) return preposition?.previous?.kind !== 'year';
  // "28 12 2018"
  if (preposition?.kind === 'number' && preposition.previous?.kind === 'number') return true;
  if (year.separator === 'hyphen' && preposition?.kind === 'readiness') return true;
  const cue = isKind(preposition, ['in', 'from', 'number']) ? preposition?.previous : preposition;
  return startsWithWord(cue, 'dateCue') && cue?.kind !== 'readiness' && cue?.kind !== 'possibility';
}

function readYear(term: Term): number | undefined {
  if (term.kind === 'year')
    return isOtherDate(term) || isUnrelatedName(term) ? undefined : term.value;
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
    if (term.kind !== 'place' || term.isExcluded || isUnrelatedName(term)) continue;
    const isNarrower = region === undefined || containsPlace(region, term.value);
    const isWider = region !== undefined && containsPlace(term.value, region);
    if (!isNarrower && !isWider && !isAnnouncedName(term)) continue;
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
    if (term.kind === 'grape' && !continuesBlend(term) && !isUnrelatedName(term)) {
      const isTentative = !isAnnouncedName(term);
      calls.push(createCall('grapeGuess', term.value, term, { isTentative }));
    }
    const year = readYear(term);
    if (year !== undefined && year >= MIN_VINTAGE && year <= currentYear) {
      calls.push(createCall('vintageGuess', year, term, { isTentative: !isAnnouncedName(term) }));
    }
  }
  return calls;
}
