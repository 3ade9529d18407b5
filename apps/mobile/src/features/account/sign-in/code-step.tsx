import { SIGN_IN_CODE_LENGTH, signInWithCodeRequestSchema } from '@coach/core/api';
import { RequestField, SubmitButton } from '../../../components/form/request-form-parts';
import { useRequestForm } from '../../../components/form/use-request-form';
import { useServices } from '../../../services/context';
import { recordSignIn } from '../../../store/age-gate';
import { Button } from '../../../ui/button';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { useExclusiveTask } from '../../../ui/use-exclusive-task';

const codeFormSchema = signInWithCodeRequestSchema.pick({ code: true });

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const { auth, preferences } = useServices();
  const form = useRequestForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    async sendRequest({ code }) {
      await auth.signInWithCode({ email, code });
      recordSignIn(preferences);
    },
  });

  async function resendCode() {
    await auth.requestSignInCode(email);
    showToast('A new code is on its way.');
  }

  const { isRunning, startTask } = useExclusiveTask(resendCode, form.showFailure);

  return (
    <Screen
      title="Check your inbox"
      onBack={onBack}
      footer={<SubmitButton form={form} label="Sign in" />}
    >
      <Text variant="quote" colour="muted">
        If {email} has an account, we have sent it a {SIGN_IN_CODE_LENGTH}-digit code.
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
      <Button label="Send a new code" variant="text" isBusy={isRunning} onPress={startTask} />
    </Screen>
  );
}
