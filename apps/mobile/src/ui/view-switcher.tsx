import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Divider } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';
import { GUTTER, SPACE, useLayoutMetrics, usePalette } from './theme';
import { Touchable } from './touchable';

/** Labels that are closer than this read as one phrase. */
const MIN_LABEL_GAP = SPACE.md;

interface ViewSwitcherProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option;
  onSelect: (option: Option) => void;
}

function OptionTabs<Option extends string>({
  label,
  options,
  value,
  onSelect,
  onWidthChange,
}: ViewSwitcherProps<Option> & { onWidthChange: (width: number) => void }) {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={onWidthChange}
        contentContainerStyle={styles.tabs}
      >
        {options.map((option) => {
          const isSelected = option === value;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(option)}
              style={[styles.tab, { borderColor: isSelected ? palette.accent : 'transparent' }]}
            >
              <Text variant="label" colour={isSelected ? 'accent' : 'muted'}>
                {option}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

function OptionMenu<Option extends string>({
  label,
  options,
  value,
  onSelect,
}: ViewSwitcherProps<Option>) {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Option) {
    setIsOpen(false);
    onSelect(option);
  }

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={[styles.menuRow, styles.menuButton]}>
        <Text variant="label" colour="accent" style={styles.menuLabel}>
          <Text variant="label" colour="muted">
            {label}:
          </Text>{' '}
          {value}
        </Text>
        <Icon glyph={ChevronDown} colour="accent" size={20} />
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <Touchable
                key={option}
                role="radio"
                aria-checked={option === value}
                onPress={() => selectOption(option)}
                style={styles.menuRow}
              >
                <Text colour={option === value ? 'accent' : 'text'} style={styles.menuLabel}>
                  {option}
                </Text>
                {option === value && <Icon glyph={Check} colour="accent" />}
              </Touchable>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

/** Underlined words that choose what a screen shows. Where they do not all fit, a menu instead. */
export function ViewSwitcher<Option extends string>(props: ViewSwitcherProps<Option>) {
  const { contentWidth, fontScale } = useLayoutMetrics();
  const layoutKey = [contentWidth, fontScale, ...props.options].join();
  const [overflowingLayoutKey, setOverflowingLayoutKey] = useState<string>();

  function detectOverflow(tabsWidth: number) {
    if (Math.floor(tabsWidth) > Math.ceil(contentWidth) + 2 * GUTTER)
      setOverflowingLayoutKey(layoutKey);
  }

  return (
    <View>
      {overflowingLayoutKey === layoutKey ? (
        <OptionMenu {...props} />
      ) : (
        <OptionTabs key={layoutKey} {...props} onWidthChange={detectOverflow} />
      )}
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: MIN_LABEL_GAP / 2,
    borderBottomWidth: 2,
    outlineOffset: -3,
  },
  menuRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.xs },
  menuButton: { marginHorizontal: GUTTER },
  menuLabel: { flex: 1 },
});
