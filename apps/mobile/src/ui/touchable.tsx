import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { blockRepeatTap } from './repeat-tap-blocker';
import { MIN_TARGET_SIZE } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ role = 'button', disabled, style, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      // Android enables a view again only for an explicit false.
      disabled={disabled ?? false}
      onPress={(event) => {
        if (role === 'button') blockRepeatTap(event);
        onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
