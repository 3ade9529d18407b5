import { emailRequestSchema } from '@coach/core/api';
import { SubmitButton } from '../../../components/form/request-form-parts';
import { useRequestForm } from '../../../components/form/use-request-form';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { EmailField } from '../email-field';

interface MailRequestStepProps {
  title: string;
  introduction: string;
  submitLabel: string;
  email: string;
  requestMail: (email: string) => Promise<void>;
  onSent: (email: string) => void;
  onBack: () => void;
}

export function MailRequestStep({
  title,
  introduction,
  submitLabel,
  email,
  requestMail,
  onSent,
  onBack,
}: MailRequestStepProps) {
  const form = useRequestForm({
    schema: emailRequestSchema,
    defaultValues: { email },
    async sendRequest(request) {
      await requestMail(request.email);
      onSent(request.email);
    },
  });
  return (
    <Screen title={title} onBack={onBack} footer={<SubmitButton form={form} label={submitLabel} />}>
      <Text variant="quote" colour="muted">
        {introduction}
      </Text>
      <EmailField form={form} isLast />
    </Screen>
  );
}
