import type { ScaleValue } from '../../grid';
import { findPrevious, isKind, isLabel, listPreceding } from '../terms/navigation';
import type { Term, TermKind } from '../terms/term';
import { isJoined } from '../text/tokenize';
import { createCall, type Call } from './call';

type Readiness = ScaleValue<'readiness'>;
type Statement = 'ready' | 'willImprove' | 'willNotImprove' | 'needsTime' | 'tooYoung' | 'tooOld';

const MAX_DENIAL_DISTANCE = 9;
const AUXILIARY_GAP_KINDS: TermKind[] = ['hedge', 'copula', 'verdict', 'to', 'other'];

/** Whether a denial governs `term`: "doesn't have the fruit to age", "I doubt it will keep". */
function isDenied(term: Term): boolean {
  const preceding = listPreceding(term, MAX_DENIAL_DISTANCE);
  if (preceding.slice(0, 5).some(({ kind }) => kind === 'doubt')) return true;
  if (/^(?:has|with|or|can|its|is|over) /.test(term.text)) return preceding[0]?.kind === 'denial';
  let later = term;
  for (const earlier of preceding) {
    if (!isJoined(later) && !isKind(earlier, ['subject', 'noun'])) return false;
    if (earlier.kind === 'denial') return true;
    if (isKind(earlier, ['contrast', 'readiness', 'quality', 'correction'])) return false;
    // A verb starts the clause, unless the denial belongs to it.
    if (isKind(earlier, ['modal', 'have', 'copula', 'verdict'])) {
      return findPrevious(earlier, ['hedge'])?.kind === 'denial';
    }
    later = earlier;
  }
  return false;
}

/** "Ageing potential: none", "the potential for ageing is limited" */
function isDeniedAfterwards({ next }: Term): boolean {
  const answer = next?.kind === 'copula' ? next.next : next;
  if (!answer || answer.separator === 'sentence' || answer.separator === 'comma') return false;
  return (
    ['none', 'limited', 'low'].includes(answer.text) ||
    (answer.text === 'no' && !isJoined(answer.next))
  );
}

/** Whether a verb such as "keep" or "age" is said of the wine's future. */
function isPrediction(verb: Term): boolean {
  const before = findPrevious(verb, AUXILIARY_GAP_KINDS);
  if (isLabel(before, 'readiness')) return true;
  if (verb.text === 'aged' && verb.previous?.text.endsWith('be') !== true) return false;
  if (verb.text === 'mature' && before?.kind === 'denial') return false;
  if (/^(?:cellar|hold|keep)$/.test(verb.text) && isKind(verb.next, ['for', 'until'])) return true;
  return isKind(before, ['modal', 'denial', 'possibility']);
}

function interpret(term: Term<'readiness'>): Statement | undefined {
  if (term.isExcluded) return undefined;
  const isDirectlyDenied =
    isJoined(term) &&
    isKind(findPrevious(term, ['hedge', 'contrast', 'copula']), ['denial', 'doubt']);
  switch (term.value) {
    case 'improve':
    case 'potential':
      if (term.value === 'improve' && !isPrediction(term)) return undefined;
      // The second half of "not suitable for ageing or further ageing" adds nothing.
      if (findPrevious(term, ['or'])?.value === 'potential' && isJoined(term)) return undefined;
      return isDenied(term) || isDeniedAfterwards(term) ? 'willNotImprove' : 'willImprove';
    case 'ready':
      return isDirectlyDenied ? 'tooYoung' : 'ready';
    case 'drinkSoon':
      return isDirectlyDenied ? undefined : 'willNotImprove';
    case 'pastBest':
      return isDirectlyDenied ? undefined : 'tooOld';
    default:
      return isDirectlyDenied ? undefined : term.value;
  }
}

/** Readiness is said in parts, in any order: "drink now" and "will improve" make `can age`. */
function combine(current: Readiness | undefined, statement: Statement): Readiness {
  switch (statement) {
    case 'ready':
      return current === 'can age' ? 'can age' : 'drink now';
    case 'willImprove':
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
  for (const term of terms) {
    if (term.kind !== 'readiness') continue;
    const statement = interpret(term);
    if (!statement) continue;
    if (term.value === 'pastBest' && term.section === 'nose') {
      calls.push(createCall('development', 'tired', term));
      continue;
    }
    const isCorrection = listPreceding(term, 4).some(({ kind }) => kind === 'correction');
    readiness = combine(isCorrection ? undefined : readiness, statement);
    calls.push(createCall('readiness', readiness, term));
  }
  return calls;
}
