import { FIELD_LABELS, type FieldKey } from '@coach/core/grid';
import {
  editTutorNote,
  getMissingTutorFields,
  getTutorKeyFields,
  getTutorNote,
  gradeWithTutorKey,
} from '@coach/core/practice';
import type { NoteEdit } from '@coach/core/tasting';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { NoteScreen } from '../../components/note/note-screen';
import { SaveErrorBanner } from '../../components/records/save-error-banner';
import { getNow } from '../../services/clock';
import { tastings } from '../../store/tastings';
import { useRecordEditor } from '../../store/use-record-editor';
import { Button } from '../../ui/button';
import { LoadingScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { MissingTastingScreen } from './missing-tasting-screen';

const TITLE = "Tutor's key";

function describeMissingFields(fields: FieldKey[], maxNamedCount: number): string {
  if (fields.length === 0) return 'The key is complete';
  const names = fields.slice(0, maxNamedCount).map((field) => FIELD_LABELS[field].toLowerCase());
  const unnamedCount = fields.length - names.length;
  return `Still missing: ${names.join(', ')}${unnamedCount > 0 ? ` and ${unnamedCount} more` : ''}`;
}

export function TutorKeyScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const editor = useRecordEditor(tastings, id);
  const { record: tasting, applyChange } = editor;
  const isLargeText = useIsLargeText();
  const level = tasting?.level;
  const fields = useMemo(() => level && getTutorKeyFields(level), [level]);
  const applyEdit = useCallback(
    (edit: NoteEdit) => void applyChange((current) => editTutorNote(current, edit)),
    [applyChange],
  );

  if (tasting === undefined) return <LoadingScreen title={TITLE} />;
  if (tasting === null) return <MissingTastingScreen />;
  if (!tasting.wine) return <Redirect href={`/tasting/${id}`} />;
  const missingFields = getMissingTutorFields(tasting);
  const isIncomplete = missingFields.length > 0;
  const status = describeMissingFields(missingFields, isLargeText ? 1 : 2);

  async function applyKey() {
    const now = getNow();
    const isSaved = await applyChange((current) => gradeWithTutorKey(current, now));
    if (isSaved) router.dismissTo(`/tasting/${id}/result`);
  }

  return (
    <NoteScreen
      title={TITLE}
      note={getTutorNote(tasting)}
      subject="your tutor's key"
      fields={fields}
      onEdit={applyEdit}
      banner={editor.hasSaveFailed && <SaveErrorBanner onRetry={editor.saveChanges} />}
      status={isLargeText ? undefined : status}
      action={
        // In large text the footer has room for the disabled button or its reason, not both.
        isLargeText && isIncomplete ? (
          <Text variant="caption" colour="muted">
            {status}
          </Text>
        ) : (
          <Button
            label="Mark with this key"
            isDisabled={isIncomplete}
            onPress={() => void applyKey()}
          />
        )
      }
    />
  );
}
