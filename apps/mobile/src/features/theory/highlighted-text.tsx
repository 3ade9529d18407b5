import { splitAtMatches } from '@coach/core/study';
import { Text } from 'react-native';
import { usePalette } from '../../ui/theme';

/** Goes inside a Text, whose style it inherits. */
export function HighlightedText({ text, terms }: { text: string; terms: string[] }) {
  const palette = usePalette();
  const matchStyle = { color: palette.accent, backgroundColor: palette.accentTint };
  return splitAtMatches(text, terms).map((run, index) =>
    run.isMatch ? (
      <Text key={index} style={[matchStyle, { fontWeight: '600' }]}>
        {run.text}
      </Text>
    ) : (
      run.text
    ),
  );
}
