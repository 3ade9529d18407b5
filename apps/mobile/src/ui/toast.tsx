import { clamp } from '@coach/core/numbers';
import { use, useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { toast, Toaster } from 'sonner-native';
import { announceAlert } from './announcer';
import { Row } from './layout';
import { Text } from './text';
import {
  CONTROL_HEIGHT,
  GUTTER,
  MAX_DISPLAY_FONT_SCALE,
  RADIUS,
  SPACE,
  useLayoutMetrics,
  usePalette,
} from './theme';
import { Touchable } from './touchable';

const TOAST_DURATION_MS = 6000;

export const SAVE_ERROR_MESSAGE = "That couldn't be saved. Free some storage, then try again.";

interface ToastAction {
  label: string;
  onPress: () => void;
}

function ToastContent({ message, action }: { message: string; action?: ToastAction }) {
  const palette = usePalette();
  return (
    <Row gap="lg" style={[styles.toast, { backgroundColor: palette.text }]}>
      <Text variant="detail" colour="background" role="alert" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress}>
          <Text variant="strong" colour="background">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

/** A message without an action replaces a toast that already says the same. */
export function showToast(message: string, action?: ToastAction) {
  const dismissingAction = action && {
    label: action.label,
    onPress() {
      toast.dismiss(toastId);
      action.onPress();
    },
  };
  const toastId = toast.custom(<ToastContent message={message} action={dismissingAction} />, {
    id: action ? undefined : message,
  });
  announceAlert(message);
}

export function dismissToasts() {
  toast.dismiss();
}

let urgentMessageCount = 0;

/** For a message that a toast must not cover: dismisses the toasts, and drops background ones. */
export function useToastSuppression() {
  useEffect(() => {
    dismissToasts();
    urgentMessageCount += 1;
    return () => {
      urgentMessageCount -= 1;
    };
  }, []);
}

/** For news from a job, which is not the answer to a tap. */
export function showBackgroundToast(message: string) {
  if (urgentMessageCount === 0) showToast(message);
}

/** For a write that has no place on screen to show its failure: `.catch(showSaveError)`. */
export function showSaveError() {
  showToast(SAVE_ERROR_MESSAGE);
}

/** The library's own iOS overlay is modal, so VoiceOver could reach nothing else during a toast. */
function NonModalOverlay({ children }: { children: ReactNode }) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export function ToastHost() {
  const topInset = use(SafeAreaInsetsContext)?.top ?? 0;
  const titleScale = clamp(useLayoutMetrics().fontScale, 1, MAX_DISPLAY_FONT_SCALE);
  return (
    <Toaster
      position="top-center"
      // Below the header, so that Back stays within reach.
      offset={topInset + (CONTROL_HEIGHT + SPACE.md) * titleScale}
      duration={TOAST_DURATION_MS}
      ToasterOverlayWrapper={Platform.OS === 'ios' ? NonModalOverlay : undefined}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: CONTROL_HEIGHT,
    marginHorizontal: GUTTER,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS,
  },
  message: { flex: 1, paddingVertical: SPACE.md },
});
