import { RequestField } from '../../components/form/request-form-parts';
import type { RequestForm } from '../../components/form/use-request-form';

export function EmailField(props: { form: RequestForm; isLast?: boolean }) {
  return (
    <RequestField
      name="email"
      label="E-mail"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      // iOS pairs a saved password with the field of this type.
      textContentType="username"
      {...props}
    />
  );
}
