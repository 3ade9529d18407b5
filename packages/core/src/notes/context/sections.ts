import type { GridSection } from '../../grid';
import { isKind, isSubject, listPrecedingTerms, startsSentence } from '../terms/navigation';
import type { Label, Term } from '../terms/term';
import { SUBJECTS } from '../vocabulary/subjects';
import { precedesColour } from './predicates';
import { isInProse } from './prose';

const CONCLUSION_LABELS: Label[] = ['conclusions', 'readiness', 'region', 'vintage'];
/** In terms, which stand in for a sentence where there is no punctuation. */
const MAX_HEADING_DISTANCE = 30;

function startsConclusions(term: Term): boolean {
  if (term.isExcluded) return false;
  if (term.kind === 'label') {
    return (
      CONCLUSION_LABELS.includes(term.value) || (term.value === 'quality' && startsSentence(term))
    );
  }
  const isBareVerb = term.value === 'improve' || term.value === 'keep';
  if (isBareVerb) return term.previous?.kind === 'modal';
  return isKind(term, ['quality', 'readiness', 'grape', 'place']);
}

/** Whether `term` continues a sentence about the palate. */
function continuesPalate(term: Term): boolean {
  return listPrecedingTerms(term, MAX_HEADING_DISTANCE).some((earlier) =>
    isSubject(earlier, 'palate', 'finish'),
  );
}

function getNextSection(term: Term, current: GridSection | undefined): GridSection | undefined {
  if (current === 'palate' && startsConclusions(term)) return 'conclusions';
  const isBeforeNose = current === undefined || current === 'appearance';
  switch (term.kind) {
    case 'subject':
      // Tasters also speak of aromas in the mouth.
      if (term.value === 'aromas' && !isBeforeNose && continuesPalate(term)) return current;
      return SUBJECTS[term.value].section ?? current;
    case 'label': {
      // "Clean" opens the nose, except in "Appearance: clean".
      const isCondition = term.value === 'condition' && !isSubject(term.previous, 'appearance');
      return isCondition && current === 'appearance' ? 'nose' : current;
    }
    case 'clarity':
      return precedesColour(term) ? 'appearance' : (current ?? 'appearance');
    case 'hue':
      return 'appearance';
    case 'aroma':
    case 'development':
      return isBeforeNose ? 'nose' : current;
    case 'sweetness':
      return 'palate';
    default:
      return current;
  }
}

/**
 * Sets each term's section, from headings and from what is being described. An argument for a
 * conclusion mentions the nose and the palate without going back to them.
 */
export function assignSections(terms: Term[]): void {
  let section: GridSection | undefined;
  let hasFinish = false;
  let hasConcluded = false;
  for (const term of terms) {
    term.isReasoning = hasConcluded && isInProse(term);
    section = term.isReasoning ? 'conclusions' : getNextSection(term, section);
    term.section = section;
    hasFinish ||= isSubject(term, 'finish');
    // A name before the finish is a passing guess, after which the tasting goes on.
    const isVerdict = hasFinish || isKind(term, ['quality', 'readiness']);
    if (section === 'conclusions' && isVerdict) hasConcluded = true;
  }
}
