import { useState, type ComponentProps } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { AlertText } from './alert-text';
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
  return message ? <AlertText message={message} colour="miss" /> : null;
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
        // Android would paint this colour opaque behind the selected text; its theme supplies a tint.
        selectionColor={Platform.OS === 'android' ? undefined : palette.accent}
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
