import { useState, type ComponentProps } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { CONTROL_HEIGHT, RADIUS, SPACE, TYPOGRAPHY, usePalette } from './theme';

export interface TextFieldProps extends ComponentProps<typeof TextInput> {
  label: string;
  /** For a field whose label is drawn by its container. Screen readers still get it. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Text variant="detail" colour="miss" role="alert">
      {message}
    </Text>
  );
}

export function TextField({ label, isLabelHidden, hint, error, style, ...props }: TextFieldProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validColour = isFocused ? palette.accent : palette.outline;
  const borderColor = error ? palette.miss : validColour;
  return (
    <Column gap="xs">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={palette.muted}
        selectionColor={palette.accent}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[
          styles.input,
          // A line height shifts the text of a single-line input off centre on iOS.
          props.multiline ? TYPOGRAPHY.body : { fontSize: TYPOGRAPHY.body.fontSize },
          { color: palette.text, borderColor, outlineColor: borderColor },
          isFocused && styles.focused,
          style,
        ]}
      />
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" colour="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: CONTROL_HEIGHT, padding: SPACE.md, borderWidth: 1, borderRadius: RADIUS },
  focused: { outlineStyle: 'solid', outlineWidth: 1 },
});
