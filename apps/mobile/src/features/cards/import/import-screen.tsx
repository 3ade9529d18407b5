import { DECK_SIZE_MESSAGE, MAX_DECK_BYTES, readDeck, type DeckReading } from '@coach/core/study';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../services/context';
import { useDatabase } from '../../../store/context';
import { ownCardSummaries } from '../../../store/own-cards';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { useExclusiveTask } from '../../../ui/use-exclusive-task';
import { DiscardGuard } from '../discard-guard';
import { PreviewScreen } from './preview-screen';

const EXPORT_INSTRUCTIONS = {
  Anki: 'Export the deck as “Notes in Plain Text”.',
  Quizlet: 'Choose Export on the website, and copy the text.',
  Brainscape: 'Export the deck as a spreadsheet (CSV).',
  'A spreadsheet': 'Copy two columns, or save them as “CSV UTF-8”.',
};

function ExportInstructions() {
  return (
    <Section title="Getting your deck" gap="md">
      {Object.entries(EXPORT_INSTRUCTIONS).map(([source, instruction]) => (
        <Column key={source}>
          <Text variant="label">{source}</Text>
          <Text variant="detail" colour="muted">
            {instruction}
          </Text>
        </Column>
      ))}
    </Section>
  );
}

export function ImportScreen() {
  const database = useDatabase();
  const { files } = useServices();
  const [pastedText, setPastedText] = useState('');
  const [reading, setReading] = useState<DeckReading>();
  const [error, setError] = useState<string>();
  const [isFinished, setIsFinished] = useState(false);
  const hasPastedText = pastedText.trim() !== '';

  async function previewText(text: string) {
    setError(undefined);
    const { cards, problems } = readDeck(text, await ownCardSummaries.findAll(database));
    if (problems[0]?.kind === 'file') setError(problems[0].message);
    else if (cards.length + problems.length === 0)
      setError('There are no cards in this. Each needs its own line, with a front and a back.');
    else setReading({ cards, problems });
  }

  async function previewFile() {
    // A phone's own text reader may throw on invalid UTF-8, which would hide the cause.
    const file = await files.pickBytes(MAX_DECK_BYTES);
    if (file.status === 'tooLarge') setError(DECK_SIZE_MESSAGE);
    if (file.status === 'picked') await previewText(new TextDecoder().decode(file.content));
  }

  const closePreview = () => setReading(undefined);
  const showReadError = () => setError("That couldn't be read. Try again.");
  const fileTask = useExclusiveTask(previewFile, showReadError);
  const pasteTask = useExclusiveTask(() => previewText(pastedText), showReadError);

  return (
    <>
      {reading ? (
        <PreviewScreen
          reading={reading}
          onBack={closePreview}
          onImported={() => setIsFinished(true)}
        />
      ) : (
        <Screen
          title="Import cards"
          footer={
            <Button
              label="Preview"
              isDisabled={!hasPastedText}
              isBusy={pasteTask.isRunning}
              onPress={pasteTask.startTask}
            />
          }
        >
          <Button
            variant="secondary"
            label="Choose a file"
            icon={FileUp}
            isBusy={fileTask.isRunning}
            onPress={fileTask.startTask}
          />
          {error && <Banner tone="error" message={error} />}
          <TextField
            label="Or paste your cards"
            hint="One card a line, with a tab, a comma or a semicolon between front and back."
            placeholder={'Chablis, Chardonnay\nSancerre, Sauvignon Blanc'}
            multiline
            autoCorrect={false}
            value={pastedText}
            onChangeText={setPastedText}
            style={styles.input}
          />
          <ExportInstructions />
        </Screen>
      )}
      <DiscardGuard
        hasUnsavedText={hasPastedText}
        isFinished={isFinished}
        onStepBack={reading && closePreview}
      />
    </>
  );
}

const styles = StyleSheet.create({ input: { height: 168 } });
