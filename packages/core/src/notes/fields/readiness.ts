import type { ScaleValue } from '../../grid';
import {
  findNext,
  findPrevious,
  findTopic,
  getJoinedNext,
  getJoinedPrevious,
  isKind,
  isLabel,
  isSubject,
  listPreceding,
  startsWithWord,
} from '../terms/navigation';
import type { Term, TermKind } from '../terms/term';
import { isJoined } from '../text/tokenize';
import { AGEING_ANSWERS } from '../vocabulary/readiness';
import { createCall, type Call } from './call';

type Readiness = ScaleValue<'readiness'>;
type Statement =
  'ready' | 'willImprove' | 'willKeep' | 'willNotImprove' | 'needsTime' | 'tooYoung' | 'tooOld';

const MAX_DENIAL_DISTANCE = 9;
const MAX_DOUBT_DISTANCE = 5;
const MAX_CORRECTION_DISTANCE = 4;
const AUXILIARY_GAP_KINDS: TermKind[] = ['hedge', 'copula', 'verdict', 'to', 'other'];

/** Whether a denial governs `term`: "doesn't have the fruit to age", "I doubt it will keep". */
function isDenied(term: Term): boolean {
  const preceding = listPreceding(term, MAX_DENIAL_DISTANCE);
  if (preceding.slice(0, MAX_DOUBT_DISTANCE).some(({ kind }) => kind === 'doubt')) return true;
  if (startsWithWord(term, 'clauseOpener')) return preceding[0]?.kind === 'denial';
  let later = term;
  for (const earlier of preceding) {
    if (!isJoined(later) && !isKind(earlier, ['subject', 'noun'])) return false;
    if (earlier.kind === 'denial') return true;
    if (isKind(earlier, ['contrast', 'readiness', 'quality', 'correction', 'aroma'])) return false;
    // A verb starts the clause, unless the denial belongs to it.
    if (isKind(earlier, ['modal', 'have', 'copula', 'verdict'])) {
      return findPrevious(earlier, ['hedge'])?.kind === 'denial';
    }
    later = earlier;
  }
  return false;
}

/** The answer after a question: "Ageing potential: none", "Bottle ageing: suitable". */
function readAnswer({ next }: Term): Statement | undefined {
  const answer = next?.kind === 'copula' ? next.next : next;
  if (!answer || answer.separator === 'comma') return undefined;
  if (AGEING_ANSWERS.yes.includes(answer.text)) return 'willImprove';
  const following = getJoinedNext(answer);
  const isNo = answer.text === 'no' ? !following : AGEING_ANSWERS.no.includes(answer.text);
  return isNo || (answer.text === 'not' && following?.text === 'suitable')
    ? 'willNotImprove'
    : undefined;
}

/** In "Ageing potential: drink now", the first phrase states nothing. */
function isReadinessHeading({ next }: Term): boolean {
  return next?.separator === 'colon' && next.kind === 'readiness';
}

/** "drink now to 2035" */
function hasDrinkingWindow({ next }: Term): boolean {
  if (isKind(next, ['to', 'until'])) return next?.next?.kind === 'year';
  return next?.kind === 'year' && (next.separator === 'dash' || next.separator === 'hyphen');
}

/** Whether a verb such as "keep" or "age" is said of the wine's future. */
function isPrediction(verb: Term): boolean {
  const before = findPrevious(verb, AUXILIARY_GAP_KINDS);
  if (isLabel(before, 'readiness')) return true;
  // "the finish will last", "can't keep the glass still"
  const hasObject = startsWithWord(getJoinedNext(verb), 'object');
  const isOfFinish = isSubject(before?.previous, 'finish', 'flavours');
  if (verb.value === 'keep' && (hasObject || isOfFinish)) return false;
  if (verb.text === 'aged' && verb.previous?.text.endsWith('be') !== true) return false;
  if (verb.text === 'mature' && before?.kind === 'denial') return false;
  if (startsWithWord(verb, 'cellaringImperative') && isKind(verb.next, ['for', 'until']))
    return true;
  const isDoubted = before?.kind === 'pronoun' && before.previous?.kind === 'doubt';
  return isDoubted || isKind(before, ['modal', 'denial', 'possibility']);
}

