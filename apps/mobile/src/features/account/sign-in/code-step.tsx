import { SIGN_IN_CODE_LENGTH, signInWithCodeRequestSchema } from '@coach/core/api';
import { useState } from 'react';
import { RequestField, SubmitButton } from '../../../components/account/request-form-parts';
import { useRequestForm } from '../../../components/account/use-request-form';
import { useServices } from '../../../services/context';
import { recordSignIn } from '../../../store/age-gate';
import { Button } from '../../../ui/button';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';

const codeFormSchema = signInWithCodeRequestSchema.pick({ code: true });

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const { auth, preferences } = useServices();
  const [isResending, setIsResending] = useState(false);
  const form = useRequestForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    async sendRequest({ code }) {
      await auth.signInWithCode({ email, code });
      recordSignIn(preferences);
    },
  });

  function resendCode() {
    setIsResending(true);
    auth
      .requestSignInCode(email)
      .then(() => showToast('A new code is on its way.'))
      .catch(form.showFailure)
      .finally(() => setIsResending(false));
  }

  return (
    <Screen
      title="Check your e-mail"
      onBack={onBack}
      footer={<SubmitButton form={form} label="Sign in" />}
    >
      <Text variant="quote" colour="muted">
        If {email} has an account, we have sent it a code of {SIGN_IN_CODE_LENGTH} digits.
      </Text>
      <RequestField
        form={form}
        name="code"
        label="Sign-in code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        isLast
      />
      <Button label="Send a new code" variant="text" isBusy={isResending} onPress={resendCode} />
    </Screen>
  );
}
