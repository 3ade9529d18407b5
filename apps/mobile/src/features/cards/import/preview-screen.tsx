import {
  createImportedCards,
  type CardText,
  type DeckProblem,
  type DeckReading,
} from '@coach/core/study';
import { formatCount } from '@coach/core/text';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { getNow } from '../../../services/clock';
import { useUser } from '../../../services/use-session';
import { useDatabase } from '../../../store/context';
import { ownCards, undoCardImport } from '../../../store/own-cards';
import { SCROLL_FOCUS_PROPS } from '../../../ui/browser-keyboard';
import { Button } from '../../../ui/button';
import { DoubleTapGuard } from '../../../ui/double-tap-guard';
import { Column, Divider } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { GUTTER, SPACE } from '../../../ui/theme';
import { showSaveError, showToast } from '../../../ui/toast';
import { useExclusiveTask } from '../../../ui/use-exclusive-task';
import { ViewSwitcher } from '../../../ui/view-switcher';
import { CardTextLines } from '../card-text-lines';

interface PreviewTab {
  label: string;
  description: string;
  items: (CardText | DeckProblem)[];
}

function listTabs({ cards, problems }: DeckReading): PreviewTab[] {
  const getProblems = (kind: DeckProblem['kind']) =>
    problems.filter((problem) => problem.kind === kind);
  return [
    { name: 'New', items: cards, description: 'These cards will be added.' },
    {
      name: 'Unusable',
      items: getProblems('unusable'),
      description: 'These rows will be skipped.',
    },
    { name: 'Duplicates', items: getProblems('duplicate'), description: 'These will be skipped.' },
    {
      name: 'In part',
      items: getProblems('partial'),
      description: 'These rows will be added, but not whole.',
    },
  ]
    .filter(({ items }) => items.length > 0)
    .map(({ name, ...tab }) => ({
      ...tab,
      label: `${name} (${tab.items.length.toLocaleString('en-GB')})`,
    }));
}

function ProblemRow({ problem: { line, excerpt, message } }: { problem: DeckProblem }) {
  return (
    <Column accessible style={styles.problem}>
      <Text variant="label" colour="near">
        Line {line}
      </Text>
      <Text>{excerpt}</Text>
      <Text variant="detail" colour="muted">
        {message}
      </Text>
    </Column>
  );
}

interface PreviewScreenProps {
  reading: DeckReading;
  onBack: () => void;
  onImported: () => void;
}

export function PreviewScreen({ reading, onBack, onImported }: PreviewScreenProps) {
  const database = useDatabase();
  const userId = useUser().id;
  // The ids are fixed in advance, so that a repeated save stores each card once.
  const [cards] = useState(() => createImportedCards(reading.cards, userId, randomUUID, getNow()));
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const tabs = listTabs(reading);
  const tab = tabs.find(({ label }) => label === selectedLabel) ?? tabs[0];
  const countLabel = formatCount(cards.length, 'card');

  async function importCards() {
    await ownCards.insertRecords(database, cards);
    showToast(`Added ${countLabel}`, {
      label: 'Undo',
      onPress: () => void undoCardImport(database, cards).catch(showSaveError),
    });
    onImported();
  }

  const { isRunning, startTask } = useExclusiveTask(importCards, showSaveError);
  return (
    <Screen
      title="Preview"
      onBack={onBack}
      isScrollable={false}
      footer={
        <DoubleTapGuard>
          {cards.length > 0 ? (
            <Button label={`Add ${countLabel}`} isBusy={isRunning} onPress={startTask} />
          ) : (
            <Button label="Try another deck" onPress={onBack} />
          )}
        </DoubleTapGuard>
      }
    >
      <ViewSwitcher
        label="Show"
        options={tabs.map(({ label }) => label)}
        value={tab?.label ?? ''}
        onSelect={setSelectedLabel}
      />
      <FlatList
        key={tab?.label}
        {...SCROLL_FOCUS_PROPS}
        data={tab?.items}
        renderItem={({ item }) =>
          'line' in item ? <ProblemRow problem={item} /> : <CardTextLines card={item} />
        }
        ListHeaderComponent={
          <Text variant="quote" colour="muted">
            {tab?.description}
          </Text>
        }
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: GUTTER },
  problem: { paddingVertical: SPACE.md },
});
