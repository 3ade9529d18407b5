import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, use, type ReactNode, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Column, Divider } from './layout';
import { Text } from './text';
import { CONTROL_HEIGHT, MIN_TARGET_SIZE, SPACE, type ColourRole } from './theme';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';

/** Set by a swipeable parent, because the release of a mouse drag also presses the row. */
export const IsSwipingContext = createContext<RefObject<boolean>>({ current: false });

/** Set by a parent that lays a button over the row's end, in place of the chevron. */
export const HasEndButtonContext = createContext(false);

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconGlyph;
  iconColour?: ColourRole;
  trailing?: ReactNode;
  /** Shown under the detail, such as a progress bar. */
  children?: ReactNode;
  onPress: () => void;
}

export function ListRow({
  title,
  detail,
  icon,
  iconColour = 'accent',
  trailing,
  children,
  onPress,
}: ListRowProps) {
  const isStacked = useIsLargeText();
  const isSwiping = use(IsSwipingContext);
  const hasEndButton = use(HasEndButtonContext);

  function handlePress() {
    if (!isSwiping.current) onPress();
  }

  return (
    <Column>
      <Touchable onPress={handlePress} style={[styles.row, hasEndButton && styles.besideButton]}>
        {icon && !isStacked && <Icon glyph={icon} colour={iconColour} />}
        <Column fills>
          <Text>{title}</Text>
          {detail ? (
            <Text variant="detail" colour="muted">
              {detail}
            </Text>
          ) : null}
          {children}
          {isStacked && <Column align="flex-start">{trailing}</Column>}
        </Column>
        {!isStacked && trailing}
        {!hasEndButton && <Icon glyph={ChevronRight} colour="outline" size={18} />}
      </Touchable>
      <Divider />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: SPACE.md,
  },
  besideButton: { marginRight: MIN_TARGET_SIZE },
});
