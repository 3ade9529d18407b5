import { getBlindScore, setMisheard, type Tasting } from '@coach/core/tasting';
import { formatPercent } from '../../../components/marks/score-summary';
import { Panel } from '../../../ui/layout';
import { SwitchRow } from '../../../ui/switch-row';
import { Text } from '../../../ui/text';
import { useTastingUpdate } from './use-tasting-update';

export function EditedNotice({ tasting }: { tasting: Tasting }) {
  const updateTasting = useTastingUpdate(tasting.id);
  const blindScore = getBlindScore(tasting);
  if (!tasting.blindGrid || !blindScore) return null;
  return (
    <Panel gap="xs">
      <Text variant="strong">Edited after the reveal</Text>
      <Text variant="detail" colour="muted">
        {tasting.wasMisheard
          ? 'Analytics counts your corrected calls.'
          : `Analytics keeps your blind calls, which scored ${formatPercent(blindScore.percent)}.`}
      </Text>
      <SwitchRow
        label="The app misheard me"
        value={tasting.wasMisheard ?? false}
        onChange={(wasMisheard) =>
          updateTasting((current, now) => setMisheard(current, wasMisheard, now))
        }
      />
    </Panel>
  );
}
