import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CONTROL_HEIGHT, RADIUS, SPACE, usePalette } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const APPEARANCES = {
  idle: { glyph: Circle, colour: 'outline' },
  selected: { glyph: CircleDot, colour: 'accent' },
  correct: { glyph: CircleCheck, colour: 'exact' },
  incorrect: { glyph: CircleX, colour: 'miss' },
  unused: { glyph: Circle, colour: 'divider' },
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
  const style = [styles.option, { borderColor: palette[colour] }];
  const content = (
    <>
      <Icon glyph={glyph} colour={colour} />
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
  label: { flex: 1 },
});
