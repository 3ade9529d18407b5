import { formatWineTitle, type Tasting } from '@coach/core/tasting';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Wine from 'lucide-react-native/icons/wine';
import { Text } from '../../ui/text';
import {
  getWaitingStatus,
  MARKING_HINT,
  RESUME_HINT,
  type WorkStatus,
} from '../grading/grading-messages';
import { formatPercent } from '../marks/score-summary';
import { WorkRow } from './work-row';

export function getTastingTitle({ wine, glass }: Tasting): string {
  if (wine) return formatWineTitle(wine);
  return glass ? `Wine ${glass.number} of a flight` : 'Unfinished tasting';
}

function describeStatus({ status, waitingReason, grade }: Tasting): WorkStatus {
  if (grade) return { label: grade.passed ? 'Pass' : 'Not yet' };
  if (status === 'draft') return { label: 'Draft', hint: RESUME_HINT };
  if (status !== 'waiting') return { label: 'Ungraded', hint: MARKING_HINT };
  return getWaitingStatus(waitingReason);
}

/** Opens the result of a revealed tasting, and resumes a draft. */
export function TastingRow({ tasting }: { tasting: Tasting }) {
  const { id, wine, grade, day, waitingReason } = tasting;
  return (
    <WorkRow
      icon={waitingReason ? CloudOff : Wine}

      title={getTastingTitle(tasting)}
      day={day}
      status={describeStatus(tasting)}
      score={
        grade && (
          <Text variant="strong" colour={grade.passed ? 'exact' : 'near'}>
            {formatPercent(grade.percent)}
          </Text>
        )
      }
      path={wine ? `/tasting/${id}/result` : `/tasting/${id}`}
    />
  );
}
