import { formatDay } from '@coach/core/calendar';
import { formatWineTitle, type Tasting } from '@coach/core/tasting';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Wine from 'lucide-react-native/icons/wine';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';
import { getWaitingTitle } from './grading-messages';
import { formatPercent } from './score-summary';

const WAITING_HINTS = {
  connection: 'Open to retry, or save it ungraded',
  signIn: 'Open to sign in, or save it ungraded',
};

export function getTastingTitle({ wine, glass }: Tasting): string {
  if (wine) return formatWineTitle(wine);
  return glass ? `Wine ${glass.number} of a flight` : 'Unfinished tasting';
}

function describeStatus({ status, waitingReason, grade }: Tasting): {
  label: string;
  hint?: string;
} {
  if (grade) return { label: grade.passed ? 'Pass' : 'Not yet' };
  if (status === 'draft') return { label: 'Draft' };
  if (status !== 'waiting') return { label: 'Ungraded', hint: 'Open to have it marked' };
  return {
    label: getWaitingTitle(waitingReason),
    hint: waitingReason && WAITING_HINTS[waitingReason],
  };
}

/** Opens the result of a revealed tasting, and resumes a draft. */
export function TastingRow({ tasting }: { tasting: Tasting }) {
  const { id, wine, grade, day, waitingReason } = tasting;
  const { label, hint } = describeStatus(tasting);
  return (
    <ListRow
      icon={waitingReason ? CloudOff : Wine}
      iconColour={grade ? 'accent' : 'muted'}
      title={getTastingTitle(tasting)}
      detail={`${formatDay(day)} · ${label}`}
      trailing={
        grade && (
          <Text variant="strong" colour={grade.passed ? 'exact' : 'near'}>
            {formatPercent(grade.percent)}
          </Text>
        )
      }
      onPress={() => router.navigate(wine ? `/tasting/${id}/result` : `/tasting/${id}`)}
    >
      {hint !== undefined && (
        <Text variant="detail" colour="accent">
          {hint}
        </Text>
      )}
    </ListRow>
  );
}
