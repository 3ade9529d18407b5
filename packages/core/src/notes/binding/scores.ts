import { isSubject } from '../terms/navigation';
import type { Term } from '../terms/term';

/** One way to read a degree. `target` is the subject or hue that it would describe. */
export interface Candidate {
  direction: 'forward' | 'backward' | 'none';
  target: Term | undefined;
  score: number;
}

/** How strongly each form suggests a binding. Only the order and rough spacing matter. */
export const SCORES = {
  /** "acidity is high", "Acidity: high" */
  stated: 14,
  /** "acidity high", at the start of a clause */
  listed: 12.5,
  /** "high acidity", and equally "high viscosity" */
  attributive: 10,
  /** "acidity high", in mid run */
  trailing: 9,
  /** "pronounced nose", or "sorry, medium plus" */
  indirect: 6,
  /** "the acidity is making my mouth water, so high" */
  concluded: 4,
  /** "crisp acidity, high": the subject already has a description */
  weak: 3,
  /** "the finish fades fast, short" */
  distant: 1,
} as const;

export function isHeading(term: Term): boolean {
  return isSubject(term, 'appearance', 'nose', 'aromas', 'palate', 'flavours');
}

export function isTarget(term: Term): boolean {
  return term.kind === 'subject' || term.kind === 'hue';
}
