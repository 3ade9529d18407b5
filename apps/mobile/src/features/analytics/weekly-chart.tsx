import { toWholePercent, type WeeklyAverage } from '@coach/core/analytics';
import { formatDay } from '@coach/core/calendar';
import { PASS_PERCENT } from '@coach/core/tasting';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE, useLayoutMetrics, usePalette } from '../../ui/theme';
import { formatWholePercent } from './percent-bar';

const PLOT_HEIGHT = 170;
const AXIS_WIDTH = 32;
/** Left to itself, the library adds decimals when every score is 0. */
const AXIS_LABELS = ['0', '20', '40', '60', '80', '100'];
const AXIS_FONT_SIZE = 13;
/** The width that a month such as "Nov" needs at the default text size. */
const MIN_COLUMN_WIDTH = 30;

function describeWeek({ weekStart, percent }: WeeklyAverage): string {
  return `Week of ${formatDay(weekStart, 'd LLL')}: ${percent === null ? 'none' : formatWholePercent(percent)}`;
}

/** The figure and date under each point, or a list of them when enlarged text would overlap. */
function WeekLabels({ weeks, columnWidth }: { weeks: WeeklyAverage[]; columnWidth: number }) {
  const { fontScale } = useLayoutMetrics();
  if (columnWidth < MIN_COLUMN_WIDTH * fontScale) {
    return (
      <Text variant="caption" style={styles.labels}>
        {weeks.map(describeWeek).join('\n')}
      </Text>
    );
  }
  return (
    <Row align="flex-start" style={styles.labels}>
      {weeks.map(({ weekStart, percent }) => (
        <Column key={weekStart} fills align="center">
          <Text variant="heading">{percent === null ? '–' : toWholePercent(percent)}</Text>
          <Text variant="caption" colour="muted" align="center">
            {formatDay(weekStart, 'd\nLLL')}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

export function WeeklyChart({ title, weeks }: { title: string; weeks: WeeklyAverage[] }) {
  const palette = usePalette();
  const plotWidth = useLayoutMetrics().contentWidth - AXIS_WIDTH;
  const columnWidth = plotWidth / weeks.length;
  // Without any value, the library draws a line along zero.
  const lineColour = weeks.some(({ percent }) => percent !== null) ? palette.accent : 'transparent';
  return (
    <View accessible role="img" aria-label={[title, ...weeks.map(describeWeek)].join('. ')}>
      <Column aria-hidden style={styles.plot}>
        <LineChart
          data={weeks.map(({ percent }) => ({ value: percent ?? undefined }))}
          interpolateMissingValues={false}
          width={plotWidth}
          height={PLOT_HEIGHT}
          spacing={columnWidth}
          initialSpacing={columnWidth / 2}
          endSpacing={0}
          disableScroll
          maxValue={100}
          noOfSections={AXIS_LABELS.length - 1}
          yAxisLabelTexts={AXIS_LABELS}
          showFractionalValues={false}
          rulesType="solid"
          rulesColor={palette.surface}
          yAxisLabelWidth={AXIS_WIDTH}
          yAxisTextStyle={[styles.axisText, { color: palette.muted }]}
          yAxisThickness={0}
          allowFontScaling={false}
          xAxisColor={palette.divider}
          xAxisLabelsHeight={0}
          color={lineColour}
          thickness={2}
          dataPointsColor={palette.accent}
          dataPointsRadius={4}
          showReferenceLine1
          referenceLinesOverChartContent={false}
          referenceLine1Position={PASS_PERCENT}
          referenceLine1Config={{
            type: 'dashed',
            color: palette.muted,
            dashWidth: 3,
            dashGap: 4,
            width: plotWidth,
          }}
        />
        <WeekLabels weeks={weeks} columnWidth={columnWidth} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { paddingTop: SPACE.md, overflow: 'hidden', pointerEvents: 'none' },
  axisText: {
    fontSize: AXIS_FONT_SIZE,
    width: AXIS_WIDTH,
    paddingRight: SPACE.xs,
    textAlign: 'right',
  },
  labels: { paddingTop: SPACE.sm, paddingLeft: AXIS_WIDTH },
});
