import { MAX_NOTE_LENGTH, readNote } from '@coach/core/notes';
import type { Note, NoteEdit } from '@coach/core/tasting';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { getCurrentYear } from '../../services/clock';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { GUTTER, SPACE } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { MicrophoneButton } from './microphone-button';
import { NoteGrid } from './note-grid';
import { SpeechNotice } from './speech-notice';
import { TranscriptPanel } from './transcript-panel';
import { useDictation } from './use-dictation';

interface NoteScreenProps {
  title: string;
  note: Note;
  /** Must keep its identity between renders, or every row renders on every phrase. */
  onEdit: (edit: NoteEdit) => void;
  headerAction?: ReactNode;
  /** Shown above the transcript. */
  banner?: ReactNode;
  /** Docked beside the microphone. */
  action: ReactNode;
}

function readTranscript(transcript: string, level: Note['level']) {
  return readNote(transcript, level, { currentYear: getCurrentYear() });
}

/** A screen that takes a note by voice, by typing and by tapping the grid. */
export function NoteScreen({ title, note, onEdit, headerAction, banner, action }: NoteScreenProps) {
  const { transcript, level } = note;
  const dictation = useDictation();
  const [isEditing, setIsEditing] = useState(false);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { spans } = useMemo(() => readTranscript(transcript, level), [transcript, level]);

  function setTranscript(text: string) {
    onEdit({
      type: 'setTranscript',
      transcript: text,
      spokenGrid: readTranscript(text, level).grid,
    });
  }

  function startDictation() {
    setIsEditing(false);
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

  function handleEditingChange(isNowEditing: boolean) {
    dictation.cancelListening();
    setIsEditing(isNowEditing);
  }

  const footer = (
    <Row gap="xl">
      <MicrophoneButton
        isListening={dictation.isListening}
        isBlocked={dictation.failure === 'denied' || dictation.failure === 'unavailable'}
        volume={dictation.volume}
        onPress={dictation.isListening ? dictation.stopListening : startDictation}
      />
      <Column fills gap="sm">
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
      <Column gap="sm" style={styles.pinned}>
        {banner}
        {dictation.failure && (
          <SpeechNotice
            failure={dictation.failure}
            onDismiss={dictation.dismissFailure}
            onAllowRemote={() => {
              dictation.allowRemoteRecognition();
              startDictation();
            }}
          />
        )}
        <TranscriptPanel
          transcript={transcript}
          spans={spans}
          isListening={dictation.isListening}
          isEditing={isEditing}
          onEditingChange={handleEditingChange}
          onChange={setTranscript}
        />
      </Column>
      <NoteGrid note={note} onEdit={onEdit} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: GUTTER, paddingBottom: SPACE.sm },
});
