import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { getStaticStyle } from '../../ui/static-style';
import { Text } from '../../ui/text';
import { CONTROL_HEIGHT, RADIUS, SPACE, usePalette } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

// An empty ring is a bordered view, which mounts several times faster than an icon.
const APPEARANCES = {
  idle: { glyph: null, colour: 'outline' },
  selected: { glyph: CircleDot, colour: 'accent' },
  correct: { glyph: CircleCheck, colour: 'exact' },
  incorrect: { glyph: CircleX, colour: 'miss' },
  unused: { glyph: null, colour: 'divider' },
} as const;

interface AnswerOptionProps {
  label: string;
  isSelected: boolean;
  /** Undefined until the answer is revealed; from then on the option cannot be pressed. */
  isCorrect?: boolean;
  onPress?: () => void;
}

function getAppearance({ isSelected, isCorrect }: AnswerOptionProps) {
  if (isCorrect === undefined) return isSelected ? APPEARANCES.selected : APPEARANCES.idle;
  if (isCorrect) return APPEARANCES.correct;
  return isSelected ? APPEARANCES.incorrect : APPEARANCES.unused;
}

export function AnswerOption(props: AnswerOptionProps) {
  const { label, isSelected, isCorrect, onPress } = props;
  const { glyph, colour } = getAppearance(props);
  const palette = usePalette();
  const borderStyle = getStaticStyle('borderColor', palette[colour]);
  const style = [styles.option, borderStyle];
  const content = (
    <>
      {glyph ? <Icon glyph={glyph} colour={colour} /> : <View style={[styles.ring, borderStyle]} />}
      <Text style={styles.label}>{label}</Text>
    </>
  );

  if (isCorrect === undefined) {
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={onPress}
        style={[style, isSelected && { backgroundColor: palette.accentTint }]}
      >
        {content}
      </Touchable>
    );
  }
  const description = [label, isSelected && 'your answer', isCorrect && 'right answer'];
  return (
    <Row accessible role="group" aria-label={description.filter(Boolean).join(', ')} style={style}>
      {content}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: CONTROL_HEIGHT,
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  ring: { width: 20, height: 20, margin: 1, borderWidth: 1.5, borderRadius: 10 },
  label: { flex: 1 },
});
