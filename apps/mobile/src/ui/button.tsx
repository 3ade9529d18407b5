import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { memoiseControl } from './memoise-control';
import { getStaticStyle } from './static-style';
import { Text } from './text';
import { CONTROL_HEIGHT, RADIUS, SPACE, usePalette, type ColourRole } from './theme';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';

interface ButtonColours {
  label: ColourRole;
  fill?: ColourRole;
  border?: ColourRole;
}

const VARIANTS = {
  primary: { label: 'onAccent', fill: 'accent', border: 'accent' },
  secondary: { label: 'accent', border: 'outline' },
  destructive: { label: 'miss', border: 'miss' },
  text: { label: 'accent' },
  destructiveText: { label: 'miss' },
} satisfies Record<string, ButtonColours>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconGlyph;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Shares the width of a Row with its siblings. */
  fills?: boolean;
}

export const Button = memoiseControl(function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  fills,
}: ButtonProps) {
  const palette = usePalette();
  // Equal halves are too narrow for a long word in large text.
  const fillStyle = useIsLargeText() ? styles.grow : styles.fill;
  const colours: ButtonColours = VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={Boolean(isDisabled) || isBusy}
      aria-label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        fills && fillStyle,
        colours.border && [styles.bordered, getStaticStyle('borderColor', palette[colours.border])],
        colours.fill && getStaticStyle('backgroundColor', palette[colours.fill]),
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[colours.label]} />}
      {icon && !isBusy && <Icon glyph={icon} colour={colours.label} size={20} />}
      <Text variant="strong" colour={colours.label} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
});

interface IconButtonProps {
  label: string;
  icon: IconGlyph;
  onPress: () => void;
  colour?: ColourRole;
  size?: number;
}

export const IconButton = memoiseControl(function IconButton({
  label,
  icon,
  onPress,
  colour,
  size,
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon glyph={icon} colour={colour} size={size} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    borderRadius: RADIUS,
  },
  bordered: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
  },
  fill: { flex: 1 },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
