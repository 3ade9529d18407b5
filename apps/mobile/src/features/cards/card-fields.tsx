import { useSelector } from '@tanstack/react-form';
import { StyleSheet } from 'react-native';
import { RequestField } from '../../components/form/request-form-parts';
import type { RequestForm } from '../../components/form/use-request-form';
import { DiscardGuard } from './discard-guard';

interface CardFieldsProps {
  form: RequestForm;
  autoFocus?: boolean;
  isFinished: boolean;
}

export function CardFields({ form, autoFocus, isFinished }: CardFieldsProps) {
  const hasUnsavedText = useSelector(form.api.store, (state) => !state.isDefaultValue);
  return (
    <>
      <RequestField
        form={form}
        name="front"
        label="Front"
        placeholder="A question or a term"
        autoFocus={autoFocus}
        {...SIDE_INPUT_PROPS}
      />
      <RequestField
        form={form}
        name="back"
        label="Back"
        placeholder="Its answer"
        {...SIDE_INPUT_PROPS}
      />
      <DiscardGuard hasUnsavedText={hasUnsavedText} isFinished={isFinished} />
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 144 } });

const SIDE_INPUT_PROPS = {
  multiline: true,
  enterKeyHint: 'enter',
  submitBehavior: 'newline',
  style: styles.input,
} as const;
