import { Platform } from 'react-native';
import { Column } from '../layout';
import { Text } from '../text';
import { BrowserInput } from './browser-input';
import type { DateTimeInputProps } from './input-props';
import { PhoneInput } from './phone-input';

const Input = Platform.OS === 'web' ? BrowserInput : PhoneInput;

/** A date or a time of day, chosen with the platform's own picker. */
export function DateTimeField(props: DateTimeInputProps) {
  return (
    <Column gap="xs">
      <Text variant="label">{props.label}</Text>
      <Input {...props} />
    </Column>
  );
}
