import { deriveCountry } from '@coach/core/tasting';
import { suggestCountries, suggestGrapes, suggestPlaces } from '@coach/core/wine';
import { useRef } from 'react';
import { bindTextField } from '../../../ui/form';
import { Column } from '../../../ui/layout';
import { SUGGESTION_COUNT, SuggestionField } from '../../../ui/suggestion-field';
import { TextField } from '../../../ui/text-field';
import type { RevealFormApi } from './use-reveal-form';

/** The grape being typed: whatever follows the last separator or share. */
const LAST_GRAPE_PATTERN = /[^\s,;/+&%][^,;/+&%]*$/;

export function IdentityFields({ form }: { form: RevealFormApi }) {
  const typedCountry = useRef('');

  /** A typed region fills the country, but never replaces one that the student typed. */
  function setRegion(region: string) {
    const { values } = form.state;
    const isTyped = values.country !== '' && values.country === typedCountry.current;
    setPlace({ name: region, country: isTyped ? values.country : deriveCountry(region, values) });
  }

  function setPlace({ name, country }: { name: string; country: string }) {
    form.setFieldValue('region', name);
    form.setFieldValue('country', country);
  }

  return (
    <Column gap="lg">
      <form.Field name="grapes">
        {(field) => (
          <SuggestionField
            label="Grapes"
            hint="For a blend: Merlot 60%, Cabernet Sauvignon 40%"
            {...bindTextField(field)}
            getSuggestions={(text) =>
              suggestGrapes(LAST_GRAPE_PATTERN.exec(text)?.[0] ?? '', SUGGESTION_COUNT)
            }
            onSelectSuggestion={({ name }) =>
              field.handleChange(field.state.value.replace(LAST_GRAPE_PATTERN, name))
            }
          />
        )}
      </form.Field>
      <form.Field name="region">
        {(field) => (
          <SuggestionField
            label="Region"
            {...bindTextField(field)}
            onChangeText={setRegion}
            getSuggestions={(text) => suggestPlaces(text, SUGGESTION_COUNT)}
            onSelectSuggestion={setPlace}
          />
        )}
      </form.Field>
      <form.Field name="country">
        {(field) => (
          <SuggestionField
            label="Country"
            {...bindTextField(field)}
            onChangeText={(text) => {
              typedCountry.current = text;
              field.handleChange(text);
            }}
            getSuggestions={(text) => suggestCountries(text, SUGGESTION_COUNT)}
          />
        )}
      </form.Field>
      <form.Field name="vintage">
        {(field) => (
          <TextField
            label="Vintage"
            hint="Leave it blank for a non-vintage wine"
            inputMode="numeric"
            returnKeyType="done"
            {...bindTextField(field)}
          />
        )}
      </form.Field>
    </Column>
  );
}
