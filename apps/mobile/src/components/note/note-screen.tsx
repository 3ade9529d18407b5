import type { FieldKey } from '@coach/core/grid';
import { MAX_NOTE_LENGTH } from '@coach/core/notes';
import { getNoteFields, type Note, type NoteEdit } from '@coach/core/tasting';
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { GUTTER, SPACE } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { MicrophoneButton } from './microphone-button';
import { NoteGrid } from './note-grid';
import { SpeechNotice } from './speech-notice';
import { TranscriptPanel } from './transcript-panel';
import { useDictation } from './use-dictation';
import { useNoteReader } from './use-note-reader';

interface NoteScreenProps {
  title: string;
  note: Note;
  /** What the empty transcript asks for; by default, "your note". */
  subject?: string;
  /** Must keep its identity between renders, or every row renders on every phrase. */
  onEdit: (edit: NoteEdit) => void;
  /** The fields to show and to take calls for; by default, the note's. Must keep its identity. */
  fields?: readonly FieldKey[];
  /** Hides the grid and every sign of what was understood. The calls are still taken. */
  isBlankPage?: boolean;
  /** Read once, when the screen opens. */
  startsListening?: boolean;
  /** Must keep its identity. */
  onListeningChange?: (isListening: boolean) => void;
  headerAction?: ReactNode;
  /** Shown above the transcript. */
  banner?: ReactNode;
  /** How far the note has got, shown above the action. */
  status?: string;
  /** Docked beside the microphone. */
  action: ReactNode;
}

/** A screen that takes a note by voice, by typing and by tapping the grid. */
export function NoteScreen(props: NoteScreenProps) {
  const { title, note, onEdit, isBlankPage = false, headerAction, banner, action } = props;
  const { transcript, level, skipsIdentification } = note;
  const fields = useMemo(
    () => props.fields ?? getNoteFields({ level, skipsIdentification }),
    [props.fields, level, skipsIdentification],
  );
  const readTranscript = useNoteReader(level, fields);
  // In large text, pinned banners and status would leave no room for the grid.
  const isPinned = !useIsLargeText() || isBlankPage;
  const dictation = useDictation();
  const [isEditing, setIsEditing] = useState(false);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const { spans } = useMemo(() => readTranscript(transcript), [readTranscript, transcript]);

  function setTranscript(text: string) {
    onEdit({ type: 'setTranscript', transcript: text, spokenGrid: readTranscript(text).grid });
  }

  function appendSpeech() {
    dictation.startListening((heardText) => {
      const text = `${transcript} ${heardText}`.trimStart();
      if (text.length <= MAX_NOTE_LENGTH) {
        setTranscript(text);
      } else {
        dictation.cancelListening();
        showToast('This note is full. Shorten it to carry on speaking.');
      }
    });
  }

  function startDictation() {
    setIsEditing(false);
    appendSpeech();
  }

  const applyInitialListening = useEffectEvent(() => {
    if (props.startsListening) appendSpeech();
  });
  useEffect(() => applyInitialListening(), []);

  const { onListeningChange } = props;
  useEffect(() => {
    onListeningChange?.(dictation.isListening);
  }, [onListeningChange, dictation.isListening]);

  function handleEditingChange(isNowEditing: boolean) {
    dictation.cancelListening();
    setIsEditing(isNowEditing);
  }

  const banners = (
    <>
      {banner}
      {dictation.failure && (
        <SpeechNotice
          failure={dictation.failure}
          hasGrid={!isBlankPage}
          onDismiss={dictation.dismissFailure}
          onAllowRemote={() => {
            dictation.allowRemoteRecognition();
            startDictation();
          }}
        />
      )}
    </>
  );
  const statusText = props.status !== undefined && (
    <Text variant="caption" colour="muted" align={isPinned ? 'center' : 'left'}>
      {props.status}
    </Text>
  );
  const footer = (
    <Row gap={isPinned ? 'xl' : 'lg'}>
      <MicrophoneButton
        isListening={dictation.isListening}
        isBlocked={dictation.failure === 'denied' || dictation.failure === 'unavailable'}
        volume={dictation.volume}
        onPress={dictation.isListening ? dictation.stopListening : startDictation}
      />
      <Column fills gap="sm">
        {isPinned && statusText}
        {action}
      </Column>
    </Row>
  );

  // The tall footer would leave no room for the grid above an open keyboard.
  return (
    <Screen
      title={title}
      headerAction={headerAction}
      isScrollable={false}
      footer={!isKeyboardVisible && footer}
    >
      <Column
        gap="sm"
        fills={isBlankPage}
        style={[
          styles.pinned,
          isBlankPage && isKeyboardVisible && { marginBottom: keyboardHeight },
        ]}
      >
        {isPinned && banners}
        <TranscriptPanel
          transcript={transcript}
          subject={props.subject ?? 'your note'}
          spans={isBlankPage ? [] : spans}
          isBlankPage={isBlankPage}
          isListening={dictation.isListening}
          isEditing={isEditing}
          onEditingChange={handleEditingChange}
          onChange={setTranscript}
        />
      </Column>
      {!isBlankPage && (
        <NoteGrid
          note={note}
          fields={fields}
          onEdit={onEdit}
          header={!isPinned && banners}
          footer={!isPinned && statusText}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: GUTTER, paddingBottom: SPACE.sm },
});
