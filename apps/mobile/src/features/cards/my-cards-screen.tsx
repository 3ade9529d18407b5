import { searchCards, type OwnCardSummary } from '@coach/core/study';
import { formatCount } from '@coach/core/text';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SearchX from 'lucide-react-native/icons/search-x';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { memo, useDeferredValue, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ownCardSummaries } from '../../store/own-cards';
import { useLiveQuery } from '../../store/use-live-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Column, Divider, Row } from '../../ui/layout';
import { LoadingScreen, Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Text } from '../../ui/text';
import { GUTTER, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { CardTextLines } from './card-text-lines';

const TITLE = 'My cards';

/** In screen heights, including the visible one. */
const RENDER_WINDOW_SIZE = 5;

const openNewCard = () => router.navigate('/my-cards/new');
const openImport = () => router.navigate('/my-cards/import');

const CardRow = memo(function CardRow({ card }: { card: OwnCardSummary }) {
  return (
    <Touchable onPress={() => router.navigate(`/my-cards/${card.id}`)}>
      <Row gap="md">
        <Column fills>
          <CardTextLines card={card} />
        </Column>
        <Icon glyph={ChevronRight} colour="outline" size={18} />
      </Row>
    </Touchable>
  );
});

interface CardListProps {
  /** Oldest first. */
  cards: OwnCardSummary[];
  query: string;
}

const CardList = memo(function CardList({ cards, query }: CardListProps) {
  const matches = searchCards(cards, query).reverse();
  if (matches.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={`No card matches “${query}”`}
        message="Try another word from its front or back."
      />
    );
  }
  const totalLabel = formatCount(cards.length, 'card');
  return (
    <FlatList
      key={query}
      data={matches}
      renderItem={({ item }) => <CardRow card={item} />}
      ListHeaderComponent={
        <Text variant="caption" colour="muted">
          {query === '' ? totalLabel : `${matches.length} of ${totalLabel}`}
        </Text>
      }
      ItemSeparatorComponent={Divider}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.inset}
    />
  );
});

function NoCardsScreen() {
  return (
    <Screen
      title={TITLE}
      footer={
        <>
          <Button variant="secondary" label="Import a deck" onPress={openImport} />
          <Button label="Add a card" onPress={openNewCard} />
        </>
      }
    >
      <EmptyState
        icon={SquarePen}
        title="No cards of your own yet"
        message="Write one, import a deck, or tap “Make a card” on a question that you miss. They join your daily flash cards."
      />
    </Screen>
  );
}

export function MyCardsScreen() {
  const cards = useLiveQuery(ownCardSummaries.observeAll);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  if (!cards) return <LoadingScreen title={TITLE} />;
  if (cards.length === 0) return <NoCardsScreen />;

  return (
    <Screen
      title={TITLE}
      isScrollable={false}
      headerAction={
        <Column style={styles.headerAction}>
          <Button variant="text" label="Import" onPress={openImport} />
        </Column>
      }
      footer={
        <Row gap="sm" align="stretch" wraps>
          <Button fills variant="secondary" label="Add a card" onPress={openNewCard} />
          <Button fills label="Study" onPress={() => router.navigate('/my-cards/study')} />
        </Row>
      }
    >
      <Column style={styles.inset}>
        <SearchField label="Search my cards" value={query} onChangeText={setQuery} />
      </Column>
      <CardList cards={cards} query={deferredQuery} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerAction: { paddingRight: SPACE.md },
  inset: { paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
});
