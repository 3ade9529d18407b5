import type { ScaleField } from '../../grid';
import { findNext, followsCorrection, isKind, isSubject, listFollowing } from '../terms/navigation';
import type { Term } from '../terms/term';
import { isJoined } from '../text/tokenize';

/** Chooses which of the three intensities a bare "intensity" with `degree` is, if that is clear. */
export function resolveIntensityField(
  degree: Term<'degree'>,
  subject: Term,
  calledFields: ReadonlySet<ScaleField>,
): ScaleField | undefined {
  const last = degree.start > subject.start ? degree : subject;
  const complement = findNext(last, ['of', 'in', 'article', 'adjective']);
  if (complement?.kind === 'hue' || degree.value === 'pale') return 'colourIntensity';
  if (last === subject && isSubject(complement, 'flavours')) return 'flavourIntensity';
  if (last === subject && isSubject(complement, 'aromas') && subject.section !== 'palate')
    return 'noseIntensity';

  // In "ruby medium intensity on the nose…", the heading may open the next section.
  const isFree = (field: ScaleField) => !calledFields.has(field) || followsCorrection(degree);
  const opensClause = !isJoined(last === subject ? degree : subject);
  const isColour =
    subject.section === 'appearance' && isFree('colourIntensity') && degree.value !== 'pronounced';
  if (isSubject(complement, 'nose') && (opensClause || !isColour)) return 'noseIntensity';
  const isNose =
    subject.section !== 'palate' && subject.section !== undefined && isFree('noseIntensity');
  if (isSubject(complement, 'palate') && (opensClause || !isNose)) return 'flavourIntensity';

  const following = listFollowing(last, 4).find((term) =>
    isKind(term, ['aroma', 'development', 'hue', 'subject']),
  );
  const leadsToAromas =
    isKind(following, ['aroma', 'development']) || isSubject(following, 'aromas');
  switch (subject.section) {
    case 'appearance':
      if (degree.value === 'deep') return 'colourIntensity';
      return isColour && !leadsToAromas ? 'colourIntensity' : 'noseIntensity';
    case 'nose':
      return 'noseIntensity';
    case 'palate':
      return 'flavourIntensity';
    case 'conclusions':
      return undefined;
    case undefined:
      if (degree.value === 'deep' || following?.kind === 'hue' || isSubject(last.next, 'colour'))
        return 'colourIntensity';
      return leadsToAromas ? 'noseIntensity' : undefined;
  }
}
