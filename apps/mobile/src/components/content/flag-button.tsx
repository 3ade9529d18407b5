import {
  MAX_FLAG_COMMENT_LENGTH,
  MAX_FLAG_FEEDBACK_LENGTH,
  type FlagKind,
  type FlagRequest,
} from '@coach/core/api';
import type { Flag } from '@coach/core/flags';
import { randomUUID } from 'expo-crypto';
import FlagIcon from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { getNow } from '../../services/clock';
import { useDatabase } from '../../store/context';
import { flags } from '../../store/flags';
import { Button, IconButton } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { FieldError, TextField } from '../../ui/text-field';
import { SAVE_ERROR_MESSAGE, showToast } from '../../ui/toast';

const LABELS: Record<FlagKind, string> = {
  question: 'Flag this question as wrong',
  card: 'Flag this card as wrong',
  'answer-key': 'Flag this key as wrong',
  feedback: 'Flag this feedback as wrong',
};

interface FlagTarget extends Pick<FlagRequest, 'kind' | 'itemId' | 'feedback'> {
  /** Tells the student what `feedback` contains, as a noun phrase. */
  feedbackDescription?: string;
}

function FlagSheet({
  kind,
  itemId,
  feedback,
  feedbackDescription = 'the text that you were shown',
  onClose,
}: FlagTarget & { onClose: () => void }) {
  const database = useDatabase();
  const [id] = useState(randomUUID);
  const [comment, setComment] = useState('');
  const [error, setError] = useState<string>();
  const sentParts = [itemId && 'a reference to what you flagged', feedback && feedbackDescription];

  async function saveFlag() {
    const flag: Flag = {
      id,
      kind,
      itemId,
      feedback: feedback?.slice(0, MAX_FLAG_FEEDBACK_LENGTH),
      comment,
      createdAt: getNow().instant,
      status: 'waiting',
    };
    await flags.insertRecords(database, [flag]);
    onClose();
    showToast("Thank you. Your flag goes to us as soon as you're online.");
  }

  return (
    <Sheet
      title={LABELS[kind]}
      onClose={onClose}
      footer={
        <Button
          label="Send flag"
          onPress={() => void saveFlag().catch(() => setError(SAVE_ERROR_MESSAGE))}
        />
      }
    >
      <Text colour="muted">
        This sends {sentParts.filter(Boolean).join(', ')} and your comment to the app's makers,
        linked to your account.
      </Text>
      <TextField
        label="What is wrong?"
        multiline
        value={comment}
        onChangeText={setComment}
        maxLength={MAX_FLAG_COMMENT_LENGTH}
      />
      <FieldError message={error} />
    </Sheet>
  );
}

/** `isIconOnly` suits a screen's header. */
export function FlagButton({ isIconOnly, ...target }: FlagTarget & { isIconOnly?: boolean }) {
  const [isOpen, setIsOpen] = useState(false);
  const buttonProps = {
    label: LABELS[target.kind],
    icon: FlagIcon,
    onPress: () => setIsOpen(true),
  };
  return (
    <>
      {isIconOnly ? (
        <IconButton colour="muted" size={20} {...buttonProps} />
      ) : (
        <Button variant="text" {...buttonProps} />
      )}
      {isOpen && <FlagSheet {...target} onClose={() => setIsOpen(false)} />}
    </>
  );
}
