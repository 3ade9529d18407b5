import { diagnoseNote, explainDiagnosis, type Assessment } from '@coach/core/practice';
import type { Tasting } from '@coach/core/tasting';
import { useDeferredValue, useMemo } from 'react';
import { CompareStylesRow } from '../../../components/wine-styles/compare-styles-row';
import { StyleRow } from '../../../components/wine-styles/style-row';
import { Badge } from '../../../ui/badge';
import { Column, Panel } from '../../../ui/layout';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';

function RivalComparison({ trueStyle, bestFit, guess }: Assessment) {
  const rivalStyle = guess?.style ?? bestFit;
  if (rivalStyle === trueStyle) return null;
  return <CompareStylesRow first={trueStyle} second={rivalStyle} />;
}

export function NoteDiagnosis({ tasting }: { tasting: Tasting }) {
  // The first ranking builds its tables, so the score paints before it.
  const deferredTasting = useDeferredValue<Tasting | null>(tasting, null);
  const diagnosis = useMemo(
    () => deferredTasting && diagnoseNote(deferredTasting),
    [deferredTasting],
  );
  if (!diagnosis) return null;
  const { bestFits, assessment } = diagnosis;
  const { headline, message, corrections } = explainDiagnosis(diagnosis);

  return (
    <Section title="What your note pointed to" gap="lg">
      <Column gap="xs">
        <Text variant="quote" colour="accent">
          {headline}.
        </Text>
        <Text>{message}</Text>
      </Column>
      {corrections.length > 0 && (
        <Panel gap="sm">
          <Text variant="label" colour="muted" headingLevel={3}>
            What would have singled it out
          </Text>
          {corrections.map(({ label, text }) => (
            <Text key={label}>
              <Text variant="strong">{label}:</Text> {text}
            </Text>
          ))}
        </Panel>
      )}
      <Column>
        <Text variant="label" colour="muted" headingLevel={3}>
          The best fits, in order
        </Text>
        {bestFits.map((style) => (
          <StyleRow
            key={style.id}
            wineStyle={style}
            trailing={style === assessment?.trueStyle && <Badge label="This wine" colour="exact" />}
          />
        ))}
        {assessment && <RivalComparison {...assessment} />}
      </Column>
    </Section>
  );
}
