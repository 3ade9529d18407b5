import { StyleSheet, View } from 'react-native';
import { memoiseControl } from './memoise-control';
import { layOutSegments, SEGMENT_RULE_WIDTH } from './segment-rows';
import { Text } from './text';
import { CONTROL_HEIGHT, RADIUS, SPACE, useLayoutMetrics, usePalette } from './theme';
import { Touchable } from './touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  swatch?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  /** A list of options, or a list of groups that each start a new row. */
  options: readonly SegmentOption<Value>[] | SegmentOption<Value>[][];
  value: Value | null | undefined;
  /** Also called when the selected option is pressed again. */
  onSelect: (value: Value) => void;
}

function isGrouped<Option>(options: readonly Option[] | Option[][]): options is Option[][] {
  return Array.isArray(options[0]);
}

interface SegmentProps extends Omit<SegmentOption<unknown>, 'value'> {
  isSelected: boolean;
  minWidth: number;
  paddingHorizontal: number;
  onPress: () => void;
}

const Segment = memoiseControl(function Segment({
  label,
  swatch,
  isSelected,
  minWidth,
  paddingHorizontal,
  onPress,
}: SegmentProps) {
  const palette = usePalette();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.segment,
        swatch !== undefined && styles.swatchSegment,
        {
          minWidth,
          paddingHorizontal,
          backgroundColor: isSelected ? palette.accent : palette.background,
        },
      ]}
    >
      {swatch && (
        <View
          style={[
            styles.swatch,
            { backgroundColor: swatch },
            { borderColor: isSelected ? palette.onAccent : palette.outline },
          ]}
        />
      )}
      <Text variant="caption" colour={isSelected ? 'onAccent' : 'text'} align="center">
        {label}
      </Text>
    </Touchable>
  );
});

/** A radio group of joined segments across the content width, in more rows when labels need them. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onSelect,
}: SegmentedControlProps<Value>) {
  const palette = usePalette();
  const { contentWidth, fontScale } = useLayoutMetrics();
  const groups = isGrouped(options) ? options : [options];
  const rows = groups.flatMap((group) => layOutSegments(group, contentWidth, fontScale));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.frame, { borderColor: palette.outline, backgroundColor: palette.divider }]}
    >
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(({ option, minWidth, paddingHorizontal }) => (
            <Segment
              key={option.value}
              label={option.label}
              swatch={option.swatch}
              isSelected={option.value === value}
              minWidth={minWidth}
              paddingHorizontal={paddingHorizontal}
              onPress={() => onSelect(option.value)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: SEGMENT_RULE_WIDTH,
    borderWidth: SEGMENT_RULE_WIDTH,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', gap: SEGMENT_RULE_WIDTH },
  segment: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: SPACE.xs,
    // The frame clips a focus ring that is drawn outside the segment.
    outlineOffset: -3,
  },
  // Keeps a row's swatches level when one label wraps.
  swatchSegment: { justifyContent: 'flex-start', paddingVertical: SPACE.sm },
  swatch: { width: 18, height: 18, borderRadius: 9, borderWidth: 1 },
});
