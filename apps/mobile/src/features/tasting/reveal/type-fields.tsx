import { WINE_COLOURS } from '@coach/core/grid';
import { hasSeparateColour } from '@coach/core/tasting';
import { WINE_TYPES } from '@coach/core/wine';
import { Column } from '../../../ui/layout';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Text } from '../../../ui/text';
import { FieldError } from '../../../ui/text-field';
import type { RevealFormApi } from './use-reveal-form';

interface ChoiceFieldProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value | null;
  error?: string;
  onChange: (value: Value | null) => void;
}

function ChoiceField<Value extends string>({
  label,
  values,
  value,
  error,
  onChange,
}: ChoiceFieldProps<Value>) {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <SegmentedControl
        label={label}
        options={values.map((option) => ({ value: option, label: option }))}
        value={value}
        onSelect={(selected) => onChange(selected === value ? null : selected)}
      />
      <FieldError message={error} />
    </Column>
  );
}

export function TypeFields({ form }: { form: RevealFormApi }) {
  return (
    <form.Field name="type">
      {(typeField) => (
        <>
          <ChoiceField
            label="Type"
            values={WINE_TYPES}
            value={typeField.state.value}
            error={typeField.state.meta.errors[0]?.message}
            onChange={typeField.handleChange}
          />
          {hasSeparateColour(typeField.state.value) && (
            <form.Field name="colour">
              {(field) => (
                <ChoiceField
                  label="Colour"
                  values={WINE_COLOURS}
                  value={field.state.value}
                  error={field.state.meta.errors[0]?.message}
                  onChange={field.handleChange}
                />
              )}
            </form.Field>
          )}
        </>
      )}
    </form.Field>
  );
}
