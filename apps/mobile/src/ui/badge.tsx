import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { SPACE, usePalette, type ColourRole } from './theme';

interface BadgeProps {
  label: string;
  colour: ColourRole;
  icon?: IconGlyph;
}

export function Badge({ label, colour, icon }: BadgeProps) {
  const palette = usePalette();
  return (
    <Row gap="xs" style={[styles.badge, { borderColor: palette[colour] }]}>
      {icon && <Icon glyph={icon} colour={colour} size={16} />}
      <Text variant="label" colour={colour}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: 999,
  },
});
