import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { CONTROL_HEIGHT, RADIUS, SPACE, usePalette } from './theme';
import { Touchable } from './touchable';

interface SelectButtonProps {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon: IconGlyph;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function SelectButton({ label, valueText, placeholder, icon, onPress }: SelectButtonProps) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={`${label}: ${valueText ?? placeholder}`}
      onPress={onPress}
      style={[styles.button, { borderColor: palette.outline }]}
    >
      <Text colour={valueText ? 'text' : 'muted'} style={styles.value}>
        {valueText ?? placeholder}
      </Text>
      <Icon glyph={icon} colour="muted" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: CONTROL_HEIGHT,
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  value: { flex: 1 },
});
