import { FIELD_LABELS, MIN_VINTAGE } from '@coach/core/grid';
import { isValidVintage } from '@coach/core/tasting';
import { useState } from 'react';
import { getCurrentYear } from '../../services/clock';
import { TextField } from '../../ui/text-field';

const YEAR_LENGTH = 4;

interface VintageInputProps {
  value: number | undefined;
  onChange: (value: number | undefined) => void;
}

/** Text that is not yet a valid year stays on screen and leaves the field blank. */
export function VintageInput({ value, onChange }: VintageInputProps) {
  const [invalidText, setInvalidText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const currentYear = getCurrentYear();
  const isStillTyping = isFocused && invalidText.length < YEAR_LENGTH;
  const hasError = value === undefined && invalidText !== '' && !isStillTyping;

  function handleChangeText(text: string) {
    const isValid = isValidVintage(Number(text), currentYear);
    setInvalidText(isValid ? '' : text);
    onChange(isValid ? Number(text) : undefined);
  }

  return (
    <TextField
      label={FIELD_LABELS.vintageGuess}
      isLabelHidden
      value={value === undefined ? invalidText : String(value)}
      onChangeText={handleChangeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      error={
        hasError
          ? `Enter a year from ${MIN_VINTAGE} to ${currentYear}, or leave it blank for NV.`
          : undefined
      }
      inputMode="numeric"
      // The iOS number pad has no return key: this adds a Done bar above it.
      returnKeyType="done"
      maxLength={YEAR_LENGTH}
    />
  );
}
