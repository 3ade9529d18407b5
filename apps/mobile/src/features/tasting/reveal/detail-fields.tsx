import { bindTextField } from '../../../ui/form';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import type { RevealFormApi } from './use-reveal-form';

export function DetailFields({ form }: { form: RevealFormApi }) {
  return (
    <Section title="More from the label" gap="lg">
      <Text variant="detail" colour="muted">
        Optional. Each detail brings the answer key closer to this bottle.
      </Text>
      <form.Field name="producer">
        {(field) => (
          <TextField
            label="Producer"
            autoCapitalize="words"
            autoCorrect={false}
            {...bindTextField(field)}
          />
        )}
      </form.Field>
      <form.Field name="name">
        {(field) => (
          <TextField
            label="Name or style"
            hint="Such as Kabinett, Reserva or Brut"
            autoCapitalize="words"
            autoCorrect={false}
            {...bindTextField(field)}
          />
        )}
      </form.Field>
      <form.Field name="abv">
        {(field) => (
          <TextField
            label="Alcohol (% vol)"
            inputMode="decimal"
            returnKeyType="done"
            {...bindTextField(field)}
          />
        )}
      </form.Field>
    </Section>
  );
}
