import { getYear, type Moment } from '../../calendar';
import { gradeTasting, type KeyStyle, type SourcedKey, type Tasting } from '../../tasting';
import { getStyle, referenceKey, type ReferenceKey } from '../../wine';

/** The wine's age is counted at the tasting, however much later it is marked. */
export function getTastingReference({
  wine,
  day,
}: Pick<Tasting, 'wine' | 'day'>): ReferenceKey | undefined {
  return wine && referenceKey(wine, getYear(day));
}

/** Leaves a tasting alone if it has a grade already, or if the guide does not know its wine. */
export function gradeWithStyleGuide(tasting: Tasting, now: Moment): Tasting {
  const reference = getTastingReference(tasting);
  if (!reference || tasting.grade) return tasting;
  const { answerKey, style, matchedBy, isApproximate } = reference;
  const key: SourcedKey = {
    answerKey,
    localSource: 'styleGuide',
    modelVersion: 'style-guide',
    sourceLabel: 'the style guide',
    keyStyle: { id: style.id, matchedBy, isApproximate },
  };
  return gradeTasting(tasting, key, now);
}

/** For example "The style is Chablis, matched by appellation." */
export function describeKeyStyle({ id, matchedBy, isApproximate }: KeyStyle): string {
  const match = `${getStyle(id)?.name ?? id}, matched by ${matchedBy}`;
  return isApproximate
    ? `It doesn't have this exact wine, so the mark is a rough one. The nearest style is ${match}.`
    : `The style is ${match}.`;
}
