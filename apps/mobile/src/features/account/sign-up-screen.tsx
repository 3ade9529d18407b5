import { MIN_PASSWORD_LENGTH, signUpFormSchema, type AgeDeclaration } from '@coach/core/api';
import { router } from 'expo-router';
import { RequestField, SubmitButton } from '../../components/form/request-form-parts';
import { useRequestForm } from '../../components/form/use-request-form';
import { useServices } from '../../services/context';
import { recordSignIn } from '../../store/age-gate';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { PasswordField } from '../../ui/password-field';
import { Text } from '../../ui/text';
import { AgeGate } from './age-gate/age-gate';
import { EmailField } from './email-field';
import { EntryScreen } from './entry-screen';

function SignUpForm({ declaration }: { declaration: AgeDeclaration }) {
  const { auth, preferences } = useServices();
  const form = useRequestForm({
    schema: signUpFormSchema,
    defaultValues: { activationCode: '', displayName: '', email: '', password: '' },
    async sendRequest(fields) {
      await auth.signUp({ ...fields, ...declaration });
      recordSignIn(preferences);
    },
  });
  return (
    <EntryScreen
      title="Sign up"
      link={{ label: 'Sign in', href: '/sign-in' }}
      footer={<SubmitButton form={form} label="Create account" />}
    >
      <Text variant="quote" colour="muted">
        Your activation code comes from your wine school, or from the makers of this app.
      </Text>
      <Column gap="lg">
        <RequestField
          form={form}
          name="activationCode"
          label="Activation code"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        <RequestField
          form={form}
          name="displayName"
          label="Name"
          autoCapitalize="words"
          autoComplete="name"
        />
        <EmailField form={form} />
        <RequestField
          form={form}
          name="password"
          label="Password"
          input={PasswordField}
          autoComplete="new-password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
          isLast
        />
        <Row>
          <Button
            label="How we use your data"
            variant="text"
            onPress={() => router.navigate('/privacy')}
          />
        </Row>
      </Column>
    </EntryScreen>
  );
}

export function SignUpScreen() {
  return <AgeGate>{(declaration) => <SignUpForm declaration={declaration} />}</AgeGate>;
}
