import type { Term } from '../terms/term';
import { resolveAmbiguousWords } from './ambiguous-words';
import { excludeComparisons } from './comparisons';
import { excludeDenials } from './denials';
import { resolveDescriptions } from './descriptions';
import { resolveHues } from './hues';
import { excludeOffTopicValues } from './off-topic';
import { resolveRanges } from './ranges';
import { assignSections } from './sections';

/** Refines `scannedTerms` in place from their context. Each pass relies on those before it. */
export function applyContext(scannedTerms: Term[]): Term[] {
  resolveAmbiguousWords(scannedTerms);
  resolveHues(scannedTerms);
  const terms = resolveRanges(scannedTerms);
  resolveDescriptions(terms);
  excludeDenials(terms);
  excludeComparisons(terms);
  excludeOffTopicValues(terms);
  assignSections(terms);
  return terms;
}
