import {
  findNextTerm,
  findPreviousTerm,
  findTopic,
  getJoinedNext,
  getJoinedPrevious,
  isKind,
  isLabel,
  isSubject,
  listFollowingTerms,
  listPrecedingTerms,
  startsWithWord,
} from '../terms/navigation';
import type { Term, TermKind } from '../terms/term';
import { isJoined } from '../text/tokens';
import { AGEING_ANSWERS } from '../vocabulary/readiness';

export type Statement =
  'ready' | 'willImprove' | 'willKeep' | 'willNotImprove' | 'needsTime' | 'tooYoung' | 'tooOld';

const MAX_DENIAL_DISTANCE = 9;
const MAX_DOUBT_DISTANCE = 5;
const MAX_CLAUSE_LENGTH = 12;
const MAX_AERATION_DISTANCE = 3;
const AUXILIARY_GAP_KINDS: TermKind[] = ['hedge', 'copula', 'verdict', 'to', 'other'];

/** Whether a denial governs `term`: "doesn't have the fruit to age", "I doubt it will keep". */
function isDenied(term: Term): boolean {
  const preceding = listPrecedingTerms(term, MAX_DENIAL_DISTANCE);
  if (preceding.slice(0, MAX_DOUBT_DISTANCE).some(({ kind }) => kind === 'doubt')) return true;
  if (startsWithWord(term, 'clauseOpener')) return preceding[0]?.kind === 'denial';
  let later = term;
  for (const earlier of preceding) {
    if (!isJoined(later) && !isKind(earlier, ['subject', 'noun'])) return false;
    if (earlier.kind === 'denial') return true;
    if (isKind(earlier, ['contrast', 'readiness', 'quality', 'correction', 'aroma'])) return false;
    // A verb starts the clause, unless the denial belongs to it.
    if (isKind(earlier, ['modal', 'have', 'copula', 'verdict'])) {
      return findPreviousTerm(earlier, ['hedge'])?.kind === 'denial';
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
  return next?.kind === 'readiness' && (next.separator === 'colon' || next.separator === 'dash');
}

/** "drink now to 2035" */
function hasDrinkingWindow({ next }: Term): boolean {
  if (isKind(next, ['to', 'until'])) return next?.next?.kind === 'year';
  return next?.kind === 'year' && (next.separator === 'dash' || next.separator === 'hyphen');
}

/** Whether "drink now" is qualified by a future that no phrase covers: "…, or wait a few years". */
function offersLaterDrinking(ready: Term): boolean {
  if (!isKind(ready.next, ['contrast', 'or'])) return false;
  for (const term of listFollowingTerms(ready, MAX_CLAUSE_LENGTH)) {
    if (isKind(term, ['denial', 'doubt', 'readiness']) || startsWithWord(term, 'deadline'))
      return false;
    if (startsWithWord(term, 'future')) return true;
  }
  return false;
}

/** Whether a verb such as "keep" or "age" is said of the wine's future. */
function isPrediction(verb: Term): boolean {
  const before = findPreviousTerm(verb, AUXILIARY_GAP_KINDS);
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
  const predicate = verb.kind === 'denial' ? verb : findNextTerm(verb, ['hedge']);
  return predicate?.kind === 'denial' ? 'willNotImprove' : undefined;
}

function readPotential(term: Term): Statement | undefined {
  if (isReadinessHeading(term)) return undefined;
  // The second half of "not for keeping or further ageing" adds nothing.
  if (findPreviousTerm(term, ['or'])?.value === 'potential' && isJoined(term)) return undefined;
  if (isDenied(term) || isPotentialLacking(term)) return 'willNotImprove';
  const next = getJoinedNext(term);
  const hasPredicate = isKind(next, ['copula', 'modal', 'would', 'denial']);
  if (!term.text.startsWith('further')) return readAnswer(term) ?? 'willImprove';
  return next && hasPredicate ? readAgeingPredicate(next) : readAnswer(term);
}

/** "needs time in the glass" is about serving the wine. */
function isAboutAeration(term: Term): boolean {
  if (term.value === 'ready' || !isKind(getJoinedNext(term), ['in', 'with', 'to'])) return false;
  return listFollowingTerms(term, MAX_AERATION_DISTANCE).some((later) =>
    startsWithWord(later, 'aeration'),
  );
}

function readPhrase(term: Term<'readiness'>): Statement | undefined {
  if (term.isExcluded || getJoinedPrevious(term)?.text === 'if' || isAboutAeration(term))
    return undefined;
  const isDirectlyDenied =
    isJoined(term) &&
    isKind(findPreviousTerm(term, ['hedge', 'contrast', 'copula']), ['denial', 'doubt']);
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
      return hasDrinkingWindow(term) || offersLaterDrinking(term) ? 'willKeep' : 'ready';
    case 'drinkSoon':
      return isDirectlyDenied ? undefined : 'willNotImprove';
    case 'pastBest':
      return isDirectlyDenied ? undefined : 'tooOld';
    default:
      return isDirectlyDenied ? undefined : term.value;
  }
}

/** What `term` says of the wine's readiness, if anything. */
export function readStatement(term: Term): Statement | undefined {
  if (term.kind === 'readiness') return readPhrase(term);
  return isLabel(term, 'readiness') ? readAnswer(term) : undefined;
}
