import type { GridSection } from '../../grid';
import { findNext, followsCorrection, startsSentence } from '../terms/navigation';
import type { Label, Term } from '../terms/term';
import { SUBJECTS } from '../vocabulary/subjects';

const CONCLUSION_LABELS: Label[] = ['conclusions', 'readiness'];
const DETERMINERS = new Set(['the', 'a', 'its', 'such', 'that']);
const CRITERIA = new Set(['balance', 'balanced', 'complexity', 'complex', 'concentration']);

/** The length, in terms, of a justification whose end no full stop marks. */
const MAX_REASONING_LENGTH = 30;

function getNextSection(term: Term, current: GridSection | undefined): GridSection | undefined {
  const isBeforeNose = current === undefined || current === 'appearance';
  switch (term.kind) {
    case 'subject':
      // Tasters also speak of aromas in the mouth.
      if (term.value === 'aromas' && !isBeforeNose && !startsSentence(term)) return current;
      return SUBJECTS[term.value].section ?? current;
    case 'label':
      if (term.value === 'condition' && current === 'appearance')
        return term.previous?.kind === 'subject' ? current : 'nose';
      if (term.value === 'quality' && startsSentence(term)) return 'conclusions';
      return CONCLUSION_LABELS.includes(term.value) && current === 'palate'
        ? 'conclusions'
        : current;
    case 'clarity':
      return current ?? 'appearance';
    case 'hue':
      return 'appearance';
    case 'aroma':
    case 'development':
      return isBeforeNose ? 'nose' : current;
    case 'sweetness':
      return 'palate';
    case 'quality':
      return term.isExcluded || isBeforeNose ? current : 'conclusions';
    case 'readiness':
      if (current !== 'palate') return current;
      return term.value === 'improve' && term.previous?.kind !== 'modal' ? current : 'conclusions';
    default:
      return current;
  }
}

function startsReasoning(term: Term): boolean {
  // "the long finish" refers to a call already made.
  const isReference =
    DETERMINERS.has(term.text) &&
    findNext(term, ['hedge', 'adjective'])?.kind === 'degree' &&
    !followsCorrection(term);
  return term.kind === 'reason' || isReference || CRITERIA.has(term.text);
}

/**
 * Sets each term's section, from headings and from what is being described. A justification of a
 * conclusion mentions the nose and the palate without going back to them.
 */
export function assignSections(terms: Term[]): void {
  let section: GridSection | undefined;
  let hasConcluded = false;
  let reasoningCount = 0;
  for (const term of terms) {
    if (startsSentence(term) || term.kind === 'correction') reasoningCount = 0;
    if (hasConcluded && startsReasoning(term)) reasoningCount = MAX_REASONING_LENGTH;
    term.isReasoning = reasoningCount > 0;
    if (term.isReasoning) reasoningCount -= 1;

    const nextSection: GridSection | undefined = term.isReasoning
      ? 'conclusions'
      : getNextSection(term, section);
    if (section === 'palate' && nextSection === 'conclusions') hasConcluded = true;
    section = nextSection;
    term.section = section;
  }
}
