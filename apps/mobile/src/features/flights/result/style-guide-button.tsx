import { getTastingReference, gradeWithStyleGuide } from '@coach/core/practice';
import type { Tasting } from '@coach/core/tasting';
import { formatCount } from '@coach/core/text';
import { getNow } from '../../../services/clock';
import { useDatabase } from '../../../store/context';
import { tastings } from '../../../store/tastings';
import { Button } from '../../../ui/button';
import { showSaveError } from '../../../ui/toast';

function isGradingStalled({ grade, status, waitingReason }: Tasting): boolean {
  return !grade && (status !== 'waiting' || waitingReason !== undefined);
}

/** Marks every revealed glass that the guide knows and the grading service is not marking. */
export function StyleGuideButton({ glasses }: { glasses: Tasting[] }) {
  const database = useDatabase();
  const markableGlasses = glasses.filter(isGradingStalled).filter(getTastingReference);
  if (markableGlasses.length === 0) return null;

  async function markGlasses() {
    for (const { id } of markableGlasses) {
      await tastings.updateRecord(database, id, (glass) => gradeWithStyleGuide(glass, getNow()));
    }
  }

  return (
    <Button
      variant="secondary"
      label={`Mark ${formatCount(markableGlasses.length, 'wine')} against the style guide`}
      onPress={() => void markGlasses().catch(showSaveError)}
    />
  );
}