/** "too simple to age", "low ageing potential" */
function isPotentialLacking(potential: Term): boolean {
  const before = getJoinedPrevious(potential);
  if (before?.previous?.kind === 'excess') return true;
  return before?.value === 'low' && !isKind(findTopic(before), ['subject']);
}

/** Ageing as a subject states nothing until its predicate: "further ageing is not advised". */
function readAgeingPredicate(verb: Term): Statement | undefined {
  const predicate = verb.kind === 'denial' ? verb : findNext(verb, ['hedge']);
  return predicate?.kind === 'denial' ? 'willNotImprove' : undefined;
}

function readPotential(term: Term): Statement | undefined {
  if (isReadinessHeading(term)) return undefined;
  // The second half of "not for keeping or further ageing" adds nothing.
  if (findPrevious(term, ['or'])?.value === 'potential' && isJoined(term)) return undefined;
  if (isDenied(term) || isPotentialLacking(term)) return 'willNotImprove';
  const next = getJoinedNext(term);
  const hasPredicate = isKind(next, ['copula', 'modal', 'would', 'denial']);
  if (next && hasPredicate && term.text.startsWith('further')) return readAgeingPredicate(next);
  return readAnswer(term) ?? 'willImprove';
}

function readStatement(term: Term<'readiness'>): Statement | undefined {
  if (term.isExcluded || getJoinedPrevious(term)?.text === 'if') return undefined;
  const isDirectlyDenied =
    isJoined(term) &&
    isKind(findPrevious(term, ['hedge', 'contrast', 'copula']), ['denial', 'doubt']);
  switch (term.value) {
    case 'keep':
      if (!isPrediction(term)) return undefined;
      return isDenied(term) ? 'willNotImprove' : 'willKeep';
    case 'improve':
      if (!isPrediction(term)) return undefined;
      return isDenied(term) ? 'willNotImprove' : 'willImprove';
    case 'potential':
      return readPotential(term);
    case 'ready':
      if (isDirectlyDenied) return 'tooYoung';
      return hasDrinkingWindow(term) ? 'willKeep' : 'ready';
    case 'drinkSoon':
      return isDirectlyDenied ? undefined : 'willNotImprove';
    case 'pastBest':
      return isDirectlyDenied ? undefined : 'tooOld';
    default:
      return isDirectlyDenied ? undefined : term.value;
  }
}

/** Readiness is said in parts, in any order: "drink now" and "will improve" make `can age`. */
function applyStatement(current: Readiness | undefined, statement: Statement): Readiness {
  switch (statement) {
    case 'ready':
      return current === 'can age' ? 'can age' : 'drink now';
    case 'willImprove':
    case 'willKeep':
      return current === 'too young' ? 'too young' : 'can age';
    case 'willNotImprove':
      return current === 'too old' ? 'too old' : 'drink now';
    case 'needsTime':
      return current === 'drink now' || current === 'can age' ? 'can age' : 'too young';
    case 'tooYoung':
      return 'too young';
    case 'tooOld':
      return 'too old';
  }
}

export function readReadiness(terms: Term[]): Call[] {
  const calls: Call[] = [];
  let readiness: Readiness | undefined;
  let isImprovementDenied = false;
  let isPotentialStated = false;
  for (const term of terms) {
    let statement: Statement | undefined;
    if (term.kind === 'readiness') statement = readStatement(term);
    else if (isLabel(term, 'readiness')) statement = readAnswer(term);
    if (!statement || (statement === 'willKeep' && isImprovementDenied)) continue;
    if (term.value === 'pastBest' && term.section === 'nose') {
      calls.push(createCall('development', 'tired', term));
      continue;
    }
    const precedingKinds = listPreceding(term, MAX_CORRECTION_DISTANCE).map(({ kind }) => kind);
    const isCorrection = precedingKinds.includes('correction');
    // After "suitable for ageing", "it won't last for ever" only elaborates.
    const isVerb = term.value === 'improve' || term.value === 'keep';
    const isException = statement === 'willImprove' && precedingKinds.includes('contrast');
    if (isVerb && isPotentialStated && !isCorrection && !isException) continue;
    readiness = applyStatement(isCorrection ? undefined : readiness, statement);
    isImprovementDenied ||= statement === 'willNotImprove';
    isPotentialStated ||= term.value === 'potential';
    calls.push(createCall('readiness', readiness, term));
  }
  return calls;
}
