import type { ScaleField } from '../../grid';
import { describesOtherNoun } from '../binding';
import {
  findNextTerm,
  findPreviousTerm,
  findTopic,
  followsCorrection,
  getJoinedNext,
  isKind,
  isLabel,
  isSubject,
  LEAD_IN_KINDS,
  listFollowingTerms,
  startsSentence,
} from '../terms/navigation';
import type { Term } from '../terms/term';
import { isJoined } from '../text/tokens';

/** A degree and the bare word "intensity", in either order. */
interface IntensityPhrase {
  degree: Term<'degree'>;
  first: Term;
  last: Term;
}

/** The intensity that the next words name: "medium intensity ruby", "light intensity aromas". */
function findNamedField({ degree, last }: IntensityPhrase, complement: Term | undefined) {
  if (complement?.kind === 'hue' || degree.value === 'pale') return 'colourIntensity';
  if (last === degree) return undefined;
  if (isSubject(complement, 'flavours')) return 'flavourIntensity';
  return isSubject(complement, 'aromas') && last.section !== 'palate' ? 'noseIntensity' : undefined;
}

/** The intensity of the section that the student is in, or is evidently starting. */
function findSectionField({ degree, first, last }: IntensityPhrase) {
  if (degree.section === 'nose') return 'noseIntensity';
  if (degree.section === 'palate' || degree.section === 'conclusions') return 'flavourIntensity';
  if (degree.value === 'deep') return 'colourIntensity';

  const next = listFollowingTerms(last, 4).find((term) =>
    isKind(term, ['aroma', 'development', 'hue', 'subject']),
  );
  if (isKind(next, ['aroma', 'development']) || isSubject(next, 'aromas')) return 'noseIntensity';
  // "Ruby. Medium intensity. Cherry, plum."
  if (startsSentence(first) && last.next?.kind === 'aroma') return 'noseIntensity';
  if (degree.section === 'appearance')
    return degree.value === 'pronounced' ? 'noseIntensity' : 'colourIntensity';
  return next?.kind === 'hue' || isSubject(next, 'colour') ? 'colourIntensity' : undefined;
}

/** Chooses which of the three intensities a bare "intensity" is, if that is clear. */
export function resolveIntensityField(
  degree: Term<'degree'>,
  subject: Term,
  calledFields: ReadonlySet<ScaleField>,
): ScaleField | undefined {
  const [first, last] = degree.start < subject.start ? [degree, subject] : [subject, degree];
  const complement = findNextTerm(last, ['of', 'in', 'article', 'adjective']);
  const namedField = findNamedField({ degree, first, last }, complement);
  if (namedField || subject.isReasoning) return namedField;

  const sectionField = findSectionField({ degree, first, last });
  const isOpen =
    sectionField !== undefined && (!calledFields.has(sectionField) || followsCorrection(degree));
  // In an unpunctuated "ruby medium intensity on the nose…", the heading starts the next section.
  const afterHeading = getJoinedNext(complement);
  const isRunOn = isJoined(first) && afterHeading && !isKind(afterHeading, ['with', 'of', 'and']);
  if (isOpen && isRunOn) return sectionField;
  if (isSubject(complement, 'nose')) return 'noseIntensity';
  if (isSubject(complement, 'palate')) return 'flavourIntensity';
  return !isOpen && sectionField === 'colourIntensity' ? 'noseIntensity' : sectionField;
}

/** The intensity of a degree that needs no subject in its section: "it's pale", "pronounced". */
export function findImpliedField(degree: Term<'degree'>): ScaleField | undefined {
  const next = getJoinedNext(degree);
  if (degree.value === 'pronounced') {
    // "Deep ruby, pronounced, blackberry…" goes on to the nose without a heading.
    if (degree.section === 'appearance' && degree.next?.kind === 'aroma') return 'noseIntensity';
    const describesOneAroma =
      isKind(findNextTerm(degree, ['adjective']), ['aroma', 'noun', 'unknown']) &&
      next?.text !== 'notes';
    const opensNose = isSubject(findPreviousTerm(degree, [...LEAD_IN_KINDS, 'have']), 'nose');
    return degree.section === 'nose' && (opensNose || !describesOneAroma)
      ? 'noseIntensity'
      : undefined;
  }
  const isDepth = degree.value === 'pale' || (degree.value === 'deep' && next?.kind !== 'unknown');
  if (!isDepth || describesOtherNoun(degree) || isLabel(findTopic(degree), 'rim')) return undefined;
  // Only a colour is pale, so a bare "pale" counts out of order too: "dry, high acid, pale".
  const isBarePale =
    degree.value === 'pale' && !next && isKind(degree.previous, ['subject', 'sweetness']);
  const isInAppearance = (degree.section ?? 'appearance') === 'appearance';
  return isInAppearance || (isBarePale && !degree.isReasoning) ? 'colourIntensity' : undefined;
}
