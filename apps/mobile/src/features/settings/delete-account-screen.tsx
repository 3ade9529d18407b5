import { deleteAccountRequestSchema } from '@coach/core/api';
import { SessionBanner } from '../../components/account/session-banner';
import { useAccountErasure } from '../../components/account/use-account-erasure';
import { RequestField, SubmitButton } from '../../components/form/request-form-parts';
import { useRequestForm } from '../../components/form/use-request-form';
import { useServices } from '../../services/context';
import { useUser } from '../../services/use-session';
import { Column } from '../../ui/layout';
import { PasswordField } from '../../ui/password-field';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

export function DeleteAccountScreen() {
  const { auth } = useServices();
  const { email } = useUser();
  const eraseCopy = useAccountErasure('Your account has been deleted.');
  const form = useRequestForm({
    schema: deleteAccountRequestSchema,
    defaultValues: { password: '' },
    unreachableMessage:
      "Our server can't be reached, so nothing on this phone was erased. Check your connection, then try again.",
    async sendRequest({ password }) {
      await auth.deleteAccount(password);
      await eraseCopy();
    },
  });
  return (
    <Screen
      title="Delete account"
      footer={<SubmitButton form={form} label="Delete my account" variant="destructive" />}
    >
      <SessionBanner />
      <Column gap="sm">
        <Text variant="heading">This can't be undone.</Text>
        <Text>
          It deletes the account of {email} from our server, and erases every tasting, quiz and
          flash card on this phone.
        </Text>
        <Text colour="muted">Signing up again may need a new activation code.</Text>
      </Column>
      <RequestField
        form={form}
        name="password"
        label="Password"
        input={PasswordField}
        // Only the button deletes; the return key just closes the keyboard.
        isLast
        onSubmitEditing={undefined}
      />
    </Screen>
  );
}
