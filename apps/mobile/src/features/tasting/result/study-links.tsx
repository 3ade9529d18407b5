import { getTastingReference } from '@coach/core/practice';
import type { Tasting } from '@coach/core/tasting';
import { StyleChapterRow, StyleGuideRow } from '../../../components/wine-styles/style-row';
import { Section } from '../../../ui/section';

export function StudyLinks({ tasting }: { tasting: Tasting }) {
  const reference = getTastingReference(tasting);
  if (!reference) return null;
  const { style, isApproximate } = reference;
  return (
    <Section title="Study this wine">
      <StyleGuideRow wineStyle={style} isApproximate={isApproximate} />
      <StyleChapterRow wineStyle={style} />
    </Section>
  );
}
