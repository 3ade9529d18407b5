import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { Column } from './layout';
import { Text } from './text';
import { TextField, type TextFieldProps } from './text-field';
import { CONTROL_HEIGHT, MIN_TARGET_SIZE, SPACE } from './theme';

export function PasswordField(props: TextFieldProps) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Column gap="xs">
      <Text variant="label">{props.label}</Text>
      <View>
        <TextField
          isLabelHidden
          autoCapitalize="none"
          autoComplete="current-password"
          autoCorrect={false}
          secureTextEntry={!isVisible}
          style={styles.input}
          {...props}
        />
        <View style={styles.toggle}>
          <IconButton
            label={isVisible ? 'Hide password' : 'Show password'}
            icon={isVisible ? EyeOff : Eye}
            colour="muted"
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { paddingRight: CONTROL_HEIGHT },
  toggle: { position: 'absolute', top: (CONTROL_HEIGHT - MIN_TARGET_SIZE) / 2, right: SPACE.xs },
});
