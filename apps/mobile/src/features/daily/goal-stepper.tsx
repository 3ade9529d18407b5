import { getStepProgress, GOAL_STEPS, type DailyGoal, type GoalStep } from '@coach/core/study';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { GOAL_STEP_LABELS } from '../../components/study/goal-steps';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACE, useLayoutMetrics, usePalette } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** Under this width, at the default text size, only the icons fit. The title names the step. */
const MIN_LABELLED_WIDTH = 240;

interface GoalStepperProps {
  goal: DailyGoal;
  currentStep: GoalStep;
  onSelect: (step: GoalStep) => void;
}

export function GoalStepper({ goal, currentStep, onSelect }: GoalStepperProps) {
  const palette = usePalette();
  const { contentWidth, fontScale } = useLayoutMetrics();
  return (
    <Row role="tablist" aria-label="Steps of the daily goal">
      {GOAL_STEPS.map((step) => {
        const { title, shortTitle, icon } = GOAL_STEP_LABELS[step];
        const { isDone } = getStepProgress(goal, step);
        const isCurrent = step === currentStep;
        const colour = isCurrent || isDone ? 'accent' : 'muted';
        return (
          <Touchable
            key={step}
            role="tab"
            aria-label={isDone ? `${title}, done` : title}
            aria-selected={isCurrent}
            onPress={() => onSelect(step)}
            style={[styles.step, isCurrent && { backgroundColor: palette.accentTint }]}
          >
            <Icon glyph={isDone ? CircleCheck : icon} colour={colour} size={20} />
            {contentWidth / fontScale >= MIN_LABELLED_WIDTH && (
              <Text variant="caption" colour={colour}>
                {shortTitle}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS,
  },
});
