import { formatDay } from '@coach/core/calendar';
import { useState } from 'react';
import { useColorScheme } from 'react-native';
import { FieldError } from '../text-field';
import { CONTROL_HEIGHT, RADIUS, SPACE, TYPOGRAPHY, usePalette } from '../theme';
import type { DateTimeInputProps } from './input-props';

/** Without a maximum, a browser accepts a year of six digits. */
const MAX_DATE = '9999-12-31';

/** The fonts that react-native-web gives to text. */
const SYSTEM_FONTS =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

export function BrowserInput({ label, mode, value, minimum, onChange }: DateTimeInputProps) {
  const palette = usePalette();
  const colorScheme = useColorScheme();
  // Typing passes through invalid values, such as the year 0020 on the way to 2030.
  const [draft, setDraft] = useState<string>();
  const [error, setError] = useState<string>();

  return (
    <>
      <input
        type={mode}
        aria-label={label}
        min={minimum}
        max={mode === 'date' ? MAX_DATE : undefined}
        value={draft ?? value ?? ''}
        onChange={({ target }) => {
          setDraft(target.value);
          setError(undefined);
          if (target.value && target.validity.valid) onChange(target.value);
        }}
        onBlur={({ target }) => {
          if (draft && minimum && target.validity.rangeUnderflow) {
            setError(`Choose ${formatDay(minimum)} or later.`);
          }
          setDraft(undefined);
        }}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: CONTROL_HEIGHT,
          padding: SPACE.md,
          border: `1px solid ${palette.outline}`,
          borderRadius: RADIUS,
          outlineColor: palette.accent,
          background: 'none',
          color: value ? palette.text : palette.muted,
          colorScheme,
          fontFamily: SYSTEM_FONTS,
          fontSize: TYPOGRAPHY.body.fontSize,
        }}
      />
      <FieldError message={error} />
    </>
  );
}
