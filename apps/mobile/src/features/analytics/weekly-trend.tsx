import {
  getWeeklyPage,
  getWeeklyTrend,
  type DatedScore,
  type WeeklyTrend as Trend,
} from '@coach/core/analytics';
import { formatDay, formatDayRange, getWeekStart, type Day } from '@coach/core/calendar';
import { PASS_PERCENT } from '@coach/core/tasting';
import { formatCount } from '@coach/core/text';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../components/time/use-today';
import { announceAlert } from '../../ui/announcer';
import { Icon, type IconGlyph } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { formatWholePercent } from './percent-bar';
import { WeeklyChart } from './weekly-chart';

const SHORT_DAY_FORMAT = 'd LLL';

type Noun = [singular: string, plural: string];

function describeChange({ change }: Trend): string {
  if (!change) return 'No trend yet';
  const firstWeek = formatDay(change.sinceWeekStart, SHORT_DAY_FORMAT);
  if (change.points === 0) return `Unchanged since ${firstWeek}`;
  return `${change.points > 0 ? 'Up' : 'Down'} ${formatCount(Math.abs(change.points), 'point')} since ${firstWeek}`;
}

function describeTrend(trend: Trend | undefined, noun: Noun, today: Day) {
  if (!trend) return { figure: '–', headline: `No ${noun[1]} in these weeks` };
  const { percent, itemCount, weekStart } = trend.latest;
  const week =
    weekStart === getWeekStart(today)
      ? 'this week'
      : `in the week of ${formatDay(weekStart, SHORT_DAY_FORMAT)}`;
  return {
    figure: formatWholePercent(percent),
    headline: describeChange(trend),
    detail: `${formatCount(itemCount, ...noun)} ${week}`,
  };
}

interface PageButtonProps {
  label: string;
  icon: IconGlyph;
  isEnabled: boolean;
  onPress: () => void;
}

function PageButton({ label, icon, isEnabled, onPress }: PageButtonProps) {
  return (
    <Touchable aria-label={label} disabled={!isEnabled} onPress={onPress} style={styles.pageButton}>
      <Icon glyph={icon} colour={isEnabled ? 'accent' : 'outline'} />
    </Touchable>
  );
}

interface WeeklyTrendProps {
  title: string;
  scores: DatedScore[];
  /** What each score is the score of. */
  noun: Noun;
}

/** The latest week's average, over a chart that pages back through the history. */
export function WeeklyTrend({ title, scores, noun }: WeeklyTrendProps) {
  const today = useToday();
  const [pageIndex, setPageIndex] = useState(0);
  const page = useMemo(() => getWeeklyPage(scores, today, pageIndex), [scores, today, pageIndex]);
  const { figure, headline, detail } = describeTrend(getWeeklyTrend(page.weeks), noun, today);
  useEffect(() => announceAlert(`${figure}. ${headline}. ${detail}`), [figure, headline, detail]);
  return (
    <Column>
      <Row wraps aria-live="polite" style={styles.summary}>
        <Text variant="figure" style={styles.figure}>
          {figure}
        </Text>
        <Column style={styles.caption}>
          <Text variant="quote">{headline}</Text>
          <Text variant="detail" colour="muted">
            {detail}
          </Text>
        </Column>
      </Row>
      <WeeklyChart key={page.firstDay} title={title} weeks={page.weeks} />
      <Row style={styles.pager}>
        <PageButton
          label="Earlier weeks"
          icon={ChevronLeft}
          isEnabled={page.hasEarlierScores}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
        <Column fills>
          <Text variant="detail" align="center">
            {formatDayRange(page.firstDay, page.lastDay)}
          </Text>
          <Text variant="caption" colour="muted" align="center">
            Weekly average · dashed: {PASS_PERCENT}% pass mark
          </Text>
        </Column>
        <PageButton
          label="Later weeks"
          icon={ChevronRight}
          isEnabled={pageIndex > 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { columnGap: SPACE.lg },
  // Newsreader sits high in its line box; the padding centres it on the lines beside it.
  figure: { paddingTop: SPACE.md },
  caption: { flexShrink: 1 },
  pager: { paddingTop: SPACE.md },
  pageButton: { alignItems: 'center' },
});
