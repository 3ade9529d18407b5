import { MAX_ANSWER_LENGTH, MIN_ANSWER_LENGTH } from '@coach/core/content';
import { formatCount } from '@coach/core/text';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/text';
import { TextField, type TextFieldProps } from '../../ui/text-field';

type AnswerFieldProps = Pick<TextFieldProps, 'value' | 'onChangeText' | 'error' | 'readOnly'>;

/** Has no `maxLength`, which would count surrounding spaces and silently cut pasted text. */
export function AnswerField(props: AnswerFieldProps) {
  return (
    <TextField
      label="Your answer"
      placeholder="Link each cause to its effect on the wine."
      multiline
      style={styles.input}
      {...props}
    />
  );
}

function describeLimit(length: number): string {
  if (length < MIN_ANSWER_LENGTH) return ` · at least ${MIN_ANSWER_LENGTH}`;
  return length > MAX_ANSWER_LENGTH ? ` · ${length - MAX_ANSWER_LENGTH} too many` : '';
}

/** Belongs in the screen's footer, where the keyboard never covers it. */
export function AnswerCount({ answer }: { answer: string }) {
  const { length } = answer.trim();
  return (
    <Text variant="detail" align="center" colour={length > MAX_ANSWER_LENGTH ? 'miss' : 'muted'}>
      {length.toLocaleString('en-GB')} of {formatCount(MAX_ANSWER_LENGTH, 'character')}
      {describeLimit(length)}
    </Text>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 280 } });
