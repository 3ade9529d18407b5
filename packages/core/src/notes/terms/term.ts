import type { GridSection } from '../../grid';
import type { Separator } from '../text/tokens';
import type { Degree } from '../vocabulary/degrees';
import type { GRAMMAR_PHRASES } from '../vocabulary/grammar';
import type { ORDINARY_PHRASES } from '../vocabulary/ordinary-words';
import type { READINESS_PHRASES } from '../vocabulary/readiness';
import type { LABEL_PHRASES, Subject } from '../vocabulary/subjects';
import type * as values from '../vocabulary/values';

export type Label = keyof typeof LABEL_PHRASES;

type ValuelessKind = keyof typeof GRAMMAR_PHRASES | keyof typeof ORDINARY_PHRASES | 'unknown';

interface ValuesByKind extends Record<ValuelessKind, undefined> {
  degree: Degree;
  subject: Subject;
  label: Label;
  clarity: keyof typeof values.CLARITY_PHRASES;
  hue: keyof typeof values.HUE_PHRASES;
  development: keyof typeof values.DEVELOPMENT_PHRASES;
  sweetness: keyof typeof values.SWEETNESS_PHRASES;
  quality: keyof typeof values.QUALITY_PHRASES;
  readiness: keyof typeof READINESS_PHRASES;
  /** The descriptor's name in the lexicon. */
  aroma: string;
  /** For a grape or a place, the proper spelling of the name that was said. */
  grape: string;
  place: string;
  year: number;
  percentage: number;
  number: number;
}

export type TermKind = keyof ValuesByKind;

export type Meaning<Kind extends TermKind = TermKind> = {
  [Key in Kind]: { kind: Key; value: ValuesByKind[Key] };
}[Kind];

/** The words of a note that a term covers. */
export interface Phrase {
  /** The normalised words, separated by spaces. */
  text: string;
  start: number;
  end: number;
  /** The punctuation before the phrase. */
  separator: Separator;
}

interface Context {
  previous: Term | undefined;
  next: Term | undefined;
  /** Undefined until the note shows which section it is in. */
  section: GridSection | undefined;
  /** Denied, part of a range, expected or said of another wine, and so no call. */
  isExcluded: boolean;
  /** Said in support of a conclusion. */
  isReasoning: boolean;
}

/** A phrase with its meaning. Every token of a note belongs to exactly one term. */
export type Term<Kind extends TermKind = TermKind> = Meaning<Kind> & Phrase & Context;

/** Creates an unlinked term that runs from the start of `first` to `end`. */
export function createTerm(
  meaning: Meaning,
  text: string,
  first: Pick<Phrase, 'start' | 'separator'>,
  end: number,
): Term {
  return {
    kind: meaning.kind,
    value: meaning.value,
    text,
    start: first.start,
    end,
    separator: first.separator,
    previous: undefined,
    next: undefined,
    section: undefined,
    isExcluded: false,
    isReasoning: false,
  } as Term;
}

export function setMeaning(term: Term, meaning: Meaning): void {
  Object.assign(term, meaning);
}

/** Sets `previous` and `next` on each of `terms`, and returns them. */
export function linkTerms(terms: Term[]): Term[] {
  let previous: Term | undefined;
  for (const term of terms) {
    term.previous = previous;
    term.next = undefined;
    if (previous) previous.next = term;
    previous = term;
  }
  return terms;
}
