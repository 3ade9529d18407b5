import { formatDay } from '@coach/core/calendar';
import { formatWineTitle, type Tasting } from '@coach/core/tasting';
import { router } from 'expo-router';
import Wine from 'lucide-react-native/icons/wine';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';
import { getWaitingTitle } from './grading-messages';
import { formatPercent } from './score-summary';

function describeStatus({ status, waitingReason, grade }: Tasting): string {
  if (grade) return grade.passed ? 'Pass' : 'Not yet';
  if (status === 'waiting') return getWaitingTitle(waitingReason);
  return status === 'draft' ? 'Draft' : 'Ungraded';
}

/** Opens the result of a revealed tasting, and resumes a draft. */
export function TastingRow({ tasting }: { tasting: Tasting }) {
  const { id, wine, grade, day } = tasting;
  return (
    <ListRow
      icon={Wine}
      title={wine ? formatWineTitle(wine) : 'Unfinished tasting'}
      detail={`${formatDay(day)} · ${describeStatus(tasting)}`}
      trailing={
        grade && (
          <Text variant="strong" colour={grade.passed ? 'exact' : 'near'}>
            {formatPercent(grade.percent)}
          </Text>
        )
      }
      onPress={() => router.navigate(wine ? `/tasting/${id}/result` : `/tasting/${id}`)}
    />
  );
}
