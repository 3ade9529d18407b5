import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from './chip';
import { Column } from './layout';
import { TextField, type TextFieldProps } from './text-field';
import { SPACE } from './theme';

export const SUGGESTION_COUNT = 6;

export interface Suggestion {
  name: string;
  detail?: string;
}

export interface SuggestionFieldProps<Option extends Suggestion> extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  getSuggestions: (text: string) => Option[];
  /** By default, a chosen suggestion replaces the text. */
  onSelectSuggestion?: (suggestion: Option) => void;
}

/** A text field that suggests known names as the student types, and accepts any other text. */
export function SuggestionField<Option extends Suggestion>({
  getSuggestions,
  onChangeText,
  onSelectSuggestion = (suggestion) => onChangeText(suggestion.name),
  ...props
}: SuggestionFieldProps<Option>) {
  const [suggestions, setSuggestions] = useState<Option[]>([]);

  function handleChangeText(text: string) {
    const matches = getSuggestions(text);
    const isComplete = matches.some(({ name }) => text.endsWith(name));
    setSuggestions(isComplete ? [] : matches);
    onChangeText(text);
  }

  return (
    <Column gap="sm">
      <TextField
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...props}
        onChangeText={handleChangeText}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ gap: SPACE.sm }}
        >
          {suggestions.map((suggestion) => (
            <Chip
              key={`${suggestion.name} ${suggestion.detail ?? ''}`}
              label={suggestion.name}
              detail={suggestion.detail}
              onPress={() => {
                setSuggestions([]);
                onSelectSuggestion(suggestion);
              }}
            />
          ))}
        </ScrollView>
      )}
    </Column>
  );
}
