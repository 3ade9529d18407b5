import { getTastingReference, gradeWithStyleGuide } from '@coach/core/practice';
import type { Tasting } from '@coach/core/tasting';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/theme';
import { useTastingUpdate } from './use-tasting-update';

function describeTutorKey({ tutorNote, grade }: Tasting): string {
  if (tutorNote) return 'Carry on from what you entered';
  return grade ? 'It replaces the present key' : 'Speak it, paste it or tap it in';
}

export function TutorKeyRow({ tasting }: { tasting: Tasting }) {
  const isInUse = tasting.grade?.localSource === 'tutor';
  return (
    <ListRow
      icon={KeyRound}
      title={isInUse ? "Edit my tutor's key" : "Enter my tutor's key"}
      detail={isInUse ? undefined : describeTutorKey(tasting)}
      onPress={() => router.navigate(`/tasting/${tasting.id}/tutor-key`)}
    />
  );
}

/** The ways to mark a tasting that need no AI and no network. */
export function LocalMarking({ tasting }: { tasting: Tasting }) {
  const updateTasting = useTastingUpdate(tasting.id);
  const reference = getTastingReference(tasting);
  return (
    <Section title="Mark it without AI">
      {reference && (
        <ListRow
          icon={LibraryBig}
          title="Mark against the style guide"
          detail={`${reference.isApproximate ? 'Nearest style' : 'Style'}: ${reference.style.name}`}
          onPress={() => updateTasting(gradeWithStyleGuide)}
        />
      )}
      <TutorKeyRow tasting={tasting} />
      {!reference && (
        <Text variant="detail" colour="muted" style={{ marginTop: SPACE.md }}>
          The style guide doesn't know this wine. Check its grapes, region and type under Correct
          the wine.
        </Text>
      )}
    </Section>
  );
}
