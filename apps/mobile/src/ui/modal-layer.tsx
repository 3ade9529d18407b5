import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { RepeatTapBlocker } from './repeat-tap-blocker';
import { ToastHost } from './toast';

// iOS can drop a modal's presentation or dismissal while another is animating, as when one sheet
// replaces another. So there the modal appears at once and only its content fades in.
const HAS_NATIVE_FADE = Platform.OS !== 'ios';

interface ModalLayerProps {
  label: string;
  /** Called by Android's back button, VoiceOver's escape gesture and the Escape key. */
  onClose: () => void;
  children: ReactNode;
}

/** A transparent layer over the whole window, open for as long as it is mounted. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={HAS_NATIVE_FADE ? 'fade' : 'none'}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, above the app's gesture root and toasts. */}
      <GestureHandlerRootView>
        <Animated.View
          entering={HAS_NATIVE_FADE ? undefined : FadeIn}
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={{ flex: 1 }}
        >
          {children}
        </Animated.View>
        {Platform.OS === 'android' && <ToastHost />}
        <RepeatTapBlocker />
      </GestureHandlerRootView>
    </Modal>
  );
}
