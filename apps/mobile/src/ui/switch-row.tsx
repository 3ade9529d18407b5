import { Platform, Switch } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { MIN_TARGET_SIZE, usePalette } from './theme';

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, detail, value, onChange }: SwitchRowProps) {
  const palette = usePalette();
  return (
    <Row gap="lg" style={{ minHeight: MIN_TARGET_SIZE }}>
      <Column fills>
        <Text>{label}</Text>
        {detail ? (
          <Text variant="detail" colour="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      <Switch
        // On a phone, a Switch ignores aria-label.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: palette.outline, true: palette.accent }}
        thumbColor="#FFFFFF"
        // On iOS, a Switch aligns itself to the top.
        style={{ alignSelf: 'center' }}
        {...(Platform.OS === 'web' && { activeThumbColor: '#FFFFFF', style: { height: 28 } })}
      />
    </Row>
  );
}
