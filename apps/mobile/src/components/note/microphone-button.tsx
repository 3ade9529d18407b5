import { useKeepAwake } from 'expo-keep-awake';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Icon } from '../../ui/icon';
import { memoiseControl } from '../../ui/memoise-control';
import { usePalette } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const BUTTON_SIZE = 88;
const RING_SCALE = { silent: 1.1, loud: 1.27 };

interface MicrophoneButtonProps {
  isListening: boolean;
  isBlocked: boolean;
  volume: SharedValue<number>;
  onPress: () => void;
}

/** Mounted only while listening, which is also how long the screen stays awake. */
function ListeningRing({ volume }: Pick<MicrophoneButtonProps, 'volume'>) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const palette = usePalette();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: RING_SCALE.silent + volume.get() * (RING_SCALE.loud - RING_SCALE.silent) },
    ],
  }));
  return (
    <Animated.View
      style={[styles.circle, styles.ring, { backgroundColor: palette.accent }, scaleStyle]}
    />
  );
}

export const MicrophoneButton = memoiseControl(function MicrophoneButton({
  isListening,
  isBlocked,
  volume,
  onPress,
}: MicrophoneButtonProps) {
  const palette = usePalette();
  const idleColour = isBlocked ? 'outline' : 'accent';
  return (
    <View>
      {isListening && <ListeningRing volume={volume} />}
      <Touchable
        aria-label={isListening ? 'Stop listening' : 'Start listening'}
        onPress={onPress}
        style={[
          styles.circle,
          styles.button,
          { borderColor: palette[idleColour] },
          { backgroundColor: isListening ? palette.accent : palette.background },
        ]}
      >
        <Icon
          glyph={isBlocked ? MicOff : Mic}
          colour={isListening ? 'onAccent' : idleColour}
          size={36}
        />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  circle: { width: BUTTON_SIZE, height: BUTTON_SIZE, borderRadius: BUTTON_SIZE / 2 },
  button: { alignItems: 'center', borderWidth: 2 },
  ring: { position: 'absolute', opacity: 0.22 },
});
