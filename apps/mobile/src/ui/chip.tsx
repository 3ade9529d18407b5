import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Column } from './layout';
import { memoiseControl } from './memoise-control';
import { Text } from './text';
import { RADIUS, SPACE, usePalette } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  detail?: string;
  icon?: IconGlyph;
  /** When given, the chip is a checkbox; otherwise it is a button. */
  isSelected?: boolean;
  onPress: () => void;
}

export const Chip = memoiseControl(function Chip({
  label,
  detail,
  icon,
  isSelected,
  onPress,
}: ChipProps) {
  const palette = usePalette();
  const glyph = isSelected ? Check : icon;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: isSelected ? palette.accentTint : palette.surface }]}
    >
      {glyph && <Icon glyph={glyph} colour="accent" size={16} />}
      <Column style={styles.text}>
        <Text variant="detail" colour={glyph ? 'accent' : 'text'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" colour="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
  },
  text: { flexShrink: 1 },
});
