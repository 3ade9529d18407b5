import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from './layout';
import { Text } from './text';
import { GUTTER, SPACE, usePalette } from './theme';
import { Touchable } from './touchable';

interface ViewSwitcherProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option;
  onSelect: (option: Option) => void;
}

/** Underlined words across the top of a screen that choose what it shows. They scroll if need be. */
export function ViewSwitcher<Option extends string>({
  label,
  options,
  value,
  onSelect,
}: ViewSwitcherProps<Option>) {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.options}
      >
        {options.map((option) => {
          const isSelected = option === value;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(option)}
              style={[styles.option, { borderColor: isSelected ? palette.accent : 'transparent' }]}
            >
              <Text variant="label" colour={isSelected ? 'accent' : 'muted'}>
                {option}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexGrow: 1, paddingHorizontal: GUTTER },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    borderBottomWidth: 2,
    outlineOffset: -3,
  },
});
