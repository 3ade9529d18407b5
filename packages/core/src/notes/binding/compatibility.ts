import { MAX_ABV } from '../../grid';
import { findNextTerm, isKind, isSubject, startsWithWord } from '../terms/navigation';
import type { Term } from '../terms/term';
import { DEGREE_VALUES } from '../vocabulary/degrees';
import { SUBJECTS } from '../vocabulary/subjects';

const MIN_ABV = 4.5;

/** Whether `term` is a figure that could be alcohol by volume, unlike "20% new oak" or "10 years". */
export function isAlcoholFigure(term: Term): boolean {
  if (term.kind !== 'percentage' && term.kind !== 'number') return false;
  if (term.value < MIN_ABV || term.value > MAX_ABV) return false;
  const measured = findNextTerm(term, ['adjective', 'of', 'place']);
  if (term.kind === 'number') return !isKind(measured, ['noun', 'unknown']);
  return measured?.kind !== 'grape' && !startsWithWord(measured, 'winemakingShare');
}

/** Whether a degree or figure has a meaning for `target`: a finish can be long, but not a body. */
export function canDescribe(degree: Term, target: Term): boolean {
  if (degree.kind !== 'degree') return target.value === 'alcohol';
  const { value } = degree;
  if (value === 'range' || target.value === 'offGrid') return true;
  if (target.kind !== 'subject') {
    return (
      value !== 'high' && value !== 'low' && DEGREE_VALUES.colourIntensity?.[value] !== undefined
    );
  }
  // A "light palate" may be the body or the flavour.
  if (target.value === 'palate') return value === 'pronounced';
  if (target.value === 'depth' && value === 'high') return false;
  return SUBJECTS[target.value].fields.some((field) => DEGREE_VALUES[field]?.[value]);
}

/** Whether `degree` is understood of `target` but is not the scale's own word: "high body". */
export function isUnusualPairing(degree: Term, target: Term): boolean {
  if (isSubject(target, 'body')) return degree.value === 'high' || degree.value === 'low';
  const isBodyWord = degree.value === 'light' || degree.value === 'full';
  return isBodyWord && isSubject(target, 'acidity', 'tannin', 'alcohol');
}
