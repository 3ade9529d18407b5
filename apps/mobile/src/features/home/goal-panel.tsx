import type { Day } from '@coach/core/calendar';
import {
  getStepProgress,
  getUnfinishedSteps,
  GOAL_STEPS,
  type DailyGoal,
  type GoalStep,
} from '@coach/core/study';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { GOAL_STEP_LABELS } from '../../components/study/goal-steps';
import { GoalStreak } from '../../components/study/goal-streak';
import { Icon } from '../../ui/icon';
import { Column, Panel, Row } from '../../ui/layout';
import { ProgressRing } from '../../ui/progress-ring';
import { Text } from '../../ui/text';
import { SPACE, useLayoutMetrics } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const RING_SIZE = 104;
const COMPACT_RING_SIZE = 84;

// Content widths at the default text size.
const MIN_REGULAR_WIDTH = 335;
const MIN_COMPACT_WIDTH = 280;

/** In the stacked layout, the ring is above the checklist instead of beside it. */
function usePanelLayout() {
  const { contentWidth, fontScale } = useLayoutMetrics();
  const width = contentWidth / fontScale;
  const isStacked = width < MIN_COMPACT_WIDTH;
  return { isStacked, isCompact: !isStacked && width < MIN_REGULAR_WIDTH };
}

interface ChecklistItemProps {
  goal: DailyGoal | null;
  step: GoalStep;
  isNext: boolean;
}

function ChecklistItem({ goal, step, isNext }: ChecklistItemProps) {
  const { isCompact } = usePanelLayout();
  const { title } = GOAL_STEP_LABELS[step];
  const { isDone, doneCount, itemCount } = getStepProgress(goal, step);
  const status = isDone ? 'done' : `${doneCount} of ${itemCount}`;
  const unfinishedColour = isNext ? 'accent' : 'text';
  return (
    <Touchable
      aria-label={`${title}, ${status}`}
      onPress={() => router.navigate(`/daily?step=${step}`)}
    >
      <Row gap="sm">
        <Icon
          glyph={isDone ? CircleCheck : Circle}
          colour={isDone || isNext ? 'accent' : 'outline'}
        />
        <Column fills>
          <Text variant={isNext ? 'strong' : 'body'} colour={isDone ? 'muted' : unfinishedColour}>
            {title}
          </Text>
          {!isDone && doneCount > 0 && (
            <Text variant="caption" colour="muted">
              {status}
            </Text>
          )}
        </Column>
        {isNext && !isCompact && <Icon glyph={ChevronRight} colour="accent" size={18} />}
      </Row>
    </Touchable>
  );
}

/** `goal` is null until a step of the day is begun. */
export function GoalPanel({ today, goal }: { today: Day; goal: DailyGoal | null }) {
  const { isStacked, isCompact } = usePanelLayout();
  const Layout = isStacked ? Column : Row;
  const unfinishedSteps = getUnfinishedSteps(goal);
  return (
    <Panel gap={isStacked ? 'lg' : 'xs'} style={{ paddingBottom: SPACE.sm }}>
      <Row gap="sm" justify="space-between" wraps>
        <Text variant="title" headingLevel={2}>
          Daily goal
        </Text>
        <GoalStreak today={today} emptyText="About 10 minutes" />
      </Row>
      <Layout gap={isCompact || isStacked ? 'lg' : 'xl'}>
        <ProgressRing
          label="Daily goal"
          size={isCompact ? COMPACT_RING_SIZE : RING_SIZE}
          count={GOAL_STEPS.length}
          doneCount={GOAL_STEPS.length - unfinishedSteps.length}
        />
        <Column fills={!isStacked}>
          {GOAL_STEPS.map((step) => (
            <ChecklistItem
              key={step}
              goal={goal}
              step={step}
              isNext={step === unfinishedSteps[0]}
            />
          ))}
        </Column>
      </Layout>
    </Panel>
  );
}
