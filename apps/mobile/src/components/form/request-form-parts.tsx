import type { ComponentProps, ComponentType } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Button } from '../../ui/button';
import { bindTextField } from '../../ui/form';
import { FieldError, TextField, type TextFieldProps } from '../../ui/text-field';
import type { RequestForm } from './use-request-form';

interface RequestFieldProps extends TextFieldProps {
  form: RequestForm;
  name: string;
  input?: ComponentType<TextFieldProps>;
  /** The keyboard's return key submits the form, instead of moving to the next field. */
  isLast?: boolean;
}

export function RequestField({
  form,
  name,
  input: Input = TextField,
  isLast,
  ...props
}: RequestFieldProps) {
  return (
    <form.api.Field name={name}>
      {(field) => {
        const binding = bindTextField(field);
        return (
          <Input
            enterKeyHint={isLast ? 'done' : 'next'}
            submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
            onSubmitEditing={isLast ? form.submitForm : () => KeyboardController.setFocusTo('next')}
            {...props}
            {...binding}
            error={binding.error ?? form.failure?.fields?.[name]}
          />
        );
      }}
    </form.api.Field>
  );
}

interface SubmitButtonProps extends Pick<ComponentProps<typeof Button>, 'label' | 'variant'> {
  form: RequestForm;
}

export function SubmitButton({ form, ...props }: SubmitButtonProps) {
  function submitForm() {
    // The keyboard could hide the field that has an error.
    void KeyboardController.dismiss();
    form.submitForm();
  }

  return (
    <>
      <FieldError message={form.failure?.message} />
      <Button {...props} isBusy={form.isSubmitting} onPress={submitForm} />
    </>
  );
}
