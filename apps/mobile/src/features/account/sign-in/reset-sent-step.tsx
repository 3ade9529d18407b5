import MailCheck from 'lucide-react-native/icons/mail-check';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';

export function ResetSentStep({ email, onBack }: { email: string; onBack: () => void }) {
  return (
    <Screen
      title="Forgot password"
      onBack={onBack}
      footer={<Button label="Return to sign-in" onPress={onBack} />}
    >
      <EmptyState
        icon={MailCheck}
        title="Check your inbox"
        message={`If ${email} has an account, we have sent it a link. Choose a new password there, then sign in here.`}
      />
    </Screen>
  );
}
