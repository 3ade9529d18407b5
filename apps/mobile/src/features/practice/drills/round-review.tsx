import { formatDay } from '@coach/core/calendar';
import { LEVEL_LABELS, type Level } from '@coach/core/grid';
import {
  DRILL_TITLES,
  getItemPoints,
  getRoundScore,
  type NamingItem,
  type PracticeRound,
  type StructureItem,
} from '@coach/core/practice';
import { getStyle } from '@coach/core/wine';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/button';
import { DoubleTapGuard } from '../../../ui/double-tap-guard';
import { Icon } from '../../../ui/icon';
import { Column, Divider, Row } from '../../../ui/layout';
import { PercentTrack } from '../../../ui/percent-track';
import { navigateBack, Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { StackingRow } from '../../../ui/stacking-row';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { NamingFeedback } from './naming-feedback';
import { StructureFeedback } from './structure-feedback';
import { useRoundPath } from './use-round-path';

function ItemReview({ item, level }: { item: NamingItem | StructureItem; level: Level }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const wineStyle = getStyle(item.styleId);
  if (!wineStyle) return null;
  const { earned, possible } = getItemPoints(item);

  return (
    <Column>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row gap="md" style={styles.itemHeader}>
          <StackingRow style={styles.itemSummary}>
            <Text style={styles.itemName}>{wineStyle.name}</Text>
            <Text variant="strong" colour={earned === 0 ? 'miss' : 'text'}>
              {earned} / {possible}
            </Text>
          </StackingRow>
          <Icon glyph={isExpanded ? ChevronUp : ChevronDown} colour="outline" size={18} />
        </Row>
      </Touchable>
      {isExpanded ? (
        <Column gap="lg">
          {'optionIds' in item ? (
            <NamingFeedback item={item} wineStyle={wineStyle} level={level} />
          ) : (
            <StructureFeedback item={item} wineStyle={wineStyle} />
          )}
        </Column>
      ) : (
        <Divider />
      )}
    </Column>
  );
}

interface RoundReviewProps {
  round: PracticeRound;
  banner: ReactNode;
}

export function RoundReview({ round, banner }: RoundReviewProps) {
  const nextRoundPath = useRoundPath(round.kind);
  const { earned, possible, percent } = getRoundScore(round);
  return (
    <Screen
      title={DRILL_TITLES[round.kind]}
      footer={
        <DoubleTapGuard>
          <Row gap="sm" align="stretch" wraps>
            <Button fills label="Done" variant="secondary" onPress={navigateBack} />
            <Button fills label="New round" onPress={() => router.replace(nextRoundPath)} />
          </Row>
        </DoubleTapGuard>
      }
    >
      {banner}
      <Column gap="md">
        <Text variant="detail" colour="muted">
          {formatDay(round.day)} · {LEVEL_LABELS[round.level]}
        </Text>
        <Text variant="figure">
          {earned}{' '}
          <Text variant="title" colour="muted">
            of {possible} points
          </Text>
        </Text>
        <PercentTrack label="Score" percent={percent} />
        <Text variant="detail" colour="muted">
          The wines that you get wrong come up more often. Drills don't count towards your tasting
          scores.
        </Text>
      </Column>
      <Section title="The wines">
        {round.items.map((item) => (
          <ItemReview key={item.styleId} item={item} level={round.level} />
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  itemHeader: { paddingVertical: SPACE.lg },
  itemSummary: { flex: 1, flexWrap: 'nowrap' },
  itemName: { flexShrink: 1 },
});
