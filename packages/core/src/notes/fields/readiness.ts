import type { ScaleValue } from '../../grid';
import { listPrecedingTerms, startsWithWord } from '../terms/navigation';
import type { Term } from '../terms/term';
import { createCall, type Call } from './call';
import { readStatement, type Statement } from './readiness-statements';

type Readiness = ScaleValue<'readiness'>;

const MAX_CORRECTION_DISTANCE = 4;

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

/** Whether `term` is in the grid's own words: "(not) suitable for ageing". */
function isVerdict(term: Term): boolean {
  return term.value === 'potential' && startsWithWord(term, 'ageingVerdict');
}

/** Whether `term` only elaborates on `potential`, as "it won't last for ever" does. */
function isElaboration(term: Term, potential: Term | undefined): boolean {
  if (!potential || isVerdict(term)) return false;
  if (term.value === 'improve' || term.value === 'keep') return true;
  return isVerdict(potential) && term.value !== 'tooYoung' && term.value !== 'ready';
}

export function readReadiness(terms: Term[]): Call[] {
  const calls: Call[] = [];
  let readiness: Readiness | undefined;
  let isImprovementDenied = false;
  let potential: Term | undefined;
  for (const term of terms) {
    const statement = readStatement(term);
    if (!statement || (statement === 'willKeep' && isImprovementDenied)) continue;
    if (term.value === 'pastBest' && term.section === 'nose') {
      calls.push(createCall('development', 'tired', term));
      continue;
    }
    const precedingKinds = listPrecedingTerms(term, MAX_CORRECTION_DISTANCE).map(
      ({ kind }) => kind,
    );
    const isCorrection = precedingKinds.includes('correction');
    const isException =
      term.value === 'improve' &&
      statement === 'willImprove' &&
      precedingKinds.includes('contrast');
    if (isElaboration(term, potential) && !isCorrection && !isException) continue;
    readiness = applyStatement(isCorrection ? undefined : readiness, statement);
    isImprovementDenied ||= statement === 'willNotImprove';
    if (term.value === 'potential') potential = term;
    calls.push(createCall('readiness', readiness, term));
  }
  return calls;
}
