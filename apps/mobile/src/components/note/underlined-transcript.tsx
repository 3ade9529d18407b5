import type { NoteSpan } from '@coach/core/notes';
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, Text as InlineText } from 'react-native';
import { Text } from '../../ui/text';
import { usePalette } from '../../ui/theme';
import { splitIntoParagraphs, type TranscriptParagraph } from './transcript-paragraphs';

const Underline = memo(function Underline({ text }: { text: string }) {
  const palette = usePalette();
  return <InlineText style={[styles.underline, { color: palette.accent }]}>{text}</InlineText>;
});

const Paragraph = memo(function Paragraph({ text, ranges }: TranscriptParagraph) {
  return (
    <Text>
      {ranges.flatMap(({ start, end }, index) => [
        text.slice(ranges[index - 1]?.end ?? 0, start),
        <Underline key={start} text={text.slice(start, end)} />,
      ])}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </Text>
  );
}, isEqual);

interface UnderlinedTranscriptProps {
  transcript: string;
  spans: NoteSpan[];
}

/** Its parts are memoised, because a new word changes one paragraph and at most one underline. */
export function UnderlinedTranscript({ transcript, spans }: UnderlinedTranscriptProps) {
  return splitIntoParagraphs(transcript, spans).map((paragraph, index) => (
    <Paragraph key={index} {...paragraph} />
  ));
}

const styles = StyleSheet.create({ underline: { textDecorationLine: 'underline' } });
