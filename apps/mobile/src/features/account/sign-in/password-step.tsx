import { signInRequestSchema } from '@coach/core/api';
import Mail from 'lucide-react-native/icons/mail';
import { RequestField, SubmitButton } from '../../../components/form/request-form-parts';
import { useRequestForm } from '../../../components/form/use-request-form';
import { useServices } from '../../../services/context';
import { useSession } from '../../../services/use-session';
import { recordSignIn } from '../../../store/age-gate';
import { Button } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { PasswordField } from '../../../ui/password-field';
import { EmailField } from '../email-field';
import { EntryScreen } from '../entry-screen';
import { FlightIllustration } from '../flight-illustration';

interface PasswordStepProps {
  email: string;
  onRequestCode: (typedEmail: string) => void;
  onRequestReset: (typedEmail: string) => void;
}

export function PasswordStep({ email, onRequestCode, onRequestReset }: PasswordStepProps) {
  const { auth, preferences } = useServices();
  const session = useSession();
  const form = useRequestForm({
    schema: signInRequestSchema,
    defaultValues: { email, password: '' },
    async sendRequest(request) {
      await auth.signIn(request);
      recordSignIn(preferences);
    },
  });
  const getTypedEmail = () => form.api.getFieldValue('email');
  return (
    <EntryScreen
      title="Sign in"
      link={session ? undefined : { label: 'Sign up', href: '/sign-up' }}
      footer={<SubmitButton form={form} label="Sign in" />}
    >
      <FlightIllustration />
      <Column gap="lg">
        <EmailField form={form} />
        <Column>
          <RequestField form={form} name="password" label="Password" input={PasswordField} isLast />
          <Row>
            <Button
              label="Forgot password?"
              variant="text"
              onPress={() => onRequestReset(getTypedEmail())}
            />
          </Row>
        </Column>
        <Button
          label="E-mail me a code instead"
          variant="secondary"
          icon={Mail}
          onPress={() => onRequestCode(getTypedEmail())}
        />
      </Column>
    </EntryScreen>
  );
}
