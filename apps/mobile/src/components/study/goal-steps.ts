import type { GoalStep } from '@coach/core/study';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { IconGlyph } from '../../ui/icon';

interface GoalStepLabels {
  title: string;
  shortTitle: string;
  icon: IconGlyph;
}

export const GOAL_STEP_LABELS: Record<GoalStep, GoalStepLabels> = {
  morning: { title: 'Morning facts', shortTitle: 'Morning', icon: Sunrise },
  cards: { title: 'Flash cards', shortTitle: 'Cards', icon: Layers },
  quiz: { title: 'Evening quiz', shortTitle: 'Quiz', icon: ListChecks },
  evening: { title: 'Evening facts', shortTitle: 'Evening', icon: Moon },
};
