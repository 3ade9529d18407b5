import { MAX_NOTE_LENGTH, type NoteSpan } from '@coach/core/notes';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { IconButton } from '../../ui/button';
import { FocusFallback } from '../../ui/focus-fallback';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { RADIUS, SPACE, useLayoutMetrics, usePalette } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { UnderlinedTranscript } from './underlined-transcript';

/** The height is fixed, so that the grid never moves under a thumb. */
const PANEL_HEIGHT = 96;
const PANEL_LINE_COUNT = 3;
const PANEL_PADDING = SPACE.md;
const LINE_HEIGHT = (PANEL_HEIGHT - 2 * PANEL_PADDING) / PANEL_LINE_COUNT;
/** Large text gets a second line only where the panel stays within this share of the window. */
const MAX_WINDOW_SHARE = 0.2;

interface TranscriptPanelProps {
  transcript: string;
  spans: NoteSpan[];
  /** What the prompt asks for, such as "your note". */
  subject: string;
  /** Fills the screen, and suggests no wording. */
  isBlankPage: boolean;
  isListening: boolean;
  isEditing: boolean;
  onEditingChange: (isEditing: boolean) => void;
  onChange: (transcript: string) => void;
}

function getPanelHeight(lineCount: number, fontScale: number): number {
  return lineCount * LINE_HEIGHT * fontScale + 2 * PANEL_PADDING;
}

function getLineCount(fontScale: number, windowHeight: number): number {
  const minLineCount = getPanelHeight(2, fontScale) <= windowHeight * MAX_WINDOW_SHARE ? 2 : 1;
  return Math.max(minLineCount, Math.floor(PANEL_LINE_COUNT / fontScale));
}

function getPrompt(
  { subject, isListening, isBlankPage }: TranscriptPanelProps,
  isBrief: boolean,
): string {
  if (!isListening)
    return isBrief ? 'Speak or type' : `Speak ${subject}, or tap here to type or paste it.`;
  return isBrief || isBlankPage
    ? 'Listening.'
    : 'Listening. Try “pale lemon, medium plus acidity”.';
}

function TranscriptEditor(props: TranscriptPanelProps) {
  const { transcript, isBlankPage, onChange, onEditingChange } = props;
  const [pageHeight, setPageHeight] = useState(PANEL_HEIGHT);
  const [oversizedText, setOversizedText] = useState<string>();

  function handleChangeText(text: string) {
    const isOversized = text.length > MAX_NOTE_LENGTH;
    setOversizedText(isOversized ? text : undefined);
    if (!isOversized) onChange(text);
  }

  return (
    <Row
      align="flex-start"
      fills={isBlankPage}
      onLayout={(event) => setPageHeight(event.nativeEvent.layout.height)}
    >
      <Column fills>
        <TextField
          label="Tasting note"
          isLabelHidden
          autoFocus
          multiline
          value={oversizedText ?? transcript}
          onChangeText={handleChangeText}
          error={
            oversizedText &&
            `Shorten the note to ${MAX_NOTE_LENGTH.toLocaleString('en-GB')} characters to save it.`
          }
          style={{ height: isBlankPage && !oversizedText ? pageHeight : PANEL_HEIGHT }}
        />
      </Column>
      <IconButton
        label="Finish typing"
        icon={Check}
        colour="accent"
        onPress={() => onEditingChange(false)}
      />
    </Row>
  );
}

export function TranscriptPanel(props: TranscriptPanelProps) {
  const { transcript, spans, isBlankPage, isEditing, onEditingChange } = props;
  const palette = usePalette();
  const { fontScale } = useLayoutMetrics();
  const lineCount = getLineCount(fontScale, useWindowDimensions().height);
  const scrollRef = useRef<ScrollView>(null);
  if (isEditing) return <TranscriptEditor {...props} />;

  const sizeStyle = isBlankPage ? styles.page : { height: getPanelHeight(lineCount, fontScale) };
  const fillStyle = { backgroundColor: palette.surface, borderRadius: RADIUS };
  if (transcript === '') {
    return (
      <Touchable onPress={() => onEditingChange(true)} style={[sizeStyle, fillStyle]}>
        <Row gap="md" style={styles.content}>
          <Text variant="quote" colour="muted" style={styles.prompt}>
            {getPrompt(props, !isBlankPage && lineCount < PANEL_LINE_COUNT)}
          </Text>
          <Icon glyph={Pencil} colour="muted" size={18} />
        </Row>
      </Touchable>
    );
  }
  return (
    <Row align="stretch" style={[sizeStyle, fillStyle, styles.content, styles.besideButton]}>
      <ScrollView
        ref={scrollRef}
        role="group"
        aria-label="Transcript"
        tabIndex={0}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      >
        <UnderlinedTranscript transcript={transcript} spans={spans} />
      </ScrollView>
      <FocusFallback style={!isBlankPage && styles.centred}>
        <IconButton
          label="Edit the note"
          icon={Pencil}
          colour="muted"
          size={18}
          onPress={() => onEditingChange(true)}
        />
      </FocusFallback>
    </Row>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'flex-start' },
  centred: { justifyContent: 'center' },
  content: { padding: PANEL_PADDING },
  besideButton: { paddingRight: 0 },
  prompt: { flex: 1 },
});
