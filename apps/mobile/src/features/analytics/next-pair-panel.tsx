import { suggestNextPair, type PairSuggestion, type TastingSummary } from '@coach/core/analytics';
import { openComparison } from '../../components/wine-styles/compare-styles-row';
import { useUser } from '../../services/use-session';
import { Button } from '../../ui/button';
import { Column, Panel } from '../../ui/layout';
import { Text } from '../../ui/text';

function explainSuggestion({ confusion, untastedCount }: PairSuggestion): string {
  if (confusion) return `You have taken ${confusion.grape} for ${confusion.calledGrape}.`;
  if (untastedCount === 0) return 'These two are easily confused.';
  return `These two are easily confused, and ${untastedCount === 1 ? 'one is' : 'both are'} new to your archive.`;
}

export function NextPairPanel({ tastings }: { tastings: TastingSummary[] }) {
  const pair = suggestNextPair(tastings, useUser().level);
  if (!pair) return null;
  const { first, second, difference } = pair;
  return (
    <Panel>
      <Text variant="label" colour="accent" headingLevel={2}>
        The next pair to buy
      </Text>
      <Column>
        <Text variant="title">{first.name}</Text>
        <Text variant="quote" colour="muted">
          beside
        </Text>
        <Text variant="title">{second.name}</Text>
      </Column>
      <Text variant="detail">
        {explainSuggestion(pair)} Taste them side by side, blind. {difference}
      </Text>
      <Button
        variant="secondary"
        label="Compare the two styles"
        onPress={() => openComparison(first, second)}
      />
    </Panel>
  );
}
