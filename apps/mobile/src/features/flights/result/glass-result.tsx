import { formatGlassName, getBlindExamMark } from '@coach/core/flights';
import { formatWineTitle, getBlindScore, isEmptyNote, type Tasting } from '@coach/core/tasting';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Wine from 'lucide-react-native/icons/wine';
import { getWaitingTitle } from '../../../components/grading/grading-messages';
import { ExamMarkRow } from '../../../components/marks/exam-mark-report';
import { formatPercent } from '../../../components/marks/score-summary';
import { useUndoableDeletion } from '../../../components/records/use-undoable-deletion';
import { tastings } from '../../../store/tastings';
import { Button } from '../../../ui/button';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';

function describeGrading(glass: Tasting): string {
  const score = getBlindScore(glass);
  if (score) return `Tasting score ${formatPercent(score.percent)}, and what to work on`;
  if (glass.status === 'waiting') return getWaitingTitle(glass.waitingReason);
  return 'Ungraded. Open it to have it marked.';
}

function UnrevealedGlass({ glass }: { glass: Tasting }) {
  const deleteWithUndo = useUndoableDeletion();
  const name = formatGlassName(glass);
  const deleteGlass = () =>
    void deleteWithUndo(`${name} left out`, [{ repository: tastings, id: glass.id }]);
  return (
    <Section
      title={name}
      accessory={
        isEmptyNote(glass) && (
          <Button label={`Leave out ${name.toLowerCase()}`} variant="text" onPress={deleteGlass} />
        )
      }
    >
      <ListRow
        icon={EyeOff}
        title="Not revealed yet"
        detail={
          isEmptyNote(glass)
            ? 'You made no note on this wine.'
            : 'Type its details, or scan its label.'
        }
        onPress={() => router.navigate(`/tasting/${glass.id}/reveal`)}
      />
    </Section>
  );
}

export function GlassResult({ glass }: { glass: Tasting }) {
  if (!glass.wine) return <UnrevealedGlass glass={glass} />;
  const mark = getBlindExamMark(glass);
  return (
    <Section title={formatGlassName(glass)}>
      <ListRow
        icon={Wine}
        title={formatWineTitle(glass.wine)}
        detail={describeGrading(glass)}
        onPress={() => router.navigate(`/tasting/${glass.id}/result`)}
      />
      {mark && <ExamMarkRow mark={mark} />}
    </Section>
  );
}
