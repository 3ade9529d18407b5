import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { describeNextStep } from '../../components/study/describe-next-step';
import { useStudyPlan } from '../../components/study/use-study-plan';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { MIN_TARGET_SIZE, SPACE, useLayoutMetrics } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** Lets the screen paint, and a transition end, before the study history is read. */
const LOAD_DELAY_MS = 400;

/** The next best thing to do. It has room for two lines from the start, so nothing under it moves. */
export function NextStepRow() {
  const { fontScale } = useLayoutMetrics();
  const nextStep = useStudyPlan(LOAD_DELAY_MS)?.nextStep;
  const link = nextStep && describeNextStep(nextStep);
  return (
    <Touchable
      disabled={!link}
      onPress={link && (() => router.navigate(link.path))}
      style={[styles.row, { height: MIN_TARGET_SIZE * fontScale }]}
    >
      <Text numberOfLines={2} style={styles.label}>
        <Text variant="strong" colour="accent">
          Next:
        </Text>{' '}
        {link?.label ?? '…'}
      </Text>
      <Icon glyph={ChevronRight} colour="outline" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, marginVertical: -SPACE.md },
  label: { flex: 1 },
});
